import type { CheckedInput, Page, Post } from "@isego/contract";
import { posts, savedPosts } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { existsIn, param } from "../core/sql";
import { requireMember } from "../members/profiles";
import { getSpace } from "../spaces";
import { isListed, isReadable } from "../visibility";
import { pickNewest } from "./picks";
import { postList, postTimeline } from "./post-list";

export const listDiscover = postList(pickNewest(postTimeline, { where: [isListed(posts)] }));

const listOfSpace = postList(
  pickNewest(postTimeline, { where: [eq(posts.spaceId, param.id), isListed(posts)] }),
);

export async function listSpacePosts(
  call: Call,
  { id, ...query }: CheckedInput<"listSpacePosts">,
): Promise<Page<Post>> {
  await getSpace(call, { id });
  return listOfSpace(call, query, { id });
}

// A member's posts and one's saved posts are opened on purpose, so mutes and blocks don't apply.

const listOfMember = postList(
  pickNewest(postTimeline, { where: [eq(posts.authorId, param.id), isReadable(posts)] }),
);

export async function listMemberPosts(
  call: Call,
  { id, ...query }: CheckedInput<"listMemberPosts">,
): Promise<Page<Post>> {
  await requireMember(call.db, id);
  return listOfMember(call, query, { id });
}

export const listSavedPosts = postList(
  pickNewest(
    { table: savedPosts, id: savedPosts.postId, time: savedPosts.createdAt },
    {
      where: [
        eq(savedPosts.memberId, param.viewerId),
        existsIn(posts, eq(posts.id, savedPosts.postId), isReadable(posts)),
      ],
    },
  ),
);
