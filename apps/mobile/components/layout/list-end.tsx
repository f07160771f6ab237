import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Paged } from "../../hooks/data/use-paged";
import { useOnline } from "../../hooks/use-online";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { Spinner } from "../ui/spinner";

interface Props {
  list: Paged<unknown>;
  /** Said under the last item. */
  endLine?: string;
}

export function ListEnd({ list, endLine }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();

  if (!list.items?.length || (!list.hasMore && !endLine)) return null;
  return (
    <View className="items-center gap-3 py-6">
      {!list.hasMore && endLine !== undefined && <Notice icon="done-all" message={endLine} />}
      {list.hasMore && !online && <Notice icon="cloud-off" message={t("failure.moreLater")} />}
      {list.hasMore && online && !list.moreError && <Spinner />}
      {online && list.moreError && (
        <>
          <Notice icon="error-outline" message={t("failure.moreNotLoaded")} />
          <Button compact look="quiet" label={t("common.retry")} onPress={list.loadMore} />
        </>
      )}
    </View>
  );
}
