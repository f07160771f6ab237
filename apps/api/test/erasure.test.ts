import { hash } from "node:crypto";
import { describe, expect, it } from "vitest";
import { fullLifeOn } from "./full-life";
import { signInSteps } from "./sign-in-support";
import { serverForFile } from "./support";

const server = await serverForFile();
const liveFully = fullLifeOn(server);
const { askForCode, newAccount } = signInSteps(server);

const rowsOf = async (query: string) => (await server.services.db.execute(query)).rows;

/** What a deletion does to each column that refers to a member. */
const fates = {
  erased: [
    "entitlements.member_id",
    "follows.followee_id",
    "follows.follower_id",
    "muted_conversations.member_id",
    "notifications.actor_id",
    "notifications.recipient_id",
    "oaths.member_id",
    "proposal_votes.member_id",
    "push_opt_outs.member_id",
    "reactions.member_id",
    "saved_posts.member_id",
    "sessions.member_id",
    "silences.member_id",
    "silences.target_id",
    "space_memberships.member_id",
  ],
  keptUnlinked: [
    "cases.author_id",
    "deletion_requests.member_id",
    "jury_seats.juror_id",
    "proposals.author_id",
    "reports.reporter_id",
    "spaces.creator_id",
  ],
  shownAsDeletedMember: ["comments.author_id", "posts.author_id"],
};

const recounts = {
  members: {
    follower_count: "follows where followee_id = counted.id",
    following_count: "follows where follower_id = counted.id",
    post_count: "posts where author_id = counted.id and state in ('visible', 'under_review')",
  },
  posts: {
    agree_count: "reactions where post_id = counted.id and kind = 'agree'",
    disagree_count: "reactions where post_id = counted.id and kind = 'disagree'",
    comment_count: "comments where post_id = counted.id and state in ('visible', 'under_review')",
  },
  spaces: { member_count: "space_memberships where space_id = counted.id" },
};

/** Which of these words occur in any row of any of the product's tables. */
async function storedAmong(words: string[]) {
  const tables = await rowsOf("select tablename from pg_tables where schemaname = 'public'");
  const rows = await Promise.all(tables.map(({ tablename }) => rowsOf(`table ${tablename}`)));
  // A mention in another member's text keeps the id, which no longer leads to anyone.
  const everything = JSON.stringify(rows).replace(/<@[\w-]+>/g, "");
  return words.filter((word) => everything.includes(word));
}

async function liveAndLeave(eraseContent: boolean) {
  const life = await liveFully();
  const { ida } = life;
  const traces = [
    ida.id,
    ida.email,
    hash("sha256", ida.email, "base64url"),
    ...Object.values(life.personal),
  ];
  const texts = Object.values(life.written);

  await ida.requestDeletion({ eraseContent });
  await server.advance({ days: 30, minutes: -5 });
  // These leave a code and quota rows that have not expired by the time of the deletion.
  await askForCode(ida.email);
  await ida.createPost({ text: "Goodbye" });
  expect(await storedAmong([...traces, ...texts])).toEqual([...traces, ...texts]);

  await server.advance({ minutes: 5 });
  return { ...life, traces, texts };
}

describe("a completed deletion", () => {
  it("has a fate for every column that refers to a member", async () => {
    const references = await rowsOf(`
      select conrelid::regclass || '.' || attname as name, confdeltype as action
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
      where confrelid = 'members'::regclass`);
    const [CASCADE, SET_NULL] = ["c", "n"];
    expect(Object.fromEntries(references.map(({ name, action }) => [name, action]))).toEqual(
      Object.fromEntries([
        ...fates.erased.map((name) => [name, CASCADE]),
        ...[...fates.keptUnlinked, ...fates.shownAsDeletedMember].map((name) => [name, SET_NULL]),
      ]),
    );

    // The other tests prove something only if their member is in all of these.
    const { ida } = await liveFully();
    await ida.requestDeletion();
    for (const name of Object.values(fates).flat()) {
      const hers = await rowsOf(`select from ${name.split(".")[0]} where ${name} = '${ida.id}'`);
      expect(hers.length, name).toBeGreaterThan(0);
    }
  });

  it("leaves no trace of the person, and shows their text as a deleted member's", async () => {
    const { ida, friend, traces, texts, post, mention, written } = await liveAndLeave(false);
    expect(await storedAmong(traces)).toEqual([]);
    expect(await storedAmong(texts)).toEqual(texts);

    await expect(friend.getProfile(ida)).rejects.toMatchObject({ code: "not_found" });
    expect(await friend.getPost(post)).toMatchObject({
      author: null,
      text: expect.stringContaining(written.post),
    });
    expect((await friend.getPost(mention)).mentions).toEqual([{ id: ida.id, displayName: null }]);
  });

  it("also erases their text if the box was ticked, and keeps the replies to it", async () => {
    const { friend, traces, texts, mention, others } = await liveAndLeave(true);
    expect(await storedAmong([...traces, ...texts])).toEqual([]);
    expect((await friend.listComments({ id: mention.id })).items).toMatchObject([
      { state: "deleted", text: null, author: null },
      { text: others.reply },
    ]);
  });

  it.each([false, true])("leaves counters equal to a recount (box ticked: %s)", async (ticked) => {
    await liveAndLeave(ticked);
    for (const [table, counters] of Object.entries(recounts)) {
      for (const [counter, rows] of Object.entries(counters)) {
        const wrong = `select id from ${table} counted where ${counter} <> (select count(*) from ${rows})`;
        expect(await rowsOf(wrong), counter).toEqual([]);
      }
    }
  });

  it("keeps Spaces, closed tallies and jury votes, and takes back open votes", async () => {
    const { friend, space, closed, open, judged } = await liveAndLeave(true);
    expect(await friend.getSpace(space)).toMatchObject({ organiser: null, memberCount: 1 });
    expect(await friend.getProposal(closed)).toMatchObject({ author: null, tally: [1, 1] });
    expect(await friend.getProposal(open)).toMatchObject({ state: "open", tally: [1, 0] });
    expect(await judged.author.getCase({ id: judged.id })).toMatchObject({
      verdict: "warning",
      totals: { warning: 5 },
    });
  });

  it("frees the address, and the Lifetime purchase for Restore", async () => {
    const { ida, proof } = await liveAndLeave(false);
    const again = await newAccount(ida.email);
    expect(await again.getMe()).toMatchObject({ displayName: "", tier: "visitor" });

    await again.swearOath({ charterVersionId: (await again.getCharter()).id, signedName: "Ida" });
    await again.claimEntitlement(proof);
    expect(await again.getMe()).toMatchObject({ citizenSource: "lifetime", citizenUntil: null });
  });
});
