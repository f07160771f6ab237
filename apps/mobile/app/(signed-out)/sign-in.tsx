import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { CloseButton, Screen } from "../../components/layout/screen";
import { Button } from "../../components/ui/button";
import { EmptyState } from "../../components/ui/empty-state";
import { Spinner } from "../../components/ui/spinner";
import { useSignIn } from "../../hooks/account/use-session";
import { useHostedPageUrl } from "../../hooks/use-hosted-page";
import { useOnline } from "../../hooks/use-online";
import { useRuntime } from "../../providers/runtime-provider";

export default function SignIn(): ReactNode {
  const { t } = useTranslation();
  const { SignInView } = useRuntime().device;
  const page = useLocalSearchParams().page === "signUp" ? "signUp" : "signIn";
  const urlOf = useHostedPageUrl();
  const signIn = useSignIn();
  // A page that has loaded stays through a gap in the network, with what was typed into it.
  const [unreachable, setUnreachable] = useState(!useOnline());

  // The code is spent by now, so a retry goes on with the token that it brought.
  const retry = (): void =>
    signIn.isError ? signIn.mutate(signIn.variables) : setUnreachable(false);

  return (
    <Screen
      start={<CloseButton />}
      end={signIn.isPending && <Spinner />}
      aboveKeyboard={Platform.OS === "android"}
    >
      {unreachable || signIn.isError ? (
        <EmptyState icon="cloud-off" title={t("failure.noConnection")} hint={t("failure.offline")}>
          <Button compact label={t("common.retry")} onPress={retry} />
        </EmptyState>
      ) : (
        <SignInView
          url={urlOf(page)}
          title={t(`welcome.${page}`)}
          onMessage={(sender, data) => signIn.mutate({ sender, data })}
          onFailure={() => setUnreachable(true)}
        />
      )}
    </Screen>
  );
}
