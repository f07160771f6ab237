import { describe, expect, it } from "vitest";
import { insult } from "./court";
import { fullLifeOn } from "./full-life";
import { serverForFile } from "./support";

const server = await serverForFile();
const liveFully = fullLifeOn(server);

describe("the export", () => {
  it("holds all that the member wrote and did", async () => {
    const { ida, personal, written, mention, judged } = await liveFully();
    await ida.requestDeletion();
    const data = await ida.exportData();

    for (const word of [ida.email, ...Object.values(personal), ...Object.values(written)]) {
      expect(JSON.stringify(data)).toContain(word);
    }
    for (const [name, rows] of Object.entries(data)) expect(rows, name).not.toEqual([]);
    expect(data).toMatchObject({
      reactions: [{ postId: mention.id, kind: "agree" }],
      proposalVotes: [{ optionIndex: 1 }, { optionIndex: 1 }],
      jurySeats: [{ caseId: judged.id, verdict: "warning" }],
    });
  });

  it("holds nothing that others did about them, and nothing that unmasks a case", async () => {
    const { ida, unknownToHer, others, judged } = await liveFully();
    const reportersNote = (await judged.reporters[0].listMyReports()).items[0].note;
    const secrets = [
      ...unknownToHer.map(({ id }) => id),
      ...Object.values(others),
      ...[judged.post.id, insult, reportersNote],
      ...["disagree", "tally", "Hash", ida.token],
    ];

    for (const days of [0, 3]) {
      await server.advance({ days });
      const exported = JSON.stringify(await ida.exportData());
      expect(secrets.filter((secret) => exported.includes(secret))).toEqual([]);
    }
  });

  it("keeps a text that a jury hid, and not one that its author deleted", async () => {
    const { ida, post, written } = await liveFully();
    await ida.deletePost(post);
    await server.advance({ days: 3 });
    expect(await ida.exportData()).toMatchObject({
      posts: [{ state: "hidden", text: written.hidden }],
      postRevisions: [],
    });
  });

  it("is open to someone who never swore", async () => {
    const newcomer = await server.unsworn();
    expect(await newcomer.exportData()).toMatchObject({
      account: { email: newcomer.email },
      oaths: [],
    });
  });
});
