import {
  mentionedIds,
  reactionKinds,
  type Author,
  type Comment,
  type Item,
  type Page,
  type PageQuery,
  type Post,
  type Profile,
  type ReactionState,
  type Space,
} from "@isego/contract";
import type { Call } from "./call";
import type { CommentRow, FakeState, ItemRow, MemberRow, PostRow, SpaceRow } from "./state";

export const isLive = ({ text }: ItemRow): boolean => text !== null;

export function pageOf<Kind>(all: Kind[], { cursor, limit }: PageQuery): Page<Kind> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
}

export function authorView({ id, displayName, product }: MemberRow): Author {
  return { id, displayName, tier: product ? "citizen" : "visitor" };
}

export function profileView({ state, viewer }: Call, member: MemberRow): Profile {
  return {
    ...authorView(member),
    bio: member.bio,
    createdAt: member.createdAt,
    followerCount: state.members.filter(({ following }) => following.has(member.id)).length,
    followingCount: member.following.size,
    postCount: state.posts.filter((post) => isLive(post) && post.author === member).length,
    following: viewer.following.has(member.id),
    followsYou: member.following.has(viewer.id),
    muted: viewer.muted.has(member.id),
    blocked: viewer.blocked.has(member.id),
  };
}

export function itemView({ state, viewer }: Call, { id, author, text, createdAt }: ItemRow): Item {
  const mentioned = mentionedIds(text ?? "");
  return {
    id,
    text,
    createdAt,
    author: text === null ? null : authorView(author),
    links: [],
    mentions: state.members
      .filter((member) => mentioned.includes(member.id))
      .map((member) => ({ id: member.id, displayName: member.displayName })),
    state: text === null ? "deleted" : "visible",
    hiddenUnder: null,
    reported: viewer.reports.some(({ targetId }) => targetId === id),
  };
}

export function reactionsView({ viewer }: Call, { reactions }: PostRow): ReactionState {
  const given = [...reactions.values()];
  const counts = reactionKinds.map((kind) => [kind, given.filter((one) => one === kind).length]);
  return { reactions: Object.fromEntries(counts), myReaction: reactions.get(viewer) ?? null };
}

export function postView(call: Call, post: PostRow): Post {
  return {
    ...itemView(call, post),
    ...reactionsView(call, post),
    space: post.space,
    editedAt: post.editedAt,
    commentCount: call.state.comments.filter((row) => isLive(row) && row.postId === post.id).length,
    saved: call.viewer.saved.has(post.id),
    conversationMuted: call.viewer.mutedPosts.has(post.id),
  };
}

/** All that hangs under a comment, in reading order. */
export function repliesTo(state: FakeState, comment: CommentRow): CommentRow[] {
  return state.comments
    .filter(({ ancestors }) => ancestors.at(-1) === comment)
    .reverse()
    .flatMap((reply) => [reply, ...repliesTo(state, reply)]);
}

export function commentView(call: Call, comment: CommentRow): Comment {
  return {
    ...itemView(call, comment),
    postId: comment.postId,
    parentId: comment.ancestors.at(-1)?.id ?? null,
    replyTo: null,
    depth: comment.ancestors.length,
    replyCount: repliesTo(call.state, comment).length,
    muted: call.viewer.muted.has(comment.author.id),
  };
}

export function spaceView({ state, viewer }: Call, space: SpaceRow): Space {
  return {
    ...space,
    organiser: authorView(space.organiser),
    memberCount: state.members.filter(({ joined }) => joined.has(space.id)).length,
    joined: viewer.joined.has(space.id),
  };
}
