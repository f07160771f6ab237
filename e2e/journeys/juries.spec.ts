import type { TestServer } from "@isego/dev/testing/test-server";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { neighbours } from "./support/steps";

const insult = "Anyone who voted for this is an idiot.";

async function insultingPost(server: TestServer) {
  const author = await server.visitor("Jon Adeyo");
  const { id } = await author.createPost({ text: insult });
  return { author, id, path: `/post/${id}` };
}

async function openCase(server: TestServer, postId: string) {
  for (let reportCount = 0; reportCount < 3; reportCount += 1) {
    const reporter = await server.visitor();
    await reporter.createReport({
      targetType: "post",
      targetId: postId,
      articleCode: "C1",
      note: "Calls the neighbours idiots.",
    });
  }
}

async function fillReport(phone: Phone) {
  await phone.radio(/Insults/).click();
  await phone.field("What happened?").fill("Calls the neighbours idiots.");
  await phone.tap("Submit report");
}

async function openReport(phone: Phone) {
  await phone.tap("Post options");
  await phone.tap("Report");
}

test("three reports, a statement and a jury's vote end in a hidden post", async ({
  server,
  open,
}) => {
  const { author, path } = await insultingPost(server);
  const [juror, ...others] = await Promise.all([1, 2, 3, 4, 5].map(() => server.citizen()));
  const jurors = await open(juror, "/discover");
  await jurors.sees(insult);

  const reporters = [];
  for (const name of ["Ana Ruiz", "Ben Ash", "Cai Wen"]) {
    const phone = await open(await server.visitor(name), path);
    await openReport(phone);
    await fillReport(phone);
    await expect(phone.button("Mute Jon Adeyo")).toBeVisible();
    await phone.tap("Done");
    await phone.sees("You reported this");
    reporters.push(phone);
  }
  await reporters[2].sees("Under review");

  const authors = await open(author, "/notifications");
  await authors.tap(/Something you wrote is under review/);
  await authors.field("Your statement").fill("I was angry.");
  await authors.seesNo(/Calls the neighbours/);
  await authors.tap("Send statement");
  await authors.tap("Confirm");
  await authors.sees("The jury has your statement");

  await jurors.tab(/^Jury/).click();
  await jurors.sees(insult);
  await jurors.tab("Discover").click();
  await jurors.seesNo(insult);
  await jurors.tab("Jury, 1 summons").click();
  // The countdown reads 48 h until its first 30-second tick.
  await jurors.tap(/4[78] h left/);
  await jurors.sees("I was angry.");
  await jurors.sees("Calls the neighbours idiots.");
  await jurors.seesNo(/Jon Adeyo|Ana Ruiz/);
  await jurors.radio(/^Hide content/).click();
  await jurors.tap("Submit verdict");
  await jurors.page.context().setOffline(true);
  await jurors.tap("Lock my vote");
  await jurors.sees("Try again when online");
  await jurors.tap("Cancel");
  await jurors.page.context().setOffline(false);
  await expect(jurors.button("Submit verdict")).toBeVisible();
  await jurors.seesNo("Offline");
  const [{ id, myVote }] = (await juror.listJuryCases()).items;
  expect(myVote).toBeNull();
  await jurors.tap("Submit verdict");
  await jurors.tap("Lock my vote");
  await jurors.sees("Your vote is locked");

  for (const other of others) await other.castVerdict({ id, verdict: "hide" });
  await server.advance({ hours: 48 });

  await authors.page.reload();
  await authors.sees("Verdict: Hide content");
  await authors.sees("Your text is hidden from everyone but you.");
  await reporters[0].page.goto("/notifications");
  await reporters[0].tap(/The case you reported has closed/);
  await reporters[0].sees("5 × Hide content");
  await reporters[1].page.reload();
  await reporters[1].sees("Hidden by a jury under C1");
  await reporters[1].seesNo(insult);
});

test("a report's note survives a failure, can't be sent twice, and can be after it lapses", async ({
  server,
  open,
}) => {
  const { path } = await insultingPost(server);
  const phone = await open(await server.visitor(), path);
  await openReport(phone);
  await expect(phone.page.getByRole("radio")).toHaveText(Array(7).fill(/C\d · /));
  await phone.field("What happened?").fill("Rude");
  await phone.tap("Submit report");
  await phone.sees("Choose the article that was broken.");
  await phone.sees("Write at least 10 characters.");

  await phone.page.route("**/reports", (route) => route.abort(), { times: 1 });
  await fillReport(phone);
  await phone.sees("Try again when online");
  await phone.page.reload();
  await openReport(phone);
  await expect(phone.field("What happened?")).toHaveValue("Calls the neighbours idiots.");
  await expect(phone.radio(/Insults/)).toBeChecked();
  await phone.tap("Submit report");
  await phone.tap("Done");
  await openReport(phone);
  await phone.sees(/^You have already reported this/);

  await server.advance({ days: 7, minutes: 1 });
  await phone.page.goto("/jury?list=reports");
  await phone.sees("Lapsed");
  await phone.tap("Report again");
  await fillReport(phone);
  await phone.tap("Done");
  await phone.sees("Waiting");
});

test("deleting a post under review warns that the case continues", async ({ server, open }) => {
  const { author, id, path } = await insultingPost(server);
  await openCase(server, id);
  const phone = await open(author, path);

  await phone.tap("Post options");
  await phone.tap("Delete");

  await phone.sees(/the case goes on/);
});

test("Case review says so when the author's deletion has erased the reported text", async ({
  server,
  open,
}) => {
  const { author, id } = await insultingPost(server);
  const [juror] = await Promise.all([1, 2, 3, 4, 5].map(() => server.citizen()));
  await author.requestDeletion({ eraseContent: true });
  await server.advance({ days: 29 });
  await openCase(server, id);
  await server.advance({ days: 1 });
  const phone = await open(juror, "/jury");

  await phone.tap(/Your vote is awaited/);

  await phone.sees("This text is no longer there.");
});

test("a suspended member can open the form for their name and bio", async ({ server, open }) => {
  const member = await server.visitor();
  await server.suspend(member);
  const phone = await open(member, `/member/${member.id}`);

  await phone.tap("Edit profile");

  await expect(phone.field("Bio")).toBeEditable();
});

test("Acceptance check 10: Suspension", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "Any thoughts?" });
  const phone = await open(noor, `/post/${id}`);
  await phone.field("Add a comment").fill("Plenty.");
  await server.suspend(noor);
  await phone.tap("Send");

  const end = new Date((await noor.getMe()).suspendedUntil ?? "");
  const day = end.toLocaleDateString("en-GB", { day: "numeric", month: "short", timeZone: "UTC" });
  await phone.sees(new RegExp(`^A jury has suspended you until ${day}`));
  expect((await mara.listComments({ id })).items).toEqual([]);
});

test("the Jury tab tells a Citizen there is no summons, and a Visitor how juries work", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  await (await open(mara, "/jury")).sees("No summons");
  const phone = await open(noor, "/jury");
  await phone.sees("Five Citizens are drawn by lot");
  await phone.tap("Become a Citizen");
  await expect(phone.heading("Upgrade")).toBeVisible();
});
