import type { CheckedInput, Page, Revision } from "@isego/contract";
import { postRevisions, prepared } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param } from "../core/sql";
import { nameMentions } from "../items/name-mentions";
import { requireReadablePost } from "./get-post";

const findPage = prepared((db) =>
  newestOf(db.select().from(postRevisions), postRevisions, eq(postRevisions.postId, param.id)),
);

export async function listRevisions(
  call: Call,
  input: CheckedInput<"listRevisions">,
): Promise<Page<Revision>> {
  await requireReadablePost(call, input.id);
  const page = await readPage(call, findPage, input);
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
