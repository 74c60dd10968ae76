import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

export function button(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function press(scope: Page | Locator, name: string | RegExp) {
  return button(scope, name).click();
}

/** Screens under the open one stay in the page, so only visible text counts. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole("textbox", { name });
}

export async function signInByMail(page: Page, stack, email: string) {
  await press(page, "Sign in");
  await page.getByLabel("Email").fill(email);
  await press(page, "Email me a code");
  await page.getByLabel("6-digit code").waitFor();
  await page.getByLabel("6-digit code").fill(stack.mailbox.latestCode(email));
  await press(page, "Sign in");
}

/** Holds the screen to WCAG 2.2 AA in light and dark. With SCREENSHOTS set to a folder, it also saves pictures there. */
export async function inspect(page: Page, name: string) {
  const viewport = page.viewportSize();
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(colorScheme === "dark" ? { width: 320, height: viewport.height } : viewport);
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
      .analyze();
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
    expect
      .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 300)}`)))
      .toEqual([]);
  }
}

export async function goOffline(page: Page) {
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === "loaded"));
  await page.context().setOffline(true);
}
