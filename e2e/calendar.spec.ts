import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { button, goOffline, inspect, press, shown } from "./support/screen";
import { waitForStoredText } from "./support/storage";

const DAYS = /^[^.]+\. (No assignments|\w+: \d.*)$/;

test("the calendar shows a month and a week by status, keeps its place and exports a file", async ({
  phone,
  stack,
}) => {
  const { group, nora, mia, child } = await stack.family();
  const sittings = [
    ["taken", "27 20:00", "28 06:00"],
    ["open", "28 18:00", "29 00:00"],
    ["open", "24 15:00", "24 17:30"],
    ...["open", "taken", "done", "cancelled", "expired"].map((status, hour) => [
      status,
      `10 1${hour}:00`,
      `10 1${hour}:30`,
    ]),
  ];
  for (const [status, start, end] of sittings) {
    await stack.query(
      `insert into assignments (group_id, posted_by, taken_by, child_ids, status, start_at, end_at, note, created_at, updated_at)
       values ($1, $2, $3, $4, $5, $6, $7, '', now(), now())`,
      [
        group.id,
        nora.id,
        /taken|done/.test(status) ? mia.id : null,
        [child.id],
        status,
        `2040-10-${start} Europe/Oslo`,
        `2040-10-${end} Europe/Oslo`,
      ],
    );
  }
  const page = await phone(nora, "/assignments/calendar?day=2040-09-27");
  await press(page, "Next month");
  await expect(button(page, /^Saturday,? 27 October\. Taken: 1$/)).toHaveAttribute("aria-pressed", "true");
  await expect(button(page, DAYS).first()).toHaveAccessibleName(/^Monday,? 1 October/);
  await expect(button(page, /29 October\. No assignments/)).toBeVisible();
  await expect(button(page, /10 October\. Open: 1, Taken: 1, Done: 1, Cancelled: 1, Expired: 1/)).toBeVisible();
  await press(page, /28 October\. Open: 1, Taken: 1/);
  await expect(button(page, /Leo\./)).toHaveText([/20:00.*06:00.*Taken/, /18:00.*00:00.*Open/]);
  await inspect(page, "calendar-month");

  await page.getByRole("tab", { name: "Week" }).click();
  await expect(page).toHaveURL(/view=week/);
  await page.reload();
  await expect(button(page, DAYS)).toHaveCount(7);
  await expect(button(page, /Leo\./)).toHaveCount(3);
  await inspect(page, "calendar-week");
  await press(page, /Leo\..*Taken$/);
  await expect(page).toHaveURL(/assignments\/[\da-f-]{36}/);
  await page.goBack();
  await press(page, "Next week");
  await expect(shown(page, "No assignments")).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Export calendar file")]);
  expect(download.suggestedFilename()).toBe("lullakin.ics");
  const file = await readFile(await download.path(), "utf8");
  expect(file.match(/^UID:/gm)).toHaveLength(sittings.length);
  expect(file).toContain("DTSTART:20401027T180000Z\r\nDTEND:20401028T050000Z");
  await inspect(page, "calendar-empty-week");

  await goOffline(page);
  await press(page, "Export calendar file");
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await press(page, "OK");
  await press(page, "Previous week");
  await expect(button(page, /Leo\./)).toHaveCount(3);
  await press(page, "Go to today");
  await expect(button(page, "Try again")).toBeVisible();
  await inspect(page, "calendar-offline");
});

test("an American week starts on Sunday, and a sitter is told whom the calendar is for", async ({ phone, stack }) => {
  const { nora, mia } = await stack.family();
  const page = await phone(nora, "/assignments/calendar?day=nonsense", {
    locale: "en-US",
    timezoneId: "America/New_York",
  });
  await expect(button(page, /^Today, /)).toHaveAttribute("aria-pressed", "true");
  await expect(button(page, DAYS).first()).toHaveAccessibleName(/Sunday/);
  await press(page, "Export calendar file");
  await expect(shown(page, "Nothing to export yet")).toBeVisible();
  await expect(shown(await phone(mia, "/assignments/calendar"), "The calendar is for guardians")).toBeVisible();
});

test("a visited month renders from the cache while the server does not respond", async ({ phone, stack }) => {
  const { nora } = await stack.family();
  const page = await phone(nora, "/assignments/calendar?day=2040-10-15");
  await waitForStoredText(page, '"calendar"');
  await page.context().route("**/api/**", () => {});
  await page.reload();
  await expect(shown(page, "No assignments")).toBeVisible();
});
