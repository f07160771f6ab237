import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { buildWorstTown } from "./support/worst-town";

const looks = {
  "dark, in English": {},
  "light, in German, 320 px wide": {
    colorScheme: "light",
    locale: "de-DE",
    viewport: { width: 320, height: 640 },
  },
} as const;

/** Text and controls that reach past the edge of the screen. */
function findOverflow() {
  const drawn = [...document.querySelectorAll("div[dir], button, input, textarea")].filter(
    (element) => element.checkVisibility({ visibilityProperty: true }),
  );
  return drawn
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map(({ textContent }) => textContent);
}

async function inspect(phone: Phone, name: string) {
  await test.step(name, async () => {
    await expect(phone.page.getByRole("button").first()).toBeVisible();
    await expect(phone.page.getByRole("progressbar")).toHaveCount(0);
    await phone.isAccessible();
    expect.soft(await phone.page.evaluate(findOverflow), name).toEqual([]);
    await expect(phone.page.locator("body")).not.toContainText(/\{\{|-[0-9a-f]{12}(?!@)/);
    const path = test
      .info()
      .outputPath(`${String(test.info().attachments.length).padStart(2, "0")}.png`);
    await phone.page.screenshot({ path });
    await test.info().attach(name, { path });
  });
}

for (const [name, look] of Object.entries(looks)) {
  test(`every screen fits and is accessible: ${name}`, async ({ server, open }) => {
    test.slow();
    const { me, paths } = await buildWorstTown(server);
    const phone = await open(me, "/", look);
    for (const path of paths) {
      await phone.page.goto(path);
      await inspect(phone, path);
    }

    await phone.page.goto(paths.find((path) => path.startsWith("/post/")) ?? "");
    await phone.page
      .getByRole("button", { name: /option/i })
      .first()
      .click();
    await expect(phone.button(/^(Report|Melden)$/)).toBeInViewport({ ratio: 1 });
    await inspect(phone, "a post's menu");
    await phone.tap(/^(Report|Melden)$/);
    await phone.radio(/^C1/).click();
    await inspect(phone, "the Report sheet");

    await inspect(await open(await server.visitor(), "/upgrade", look), "Upgrade");
    await inspect(await open(await server.visitor(), "/", look), "the empty Feed");
    await inspect(await open(await server.unsworn(), "/", look), "the oath");
    const stranger = await open(undefined, "/", look);
    await inspect(stranger, "Welcome");
    await stranger.page.goto("/sign-in?page=signUp");
    await expect(stranger.page.frameLocator("iframe").getByRole("heading")).toBeVisible();
    await inspect(stranger, "the hosted sign-up");
  });
}
