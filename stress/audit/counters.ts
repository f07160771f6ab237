import { quotas, reactionKinds } from "@isego/contract";

const live = "state in ('visible', 'under_review')";

/** For each counter of a row `counted`, the rows that it counts. */
const counters: Record<string, string> = {
  "members.follower_count": "follows where followee_id = counted.id",
  "members.following_count": "follows where follower_id = counted.id",
  "members.post_count": `posts where author_id = counted.id and ${live}`,
  "spaces.member_count": "space_memberships where space_id = counted.id",
  "posts.comment_count": `comments where post_id = counted.id and ${live}`,
  "comments.reply_count": `comments where post_id = counted.post_id and id <> counted.id
    and counted.id = any(path) and (${live} or reply_count > 0)`,
  ...Object.fromEntries(
    reactionKinds.map((kind) => [
      `posts.${kind}_count`,
      `reactions where post_id = counted.id and kind = '${kind}'`,
    ]),
  ),
};

export const wrongCounters: string[] = [
  ...Object.entries(counters).map(([counter, rows]) => {
    const [table, column] = counter.split(".");
    return `select id, ${column} from ${table} counted where ${column} <> (select count(*) from ${rows})`;
  }),
  // A closed tally keeps the votes of members who were deleted after the close.
  `select id, tally from proposals, unnest(tally) with ordinality options (votes, place)
   where votes - (select count(*) from proposal_votes
       where proposal_id = proposals.id and option_index = place - 1)
     not between 0 and (select count(*) from deletion_requests where completes_at > closes_at)`,
];

const writers = {
  posts: "author_id",
  comments: "author_id",
  reports: "reporter_id",
  follows: "follower_id",
  spaces: "creator_id",
  proposals: "author_id",
};

export const overrunLimits: string[] = Object.entries(writers).map(([table, writer]) => {
  const { max, minutes } = quotas[table as keyof typeof writers];
  return `select '${table}' as quota, ${writer} from (
      select *, lag(created_at, ${max}) over (partition by ${writer} order by created_at) as earlier
      from ${table} where ${writer} is not null
    ) uses where created_at - earlier < interval '${minutes} minutes'`;
});
