import { expect, test } from "./support/fixtures";
import { fillFeed, neighbours, returnToApp } from "./support/steps";

test("the empty Feed offers members and Spaces until the member leaves it", async ({
  server,
  open,
}) => {
  const mara = await server.citizen("Mara Lind");
  const space = await mara.createSpace({ name: "Schools" });
  await mara.createPost({ text: "Lunch should be free.", spaceId: space.id });
  const phone = await open(await server.visitor());
  await phone.sees("Follow members or join a Space");
  await phone.tap("Join: Schools");
  await phone.sees("Lunch should be free.");
  await expect(phone.button("Follow: Mara Lind")).toBeVisible();

  await phone.tab("Spaces").click();
  await phone.tab("Feed").click();
  await phone.seesNo("Follow members or join a Space");
  await phone.link("Schools").click();
  await phone.sees(/^2 members/);
  await phone.tap("Leave: Schools");
  await phone.tap("Back");
  await phone.sees("Follow members or join a Space");
  await phone.seesNo("Lunch should be free.");
});

test("the Feed scrolls to its end, past a page that failed", async ({ server, open }) => {
  const noor = await server.visitor();
  await fillFeed(server, noor, 65);
  const phone = await open(noor);
  await phone.page.route(/feed\?cursor=\w/, (route) => route.abort());
  await phone.scrollTo(phone.text("The rest didn’t load"), 2000);
  await phone.page.unrouteAll();
  await phone.tap("Try again");
  await phone.scrollTo(phone.text("That’s everything"), 2000);
  await phone.sees("Post 1.");
});

test("the reading place survives, and new posts wait behind a pill", async ({ server, open }) => {
  const noor = await server.visitor();
  const writer = await fillFeed(server, noor, 70);
  const phone = await open(noor);
  const place = phone.text("Post 33.");
  await phone.scrollTo(place);
  await place.evaluate((text) => text.scrollIntoView({ block: "center" }));

  await place.click();
  await phone.tap("Back");
  await phone.tab("Spaces").click();
  await writer.createPost({ text: "Fresh one." });
  await writer.createPost({ text: "Fresh two." });
  await phone.tab("Feed").click();
  await phone.sees("2 new posts");
  await expect(place).toBeInViewport();

  await phone.page.reload();
  await phone.sees("2 new posts");
  await expect(place).toBeInViewport();

  await phone.tab("Feed").click();
  await expect(phone.text("Post 70.")).toBeInViewport();
  await phone.tap("2 new posts");
  await expect(phone.text("Fresh two.")).toBeInViewport();
  await phone.seesNo(/new posts?$/);
});

test("a restart restores the scroll position when the offline cache omits the first page", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  await fillFeed(server, noor, 25);
  // A page of these posts exceeds the size limit of the offline cache.
  const oversizedText = `${"\n.".repeat(20)}${"👨‍👩‍👧‍👦".repeat(1500)}`;
  for (let count = 0; count < 30; count += 1) await mara.createPost({ text: oversizedText });
  const phone = await open(noor);
  const anchorPost = phone.text("Post 12.");
  await phone.scrollTo(anchorPost);
  await anchorPost.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await returnToApp(phone);
  await expect.poll(phone.stored).toContain("Post 12.");

  await phone.page.reload();

  await expect(anchorPost).toBeInViewport();
});

test("a post that was deleted meanwhile leaves the cached Feed", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  await mara.createPost({ text: "This stays." });
  const { id } = await mara.createPost({ text: "This goes." });
  const phone = await open(noor);
  await phone.sees("This goes.");
  await mara.deletePost({ id });
  await phone.page.reload();
  await phone.sees("This stays.");
  await phone.seesNo("This goes.");
});

test("search finds posts, members and Spaces, in any script", async ({ server, open }) => {
  const zoe = await server.citizen("Zoë École");
  await zoe.createSpace({ name: "Écoles" });
  await zoe.createPost({ text: "L’École ferme." });
  await zoe.createPost({ text: "城市预算会议" });
  const phone = await open(await server.visitor(), "/discover");
  const box = phone.page.getByRole("searchbox");

  await box.fill("预算");
  await expect(phone.tab("Posts")).toBeVisible();
  await expect(phone.page.getByRole("article")).toHaveText([/城市预算会议/]);
  await box.fill(" ECOLE ");
  await expect(phone.page.getByRole("article")).toHaveText([/L’École ferme/]);
  await phone.tab("Members").click();
  await expect(phone.button("Follow: Zoë École")).toBeVisible();
  await phone.tab("Spaces").first().click();
  await expect(phone.button("Join: Écoles")).toBeVisible();
  await box.fill("zeppelin");
  await phone.sees("No Spaces found");
});

test("a card folds long text, sets each paragraph's direction and keeps markup as text", async ({
  server,
  open,
}) => {
  const { noor, mara } = await neighbours(server);
  await mara.createPost({ text: `${"A line.\n".repeat(30)}The last word.` });
  await mara.createPost({
    text: "مرحبا!\nHello!\n<b>bold?</b> (https://example.org/Ward_(east)).",
  });
  const phone = await open(noor);

  await expect(phone.text("مرحبا!")).toHaveCSS("direction", "rtl");
  await expect(phone.text("Hello!")).toHaveCSS("direction", "ltr");
  await phone.sees(/<b>bold\?<\/b>/);
  await expect(phone.link("https://example.org/Ward_(east)")).toBeVisible();
  await phone.seesNo("The last word.");
  await phone.tap("Show more");
  await phone.sees("The last word.");
});

test("a post can be copied, shared and saved", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  const post = await mara.createPost({ text: `Page 14, <@${noor.id}>.` });
  const phone = await open(noor);
  const clipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());

  await phone.tap("Post options");
  await phone.tap("Save");
  await phone.sees(/^Saved to your profile/);
  await phone.tap("Post options");
  await phone.tap("Copy text");
  await expect.poll(clipboard).toBe("Page 14, @Noor Okafor.");
  await phone.tap("Post options");
  await phone.tap("Share");
  await expect.poll(clipboard).toBe(`${server.url}/p/${post.id}`);

  await phone.tap("Your profile");
  await phone.tab("Saved").click();
  await phone.sees("Page 14, @Noor Okafor.");
});

test("ages follow the server's clock, and dates the phone's zone", async ({ server, open }) => {
  const { noor, mara } = await neighbours(server);
  // From here on the phone is two days slow.
  await server.advance({ days: 2 });
  const post = await mara.createPost({ text: "What time is it?" });
  await server.advance({ hours: 3, minutes: 30 });
  const phone = await open(noor, "/", { timezoneId: "Asia/Tokyo" });
  await phone.sees("3 h");

  await phone.text("What time is it?").click();
  const inTokyo = new Date(post.createdAt).toLocaleTimeString("en-GB", {
    timeZone: "Asia/Tokyo",
    timeStyle: "short",
  });
  await phone.sees(new RegExp(`${inTokyo}$`));
});
