import { postRevisions, posts } from "@isego/database";
import type { TestMember } from "@isego/dev/testing/test-server";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { courtOf, unanimous, vote } from "./court";
import { idsOf, serverForFile, times } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const notFound = { code: "not_found" };
const placeholder = { text: null, author: null, space: null, links: [], editedAt: null };
const everywhere = ["feed", "discover", "profile", "space", "saved", "search"];

/** An edited post in a Space, which its author and all of `readers` have joined and saved. */
async function stage(readers: TestMember[]) {
  const author = await server.citizen();
  const space = await author.createSpace({ name: crypto.randomUUID() });
  const { id } = await author.createPost({ text: "Fools", spaceId: space.id });
  await author.editPost({ id, text: "Scoundrels https://example.org" });
  for (const reader of [author, ...readers]) {
    await reader.joinSpace({ id: space.id });
    await reader.savePost({ id });
  }

  async function listedFor(member: TestMember) {
    const pages = await Promise.all([
      member.listFeed(),
      member.listDiscover(),
      member.listMemberPosts({ id: author.id }),
      member.listSpacePosts({ id: space.id }),
      member.listSavedPosts(),
      member.searchPosts({ q: "scoundrels" }),
    ]);
    return everywhere.filter((_, index) => idsOf(pages[index].items).includes(id));
  }

  async function expectClosedTo(member: TestMember) {
    expect(await listedFor(member)).toEqual([]);
    await expect(member.listRevisions({ id })).rejects.toMatchObject(notFound);
    await expect(member.savePost({ id })).rejects.toMatchObject(notFound);
    await expect(member.setReaction({ id, kind: "agree" })).rejects.toMatchObject(notFound);
    expect((await member.searchMentions({ q: "", postId: id })).items).toEqual([]);
  }

  const postCount = async () => (await author.getProfile({ id: author.id })).postCount;
  return { author, id, listedFor, expectClosedTo, postCount };
}

describe("a deleted post", () => {
  it("leaves every answer and the database, and is uncounted once", async () => {
    const reader = await server.visitor();
    const { author, id, listedFor, expectClosedTo, postCount } = await stage([reader]);
    expect(await listedFor(reader)).toEqual(everywhere);
    await times(3, () => author.deletePost({ id }));

    for (const member of [reader, author]) {
      await expectClosedTo(member);
      await expect(member.getPost({ id })).rejects.toMatchObject(notFound);
      await expect(member.editPost({ id, text: "Back" })).rejects.toMatchObject(notFound);
    }
    expect(await postCount()).toBe(0);
    const { db } = server.services;
    expect(await db.select().from(posts).where(eq(posts.id, id))).toMatchObject([
      { text: null, links: [] },
    ]);
    expect(await db.$count(postRevisions, eq(postRevisions.postId, id))).toBe(0);
  });

  it("stays as a placeholder while a comment hangs under it", async () => {
    const reader = await server.visitor();
    const { author, id } = await stage([reader]);
    const comment = await reader.createComment({ id, text: "Steady on" });
    await author.deletePost({ id });
    expect(await reader.getPost({ id })).toMatchObject({
      ...placeholder,
      state: "deleted",
      commentCount: 1,
    });
    await reader.deleteComment({ id: comment.id });
    await expect(reader.getPost({ id })).rejects.toMatchObject(notFound);
  });
});

describe("a post before a jury", () => {
  it("stays in view for all but its jurors, and can't be edited", async () => {
    const [reader, jurors] = await Promise.all([server.visitor(), court.citizens(5)]);
    const { author, id, listedFor, expectClosedTo } = await stage([reader, jurors[0]]);
    await court.accuse(author, { id });

    expect(await listedFor(reader)).toEqual(everywhere);
    expect(await reader.getPost({ id })).toMatchObject({ state: "under_review" });
    await expectClosedTo(jurors[0]);
    expect(await jurors[0].getPost({ id })).toMatchObject({
      ...placeholder,
      state: "under_review",
    });
    await expect(author.editPost({ id, text: "Friends" })).rejects.toMatchObject({
      code: "under_review",
    });
  });

  it("once hidden, names the article to all and shows its text to its author alone", async () => {
    const [reader, jurors] = await Promise.all([server.visitor(), court.citizens(5)]);
    const { author, id, listedFor, expectClosedTo, postCount } = await stage([reader]);
    await vote(jurors, (await court.accuse(author, { id })).id, unanimous("hide"));
    await server.advance({ hours: 48 });

    await expectClosedTo(reader);
    expect(await reader.getPost({ id })).toMatchObject({ ...placeholder, hiddenUnder: "C1" });
    expect((await author.getPost({ id })).text).toContain("Scoundrels");
    expect(await listedFor(author)).toEqual(["profile", "saved"]);
    await expect(author.editPost({ id, text: "Friends" })).rejects.toMatchObject({
      code: "already_judged",
    });
    expect(await postCount()).toBe(0);
    await author.deletePost({ id });
    expect(await postCount()).toBe(0);
  });
});
