import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/data/use-action";
import type { Loading } from "../../hooks/data/use-paged";
import { useOnline } from "../../hooks/use-online";
import { explain, isRefusal } from "../../lib/explain";
import { paths } from "../../lib/paths";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Skeleton } from "../ui/skeleton";
import { ScrollBody } from "./scroll-body";

export function Gone(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-off" title={t("gone.title")} hint={t("gone.hint")}>
      <Button compact label={t("gone.action")} onPress={() => router.dismissTo(paths.feed)} />
    </EmptyState>
  );
}

/** Stands in for data that isn't here: on its way, out of reach, gone, or failed. */
export function NotLoaded({ query }: { query: Loading }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const retry = useAction(query.refetch);

  if (isRefusal(query.error, "not_found")) return <Gone />;
  if (!online)
    return (
      <EmptyState
        icon="cloud-off"
        title={t("failure.noConnection")}
        hint={t("failure.loadsLater")}
      />
    );
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState icon="error-outline" title={t("failure.notLoaded")} hint={explain(query.error)}>
      <Button compact label={t("common.retry")} busy={retry.isRunning} onPress={retry.run} />
    </EmptyState>
  );
}

/** The same, as all that a screen has to show. */
export function PendingBody({ query }: { query: Loading }): ReactNode {
  return (
    <ScrollBody>
      <NotLoaded query={query} />
    </ScrollBody>
  );
}
