import { expect, test } from "./support/fixtures";
import { fillFeed, holdCalls, neighbours, openSettings } from "./support/steps";

test("three members follow, reply, mention, block and report", async ({ server, open }) => {
  const [ana, ben, cai] = await Promise.all(
    ["Ana Ruiz", "Ben Ash", "Cai Wen"].map((name) => server.visitor(name)),
  );
  await ana.createPost({ text: "The pool should open earlier." });

  const bens = await open(ben, `/member/${ana.id}`);
  await bens.tap("Follow: Ana Ruiz");
  await expect(bens.button("1 Follower")).toBeVisible();
  await bens.text("The pool should open earlier.").click();
  await bens.field("Add a comment").pressSequentially("Only a fool says so. Right, @cai");
  await bens.tap(/^Mention Cai Wen/);
  await bens.tap("Send");
  await bens.sees("1 comment");
  await bens.tap("Post options");
  await bens.tap("Block Ana Ruiz");
  await bens.tap("Block");
  await bens.sees("Blocked Ana Ruiz");

  const cais = await open(cai);
  await cais.tap("Notifications, 1 unread");
  await cais.tap(/Ben Ash mentioned you/);
  await expect(cais.item("Right, @Cai Wen").row).toHaveAttribute("aria-current", "true");
  await expect.poll(() => cai.getBadges()).toMatchObject({ notifications: 0 });

  const anas = await open(ana);
  await anas.tap("Notifications, 2 unread");
  await anas.sees("Ben Ash replied to you");
  await anas.tap("Mark all as read");
  await expect(anas.page.getByRole("img", { name: "Unread" })).toHaveCount(0);
  await anas.tap(/Ben Ash followed you/);
  await anas.tap("Member options");
  await anas.tap("Report");
  await anas.sees(/^A jury judges something that was written/);
  await anas.tab("Comments").click();
  await anas.tap(/Only a fool/);
  await anas.radio(/Insults/).click();
  await anas.field("What happened?").fill("He calls me a fool.");
  await anas.tap("Submit report");
  await anas.sees("Submitted; a jury may be drawn");
  expect((await ana.listMyReports()).items).toMatchObject([
    { targetType: "comment", stage: "waiting" },
  ]);
});

test("muting clears the Feed and folds comments, until it is undone", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await noor.createPost({ text: "My own post." });
  await mara.createComment({ id, text: "A tiresome comment." });
  await mara.createPost({ text: "A tiresome post." });
  const phone = await open(noor);
  await phone.item("A tiresome post.").tap("Post options");
  await phone.tap("Mute Mara Lind");
  await phone.sees("My own post.");
  await phone.seesNo("A tiresome post.");

  await phone.text("My own post.").click();
  await phone.sees("From someone you muted or blocked");
  await phone.tap("Show");
  await phone.sees("A tiresome comment.");
  await phone.tap("Back");

  await openSettings(phone);
  await phone.tap("Muted members");
  await phone.tap("Unmute Mara Lind");
  await phone.sees("Unmuted Mara Lind");
  for (const screen of ["Settings", "Profile", "Feed"]) {
    await phone.tap("Back");
    await expect(phone.heading(screen)).toBeVisible();
  }
  await phone.sees("A tiresome post.");
});

test("muting clears the Feed when it is scrolled during a slow refetch", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  await fillFeed(server, noor, 40);
  await mara.createPost({ text: "A tiresome post." });
  const phone = await open(noor);
  await phone.item("A tiresome post.").tap("Post options");
  const releaseFeedRequests = await holdCalls(phone, /\/feed/);
  await phone.tap("Mute Mara Lind");
  await phone.seesNo("Copy text");
  await phone.scrollTo(phone.text("Post 12."));

  releaseFeedRequests();

  await phone.scrollTo(phone.text("Post 1."));
  await phone.scrollTo(phone.text("Post 40."), -2000);
  await phone.seesNo("A tiresome post.");
});

test("a member edits their profile and follows back from the list", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  await mara.createPost({ text: "Signed with my name." });
  const phone = await open(mara);
  await phone.tap("Your profile");
  await phone.tap("Edit profile");
  await phone.field("Display name").fill("M");
  await phone.tap("Save");
  await phone.sees("Write at least 2 characters.");
  await phone.field("Display name").fill("🧑‍🌾 Sam");
  await phone.field("Bio").fill("Grows leeks");
  await phone.tap("Save");
  await expect(phone.item("Signed with my name.").text("🧑‍🌾 Sam")).toBeVisible();
  await phone.sees("Grows leeks");

  await phone.tap("1 Follower");
  await phone.tap("Follow: Noor Okafor");
  await phone.tap(/^Noor Okafor/);
  await phone.sees("Follows you");
  await expect(phone.button("Unfollow: Noor Okafor")).toBeVisible();
  await expect.poll(() => noor.getProfile({ id: mara.id })).toMatchObject({ followsYou: true });
});

test("a push names nobody, and a tap on it opens the reply", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await noor.createPost({ text: "Anyone there?" });
  const phone = await open(noor, "/notifications");
  await Promise.all([phone.page.waitForResponse("**/me/push-token"), phone.tap("Turn on alerts")]);

  await mara.createComment({ id, text: "Here I am." });
  await server.advance({});
  const [push] = server.services.pushSender.read();
  expect(JSON.stringify(push)).not.toMatch(/Mara|Here I am/);
  await phone.page.evaluate(
    (detail) => dispatchEvent(new CustomEvent("pushtap", { detail })),
    push.data.notificationId,
  );
  await expect(phone.item("Here I am.").row).toHaveAttribute("aria-current", "true");
});
