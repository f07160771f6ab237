import type { CheckedInput, Post } from "@isego/contract";
import { newId, onlyRow, preparedSql, transaction } from "@isego/database";
import { sql } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { checkMentions } from "../items/check-mentions";
import { findLinks } from "../items/find-links";
import { selectList } from "../items/select-list";
import { notify } from "../notifications/notify";
import { spendQuota } from "../quotas";
import { searchTermsOf } from "../search/terms";
import { requireMembership } from "../spaces/get-space";
import { postColumns, presentPosts, type PostRow } from "./present-posts";

const value = sql.placeholder;

// Counting the post also takes its author's lock, which the checks that follow rely on.
const insertUnlessSent = preparedSql<PostRow>(sql`
  with added as (
    insert into posts (id, author_id, space_id, text, links, idempotency_key, created_at)
    values (${param.id}, ${param.viewerId}, ${value("spaceId")}, ${value("text")},
      ${value("links")}, ${value("key")}, ${param.now})
    on conflict do nothing
    returning *
  ), indexed as (
    insert into post_search_entries (post_id, search_terms, created_at)
    select id, ${value("searchTerms")}, created_at from added
  ), counted as (
    update members set post_count = post_count + 1 where id = (select author_id from added)
  )
  select ${selectList(postColumns)} from added posts`);

const findSent = preparedSql<PostRow>(sql`select ${selectList(postColumns)} from posts
  where author_id = ${param.viewerId} and idempotency_key = ${value("key")}`);

export async function createPost(
  call: Call,
  { text, spaceId = null, idempotencyKey }: CheckedInput<"createPost">,
): Promise<Post> {
  const { viewerId, now } = seenBy(call);
  const values = {
    id: newId(),
    viewerId,
    spaceId,
    text,
    links: JSON.stringify(findLinks(text)),
    searchTerms: searchTermsOf(text),
    key: idempotencyKey ?? null,
    now,
  };

  const rows = await transaction(call.db, async (tx) => {
    // Before the checks: a repeat is answered even if the post would be refused today.
    const added = await insertUnlessSent(tx, values);
    if (added.length === 0) return findSent(tx, values);

    if (spaceId) await requireMembership(tx, viewerId, spaceId);
    const mentioned = await checkMentions(tx, viewerId, text);
    await spendQuota(tx, "posts", viewerId, now);
    await notify(tx, mentioned, { kind: "mention", actorId: viewerId, postId: values.id }, now);
    return added;
  });
  return onlyRow(await presentPosts(call.db, rows));
}
