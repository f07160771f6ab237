import type { CheckedInput, Page, Revision } from "@isego/contract";
import { postRevisions, prepared } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { param } from "../core/sql";
import { nameMentions } from "../items/name-mentions";
import { requireReadablePost } from "./get-post";

const findPage = prepared((db) =>
  db
    .select()
    .from(postRevisions)
    .where(
      and(
        eq(postRevisions.postId, param.id),
        newestFirst.where(postRevisions.createdAt, postRevisions.id),
      ),
    )
    .orderBy(newestFirst.orderBy(postRevisions.createdAt, postRevisions.id))
    .limit(newestFirst.limit),
);

export async function listRevisions(
  call: Call,
  { id, ...query }: CheckedInput<"listRevisions">,
): Promise<Page<Revision>> {
  await requireReadablePost(call, id);
  const rows = await findPage(call.db, { ...newestFirst.values(query), id });
  const page = toPage(rows, query.limit, newestFirst.position);
  const mentionsIn = await nameMentions(
    call.db,
    page.items.map(({ text }) => text),
  );
  return {
    ...page,
    items: page.items.map(({ text, createdAt }) => ({
      text,
      mentions: mentionsIn(text),
      createdAt: createdAt.toISOString(),
    })),
  };
}
