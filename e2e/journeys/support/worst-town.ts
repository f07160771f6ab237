import { members, posts, spaces } from "@isego/database";
import type { TestServer } from "@isego/dev/testing/test-server";

const word = (length: number) => "Donaudampfschifffahrt".repeat(100).slice(0, length);

/** The longest names, unbroken words and large counts, and the way to every screen that shows them. */
export async function buildWorstTown(server: TestServer) {
  const [me, other] = await Promise.all([server.citizen(word(40)), server.citizen(word(40))]);
  const reporters = await Promise.all([1, 2, 3].map(() => server.visitor()));
  await Promise.all([1, 2, 3].map(() => server.citizen()));
  await other.updateMe({ bio: word(300) });
  await me.follow({ id: other.id });
  await other.follow({ id: me.id });
  await me.mute({ id: reporters[0].id });
  await me.block({ id: reporters[1].id });

  for (const author of [await server.visitor(), me]) {
    const { id } = await author.createPost({ text: word(200) });
    for (const reporter of reporters)
      await reporter.createReport({
        targetType: "post",
        targetId: id,
        articleCode: "C4",
        note: word(100),
      });
  }

  const space = await me.createSpace({ name: word(60), description: word(120) });
  await other.joinSpace(space);
  const closesAt = new Date(Date.now() + 86_400_000).toISOString();
  const proposal = await me.createProposal({
    id: space.id,
    title: word(120),
    body: word(90),
    options: [word(120), "Nein"],
    closesAt,
  });
  await me.voteOnProposal({ id: proposal.id, optionIndex: 0 });

  const long = await other.createPost({ text: word(2000) });
  await me.createReport({
    targetType: "post",
    targetId: (await other.createPost({ text: word(90) })).id,
    articleCode: "C7",
    note: word(10),
  });
  const { id } = await other.createPost({ text: "Erst so.", spaceId: space.id });
  await other.editPost({ id, text: `${word(70)} <@${me.id}>` });
  let parentId;
  for (const author of [me, other, me, other])
    parentId = (await author.createComment({ id, text: word(60), parentId })).id;
  const mine = await me.createPost({ text: "Kurz." });

  const { db } = server.services;
  await db.update(posts).set({
    agreeCount: 48_210,
    disagreeCount: 9_950,
    insightfulCount: 12_345,
    thanksCount: 88_000,
    commentCount: 10_000,
  });
  await db.update(members).set({ followerCount: 50_000, postCount: 23_456 });
  await db.update(spaces).set({ memberCount: 76_543 });

  const paths = [
    ...[
      "/",
      "/discover",
      "/spaces",
      "/jury",
      "/jury?list=reports",
      "/jury?list=cases",
      "/notifications",
      "/compose",
    ],
    ...[
      `/post/${id}`,
      `/post/${id}?comment=${parentId}`,
      `/post/${id}/history`,
      `/post/${long.id}`,
      `/post/${mine.id}/edit`,
    ],
    ...["", "/followers", "/following", "/report"].map((page) => `/member/${other.id}${page}`),
    ...["", "/edit", "/propose"].map((page) => `/space/${space.id}${page}`),
    ...[...(await me.listJuryCases()).items, ...(await me.listMyCases()).items].map(
      (one) => `/case/${one.id}`,
    ),
    ...[
      `/member/${me.id}`,
      `/proposal/${proposal.id}`,
      "/new-space",
      "/edit-profile",
      "/muted",
      "/blocked",
    ],
    ...["/settings", "/charter", "/delete-account"],
  ];
  return { me, paths };
}
