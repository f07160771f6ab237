import { z } from "zod";
import { defineRoutes, listOf } from "../route";
import { author, count, id, instant, mention } from "../shapes";
import { verdicts } from "./cases";

export const notificationKinds = [
  "reply",
  "mention",
  "follow",
  "summons",
  "case_opened",
  "verdict",
  "proposal_result",
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** The toggles in Settings. Each stops pushes only: the Notifications screen still lists all. */
export const pushTopics = [
  "replies",
  "mentions",
  "follows",
  "summons",
  "cases",
  "proposals",
] as const;
export type PushTopic = (typeof pushTopics)[number];

export const pushTopicOf: Record<NotificationKind, PushTopic> = {
  reply: "replies",
  mention: "mentions",
  follow: "follows",
  summons: "summons",
  case_opened: "cases",
  verdict: "cases",
  proposal_result: "proposals",
};

/** The Android channel that the app creates and the server sends to. */
export const pushChannelId = "default";

const notification = z
  .object({
    id,
    kind: z.enum(notificationKinds),
    readAt: instant.nullable(),
    createdAt: instant,
    /** Who replied, mentioned or followed. */
    actor: author.nullable(),
    postId: id.nullable(),
    commentId: id.nullable(),
    /** The text of the reply or mention. */
    text: z.string().nullable(),
    mentions: z.array(mention),
    /** The recipient's part in the case. A `verdict` notification with no verdict means void. */
    case: z
      .object({
        id,
        role: z.enum(["author", "reporter", "juror"]),
        verdict: z.enum(verdicts).nullable(),
      })
      .nullable(),
    proposal: z.object({ id, title: z.string() }).nullable(),
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notification>;

const badges = z.object({ notifications: count, summons: count });
export type Badges = z.infer<typeof badges>;

/** The unread count stops here; the app shows it as "99+". */
export const maxBadgeCount = 100;

const pushSettings = z.record(z.enum(pushTopics), z.boolean());
export type PushSettings = z.infer<typeof pushSettings>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    ...listOf(notification),
    path: "/notifications",
    summary: "The caller's notifications, newest first",
  },
  getNotification: {
    method: "get",
    path: "/notifications/:id",
    summary: "The notification that a push names",
    access: "sworn",
    response: notification,
  },
  markRead: {
    method: "put",
    path: "/notifications/:id/read",
    summary: "Mark a notification as read, and with `andOlder` all before it",
    access: "sworn",
    body: z.object({ andOlder: z.boolean().default(false) }),
  },
  getBadges: {
    method: "get",
    path: "/me/badges",
    summary: "Unread notifications, up to 100, and summons that await a vote",
    access: "sworn",
    response: badges,
  },
  setPushToken: {
    method: "put",
    path: "/me/push-token",
    summary: "Send this session's pushes to an Expo push token, and nobody else's",
    access: "signedIn",
    body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\x21-\x7e]{1,200}\]$/) }),
  },
  getPushSettings: {
    method: "get",
    path: "/me/push-settings",
    summary: "Which topics are pushed",
    access: "signedIn",
    response: pushSettings,
  },
  updatePushSettings: {
    method: "patch",
    path: "/me/push-settings",
    summary: "Turn topics on or off",
    access: "signedIn",
    body: z.partialRecord(z.enum(pushTopics), z.boolean()),
    response: pushSettings,
  },
});
