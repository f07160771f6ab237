import { Stack } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useLocaleOnServer } from "../../hooks/account/use-locale";
import { MeContext, useMeQuery } from "../../hooks/account/use-me";
import { usePurchaseDelivery } from "../../hooks/billing/use-purchases";
import { usePushDelivery } from "../../hooks/notifications/use-push";
import { useHeldLink } from "../../hooks/use-held-link";
import { useArrivals } from "../../lib/navigation";
import { useRuntime } from "../../providers/runtime-provider";
import { SheetHost } from "../overlay/sheet-host";
import { PendingBody } from "./not-loaded";
import { Screen } from "./screen";

function Chores(): null {
  useArrivals();
  return null;
}

function AccountChores(): null {
  useLocaleOnServer();
  usePurchaseDelivery();
  return null;
}

function MemberChores(): null {
  usePushDelivery();
  return null;
}

/** Opens each group of screens to those whom the server would let in. */
export function Gates(): ReactNode {
  const { memberId } = useRuntime();
  const query = useMeQuery();
  const me = query.data;
  const sworn = me !== undefined && !me.oathRequired;
  useHeldLink(sworn);
  useEffect(hideSplash, []);

  if (memberId && !me)
    return (
      <Screen start={null}>
        <PendingBody query={query} />
      </Screen>
    );
  return (
    <MeContext value={me}>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={sworn}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={me?.oathRequired === true}>
            <Stack.Screen name="(oath)/oath" />
          </Stack.Protected>
          <Stack.Protected guard={me !== undefined}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={me === undefined}>
            <Stack.Screen name="(signed-out)" />
          </Stack.Protected>
        </Stack>
      </SheetHost>
      <Chores />
      {me && <AccountChores />}
      {sworn && <MemberChores />}
    </MeContext>
  );
}
