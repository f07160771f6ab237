import { z } from "zod";
import { defineRoutes, listOf } from "../route";
import { author, count, instant } from "../shapes";

export const profile = author
  .extend({
    bio: z.string(),
    createdAt: instant,
    followerCount: count,
    followingCount: count,
    postCount: count,
    following: z.boolean(),
    followsYou: z.boolean(),
    muted: z.boolean(),
    /** The viewer has blocked this member. */
    blocked: z.boolean(),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profile>;

const set = { method: "put", access: "sworn" } as const;
const unset = { method: "delete", access: "sworn" } as const;

export const memberRoutes = defineRoutes({
  getProfile: {
    method: "get",
    path: "/members/:id",
    summary: "A member's profile",
    access: "sworn",
    response: profile,
  },
  listFollowers: {
    ...listOf(profile),
    path: "/members/:id/followers",
    summary: "Who follows them",
  },
  listFollowing: {
    ...listOf(profile),
    path: "/members/:id/following",
    summary: "Whom they follow",
  },
  listMuted: { ...listOf(profile), path: "/me/muted", summary: "Whom the caller has muted" },
  listBlocked: { ...listOf(profile), path: "/me/blocked", summary: "Whom the caller has blocked" },
  follow: { ...set, path: "/members/:id/follow", summary: "Follow a member" },
  unfollow: { ...unset, path: "/members/:id/follow", summary: "Stop following a member" },
  mute: { ...set, path: "/members/:id/mute", summary: "Mute a member" },
  unmute: { ...unset, path: "/members/:id/mute", summary: "Unmute a member" },
  block: { ...set, path: "/members/:id/block", summary: "Block a member" },
  unblock: { ...unset, path: "/members/:id/block", summary: "Unblock a member" },
});
