import type { TestServer } from "@isego/dev/testing/test-server";
import { expect, test } from "./support/fixtures";
import { loseNextAnswer, neighbours, returnToApp } from "./support/steps";

async function conversation(server: TestServer) {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "The bridge should reopen." });
  const say = async (text: string, parentId?: string, by = mara) =>
    (await by.createComment({ id, text, parentId })).id;
  return { noor, mara, id, say, path: `/post/${id}` };
}

test("a thread folds, sorts, and keeps a placeholder only over replies", async ({
  server,
  open,
}) => {
  const { noor, say, path } = await conversation(server);
  const alpha = await say("Alpha.", undefined, noor);
  await say("Gamma.", await say("Beta.", alpha));
  await say("Omega.", undefined, noor);
  const phone = await open(noor, path);
  await expect(phone.item("Beta.").text("Author")).toBeVisible();

  await phone.item("Alpha.").tap("Hide replies");
  await phone.seesNo("Gamma.");
  await phone.tap("Show 2 replies");
  await phone.tap("Order of comments: Oldest first");
  await phone.radio("Newest first").click();
  const heightOf = async (text: string) => (await phone.text(text).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await heightOf("Omega.")) < (await heightOf("Alpha."))).toBe(true);

  for (const text of ["Omega.", "Alpha."]) {
    await phone.item(text).tap("Comment options");
    await phone.tap("Delete");
    await phone.sees("Delete this comment?");
    await phone.tap("Delete");
  }
  await phone.sees("2 comments");
  await expect(phone.text("Deleted by its author")).toHaveCount(1);
  await phone.sees("Beta.");
  await phone.sees("Gamma.");
});

test("a reply and its target survive a kill, and the deepest says whom it answers", async ({
  server,
  open,
}) => {
  const { noor, say, path } = await conversation(server);
  await say("Gamma.", await say("Beta.", await say("Alpha.")));
  const phone = await open(noor, path);
  await phone.item("Gamma.").tap("Reply to Mara Lind");
  await phone.page.keyboard.type("Delta.");
  await phone.sees("6 / 1,000");

  await phone.page.reload();
  await expect(phone.field("Add a comment")).toHaveValue("Delta.");
  await phone.sees("Replying to Mara Lind");
  await phone.tap("Send");
  await expect(phone.item("Delta.").text("Replying to Mara Lind")).toBeInViewport();
  await expect(phone.field("Add a comment")).toHaveValue("");
});

test("a link opens a comment deep in the paging, and all the rest can be reached", async ({
  server,
  open,
}) => {
  const { noor, say, path } = await conversation(server);
  let root = "";
  for (let number = 1; number <= 70; number += 1) root = await say(`Comment ${number}.`);
  const replies = [];
  for (let number = 1; number <= 40; number += 1) replies.push(await say(`Reply ${number}.`, root));

  const phone = await open(noor, `${path}?comment=${replies[29]}`);
  await expect(phone.item("Reply 30.").row).toHaveAttribute("aria-current", "true");
  await expect(phone.text("Reply 30.")).toBeInViewport();
  await expect(phone.text("Comment 70.")).toBeInViewport();

  await phone.page.goto(path);
  await phone.scrollTo(phone.button("Show 36 more replies"), 2000);
  await phone.tap("Show 36 more replies");
  await phone.scrollTo(phone.text("Reply 40."), 2000);
  await phone.seesNo(/more repl/);
});

test("a link scrolls to a comment low on the first page, and so does sending one", async ({
  server,
  open,
}) => {
  const { noor, say, path } = await conversation(server);
  const ids = [];
  for (let number = 1; number <= 28; number += 1) ids.push(await say(`Comment ${number}.`));
  const phone = await open(noor, `${path}?comment=${ids[14]}`);
  await expect(phone.text("Comment 15.")).toBeInViewport();
  await phone.field("Add a comment").fill("The last word.");
  await phone.tap("Send");
  await expect(phone.item("The last word.").text("The last word.")).toBeInViewport();
});

test("a comment that got through unheard isn't doubled, and later words are kept", async ({
  server,
  open,
}) => {
  const { noor, id, path } = await conversation(server);
  const phone = await open(noor, path);
  await loseNextAnswer(phone, /\/comments$/);
  await phone.field("Add a comment").fill("First wording");
  await phone.tap("Send");
  await phone.sees("Try again when online");
  await phone.field("Add a comment").fill("Second thought");
  await phone.tap("Send");
  await phone.sees(/^Your first version had already been sent/);
  await expect(phone.field("Add a comment")).toHaveValue("Second thought");

  await phone.tap("Send");
  await phone.sees("2 comments");
  expect((await noor.listComments({ id })).items).toMatchObject([
    { text: "First wording" },
    { text: "Second thought" },
  ]);
});

test("a thread learns of new comments on return, and keeps an opened branch", async ({
  server,
  open,
}) => {
  const { noor, say, path } = await conversation(server);
  const root = await say("Alpha.");
  for (let number = 1; number <= 6; number += 1) await say(`Reply ${number}.`, root);
  const phone = await open(noor, path, { viewport: { width: 390, height: 1600 } });
  await phone.tap("Show 2 more replies");
  await phone.sees("Reply 6.");

  await say("Omega.");
  await returnToApp(phone);
  await phone.sees("Omega.");
  await phone.sees("Reply 6.");
});

test("what was typed stays within reach when its post is deleted", async ({ server, open }) => {
  const { noor, mara, id } = await conversation(server);
  const phone = await open(noor);
  await phone.text("The bridge should reopen.").dblclick();
  await phone.field("Add a comment").fill("A careful answer.");
  await mara.deletePost({ id });
  await phone.tap("Send");
  await phone.sees("There is nothing here");
  await expect(phone.field("Add a comment")).toHaveValue("A careful answer.");

  await phone.tap("Back");
  await expect(phone.heading("Feed")).toBeVisible();
  await phone.seesNo("The bridge should reopen.");
});

test("a long comment is collapsed until Show more is tapped", async ({ server, open }) => {
  const { noor, say, path } = await conversation(server);
  await say(`${"A line.\n".repeat(30)}The last line.`);
  const phone = await open(noor, path);
  await phone.sees("Show more");
  await phone.seesNo("The last line.");

  await phone.tap("Show more");

  await phone.sees("The last line.");
});

test("a reply to a deleted comment explains why it was refused", async ({ server, open }) => {
  const { noor, mara, say, path } = await conversation(server);
  const commentId = await say("Alpha.");
  const phone = await open(noor, path);
  await phone.tap("Reply to Mara Lind");
  await phone.field("Add a comment").fill("A careful answer.");
  await mara.deleteComment({ id: commentId });

  await phone.tap("Send");

  await phone.sees(/^The comment you are replying to is no longer there/);
});
