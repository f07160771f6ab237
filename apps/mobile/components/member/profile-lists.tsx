import type { Comment, Profile } from "@isego/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../hooks/account/use-me";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { lists } from "../../runtime/lists";
import { ExcerptCard } from "../item/excerpt-card";
import { SectionedList, type Section, type Sections } from "../layout/sectioned-list";
import { renderPost } from "../post/post-card";
import { ProfileCard } from "./profile-card";

const renderComment = ({ item }: { item: Comment }): ReactElement => (
  <ExcerptCard item={item} onPress={() => goTo(paths.post(item.postId, item.id))} />
);

/** A profile over what its member wrote. One's own also has what one saved. */
export function ProfileLists({ member }: { member: Profile }): ReactNode {
  const words = useTranslation().t("member.sections", { returnObjects: true });
  const saved: Section<string> = {
    name: "saved",
    source: lists.saved,
    render: renderPost,
    icon: "bookmark-border",
    words: words.saved,
  };
  const sections: Sections<string | Comment> = [
    {
      name: "posts",
      source: lists.memberPosts(member.id),
      render: renderPost,
      icon: "dynamic-feed",
      words: words.posts,
    },
    {
      name: "comments",
      source: lists.memberComments(member.id),
      render: renderComment,
      icon: "chat-bubble-outline",
      words: words.comments,
    },
    ...(member.id === useMe().id ? [saved] : []),
  ];
  return <SectionedList sections={sections} above={<ProfileCard member={member} />} />;
}
