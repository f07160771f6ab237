import type { Comment, Profile } from "@isego/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../hooks/account/use-me";
import { usePaged } from "../../hooks/data/use-paged";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { lists } from "../../runtime/lists";
import { ExcerptCard } from "../item/excerpt-card";
import { PagedList } from "../layout/paged-list";
import { renderPost } from "../post/post-card";
import { EmptyState } from "../ui/empty-state";
import { Segmented } from "../ui/segmented";
import { ProfileCard } from "./profile-card";

type Section = "posts" | "comments" | "saved";

function renderRow({ item }: { item: string | Comment }): ReactElement {
  if (typeof item === "string") return renderPost({ item });
  return <ExcerptCard item={item} onPress={() => goTo(paths.post(item.postId, item.id))} />;
}

const icons = {
  posts: "dynamic-feed",
  comments: "chat-bubble-outline",
  saved: "bookmark-border",
} as const;

/** A profile over what its member wrote. One's own also has what one saved. */
export function ProfileLists({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  const sections: Section[] =
    member.id === useMe().id ? ["posts", "comments", "saved"] : ["posts", "comments"];
  const [section, setSection] = useState<Section>("posts");
  const sources = {
    posts: lists.memberPosts(member.id),
    comments: lists.memberComments(member.id),
    saved: lists.saved,
  };

  return (
    <PagedList
      list={usePaged<string | Comment>(sources[section])}
      renderItem={renderRow}
      header={
        <>
          <ProfileCard member={member} />
          <Segmented
            values={sections}
            selected={section}
            labelOf={(value) => t(`member.sections.${value}.title`)}
            onSelect={setSection}
          />
        </>
      }
      empty={
        <EmptyState
          icon={icons[section]}
          title={t(`member.sections.${section}.empty`)}
          hint={t(`member.sections.${section}.hint`)}
        />
      }
    />
  );
}
