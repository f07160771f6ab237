import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes, listOf } from "../route";
import { author, count, id, instant, memberText } from "../shapes";
import { profile } from "./members";

export const space = z
  .object({
    id,
    name: z.string(),
    description: z.string(),
    /** Its creator; null once that member is deleted. */
    organiser: author.nullable(),
    memberCount: count,
    joined: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: "Space" });
export type Space = z.infer<typeof space>;

const description = memberText(textRules.spaceDescription);

export const spaceRoutes = defineRoutes({
  listSpaces: { ...listOf(space), path: "/spaces", summary: "Every Space, newest first" },
  listMySpaces: {
    ...listOf(space),
    path: "/me/spaces",
    summary: "The Spaces that the caller joined",
  },
  createSpace: {
    method: "post",
    path: "/spaces",
    summary: "Create a Space and become its organiser",
    access: "citizen",
    body: z.object({ name: memberText(textRules.spaceName), description: description.default("") }),
    idempotent: true,
    status: 201,
    response: space,
  },
  getSpace: {
    method: "get",
    path: "/spaces/:id",
    summary: "One Space",
    access: "sworn",
    response: space,
  },
  editSpace: {
    method: "patch",
    path: "/spaces/:id",
    summary: "Edit the description, as its organiser",
    access: "goodStanding",
    body: z.object({ description }),
    response: space,
  },
  listSpaceMembers: {
    ...listOf(profile),
    path: "/spaces/:id/members",
    summary: "A Space's members",
  },
  joinSpace: {
    method: "put",
    path: "/spaces/:id/membership",
    summary: "Join a Space",
    access: "sworn",
  },
  leaveSpace: {
    method: "delete",
    path: "/spaces/:id/membership",
    summary: "Leave a Space",
    access: "sworn",
  },
});
