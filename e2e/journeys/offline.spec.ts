import { expect, test } from "./support/fixtures";
import { neighbours } from "./support/steps";

test("Acceptance check 11: Offline", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "Loaded before take-off." });
  const phone = await open(noor);
  await phone.sees("Loaded before take-off.");

  await phone.page.context().setOffline(true);
  await phone.tap("Agree, 0");
  await phone.sees("Try again when online");
  await phone.sees("Offline");
  await phone.tap("Agree, 0");
  await phone.isAccessible();

  await phone.page.context().setOffline(false);
  await phone.seesNo("Offline");
  // A later write has come and gone, so a queued one would have too.
  await phone.tap("Post options");
  await phone.tap("Save");
  await phone.sees(/^Saved/);
  await expect(phone.button("Agree, 0")).toBeVisible();
  expect(await noor.getPost({ id })).toMatchObject({ myReaction: null, reactions: { agree: 0 } });
});

for (const [situation, hasNetwork] of [
  ["in airplane mode", false],
  ["with the server down", true],
] as const) {
  test(`a cold start ${situation} shows the cached Feed and keeps a draft`, async ({
    server,
    open,
  }) => {
    const { noor, mara } = await neighbours(server);
    await mara.createPost({ text: "Read me anywhere." });
    const phone = await open(noor);
    await expect.poll(phone.stored).toContain("Read me anywhere.");

    await phone.page.route(`${server.url}/**`, (route) => route.abort());
    await phone.page.addInitScript(
      (value) => Object.defineProperty(navigator, "onLine", { value }),
      hasNetwork,
    );
    await phone.page.reload();
    await phone.sees("Read me anywhere.");
    await phone.sees("Offline");

    await phone.tap("New post");
    await phone.field("Your post").fill("For later");
    await phone.sees("Draft saved on this phone");
    await expect(phone.button("Post")).toBeDisabled();
  });
}

test("a call that takes too long offers a retry", async ({ server, open }) => {
  const phone = await open(await server.visitor());
  await phone.page.route(`${server.url}/notifications?*`, () => {}, { times: 1 });
  await phone.tap("Notifications");
  await phone.sees("Isego took too long to answer. Try again.");
  await phone.tap("Try again");
  await phone.sees("Nothing new");
});

test("the offline copy stays small, however large the posts are", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  for (let count = 0; count < 30; count += 1) await mara.createPost({ text: "👩🏽‍⚖️".repeat(2000) });
  const phone = await open(noor);
  await phone.sees("Show more");
  await phone.page.reload();
  await phone.sees("Show more");
  expect((await phone.stored()).length).toBeLessThan(400_000);
});
