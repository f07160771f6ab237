import type { Revision } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberText } from "../../../../components/item/member-text";
import { PagedList } from "../../../../components/layout/paged-list";
import { Screen } from "../../../../components/layout/screen";
import { Card } from "../../../../components/ui/card";
import { EmptyState } from "../../../../components/ui/empty-state";
import { useFetched } from "../../../../hooks/data/use-entity";
import { usePaged } from "../../../../hooks/data/use-paged";
import { useRouteId } from "../../../../hooks/use-route-id";
import { formatDate } from "../../../../lib/format";
import { entities } from "../../../../runtime/entities";
import { lists } from "../../../../runtime/lists";

function Version({
  title,
  text,
  mentions,
}: Pick<Revision, "text" | "mentions"> & { title: string }): ReactNode {
  return (
    <Card title={title}>
      <MemberText text={text} mentions={mentions} />
    </Card>
  );
}

export default function PostHistory(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const post = useFetched(entities.post, id).data;

  return (
    <Screen title={t("post.history")}>
      <PagedList
        list={usePaged(lists.revisions(id))}
        header={
          post?.text && (
            <Version title={t("post.currentVersion")} text={post.text} mentions={post.mentions} />
          )
        }
        renderItem={({ item }) => (
          <Version {...item} title={formatDate(item.createdAt, "moment")} />
        )}
        empty={
          <EmptyState icon="history" title={t("post.noHistory")} hint={t("post.noHistoryHint")} />
        }
      />
    </Screen>
  );
}
