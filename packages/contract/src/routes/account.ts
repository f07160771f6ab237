import { z } from "zod";
import { textRules } from "../limits";
import { localeInput, locales } from "../locales";
import { defineRoutes } from "../route";
import { id, instant, memberText, tier } from "../shapes";
import { products } from "./entitlements";

export const deletionDays = 30;

export const deletionStates = ["pending", "cancelled", "done"] as const;

const deletion = z
  .object({
    state: z.enum(deletionStates),
    requestedAt: instant,
    completesAt: instant,
    eraseContent: z.boolean(),
  })
  .meta({ id: "Deletion" });
export type Deletion = z.infer<typeof deletion>;

export const me = z
  .object({
    id,
    email: z.string(),
    /** Empty until the first oath. */
    displayName: z.string(),
    bio: z.string(),
    tier,
    citizenSource: z.enum(["none", ...products]),
    citizenUntil: instant.nullable(),
    status: z.enum(["active", "suspended", "deletion_pending"]),
    suspendedUntil: instant.nullable(),
    locale: z.enum(locales),
    createdAt: instant,
    oathRequired: z.boolean(),
    /** The pending request, if there is one. */
    deletion: deletion.nullable(),
  })
  .meta({ id: "Me" });
export type Me = z.infer<typeof me>;

export const accountRoutes = defineRoutes({
  getMe: {
    method: "get",
    path: "/me",
    summary: "The caller's account and standing",
    access: "signedIn",
    response: me,
  },
  updateMe: {
    method: "patch",
    path: "/me",
    summary: "Change language, or once sworn also name and bio",
    access: "signedIn",
    body: z.object({
      displayName: memberText(textRules.displayName).optional(),
      bio: memberText(textRules.bio).optional(),
      locale: localeInput.optional(),
    }),
    response: me,
  },
  requestDeletion: {
    method: "post",
    path: "/me/deletion",
    summary: "Have the account deleted in 30 days; asking again keeps the date",
    access: "signedIn",
    body: z.object({ eraseContent: z.boolean().optional() }),
    status: 201,
    response: deletion,
  },
  cancelDeletion: {
    method: "delete",
    path: "/me/deletion",
    summary: "Cancel the pending deletion",
    access: "signedIn",
    response: deletion,
  },
  exportData: {
    method: "get",
    path: "/me/export",
    summary: "Everything held about the caller",
    access: "signedIn",
    response: z.record(z.string(), z.unknown()),
  },
});
