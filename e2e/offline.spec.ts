import type { Page } from "@playwright/test";
import { bubble, sendAs, sendMessage, storedMessages } from "./support/chatting";
import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown, signInByMail } from "./support/screen";
import { waitForStoredText } from "./support/storage";

const sendingMarks = (page: Page) => page.getByText("Sending…").filter({ visible: true });

async function loseSignal(page: Page) {
  await expect(shown(page, "Say hello")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await waitForStoredText(page, "messages");
  await goOffline(page);
}

test("acceptance 10: a message sent offline shows “sending”, then arrives once", async ({ stack, phone }) => {
  const { group, nora, mia } = await stack.family();
  const page = await phone(mia, `/chat/${group.id}`);
  await loseSignal(page);
  await sendMessage(page, "Running ten minutes late");
  await expect(sendingMarks(page)).toHaveCount(1);
  await expect(shown(page, "1 message will send when you’re back")).toBeVisible();
  await inspect(page, "thread-offline");
  await sendAs(stack, nora, group.id, ["Are you close?"]);

  await page.context().setOffline(false);
  await expect(sendingMarks(page)).toHaveCount(0);
  await expect(bubble(page, "Are you close?")).toBeVisible();
  await expect(bubble(page, "Running ten minutes late")).toHaveCount(1);
  expect(await storedMessages(nora, group.id)).toEqual(["Are you close?", "Running ten minutes late"]);
});

test("acceptance 10: it arrives once when the ack is lost", async ({ stack, phone }) => {
  const { group, nora, mia } = await stack.family();
  const page = await phone(mia);
  let sends = 0;
  await page.routeWebSocket(/socket\.io/, (app) => {
    const server = app.connectToServer();
    let silent = false;
    app.onMessage((frame) => {
      if (frame.includes("message:send")) silent = ++sends === 1;
      server.send(frame);
    });
    server.onMessage((frame) => silent || app.send(frame));
  });
  await page.goto(`/chat/${group.id}`);
  await expect(shown(page, "Say hello")).toBeVisible();
  await sendMessage(page, "He’s asleep");

  await expect.poll(() => sends, { timeout: 30_000 }).toBe(2);
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes("/outbox/")));
  await expect(sendingMarks(page)).toHaveCount(0);
  await expect(bubble(page, "He’s asleep")).toHaveCount(1);
  expect(await storedMessages(nora, group.id)).toEqual(["He’s asleep"]);
});

test("acceptance 10: messages from two tabs survive a restart offline and arrive in order", async ({
  stack,
  phone,
}) => {
  const { group, nora, mia } = await stack.family();
  const page = await phone(mia, `/chat/${group.id}`);
  await loseSignal(page);
  await sendMessage(page, "First");
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/chat/${group.id}`);
  await sendMessage(otherTab, "Second");
  await expect(sendingMarks(page)).toHaveCount(2);
  await sendMessage(page, "Third");

  await page.goto("/");
  await expect(shown(page, "Maple Street")).toBeVisible();
  await press(page, /3 messages will send when you’re back/);
  await expect(sendingMarks(page)).toHaveCount(3);
  await inspect(page, "unsent-offline");

  await page.context().setOffline(false);
  await expect(shown(page, "Nothing is waiting")).toBeVisible();
  await expect(sendingMarks(otherTab)).toHaveCount(0);
  await expect(bubble(otherTab, "Third")).toHaveCount(1);
  expect(await storedMessages(nora, group.id)).toEqual(["First", "Second", "Third"]);
});

test("a message refused after removal from the group stays until it is discarded", async ({ stack, phone }) => {
  const { group, nora, mia } = await stack.family();
  const page = await phone(mia, `/chat/${group.id}`);
  await loseSignal(page);
  await sendMessage(page, "I left his hat at the park");
  const [{ membership }] = (await mia.api("GET", "/groups")).groups;
  await nora.api("DELETE", `/memberships/${membership.id}`);

  await page.context().setOffline(false);
  await press(page, "OK");
  await expect(button(page, "1 message could not be sent. Review")).toBeVisible();
  await inspect(page, "unsent-banner");
  await press(page, "1 message could not be sent. Review");
  await page.reload();
  await expect(shown(page, "I left his hat at the park")).toBeVisible();
  await expect(shown(page, "You’re no longer in this group")).toBeVisible();
  await inspect(page, "unsent-refused");
  await press(page, "Discard");
  await press(page.getByRole("dialog"), "Discard");
  await expect(shown(page, "Nothing is waiting")).toBeVisible();
});

test("a second account on the same phone sees and sends nothing of the first", async ({ stack, phone }) => {
  const { group, nora, mia, theo } = await stack.family();
  const page = await phone(mia, `/chat/${group.id}`);
  async function signInAndOpenChat({ email }) {
    await signInByMail(page, stack, email);
    await page.getByRole("tablist").waitFor();
    await page.goto(`/chat/${group.id}`);
    await field(page, "Message").waitFor();
  }

  await loseSignal(page);
  await sendMessage(page, "From Mia");
  await mia.api("DELETE", "/auth/session");
  await page.context().setOffline(false);

  await signInAndOpenChat(theo);
  await loseSignal(page);
  await sendMessage(page, "From Theo");
  await expect(page.getByText("From Mia")).toHaveCount(0);
  await page.goto("/settings");
  await press(page, "Sign out");
  await expect(shown(page, "1 item has not been sent yet")).toBeVisible();
  await press(page, "Discard and sign out");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(theo.id);
  await page.context().setOffline(false);
  expect(await storedMessages(nora, group.id)).toEqual([]);

  await signInAndOpenChat(mia);
  await expect.poll(() => storedMessages(nora, group.id)).toEqual(["From Mia"]);
});
