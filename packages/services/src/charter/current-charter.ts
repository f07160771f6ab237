import { defaultLocale, matchLocale, type Charter, type CheckedInput } from "@isego/contract";
import { charterVersions, onlyRow, prepared, type Queryable } from "@isego/database";
import { desc } from "drizzle-orm";
import type { Services } from "../core";

export const findLatestCharter = prepared((db) =>
  db.select().from(charterVersions).orderBy(desc(charterVersions.position)).limit(1),
);

/** A server publishes the first charter before it listens, so there always is one. */
export async function currentCharter(db: Queryable): Promise<typeof charterVersions.$inferSelect> {
  return onlyRow(await findLatestCharter(db));
}

export async function getCharter(
  { db }: Services,
  { locale = defaultLocale }: CheckedInput<"getCharter">,
): Promise<Charter> {
  const { id, version, publishedAt, articles } = await currentCharter(db);
  return {
    id,
    version,
    publishedAt: publishedAt.toISOString(),
    articles: articles[matchLocale(locale) ?? defaultLocale],
  };
}
