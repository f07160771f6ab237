import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes } from "../route";
import { id, instant, memberText } from "../shapes";
import { me } from "./account";

export const article = z
  .object({
    code: z.string(),
    title: z.string(),
    /** Markdown. Its first paragraph sums the article up in one line. */
    body: z.string(),
    /** True for conduct articles, the only ones that a report may cite. */
    reportable: z.boolean(),
  })
  .meta({ id: "Article" });
export type Article = z.infer<typeof article>;

const charter = z
  .object({ id, version: z.string(), publishedAt: instant, articles: z.array(article) })
  .meta({ id: "Charter" });
export type Charter = z.infer<typeof charter>;

export const charterRoutes = defineRoutes({
  getCharter: {
    method: "get",
    path: "/charter",
    summary: "The current charter, in English where the locale is not one of ours",
    access: "anyone",
    query: z.object({ locale: z.string().max(40).optional() }),
    response: charter,
  },
  swearOath: {
    method: "post",
    path: "/me/oath",
    summary: "Swear to the current charter; the first oath sets the display name",
    access: "signedIn",
    body: z.object({ charterVersionId: id, signedName: memberText(textRules.displayName) }),
    response: me,
  },
});
