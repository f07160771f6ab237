import type { Space } from "@isego/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePaged } from "../../hooks/data/use-paged";
import { lists } from "../../runtime/lists";
import { PagedList } from "../layout/paged-list";
import { renderMember } from "../member/member-row";
import { renderPost } from "../post/post-card";
import { renderProposal } from "../proposal/proposal-card";
import { EmptyState } from "../ui/empty-state";
import { Segmented } from "../ui/segmented";
import { SpaceCard } from "./space-card";

const sections = {
  posts: { source: lists.spacePosts, render: renderPost, icon: "dynamic-feed" },
  proposals: { source: lists.proposals, render: renderProposal, icon: "how-to-vote" },
  members: { source: lists.spaceMembers, render: renderMember, icon: "people-outline" },
} as const;

/** A Space over its posts, its Proposals or its members. */
export function SpaceLists({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<keyof typeof sections>("posts");
  const { source, render, icon } = sections[section];

  return (
    <PagedList
      list={usePaged(source(space.id))}
      renderItem={render}
      header={
        <>
          <SpaceCard space={space} />
          <Segmented
            values={["posts", "proposals", "members"]}
            selected={section}
            labelOf={(value) => t(`space.sections.${value}.title`)}
            onSelect={setSection}
          />
        </>
      }
      empty={
        <EmptyState
          icon={icon}
          title={t(`space.sections.${section}.empty`)}
          hint={t(`space.sections.${section}.hint`)}
        />
      }
    />
  );
}
