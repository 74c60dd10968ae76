import { expect, type Page } from "@playwright/test";

/** Waits until the read cache in local storage contains the query with `queryKey`. */
export async function waitForCachedQuery(page: Page, queryKey: unknown[]) {
  await page.waitForFunction((expectedHash) => {
    const storageKey = Object.keys(localStorage).find((key) => key.endsWith("/reads"));
    const queries = storageKey ? JSON.parse(localStorage[storageKey]).clientState.queries : [];
    return queries.some(({ queryHash }) => queryHash === expectedHash);
  }, JSON.stringify(queryKey));
}

export async function waitForStoredText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}
