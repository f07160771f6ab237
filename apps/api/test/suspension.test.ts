import { describe, expect, it } from "vitest";
import { courtOf, insult, unanimous, vote } from "./court";
import { serverForFile } from "./support";

const server = await serverForFile();
const court = courtOf(server);

describe("a suspended member", () => {
  it("Acceptance check 10: Suspension", async () => {
    const { author } = await court.tried(unanimous("suspend7"));
    const { post } = await court.publish("The bridge reopens.");
    const comment = () => author.createComment({ id: post.id, text: "At last." });
    const { suspendedUntil } = await author.getMe();
    expect(court.hoursUntil(suspendedUntil)).toBe(7 * 24);

    await server.advance({ days: 6, hours: 23 });
    await expect(comment()).rejects.toMatchObject({
      status: 403,
      code: "suspended",
      details: { suspendedUntil },
    });
    await server.advance({ hours: 1 });
    expect(await comment()).toMatchObject({ text: "At last." });
  });

  it("can still read, follow, join, save, mute, block, delete, give a statement, export and leave", async () => {
    const { id, author: member, post: own } = await court.openCase();
    const ownComment = await member.createComment({ id: own.id, text: "I stand by it." });
    const other = await server.citizen();
    const space = await other.createSpace({ name: "Schools" });
    const post = await other.createPost({ text: "Term starts on Monday." });
    await server.suspend(member);

    await member.follow(other);
    await member.joinSpace(space);
    await member.savePost(post);
    await member.deleteComment(ownComment);
    await member.deletePost(own);
    expect((await member.listFeed()).items).toMatchObject([{ id: post.id, saved: true }]);
    await member.mute(other);
    await member.block(other);
    await member.giveStatement({ id, text: "I regret it." });
    expect(JSON.stringify(await member.exportData())).toContain("I regret it.");
    expect(await member.requestDeletion()).toMatchObject({ state: "pending" });
  });

  it("can change their display name and bio", async () => {
    const member = await server.visitor();
    await server.suspend(member);

    const changes = { displayName: "Jon A.", bio: "Back next week." };
    expect(await member.updateMe(changes)).toMatchObject({ ...changes, status: "suspended" });
  });

  it("serves 7 days from the latest verdict, since suspensions don't add up", async () => {
    const { id, author, jurors } = await court.trial();
    await vote(jurors, id, unanimous("suspend7"));
    await server.advance({ days: 1 });
    const secondJury = await court.citizens(5);
    const second = await court.accuse(author, await author.createPost({ text: insult }));
    await vote(secondJury, second.id, unanimous("suspend7"));

    await server.advance({ days: 1 });
    await server.advance({ days: 1 });
    expect(court.hoursUntil((await author.getMe()).suspendedUntil)).toBe(7 * 24);
  });
});
