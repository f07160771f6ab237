import type { Article, Author, Item, Profile } from "@isego/contract";
import { t } from "i18next";
import { formatDate } from "./format";
import { segmentsOf, shownText } from "./text/segments";

/** What is said in place of a text that the viewer may not read. */
export function placeholderOf({ state, hiddenUnder }: Item): string {
  if (state === "hidden") return t("item.hidden", { article: hiddenUnder });
  return t(state === "under_review" ? "item.withheld" : "item.deleted");
}

/** A text with its mentions as names, for an excerpt, the clipboard or a screen reader. */
export function plainText({ text, mentions }: Pick<Item, "text" | "mentions">): string {
  return shownText(segmentsOf({ text: text ?? "", mentions }, t("member.deleted")));
}

export function nameOf(member: Pick<Author, "displayName"> | null): string {
  return member?.displayName ?? t("member.deleted");
}

/** One line that helps to tell namesakes apart. */
export function aboutMember({ bio, createdAt }: Profile): string {
  return bio.split("\n")[0] || t("member.joined", { date: formatDate(createdAt, "date") });
}

export function articleName({ code, title }: Pick<Article, "code" | "title">): string {
  return `${code} · ${title}`;
}
