import type { Locator } from "@playwright/test";
import { bubble, sendAs } from "./support/chatting";
import { expect, test } from "./support/fixtures";
import { insertDailyPosts } from "./support/posts";
import { button } from "./support/screen";

/** Scrolls `row` to the top and switches to Home before react-native-web's 100 ms scroll-end timer fires. */
async function leaveWhileScrolling(row: Locator) {
  await row.evaluate(
    (element) =>
      new Promise((resolve) => {
        function openHomeTab() {
          document.querySelector<HTMLElement>("[role=tab]").click();
          // Registered after the scroll-end timer, so it fires after it.
          setTimeout(resolve, 100);
        }
        addEventListener("scroll", () => setTimeout(openHomeTab), { capture: true, once: true });
        element.scrollIntoView({ block: "start" });
      }),
  );
}

/** Repeats a wheel step, because the list shifts its offset as it measures rows. */
async function scrollUntilVisible(row: Locator, deltaY: number) {
  await expect(async () => {
    await row.page().mouse.wheel(0, deltaY);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

test("a thread that is left while scrolling shows the same messages on return", async ({ stack, phone }) => {
  const { group, nora, mia } = await stack.family();
  const notes = Array.from({ length: 30 }, (_, index) => `Note ${index + 1}\nSecond line\nThird line`);
  await sendAs(stack, nora, group.id, notes);
  const page = await phone(mia, `/chat/${group.id}`);
  await expect(bubble(page, notes[29])).toBeInViewport();
  await expect.poll(async () => (await mia.api("GET", `/groups/${group.id}/threads`)).unreadCount).toBe(0);
  // Renders every row once, so that no later measurement triggers another scroll event.
  await page.mouse.move(200, 400);
  await scrollUntilVisible(bubble(page, notes[0]), -400);
  await scrollUntilVisible(bubble(page, notes[29]), 400);

  await leaveWhileScrolling(bubble(page, notes[20]));
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(bubble(page, notes[22])).toBeInViewport();
});

test("a feed that is left while scrolling shows the same posts on return", async ({ stack, phone }) => {
  const { group, mia } = await stack.family();
  await insertDailyPosts(stack, group.id, mia.id, 30);
  const page = await phone(mia, "/oss");
  for (let day = 1; day <= 14; day++) await button(page, new RegExp(`Day ${day}$`)).scrollIntoViewIfNeeded();

  await leaveWhileScrolling(button(page, /Day 14$/));
  await page.getByRole("tab", { name: "Oss" }).click();
  await expect(button(page, /Day 14$/)).toBeInViewport();
});
