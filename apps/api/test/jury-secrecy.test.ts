import { mentionToken, routes } from "@isego/contract";
import type { TestMember } from "@isego/dev/testing/test-server";
import { describe, expect, it } from "vitest";
import { courtOf, report, unanimous, vote } from "./court";
import { idsOf, serverForFile, times } from "./support";

const server = await serverForFile();
const court = courtOf(server);

/** The answer of every GET route of the API, for each of `ids` where it takes one. */
async function readEverything(member: TestMember, ids: string[], q = "bridge") {
  const answers: Record<string, object[]> = {};
  for (const [name, { method, path }] of Object.entries(routes)) {
    if (method !== "get") continue;
    answers[name] = [];
    for (const id of path.includes(":id") ? ids : [undefined]) {
      await member[name]({ id, q }).then(
        (answer) => answers[name].push(answer),
        (refusal) => expect(refusal).toMatchObject({ code: "not_found" }),
      );
    }
  }
  return answers;
}

const routesHolding = (answers: Record<string, unknown>, ...secrets: string[]) =>
  Object.keys(answers).filter((name) =>
    secrets.some((secret) => JSON.stringify(answers[name]).includes(secret)),
  );

const madeUpWord = () => `w${crypto.randomUUID().slice(-12)}`;

/** A case whose juror met the item in every way beforehand: mentioned in it, saved it, reacted. */
async function stage(type: "post" | "comment") {
  const [juror, ...fellows] = await court.citizens(5);
  const [slur, surname] = [madeUpWord(), madeUpWord()];
  const author = await server.visitor(`Jon ${surname}`);
  const reporters = await times(3, () => server.visitor(`Rita ${surname}`));
  const space = await juror.createSpace({ name: madeUpWord() });
  await author.joinSpace(space);
  await juror.setPushToken({ token: `ExpoPushToken[${juror.id}]` });

  const text = `${mentionToken(juror.id)} and ${mentionToken(reporters[0].id)}: ${slur}!`;
  const post = await (type === "post"
    ? author.createPost({ text, spaceId: space.id })
    : juror.createPost({ text: "The bridge reopens.", spaceId: space.id }));
  const item = type === "post" ? post : await author.createComment({ id: post.id, text });
  await juror.savePost(post);
  await juror.setReaction({ id: post.id, kind: "disagree" });

  const note = `${mentionToken(author.id)} again: https://example.org/posts/${item.id}`;
  for (const reporter of reporters) await report(reporter, item, { note });
  const [{ id }] = (await author.listMyCases()).items;
  await author.giveStatement({ id, text: `${mentionToken(reporters[1].id)} began it.` });
  await server.advance({});
  return { id, juror, fellows, author, reporters, space, post, item, slur, surname };
}

describe.each(["post", "comment"] as const)("a juror on a %s", (type) => {
  it("finds nothing, in all that they can fetch, that ties author or reporters to the case", async () => {
    const { id, juror, author, reporters, space, post, item, slur, surname } = await stage(type);
    const parties = idsOf([author, ...reporters]);
    const answers = await readEverything(juror, [id, item.id, post.id, space.id, juror.id], slur);
    answers.pushes = server.services.pushSender.read();
    expect(answers.pushes).not.toEqual([]);
    expect(answers.exportData).toHaveLength(1);

    expect(answers.getCase).toMatchObject([
      {
        versions: [`@••• and @•••: ${slur}!`],
        notes: Array(3).fill("@••• again: https://example.org/posts/•••"),
        statement: "@••• began it.",
      },
    ]);
    expect(routesHolding(answers, slur)).toEqual(["listJuryCases", "getCase"]);
    // The author is still one of the Space's members, which says nothing of any case.
    expect(routesHolding(answers, ...parties, surname)).toEqual(["listSpaceMembers"]);

    const { getCase, listJuryCases, listNotifications, pushes } = answers;
    const ofTheCase = { getCase, listJuryCases, listNotifications, pushes };
    expect(
      routesHolding(ofTheCase, item.id, post.id, space.id, space.name, item.createdAt),
    ).toEqual([]);

    const { exportData: _ownRows, ...viaProfiles } = await readEverything(juror, parties);
    expect(routesHolding(viaProfiles, item.id)).toEqual([]);
  });

  it("learns nothing of other jurors' votes before the close, and never who they are", async () => {
    const { id, juror, fellows, author, reporters, item } = await stage(type);
    const before = await readEverything(juror, [id, item.id]);
    await vote(fellows, id, ["hide", "hide", "hide", "warning"]);
    expect(await readEverything(juror, [id, item.id])).toEqual({
      ...before,
      exportData: [{ ...before.exportData[0], exportedAt: expect.any(String) }],
    });

    await vote([juror], id, ["no_breach"]);
    await server.advance({ hours: 48 });
    for (const member of [juror, author, reporters[0]]) {
      const answers = await readEverything(member, [id, item.id]);
      expect(routesHolding(answers, '"hide":3')).not.toEqual([]);
      expect(routesHolding(answers, ...idsOf(fellows))).toEqual([]);
    }
  });
});

describe("a case", () => {
  it("shows its author neither the reporters nor their notes", async () => {
    const { id, author, post, reporters } = await court.tried(unanimous("warning"));
    const answers = await readEverything(author, [id, post.id]);
    expect(routesHolding(answers, ...idsOf(reporters), "the neighbours")).toEqual([]);
  });

  it("shows jurors the text above a comment, without what was deleted", async () => {
    const [juror] = await court.citizens(5);
    const { author: host, post } = await court.publish("The bridge reopens.");
    const author = await server.visitor();
    const reply = (by: TestMember, text: string, parent?: { id: string }) =>
      by.createComment({ id: post.id, text, parentId: parent?.id });
    const first = await reply(host, "First");
    const second = await reply(host, `Ask ${mentionToken(author.id)}`, first);
    await reply(host, "An aside", second);
    const { id } = await court.accuse(
      author,
      await reply(author, "Fool.", await reply(host, "Third", second)),
    );
    await host.deleteComment(first);

    expect(await juror.getCase({ id })).toMatchObject({
      textAbove: ["The bridge reopens.", null, "Ask @•••", "Third"],
      versions: ["Fool."],
    });
  });
});
