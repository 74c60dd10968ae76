import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown } from "./support/screen";

/** Mia is an hour into a sitting for Leo and any siblings. */
async function midSitting(stack, ...siblings: string[]) {
  const family = await stack.family();
  const { group, nora, mia, child } = family;
  const childIds = [child.id];
  for (const name of siblings)
    childIds.push((await nora.api("POST", `/groups/${group.id}/children`, { name })).child.id);
  const times = { startAt: "2100-01-01T10:00:00Z", endAt: "2100-01-01T13:00:00Z" };
  const { id } = (await nora.api("POST", `/groups/${group.id}/assignments`, { childIds, ...times })).assignment;
  const path = `/assignments/${id}`;
  await mia.api("POST", `${path}/take`);
  await stack.query(
    "update assignments set start_at = now() - interval '1 hour', end_at = now() + interval '2 hours' where id = $1",
    [id],
  );
  const log = async (entry) => (await mia.api("POST", `${path}/care-logs`, { childId: child.id, ...entry })).careLog;
  const stored = async () => (await nora.api("GET", `${path}/care-logs`)).careLogs;
  return { ...family, path, log, stored };
}

const entries = (page) => page.getByRole("listitem").filter({ hasText: /asleep|woke up|diaper/ });

test("acceptance 8: a dirty diaper and a sleep take two taps each, show live and earn 4 points", async ({
  phone,
  stack,
}) => {
  const { nora, mia, path } = await midSitting(stack);
  const [page, guardian] = [await phone(mia, path), await phone(nora, path)];
  await shown(guardian, "Nothing logged yet.").waitFor();
  await expect(button(guardian, "Diaper")).toHaveCount(0);

  await press(page, "Diaper");
  await inspect(page, "care-quick");
  await press(page, "Dirty");
  await press(page, "Sleep");
  await press(page, "Fell asleep now");
  for (const reader of [page, guardian]) {
    await expect(entries(reader)).toHaveText([/Leo fell asleep/, /Leo had a dirty diaper/]);
  }
  await expect(button(guardian, /^Delete/)).toHaveCount(0);
  await expect(shown(guardian, "Logged by Mia")).toBeVisible();
  await page.goto("/family/trophies");
  await expect(shown(page, "4 points")).toBeVisible();
});

test("twins get an entry each, with a time and a note, and a mistaken one can be deleted", async ({ phone, stack }) => {
  const twin = "Wilhelmina-Alexandrine Featherstonehaugh";
  const { mia, path, stored } = await midSitting(stack, twin);
  const page = await phone(mia, path, { timezoneId: "UTC" });
  const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString().slice(0, 16);
  await press(page, "Wake");
  await expect(button(page, "Woke up now")).toBeDisabled();
  for (const name of ["Leo", twin]) await page.getByRole("checkbox", { name }).click();
  await inspect(page, "care-twins");
  await press(page, "Change the time or add a note");
  await field(page, "Note").waitFor();
  await page.reload();

  await field(page, "Note").fill("The doorbell <b>rang</b>");
  await page.getByLabel("Time").fill(minutesAgo(90));
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("The time cannot be before the assignment started");
  await inspect(page, "care-form");
  await press(page, "Back");
  await press(page, "Keep editing");
  const time = minutesAgo(20);
  await page.getByLabel("Time").fill(time);
  await button(page, "Save").dblclick();
  await expect(shown(page, "Added to the care log")).toBeVisible();
  await page.goto(path);

  await expect(entries(page)).toHaveText(Array(2).fill(/woke up.*No sleep logged.*The doorbell <b>rang<\/b>/));
  await expect(button(page, /^Delete: /)).toHaveCount(2);
  await entries(page).last().scrollIntoViewIfNeeded();
  await inspect(page, "care-long");
  await press(page, /^Delete: Leo woke up/);
  await press(page, "Delete entry");
  await expect(entries(page)).toHaveText([/Wilhelmina/]);
  expect(await stored()).toMatchObject([{ childName: twin, at: `${time}:00.000Z` }]);
});

test("offline entries show as sending, pair with stored ones and arrive once", async ({ phone, stack }) => {
  const { mia, path, log, stored } = await midSitting(stack);
  await log({ type: "sleep", at: new Date(Date.now() - 45 * 60_000) });
  const page = await phone(mia, path);
  await entries(page).waitFor();
  await goOffline(page);
  await press(page, "Wake");
  await press(page, "Woke up now");
  await expect(entries(page)).toHaveText([/Leo woke up.*Slept 4\d min.*Sending/, /Leo fell asleep/]);
  await inspect(page, "care-offline");
  await page.context().setOffline(false);
  await expect(button(page, /^Delete: Leo woke up/)).toBeVisible();
  await expect(entries(page)).toHaveCount(2);
  expect(await stored()).toMatchObject([{ type: "sleep" }, { type: "wake" }]);
});

test("an assignment that was never opened takes entries offline", async ({ phone, stack }) => {
  const { mia, stored } = await midSitting(stack);
  const page = await phone(mia);
  await button(page, /Leo/).waitFor();
  await goOffline(page);
  await press(page, /Leo/);
  await press(page, "Diaper");
  await press(page, "Wet");
  await expect(entries(page)).toHaveText([/Leo had a wet diaper.*Sending/]);
  await page.context().setOffline(false);
  await expect(button(page, /^Delete: /)).toBeVisible();
  expect(await stored()).toMatchObject([{ diaperKind: "wet" }]);
});

test("a night reads in each phone's own days, across the end of summer time", async ({ phone, stack }) => {
  const { nora, path, log } = await midSitting(stack);
  for (const [type, at] of Object.entries({
    sleep: "2026-10-24 20:00 Europe/Oslo",
    diaper: "2026-10-24 21:50 America/New_York",
    wake: "2026-10-25 06:00 Europe/Oslo",
  })) {
    const { id } = await log({ type, diaperKind: type === "diaper" ? "both" : null });
    await stack.query("update care_logs set at = $2 where id = $1", [id, at]);
  }
  const oslo = await phone(nora, path);
  await expect(oslo.getByRole("main")).toHaveText(/25 Oct.*Slept 11 h.*6:00.*2:50.*24 Oct.*asleep.*20:00/);
  await inspect(oslo, "care-night");
  const newYork = await phone(nora, path, { timezoneId: "America/New_York" });
  await expect(newYork.getByRole("main")).toHaveText(/25 Oct.*Slept 11 h.*1:00.*24 Oct.*21:50.*asleep.*14:00/);
});
