import { test as base, expect } from "./support/fixtures";
import { buildStorageState } from "./support/storageState";
import { button, goOffline, inspect, press, shown } from "./support/screen";
import { waitForStoredText } from "./support/storage";
import { startSentryMock } from "./support/sentryMock";

// These pages throw on purpose, which the phone fixture would count as a failure.
const test = base.extend({
  reporting: async ({ browser, stack }, use) => {
    const sentry = await startSentryMock();
    const [server, family] = await Promise.all([stack.addServer({ SENTRY_DSN: sentry.dsn }), stack.family()]);
    const storageState = buildStorageState(server.url, family.nora);
    const context = await browser.newContext({ baseURL: server.url, storageState });
    await use({ sentry, page: await context.newPage(), ...family });
    await context.close();
    await Promise.all([server.stop(), sentry.stop()]);
  },
});

// A service worker can hide requests from page.route.
test.use({ serviceWorkers: "block" });

function listErrorTypes(sentry) {
  return sentry.events().map(({ exception }) => exception.values[0].type);
}

function watchScripts(page) {
  const scripts = [];
  page.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text()));
  return async () => (await Promise.all(scripts)).some((script) => script.includes("__SENTRY__"));
}

test("with a DSN, an invite link does not download Sentry", async ({ reporting: { page, group } }) => {
  const hasDownloadedSentry = watchScripts(page);
  await page.goto(`/join/${group.inviteCode}`, { waitUntil: "networkidle" });
  await button(page, "Open the group").waitFor();
  expect(await hasDownloadedSentry()).toBe(false);
});

test("an unhandled error that precedes Sentry's download is reported", async ({ reporting: { sentry, page } }) => {
  await page.goto("/");
  await button(page, "Maple Street. Switch group").waitFor();
  await page.evaluate(() => reportError(new RangeError()));
  await expect.poll(() => listErrorTypes(sentry)).toEqual(["RangeError"]);
});

test("an error while offline does not prevent later reports", async ({ reporting: { sentry, page } }) => {
  await page.goto("/", { waitUntil: "networkidle" });
  await goOffline(page);
  const configFailure = page.waitForEvent("requestfailed", (request) => request.url().endsWith("/app-config"));
  await page.evaluate(() => reportError(new TypeError()));
  await configFailure;
  await Promise.all([page.waitForResponse("**/api/groups"), page.context().setOffline(false)]);

  await page.evaluate(() => reportError(new RangeError()));
  await expect.poll(() => listErrorTypes(sentry)).toEqual(["RangeError"]);
});

test("a crash on a screen full of private text reaches Sentry without any of it, and there is a way back", async ({
  reporting: { sentry, page, group, nora },
}) => {
  const secrets = [
    "Leo",
    "Peanuts",
    "Ottilie",
    "Sleepwalks",
    "Maple",
    "Nora",
    nora.email,
    nora.token,
    group.inviteCode,
  ];
  const children = `/groups/${group.id}/children`;
  await nora.api("POST", children, { name: "Ottilie", notes: "Sleepwalks" });
  await page.goto("/family/children");
  await expect(shown(page, /Peanuts/)).toBeVisible();

  // React cannot draw an object, and its error quotes the object's keys.
  await page.route(`**/api${children}`, async (route) => {
    const json = await (await route.fetch()).json();
    json.children[0].name = { [secrets.join(" ")]: true };
    await route.fulfill({ json });
  });
  await nora.api("POST", children, { name: "Ella" });
  await expect(shown(page, "This screen stopped working")).toBeVisible();
  await expect.poll(() => sentry.requests.length).toBe(1);
  await inspect(page, "crash");

  await page.unrouteAll({ behavior: "wait" });
  await press(page, "Back to Home");
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();

  await page.evaluate(
    ([words, code]) => {
      history.replaceState(null, "", `/join/${code}`);
      console.log(words);
      setTimeout(() => {
        throw new RangeError(`${words}\n    at ${words} (${location.href}:1:2)`);
      });
      setTimeout(() => Promise.reject({ [words]: words }));
    },
    [secrets.join(" "), group.inviteCode],
  );
  await expect.poll(() => sentry.requests.length).toBe(3);

  const received = JSON.stringify(sentry.requests);
  expect([...secrets, group.id, nora.id].filter((secret) => received.includes(secret))).toEqual([]);
  const exceptions = sentry.events().map(({ exception }) => exception.values[0]);
  expect(exceptions.map(({ mechanism }) => mechanism.type.split(".").at(-1)).toSorted()).toEqual([
    "onerror",
    "onunhandledrejection",
    "render",
  ]);
  expect(exceptions[0].stacktrace.frames.at(-1).filename).toMatch(/^app:\/\/\/.*\.js$/);
  for (const { sdk, ...event } of sentry.events()) {
    const fields = ["event_id", "timestamp", "platform", "level", "release", "dist", "environment", "exception"];
    expect(Object.keys(event)).toEqual(fields);
    expect(sdk.settings.infer_ip).toBe("never");
  }
});

test("without a DSN, Sentry is never loaded, and a saved answer that crashes is dropped", async ({
  browser,
  stack,
}) => {
  const { nora } = await stack.family();
  const context = await browser.newContext({ baseURL: stack.url, storageState: buildStorageState(stack.url, nora) });
  const page = await context.newPage();
  const hasDownloadedSentry = watchScripts(page);
  await page.route("**/api/groups", (route) => route.fulfill({ json: { groups: [{ id: "half a group" }] } }));
  await page.goto("/");
  await expect(shown(page, "This screen stopped working")).toBeVisible();
  await waitForStoredText(page, "half a group");

  await page.unrouteAll({ behavior: "wait" });
  await press(page, "Back to Home");
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
  expect(await hasDownloadedSentry()).toBe(false);
  await context.close();
});
