import { transaction } from "@isego/database";
import type { TestMember } from "@isego/dev/testing/test-server";
import { withdrawFromCases } from "@isego/services/cases";
import { describe, expect, it } from "vitest";
import { courtOf, insult, report } from "./court";
import { serverForFile, times, untilLockIsAwaited } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const editedText = "I disagree with the vote.";

const reportAsNewMember = async (post: { id: string }) => report(await server.visitor(), post);
const getJurorVersions = async (juror: TestMember) =>
  (await juror.listJuryCases()).items[0].versions;

describe("the versions that a juror sees", () => {
  it("include one that was replaced before the first report", async () => {
    const [juror] = await court.citizens(5);
    const { author, post } = await court.publish();
    await author.editPost({ id: post.id, text: editedText });
    await court.accuse(author, post);

    expect(await getJurorVersions(juror)).toEqual([editedText, insult]);
  });

  it("include one that was written and reverted between two reports", async () => {
    const [juror] = await court.citizens(5);
    const { author, post } = await court.publish(editedText);
    await times(2, () => reportAsNewMember(post));
    await author.editPost({ id: post.id, text: insult });
    await author.editPost({ id: post.id, text: editedText });
    await reportAsNewMember(post);

    expect(await getJurorVersions(juror)).toEqual([editedText, insult]);
  });

  it("can't grow after the third report, even before a jury is drawn", async () => {
    const { author, post } = await court.openCase();

    await expect(author.editPost({ id: post.id, text: editedText })).rejects.toMatchObject({
      code: "under_review",
    });
  });

  it("survive the post's deletion before the jury is drawn", async () => {
    const { author, post } = await court.publish();
    await author.editPost({ id: post.id, text: editedText });
    await court.accuse(author, post);
    await author.deletePost(post);
    const [juror] = await court.citizens(5);
    await server.advance({ hours: 6 });

    expect(await getJurorVersions(juror)).toEqual([editedText, insult]);
  });

  it("include those of an earlier void case", async () => {
    const { author, post } = await court.openCase();
    await server.advance({ days: 7 });
    await author.editPost({ id: post.id, text: editedText });
    const [juror] = await court.citizens(5);
    await court.accuse(author, post);

    expect(await getJurorVersions(juror)).toEqual([editedText, insult]);
  });

  it.each([
    { eraseContent: false, expected: [insult] },
    { eraseContent: true, expected: [] },
  ])(
    "follow eraseContent: $eraseContent when the author's account is deleted",
    async ({ eraseContent, expected }) => {
      const { author, post } = await court.publish();
      await author.requestDeletion({ eraseContent });
      await server.advance({ days: 29 });
      const [juror] = await court.citizens(5);
      await court.accuse(author, post);
      await server.advance({ days: 1 });

      expect(await getJurorVersions(juror)).toEqual(expected);
    },
  );
});

describe("a third report", () => {
  it("is refused once the post is deleted, so no case opens", async () => {
    const { author, post } = await court.publish();
    await times(2, () => reportAsNewMember(post));
    await author.deletePost(post);

    await expect(reportAsNewMember(post)).rejects.toMatchObject({ code: "not_found" });
    expect((await author.listMyCases()).items).toEqual([]);
  });

  it("opens no case while an earlier reporter's account is being deleted", async () => {
    const { db } = server.services;
    const { post } = await court.publish();
    const deletedReporter = await server.visitor();
    await report(deletedReporter, post);
    await reportAsNewMember(post);

    const { pendingReport } = await transaction(db, async (tx) => {
      await withdrawFromCases(tx, deletedReporter.id);
      const pendingReport = reportAsNewMember(post);
      await untilLockIsAwaited(db);
      return { pendingReport };
    });

    expect(await pendingReport).toMatchObject({ stage: "waiting" });
  });
});
