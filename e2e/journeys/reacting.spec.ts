import { expect, test } from "./support/fixtures";
import { holdCalls, neighbours } from "./support/steps";

test("quick taps end on the last one, on every screen and on the server", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "Tap away." });
  const phone = await open(noor);
  const release = await holdCalls(phone, /\/reaction$/);

  await phone.tap("Agree, 0");
  await phone.tap("Agree, 1");
  await phone.tap("Thanks, 0");
  await expect(phone.button("Thanks, 1")).toHaveAttribute("aria-pressed", "true");
  release();

  await expect
    .poll(() => noor.getPost({ id }))
    .toMatchObject({ myReaction: "thanks", reactions: { agree: 0, thanks: 1 } });
  await phone.text("Tap away.").click();
  await expect(phone.heading("Post")).toBeVisible();
  await expect(phone.button("Agree, 0")).toBeVisible();
  await phone.tap("Thanks, 1");
  await phone.tap("Back");
  await expect(phone.heading("Feed")).toBeVisible();
  await expect(phone.button("Thanks, 0")).toBeVisible();
});

test("a refused reaction is put back, with the reason", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "Not for you." });
  await mara.block({ id: noor.id });
  const phone = await open(noor, `/post/${id}`);
  await phone.tap("Disagree, 0");
  await phone.sees(/one of you has blocked the other/);
  await expect(phone.button("Disagree, 0")).toHaveAttribute("aria-pressed", "false");
});
