import type { CheckedInput, Post } from "@isego/contract";
import { newId, preparedSql, transaction } from "@isego/database";
import { sql } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { param } from "../core/sql";
import { checkMentions } from "../items/check-mentions";
import { findLinks } from "../items/find-links";
import { notify } from "../notifications/notify";
import { spendQuota } from "../quotas";
import { searchTermsOf } from "../search/terms";
import { requireMembership } from "../spaces/get-space";
import { getWrittenPost } from "./get-post";

const value = sql.placeholder;

const insertOrFindEarlier = preparedSql<{ id: string }>(sql`
  with earlier as (
    select id from posts where author_id = ${param.viewerId} and idempotency_key = ${value("key")}
  ), added as (
    insert into posts (id, author_id, space_id, text, links, idempotency_key, created_at)
    select ${param.id}, ${param.viewerId}, ${value("spaceId")}, ${value("text")}, ${value("links")},
      ${value("key")}, ${param.now}
    where not exists (select from earlier)
    returning id, author_id, created_at
  ), indexed as (
    insert into post_search_entries (post_id, search_terms, created_at)
    select id, ${value("searchTerms")}, created_at from added
  ), counted as (
    update members set post_count = post_count + 1 where id = (select author_id from added)
  )
  select id from earlier`);

export async function createPost(
  call: Call,
  { text, spaceId = null, idempotencyKey }: CheckedInput<"createPost">,
): Promise<Post> {
  const viewerId = call.viewer.id;
  const post = {
    id: newId(),
    spaceId,
    text,
    links: JSON.stringify(findLinks(text)),
    searchTerms: searchTermsOf(text),
    key: idempotencyKey ?? null,
  };

  const id = await transaction(call.db, async (tx) => {
    await lockMembers(tx, viewerId);
    const now = call.clock.now();
    // Before the checks: a repeat is answered even if the post would be refused today.
    const [earlier] = await insertOrFindEarlier(tx, { ...post, viewerId, now });
    if (earlier) return earlier.id;

    if (spaceId) await requireMembership(tx, viewerId, spaceId);
    const mentioned = await checkMentions(tx, viewerId, text);
    await spendQuota(tx, "posts", viewerId, now);
    await notify(tx, mentioned, { kind: "mention", actorId: viewerId, postId: post.id }, now);
    return post.id;
  });
  return getWrittenPost(call, id);
}
