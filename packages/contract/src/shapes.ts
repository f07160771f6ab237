import { z } from "zod";
import { pageSize } from "./limits";
import { checkText, type TextRule } from "./text/check-text";

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime();
export const count = z.int().nonnegative();

/** A member's text under one of `textRules`. An issue's message is its `FieldReason`. */
export function memberText(rule: TextRule): z.ZodType<string, string> {
  return z
    .string()
    .transform((raw, context) => {
      const { text, fault } = checkText(raw, rule);
      if (fault) context.addIssue({ code: "custom", message: fault });
      return text;
    })
    .meta({ description: `${rule.min} to ${rule.max} graphemes` });
}

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(pageSize.max).default(pageSize.default),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const tier = z.enum(["visitor", "citizen"]);
export type Tier = z.infer<typeof tier>;

export const author = z.object({ id, displayName: z.string(), tier }).meta({ id: "Author" });
export type Author = z.infer<typeof author>;

export const itemTypes = ["post", "comment"] as const;
export type ItemType = (typeof itemTypes)[number];

export const itemStates = ["visible", "under_review", "hidden", "deleted"] as const;
export type ItemState = (typeof itemStates)[number];

/** Offsets are in UTF-16 units. */
const link = z.object({ start: count, end: count, url: z.string() });
export type Link = z.infer<typeof link>;

/** A deleted member has no name. */
export const mention = z.object({ id, displayName: z.string().nullable() });
export type Mention = z.infer<typeof mention>;

/** What posts and comments have in common. */
export const item = z.object({
  id,
  /** Null for a deleted member, and in a placeholder. */
  author: author.nullable(),
  /** Null in a placeholder: deleted, hidden, or under review by a jury that the viewer sits on. */
  text: z.string().nullable(),
  links: z.array(link),
  mentions: z.array(mention),
  state: z.enum(itemStates),
  /** The code of the article under which a jury hid it. */
  hiddenUnder: z.string().nullable(),
  /** The viewer has a live report on it. */
  reported: z.boolean(),
  createdAt: instant,
});
export type Item = z.infer<typeof item>;
