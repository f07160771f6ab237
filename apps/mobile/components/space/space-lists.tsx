import type { Space } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { lists } from "../../runtime/lists";
import { SectionedList, type Sections } from "../layout/sectioned-list";
import { renderMember } from "../member/member-row";
import { renderPost } from "../post/post-card";
import { renderProposal } from "../proposal/proposal-card";
import { SpaceCard } from "./space-card";

/** A Space over its posts, its Proposals or its members. */
export function SpaceLists({ space }: { space: Space }): ReactNode {
  const words = useTranslation().t("space.sections", { returnObjects: true });
  const sections: Sections<string> = [
    {
      name: "posts",
      source: lists.spacePosts(space.id),
      render: renderPost,
      icon: "dynamic-feed",
      words: words.posts,
    },
    {
      name: "proposals",
      source: lists.proposals(space.id),
      render: renderProposal,
      icon: "how-to-vote",
      words: words.proposals,
    },
    {
      name: "members",
      source: lists.spaceMembers(space.id),
      render: renderMember,
      icon: "people-outline",
      words: words.members,
    },
  ];
  return <SectionedList sections={sections} above={<SpaceCard space={space} />} />;
}
