import type { Comment } from "@isego/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExcerptCard } from "../../../../components/item/excerpt-card";
import { PagedList } from "../../../../components/layout/paged-list";
import { Screen } from "../../../../components/layout/screen";
import { useOpenReport } from "../../../../components/report/report-sheet";
import { EmptyState } from "../../../../components/ui/empty-state";
import { Segmented } from "../../../../components/ui/segmented";
import { Text } from "../../../../components/ui/text";
import { useCached } from "../../../../hooks/data/use-entity";
import { usePaged } from "../../../../hooks/data/use-paged";
import { useRouteId } from "../../../../hooks/use-route-id";
import { entities } from "../../../../runtime/entities";
import { lists } from "../../../../runtime/lists";

function Reportable({ entry }: { entry: string | Comment }): ReactNode {
  const isPost = typeof entry === "string";
  const post = useCached(entities.post, isPost ? entry : entry.postId);
  const item = isPost ? post : entry;
  const report = useOpenReport();
  return (
    item && <ExcerptCard item={item} onPress={() => report(isPost ? "post" : "comment", item)} />
  );
}

/** Juries judge what was written, so reporting a member starts with choosing it. */
export default function ReportMember(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const [section, setSection] = useState<"posts" | "comments">("posts");

  return (
    <Screen title={t("report.title")}>
      <PagedList
        list={usePaged<string | Comment>(
          section === "posts" ? lists.memberPosts(id) : lists.memberComments(id),
        )}
        renderItem={({ item }) => <Reportable entry={item} />}
        header={
          <>
            <Text tone="ink-soft" className="px-1">
              {t("report.which")}
            </Text>
            <Segmented
              values={["posts", "comments"]}
              selected={section}
              labelOf={(value) => t(`member.sections.${value}.title`)}
              onSelect={setSection}
            />
          </>
        }
        empty={
          <EmptyState
            icon="outlined-flag"
            title={t(`member.sections.${section}.empty`)}
            hint={t("report.nothingHint")}
          />
        }
      />
    </Screen>
  );
}
