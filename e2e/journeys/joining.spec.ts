import { currentCharter, publishCharter } from "@isego/services/charter";
import { expect, test } from "./support/fixtures";
import { enter, neighbours, openSettings, returnToApp, signUp, swear } from "./support/steps";

test("Acceptance check 1: Oath gate", async ({ server, open }) => {
  const member = await server.unsworn();
  const phone = await open(member, "/discover");
  await expect(phone.heading("Charter oath")).toBeVisible();
  await expect(phone.page.getByRole("tab")).toHaveCount(0);
  await expect(member.listFeed()).rejects.toMatchObject({ code: "oath_required" });
  await expect(phone.checkbox("I swear")).toBeDisabled();
  await phone.isAccessible();

  await phone.field("Display name").fill("Noor Okafor");
  await expect(phone.checkbox("I swear")).toBeDisabled();
  await phone.field("Display name").fill("");
  await phone.scrollTo(phone.text(/^Version 1.0.0/), 3000);
  await phone.seesNo("Read to the end to swear");
  await expect(phone.checkbox("I swear")).toBeDisabled();

  await swear(phone, "Noor Okafor");
  await phone.sees("Follow members or join a Space");
  expect(await member.getMe()).toMatchObject({ displayName: "Noor Okafor", oathRequired: false });
});

test("a newcomer signs up, swears, follows, reacts, comments and posts", async ({
  server,
  open,
}) => {
  const mara = await server.visitor("Mara Lind");
  await mara.createPost({ text: "The bridge should reopen." });
  const phone = await open();
  await phone.sees("Every opinion is welcome. Only conduct is judged.");
  await phone.isAccessible();
  await signUp(phone, server, "Pat@Example.org");
  await swear(phone, "Pat Reyes");

  await phone.tab("Discover").click();
  await phone.tap("Follow: Mara Lind");
  await phone.tab("Feed").click();
  await phone.item("The bridge").tap("Agree, 0");
  await phone.text("The bridge should reopen.").click();
  await phone.field("Add a comment").fill("For deliveries only.");
  await phone.tap("Send");
  await phone.sees("1 comment");
  await phone.tap("Back");
  await phone.tap("New post");
  await phone.field("Your post").fill("Hello, neighbours.");
  await phone.tap("Post");
  await expect(phone.page.getByRole("article").first()).toContainText("Hello, neighbours.");

  const another = await open();
  await enter(another, "Sign in", "pat@example.org");
  await another.sees("Hello, neighbours.");
  await expect(another.button("Agree, 1")).toHaveAttribute("aria-pressed", "true");
});

test("a shared link opens its post after sign-up and oath", async ({ server, open }) => {
  const { mara } = await neighbours(server);
  const post = await mara.createPost({ text: "The bridge should reopen." });
  const phone = await open(undefined, `/post/${post.id}`);
  await signUp(phone, server, "pat@example.org");
  await swear(phone, "Pat Reyes");
  await phone.sees("The bridge should reopen.");
  await phone.tap("Back");
  await expect(phone.heading("Feed")).toBeVisible();
});

test("a link to something gone, or to nothing, gets a proper screen", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const { id } = await mara.createPost({ text: "Never mind." });
  await mara.deletePost({ id });
  const phone = await open(noor);
  for (const path of [`/post/${id}`, "/post/nonsense", "/no/such/screen"]) {
    await phone.page.goto(path);
    await phone.sees("There is nothing here");
    await phone.tap("Go to the Feed");
    await expect(phone.heading("Feed")).toBeVisible();
  }
});

test("the app starts in the phone's language, and keeps a chosen one", async ({ open }) => {
  const phone = await open(undefined, "/", { locale: "de-AT" });
  await phone.tap(/Deutsch$/);
  await phone.radio("English").click();
  await phone.sees("Sign up");
  await phone.page.reload();
  await phone.sees("Sign up");
});

test("nothing of one member is left for the next on the same phone", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  await mara.createPost({ text: "Only in Noor's Feed." });
  const phone = await open(noor);
  await expect.poll(phone.stored).toContain("Only in Noor");
  await phone.tap("New post");
  await phone.field("Your post").fill("Noor's secret draft");
  await phone.tap("Close");
  await phone.tab("Discover").click();
  await phone.page.getByRole("searchbox").fill("Noor's search");
  await openSettings(phone);
  await phone.tap("Sign out");
  await phone.sees(/^You have unsent drafts/);
  await phone.tap("Sign out");
  await phone.sees("Sign up");
  expect(await phone.stored()).not.toContain("Noor");
  await expect.poll(() => noor.getMe().catch(({ code }) => code)).toBe("unauthenticated");

  await signUp(phone, server, (await server.visitor("Ben Ash")).email);
  await phone.sees("Follow members or join a Space");
  await phone.tab("Discover").click();
  await expect(phone.page.getByRole("searchbox")).toHaveValue("");
  await phone.tap("New post");
  await expect(phone.field("Your post")).toHaveValue("");
});

test("an ended session leads to Welcome, and the draft waits", async ({ server, open }) => {
  const noor = await server.visitor();
  const phone = await open(noor);
  await phone.sees("Follow members or join a Space");
  await phone.tap("New post");
  await phone.field("Your post").fill("Worth keeping");
  await phone.page.route("**/posts", async (route) => {
    await noor.signOut();
    await route.continue();
  });
  await phone.tap("Post");
  await signUp(phone, server, noor.email);
  await phone.tap("New post");
  await expect(phone.field("Your post")).toHaveValue("Worth keeping");
});

test("a new major charter brings the oath back to an open app", async ({ server, open }) => {
  const phone = await open(await server.visitor(), "/compose");
  await phone.field("Your post").fill("Worth keeping");
  const { articles } = await currentCharter(server.services.db);
  await publishCharter(server.services, { version: "2.0.0", articles });
  await returnToApp(phone);
  await phone.sees(/^The charter has changed/);
  await swear(phone, "Noor Okafor");
  await phone.tap("New post");
  await expect(phone.field("Your post")).toHaveValue("Worth keeping");
});
