import { expect, test } from "./support/fixtures";
import { fillFeed, holdCalls, loseNextAnswer, neighbours } from "./support/steps";

test("the counter agrees with the server, and cuts nothing", async ({ server, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor, "/compose");
  const judges = (count: number) => "👩🏽‍⚖️".repeat(count);

  await phone.field("Your post").fill(judges(2001));
  await phone.sees("2,001 / 2,000");
  await phone.sees(/^The limit is 2,000 characters/);
  await expect(phone.field("Your post")).toHaveValue(judges(2001));
  await expect(phone.button("Post")).toBeDisabled();

  await phone.field("Your post").fill(judges(2000));
  await phone.tap("Post");
  await expect(phone.heading("Feed")).toBeVisible();
  expect((await noor.listFeed()).items).toMatchObject([{ text: judges(2000) }]);
});

test("a draft keeps its Space and mention through a kill, and tops the Feed once sent", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  await noor.joinSpace(await mara.createSpace({ name: "Schools" }));
  const namesake = await server.visitor("Mara Lind");
  await namesake.updateMe({ bio: "The baker" });
  await fillFeed(server, noor, 20);
  const phone = await open(noor);
  await phone.tap("New post");
  await phone.field("Your post").pressSequentially("l’idée d’@Mar");
  await phone.tap("Mention Mara Lind, The baker");
  await phone.tap("Post in: No Space");
  await phone.radio("Schools").click();
  await expect(phone.button("Post in: Schools")).toBeVisible();

  await phone.page.goto("/");
  await phone.scrollTo(phone.text("Post 8."));
  await phone.tap("New post");
  await expect(phone.field("Your post")).toHaveValue("l’idée d’@Mara Lind ");
  await phone.tap("Post");
  await expect(phone.item("l’idée d’@Mara Lind").link("Schools")).toBeInViewport();
  expect((await namesake.listNotifications()).items).toMatchObject([{ kind: "mention" }]);
  await phone.tap("New post");
  await expect(phone.field("Your post")).toHaveValue("");
});

test("a retry never posts twice, and keeps a change made in between", async ({ server, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor, "/compose");
  await loseNextAnswer(phone, /\/posts$/);
  await phone.field("Your post").fill("First wording");
  await phone.tap("Post");
  await phone.sees("Try again when online");
  await expect(phone.field("Your post")).toHaveValue("First wording");

  await phone.page.reload();
  await phone.field("Your post").fill("Better wording");
  await phone.tap("Post");
  await expect(phone.item("Better wording").row).toBeVisible();
  expect((await noor.listFeed()).items).toMatchObject([{ text: "Better wording" }]);
});

test("the 31st post of a day says when posting reopens", async ({ server, open }) => {
  const noor = await server.visitor();
  for (let count = 0; count < 30; count += 1) await noor.createPost({ text: "Again" });
  const phone = await open(noor, "/compose");
  await phone.field("Your post").fill("One too many");
  await phone.tap("Post");
  await phone.sees(/30 posts in 24 hours. You can post again on \d+ \w+/);
  await expect(phone.field("Your post")).toHaveValue("One too many");
});

test("an author edits, anyone reads the earlier version, and the author deletes", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "Three shops shut." });
  const author = await open(mara);
  await author.tap("Post options");
  await expect(author.button("Report")).toHaveCount(0);
  await author.tap("Edit");
  await author.field("Your post").fill("Two shops shut.");
  await author.tap("Save");
  await expect(author.item("Two shops shut.").text(/Edited/)).toBeVisible();

  const reader = await open(noor, `/post/${id}`);
  await reader.tap("Edited · Earlier versions");
  await reader.sees("Three shops shut.");
  await reader.isAccessible();

  await author.tap("Post options");
  await author.tap("Delete");
  await author.sees("Delete this post?");
  await author.tap("Delete");
  await author.sees("Follow members or join a Space");
  expect((await noor.listFeed()).items).toEqual([]);
});

test("a new text in an emptied composer is a new post, whatever became of the last", async ({
  server,
  open,
}) => {
  const noor = await server.visitor();
  const phone = await open(noor, "/compose");
  await loseNextAnswer(phone, /\/posts$/);
  await phone.field("Your post").fill("Keep the library open.");
  await phone.tap("Post");
  await phone.sees("Try again when online");

  await phone.field("Your post").clear();
  await phone.field("Your post").fill("Plant more trees.");
  await phone.tap("Post");
  await expect(phone.item("Plant more trees.").row).toBeVisible();
  await phone.sees("Keep the library open.");
});

test("a composer that is opened again in mid-send empties once the post is through", async ({
  server,
  open,
}) => {
  const phone = await open(await server.visitor());
  const release = await holdCalls(phone, /\/posts$/);
  await phone.tap("New post");
  await phone.field("Your post").fill("On a slow line.");
  await phone.tap("Post");
  await phone.tap("Close");
  await phone.tap("New post");
  await expect(phone.field("Your post")).toHaveValue("On a slow line.");
  release();
  await expect(phone.field("Your post")).toHaveValue("");
});
