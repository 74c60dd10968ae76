import { expect, test } from "./support/fixtures";
import { inspect, shown } from "./support/screen";
import { waitForStoredText } from "./support/storage";

test("a new trophy gets one moment that blocks no press, and locked ones show progress", async ({ phone, stack }) => {
  const { group, mia } = await stack.family();
  const page = await phone(mia, "/family/trophies");
  await expect(shown(page, "No trophies yet")).toBeVisible();
  await inspect(page, "trophies-empty");

  const moment = page.getByRole("log").filter({ hasText: "New trophy" });
  const glimpse = moment.getByText("First post").evaluate((title) => getComputedStyle(title).pointerEvents);
  for (const body of ["Fort", "Pancakes", "Puddles"]) await mia.api("POST", `/groups/${group.id}/posts`, { body });
  expect(await glimpse).toBe("none");
  await expect(moment).toHaveCount(0);

  await expect(page.getByRole("progressbar", { name: "Level 1" })).toHaveAttribute("aria-valuenow", "3");
  await expect(shown(page, "47 more to reach level 2 in Maple Street")).toBeVisible();
  await expect(page.getByRole("main")).toHaveText(/Earned.*First post.*Locked.*Storyteller.*3 of 10/);
  await inspect(page, "trophies");
  await expect
    .poll(async () =>
      (await mia.api("GET", `/groups/${group.id}/progress`)).progress.trophies.some(({ isNew }) => isNew),
    )
    .toBe(false);
});

test("a cached new trophy is not celebrated on an offline start", async ({ phone, stack }) => {
  const { group, mia } = await stack.family();
  const page = await phone(mia, "/family/trophies");
  await page.route("**/seen", (route) => route.abort());
  await mia.api("POST", `/groups/${group.id}/posts`, { body: "Fort" });
  await waitForStoredText(page, '"isNew":true');

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await shown(page, "First post").waitFor();
  expect(await page.getByText("New trophy").count()).toBe(0);
});
