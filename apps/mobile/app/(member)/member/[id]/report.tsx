import type { Comment } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExcerptCard } from "../../../../components/item/excerpt-card";
import { Screen } from "../../../../components/layout/screen";
import { SectionedList, type Section } from "../../../../components/layout/sectioned-list";
import { useOpenReport } from "../../../../components/report/report-sheet";
import { Text } from "../../../../components/ui/text";
import { useCached } from "../../../../hooks/data/use-entity";
import { useRouteId } from "../../../../hooks/use-route-id";
import { entities } from "../../../../runtime/entities";
import { lists, type ListSource } from "../../../../runtime/lists";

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
  const section = (
    name: "posts" | "comments",
    source: ListSource<string | Comment>,
  ): Section<string | Comment> => ({
    name,
    source,
    render: ({ item }) => <Reportable entry={item} />,
    icon: "outlined-flag",
    words: {
      ...t(`member.sections.${name}`, { returnObjects: true }),
      hint: t("report.nothingHint"),
    },
  });

  return (
    <Screen title={t("report.title")}>
      <SectionedList
        sections={[
          section("posts", lists.memberPosts(id)),
          section("comments", lists.memberComments(id)),
        ]}
        above={
          <Text tone="ink-soft" className="px-1">
            {t("report.which")}
          </Text>
        }
      />
    </Screen>
  );
}
