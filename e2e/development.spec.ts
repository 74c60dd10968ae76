import { spawnSync } from "node:child_process";
import { DEV_COMMAND, startDevStack } from "./support/devStack";
import { expect, test } from "./support/fixtures";
import { ROOT, findFreePort } from "./support/processes";
import { button, field, inspect, press, shown } from "./support/screen";

test.describe.configure({ mode: "serial", timeout: 300_000 });
let dev;
test.beforeAll(async () => {
  dev = await startDevStack();
});
test.afterAll(() => dev.stop());

test("the dev entry signs a guardian of the sample family in, and keeps its data over Ctrl-C", async ({ phone }) => {
  const page = await phone(null, "/", { baseURL: dev.appUrl });
  await press(page, "Sign in");
  await press(page, /^Nora/);
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
  await page.goto("about:blank");

  await dev.interrupt();
  for (const url of [dev.appUrl, dev.serverUrl]) await expect(fetch(url)).rejects.toThrow();
  await dev.resume();
  await page.goto(dev.appUrl);
  await press(page, "Maple Street. Switch group");
  await expect(page.getByRole("radio")).toHaveCount(1);
});

test("the real mail flow works with the dev mailbox", async ({ phone }) => {
  const page = await phone(null, "/", { baseURL: dev.appUrl });
  await press(page, "Sign in");
  await press(page, "Sign in by mailed code");
  await page.getByLabel("Email").fill("ruth@example.org");
  await press(page, "Email me a code");
  await page.getByLabel("6-digit code").waitFor();
  const mailbox = await (await fetch(`${dev.serverUrl}/dev/mailbox`)).text();
  await page.getByLabel("6-digit code").fill(mailbox.match(/\d{6}(?= is your)/)[0]);
  await press(page, "Sign in");
  await expect(field(page, "Your name")).toBeVisible();
});

test("acceptance 11: a sandbox purchase removes the ads and unlocks the themes, and Restore works on reinstall", async ({
  phone,
}) => {
  const ad = (page) => button(page, /^Ad: /);
  async function install() {
    const page = await phone(null, "/", { baseURL: dev.appUrl });
    await press(page, "Sign in");
    await press(page, /^Mia/);
    await expect(ad(page)).toBeVisible();
    return page;
  }
  async function expectNoAds(page) {
    await page.goto("/");
    await expect(button(page, "Maple Street. Switch group")).toBeVisible();
    await expect(ad(page)).toHaveCount(0);
    await page.getByRole("tab", { name: "Oss" }).click();
    await expect(page.getByRole("heading", { name: "Oss", exact: true })).toBeVisible();
    await expect(ad(page)).toHaveCount(0);
  }

  const page = await install();
  await page.getByRole("tab", { name: "Oss" }).click();
  await ad(page).click();
  await inspect(page, "pro-offer");
  await press(page, /^Three gradient themes/);
  await page.getByRole("radio", { name: "Sunset, locked" }).click();
  await inspect(page, "theme-locked");
  await press(page, "Upgrade to Pro");
  await press(page, "Buy Lullakin Pro");
  await press(page, "Confirm purchase");
  await press(page, "Choose a theme");
  const saved = page.waitForResponse((answer) => answer.request().method() === "PATCH");
  await page.getByRole("radio", { name: "Sunset", exact: true }).click();
  await saved;
  await expectNoAds(page);

  const reinstalled = await install();
  await ad(reinstalled).click();
  await press(reinstalled, "Restore purchase");
  await expect(shown(reinstalled, "Your purchase is restored.")).toBeVisible();
  await inspect(reinstalled, "pro-restored");
  await press(reinstalled, "Choose a theme");
  await expect(reinstalled.getByRole("radio", { name: "Sunset", exact: true })).toBeChecked();
  await expectNoAds(reinstalled);
});

test("a busy port or an unreachable database gets one line of advice", async () => {
  const run = (env) =>
    spawnSync(process.execPath, DEV_COMMAND, {
      cwd: ROOT,
      env: { ...process.env, ...dev.env, ...env },
      encoding: "utf8",
    }).stderr;
  expect(run({})).toMatch(/^Port \d+ is busy: .*set PORT.*\n$/);
  const elsewhere = {
    PORT: await findFreePort(),
    APP_PORT: await findFreePort(),
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/none`,
  };
  expect(run(elsewhere)).toMatch(/^Cannot use PostgreSQL .*set DATABASE_URL.*\n$/);
});
