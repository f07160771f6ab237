import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

/** Finds things as a member would: by role and by the words on them. */
function controlsIn(scope: Page | Locator) {
  const byRole = (role: Role) => (name: Name) => scope.getByRole(role, { name, exact: true });
  return {
    button: byRole("button"),
    tab: byRole("tab"),
    radio: byRole("radio"),
    checkbox: byRole("checkbox"),
    toggle: byRole("switch"),
    field: byRole("textbox"),
    link: byRole("link"),
    heading: byRole("heading"),
    text: (text: Name) => scope.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name: Name) => byRole("button")(name).click(),
  };
}

export function phoneOn(page: Page) {
  const controls = controlsIn(page);
  return {
    ...controls,
    page,

    /** The post or comment that holds this text. */
    item(text: Name) {
      const row = page.getByRole("article").filter({ hasText: text });
      return { ...controlsIn(row), row };
    },

    sees: (text: Name) => expect(controls.text(text).first()).toBeVisible(),
    seesNo: (text: Name) => expect(controls.text(text)).toHaveCount(0),

    /** Scrolls down, as far as it takes. */
    async scrollTo(target: Locator, step = 500) {
      await page.mouse.move(195, 300);
      await expect(async () => {
        await page.mouse.wheel(0, step);
        await expect(target).toBeInViewport({ timeout: 150 });
      }).toPass({ intervals: [0], timeout: 90_000 });
    },

    stored: () => page.evaluate(() => JSON.stringify(localStorage)),

    async isAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const grave = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
        .toEqual([]);
    },
  };
}

export type Phone = ReturnType<typeof phoneOn>;
