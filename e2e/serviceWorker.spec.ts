import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { press, shown, signInByMail } from "./support/screen";
import { waitForCachedQuery } from "./support/storage";

function countRegistrations(page: Page) {
  return page.evaluate(async () => (await navigator.serviceWorker.getRegistrations()).length);
}

test("the browser keeps the app only for members, and prefers the server's page", async ({ stack, phone }) => {
  const { group } = await stack.family();
  const ruth = await stack.signUp("Ruth");
  const page = await phone(ruth, `/join/${group.inviteCode}`);
  await expect(shown(page, "Invited by Nora")).toBeVisible();
  expect(await countRegistrations(page)).toBe(0);

  await ruth.api("POST", "/groups/join", { code: group.inviteCode, role: "babysitter" });
  await page.goto("/chat");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    const [kept] = await cache.keys("/index.html", { ignoreSearch: true });
    await cache.put(kept, new Response("An earlier release"));
  });
  await page.goto("/");
  await expect(page).toHaveTitle(/Lullakin/);
  for (const path of ["/health", "/api/me", "/.well-known/assetlinks.json"]) {
    expect((await page.goto(path)).fromServiceWorker()).toBe(false);
  }
  await page.context().setOffline(true);
  await page.goto("/");
  await expect(shown(page, "An earlier release")).toBeVisible();
});

test("a member of another group precaches nothing while signing in and opening an invite", async ({ stack, phone }) => {
  const { nora, mia } = await stack.family();
  const { group } = await nora.api("POST", "/groups", { name: "Cabin", requireApproval: false });
  const page = await phone(null, `/join/${group.inviteCode}`);
  await signInByMail(page, stack, mia.email);
  await expect(shown(page, "Invited by Nora")).toBeVisible();
  await waitForCachedQuery(page, ["groups", null]);
  expect(await countRegistrations(page)).toBe(0);

  await press(page, /^Join/);
  await expect.poll(() => countRegistrations(page)).toBe(1);
});

test("the precache holds the lazy chunks except Sentry", async ({ stack, phone }) => {
  const page = await phone((await stack.family()).mia);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const urls = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => url);
  });
  expect(urls).toContainEqual(expect.stringContaining("/CalendarBody-"));
  expect(urls).not.toContainEqual(expect.stringMatching(/sentry/i));
});
