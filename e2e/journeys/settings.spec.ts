import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { neighbours, openSettings } from "./support/steps";

test("Acceptance check 12: Deletion", async ({ server, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor);
  await openSettings(phone);
  await phone.tap("Request data deletion");
  await phone.sees(/Cancel it in the store/);
  await phone.tap("Delete my account in 30 days");
  await phone.sees(/^Your account will be deleted on/);

  await server.advance({ days: 29 });
  await phone.page.goto("/");
  const [answer] = await Promise.all([
    phone.page.waitForResponse("**/me/deletion"),
    phone.tap("Cancel deletion"),
  ]);
  expect(await answer.json()).toMatchObject({ state: "cancelled" });
  await phone.seesNo(/^Your account will be deleted on/);

  await server.advance({ days: 2 });
  expect(await noor.getMe()).toMatchObject({ status: "active", deletion: null });
});

test("after 30 days the member is gone, and their post is a Deleted member's", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  await mara.createPost({ text: "This outlives me." });
  const leaving = await open(mara, "/delete-account");
  await leaving.tap("Delete my account in 30 days");
  await leaving.sees(/^Your account will be deleted on/);
  await server.advance({ days: 30 });
  await leaving.page.reload();
  await leaving.sees("Sign up");

  const staying = await open(noor, "/discover");
  await expect(staying.item("This outlives me.").text("Deleted member")).toBeVisible();
});

test("toggles, export and language work before the oath", async ({ server, open }) => {
  const member = await server.unsworn();
  const phone = await open(member);
  await phone.tap("Settings");
  await phone.toggle("Replies").click();
  await expect
    .poll(() => member.getPushSettings())
    .toMatchObject({ replies: false, summons: true });

  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.tap("Export my data"),
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain(member.email);

  await phone.tap(/^Language/);
  await phone.radio("Deutsch").click();
  await expect(phone.heading("Einstellungen")).toBeVisible();
  await expect.poll(() => member.getMe()).toMatchObject({ locale: "de", oathRequired: true });
});
