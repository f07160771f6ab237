import type { TestMember } from "@isego/dev/testing/test-server";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { loseNextAnswer, neighbours, openSettings } from "./support/steps";

async function spaceWithProposal(citizen: TestMember) {
  const space = await citizen.createSpace({ name: "Schools" });
  const closesAt = new Date(Date.now() + 86_400_000).toISOString();
  const proposal = await citizen.createProposal({
    id: space.id,
    title: "Free lunches?",
    options: ["Yes", "No"],
    closesAt,
  });
  return { space, proposal };
}

test("Acceptance check 2: Visitor limits", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createSpace({ name: "Schools" });
  await noor.joinSpace({ id });
  const phone = await open(noor, `/space/${id}`);
  await phone.tap("Create Proposal");
  await expect(phone.heading("Upgrade")).toBeVisible();
  expect((await noor.listProposals({ id })).items).toEqual([]);
});

test("Acceptance check 3: Yearly purchase", async ({ server, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor, "/spaces");
  await phone.tap("Create Space");
  await phone.sees("$24.99 a year");
  await phone.tap("Buy Yearly");
  await phone.sees("You are a Citizen");
  expect(await noor.getMe()).toMatchObject({ tier: "citizen", citizenSource: "yearly" });

  await phone.tap("Back");
  await phone.tap("Your profile");
  await phone.sees("Citizen");
  await phone.tap("Back");
  await phone.tap("Create Space");
  await phone.field("Name").fill("Night buses");
  await phone.tap("Create Space");
  await expect(phone.heading("Night buses")).toBeVisible();
});

test("Acceptance check 4: Expiry", async ({ server, store, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor, "/upgrade");
  await phone.tap("Buy Yearly");
  await phone.sees(/^Yearly. Renews on/);
  const { proposal } = await spaceWithProposal(noor);

  await store.trigger(noor.id, "expire");
  await phone.page.goto("/spaces");
  await phone.tap("Your profile");
  await phone.sees("Visitor");
  await phone.tap("Back");
  await phone.tap(/^Schools/);
  await phone.tab("Proposals").click();
  await phone.tap(/Free lunches/);
  await expect(phone.radio("Yes")).toBeDisabled();
  await expect(noor.voteOnProposal({ id: proposal.id, optionIndex: 0 })).rejects.toMatchObject({
    code: "citizen_required",
  });
});

test("Acceptance check 5: Lifetime", async ({ server, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor, "/upgrade");
  await phone.tap("Buy Lifetime");
  await phone.sees("You are a Citizen");

  const reinstalled = await open(noor);
  await openSettings(reinstalled);
  await reinstalled.tap("Restore purchases");
  await reinstalled.sees("Your purchase is restored");
  await reinstalled.sees("Lifetime. It never expires.");
  expect(await noor.getMe()).toMatchObject({ tier: "citizen", citizenUntil: null });
});

test("a store that stalls, refuses or waits leaves the tier alone", async ({
  server,
  store,
  open,
}) => {
  const noor = await server.visitor();
  await store.setOutcome(noor.id, "stall");
  const phone = await open(noor, "/upgrade");
  await expect(phone.page.getByRole("progressbar")).toBeVisible();
  await phone.sees(/^The store is taking too long/);

  await store.setOutcome(noor.id, "fail");
  await phone.tap("Try again");
  await phone.tap("Buy Yearly");
  await phone.sees(/^The store couldn’t complete this/);
  await store.setOutcome(noor.id, "pending");
  await phone.tap("Buy Yearly");
  await phone.sees(/^The store is waiting for approval/);
  expect(await noor.getMe()).toMatchObject({ tier: "visitor" });
});

test("a purchase that never reached the server is sent at the next start", async ({
  server,
  open,
}) => {
  const phone = await open(await server.visitor(), "/upgrade");
  await phone.page.route("**/me/entitlement", (route) => route.abort());
  await phone.tap("Buy Yearly");
  await phone.sees(/^Paid\./);
  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.sees("You are a Citizen");

  await phone.tap("Back");
  await openSettings(phone);
  await phone.tap("Buy Lifetime");
  await phone.sees("$99.99 once");
  await phone.tap("Buy Lifetime");
  await phone.sees("Cancel your yearly renewal");
});

test("a Citizen runs a Space, proposes, votes, changes the vote and hears the result", async ({
  server,
  open,
}) => {
  const { mara } = await neighbours(server);
  await mara.createSpace({ name: "Schools" });
  const phone = await open(mara, "/new-space");
  await phone.field("Name").fill(" SCHOOLS ");
  await phone.tap("Create Space");
  await phone.sees(/^A Space already has this name/);
  await phone.field("Name").fill("Parks");
  await phone.tap("Create Space");
  await phone.tap("Edit description");
  await phone.field("Description").fill("Trees and benches");
  await phone.tap("Save");
  await expect(phone.heading("Parks")).toBeVisible();
  await phone.sees("Trees and benches");

  await phone.tap("Create Proposal");
  await phone.field("Title").fill("Which trees?");
  await phone.tap("Add an option");
  for (const [index, option] of ["Oak", "Lime", "oak"].entries())
    await phone.field(`Option ${index + 1}`).fill(option);
  await phone.tap("Put it to the vote");
  await phone.sees(/^Two options are the same/);
  await phone.tap("Remove option 3");
  await phone.tap("Put it to the vote");

  await phone.radio("Oak").click();
  await phone.seesNo(/%$/);
  await phone.tap("Vote");
  await expect(phone.radio(/^Oak/)).toContainText("1 vote · 100%");
  await phone.radio(/^Lime/).click();
  await phone.tap("Change my vote");
  await expect(phone.radio(/^Oak/)).toContainText("0 votes · 0%");

  await server.advance({ days: 7, minutes: 1 });
  await phone.page.goto("/notifications");
  await phone.tap(/A Proposal has its result/);
  await phone.sees("Most votes: Lime");
});

test.describe("a Proposal that is sent again after a lost response", () => {
  let phone: Phone;

  test.beforeEach(async ({ server, open }) => {
    const citizen = await server.citizen();
    const space = await citizen.createSpace({ name: "Parks" });
    phone = await open(citizen, `/space/${space.id}/propose`);
    await loseNextAnswer(phone, /\/proposals$/);
    await phone.field("Title").fill("Which trees?");
    await phone.field("Option 1").fill("Oak");
    await phone.field("Option 2").fill("Lime");
    await phone.tap("Put it to the vote");
    await phone.sees("Try again when online");
  });

  test("keeps a changed title as a draft", async () => {
    await phone.field("Title").fill("Which shrubs?");

    await phone.tap("Put it to the vote");

    await phone.sees(/^Your first version had already been sent/);
    await expect(phone.field("Title")).toHaveValue("Which shrubs?");
  });

  test("keeps a changed duration as a draft", async () => {
    await phone.tap("Voting lasts: 7 days");
    await phone.radio("1 hour").click();

    await phone.tap("Put it to the vote");

    await phone.sees(/^Your first version had already been sent/);
    await expect(phone.button("Voting lasts: 1 hour")).toBeVisible();
  });
});
