import { bubble, sendAs, sendMessage } from "./support/chatting";
import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown } from "./support/screen";
import { waitForCachedQuery } from "./support/storage";

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

test("two people on two server processes chat live, and their text stays text", async ({ stack, phone }) => {
  const { group, nora, mia, theo, child } = await stack.family();
  const second = await stack.addServer();
  const guardian = await phone(nora, "/chat");
  const sitter = await phone(mia, "/", { baseURL: second.url });
  await expect(shown(guardian, "Each assignment has a chat of its own")).toBeVisible();
  await press(guardian, /^Everyone/);
  await expect(shown(guardian, "Say hello")).toBeVisible();
  await inspect(guardian, "thread-empty");

  const markup = '<script>document.title = "hacked"</script> {{author}}';
  await sendMessage(guardian, "Is anyone free on Saturday?");
  await sendMessage(guardian, markup);
  const draft = { childIds: [child.id], startAt: inHours(48), endAt: inHours(52) };
  const { assignment } = await nora.api("POST", `/groups/${group.id}/assignments`, draft);
  await sendAs(stack, theo, assignment.id, ["I can drive him there"]);
  await sitter.getByRole("tab", { name: "Chat, 3 unread" }).click();
  await inspect(sitter, "threads");
  await press(sitter, `Everyone, 2 unread. Nora: ${markup}`);
  await expect(bubble(sitter, markup)).toBeVisible();
  await expect(sitter.getByRole("tab", { name: "Chat, 1 unread" })).toBeVisible();

  await field(sitter, "Message").fill("I am!\nFrom four, if that’s early enough.");
  await field(sitter, "Message").press("Enter");
  await expect(shown(guardian, "From four")).toBeInViewport();
  await inspect(sitter, "thread");

  await field(sitter, "Message").fill("Too long. ".repeat(201));
  await expect(shown(sitter, "Message can be at most 2000 characters")).toBeVisible();
  await expect(button(sitter, "Send")).toBeDisabled();
  await inspect(sitter, "thread-too-long");
  await press(sitter, "Back");
  await press(sitter, "Keep editing");
  await sendMessage(sitter, "😀".repeat(2000));
  await expect(bubble(guardian, "😀".repeat(2000))).toBeInViewport();

  await press(sitter, "Back");
  await press(sitter, /Leo, 1 unread/);
  await expect(bubble(sitter, "I can drive him there")).toBeVisible();
  await expect(sitter.getByRole("tab", { name: "Chat", exact: true })).toBeVisible();
  await inspect(sitter, "thread-of-assignment");
  await press(sitter, "Open assignment");
  await expect(shown(sitter, /Peanuts/i)).toBeVisible();
  await sitter.close();
  await second.stop();
});

test("a long thread opens at its end, catches up on a lost event and pages back", async ({ stack, phone }) => {
  const { group, nora, mia } = await stack.family();
  const notes = Array.from({ length: 120 }, (_, index) => `Note ${index + 1}`);
  await sendAs(stack, nora, group.id, notes);
  const page = await phone(mia);
  await page.routeWebSocket(/socket\.io/, (app) => {
    app.connectToServer().onMessage((frame) => frame.includes("Lost on the way") || app.send(frame));
  });
  await page.goto(`/chat/${group.id}`);
  await expect(bubble(page, "Note 120")).toBeInViewport();
  await expect.poll(async () => (await mia.api("GET", `/groups/${group.id}/threads`)).unreadCount).toBe(0);

  await sendAs(stack, nora, group.id, ["Lost on the way", "After the gap"]);
  await expect(bubble(page, "Lost on the way")).toBeInViewport();
  await expect(bubble(page, "After the gap")).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1200);
    await expect(bubble(page, "Note 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await sendAs(stack, nora, group.id, ["No jumping"]);
  await inspect(page, "thread-looking-back");
  await expect(bubble(page, "Note 1")).toBeInViewport();
  await press(page, "Go to the latest message");
  await expect(bubble(page, "No jumping")).toBeInViewport();

  await goOffline(page);
  await sendMessage(page, "From the tunnel");
  await press(page, /1 message will send/);
  await expect(shown(page, "These stay on this device")).toBeVisible();
  await press(page, "Back");
  await expect(bubble(page, "From the tunnel")).toBeInViewport();
});

test("a thread seen before catches up on more than a page, and a link to it switches group", async ({
  stack,
  phone,
}) => {
  const { group, nora, mia } = await stack.family();
  await sendAs(stack, nora, group.id, ["Before the holiday"]);
  const { group: other } = await mia.api("POST", "/groups", { name: "Cabin" });
  const page = await phone(mia, `/chat/${group.id}`, { deviceScaleFactor: 1.5 });
  await expect(bubble(page, "Before the holiday")).toBeVisible();
  await waitForCachedQuery(page, ["chat", group.id, "messages", group.id]);
  await page.goto(`/chat/${other.id}`);
  await expect(page.getByRole("heading", { name: "Cabin" })).toBeVisible();

  const missed = Array.from({ length: 60 }, (_, day) => `Day ${day}.${" More sun and sand.".repeat(day % 9)}`);
  await sendAs(stack, nora, group.id, missed);
  await page.goto(`/chat/${group.id}`);
  await expect(page.getByRole("heading", { name: "Maple Street" })).toBeVisible();
  await expect(bubble(page, missed.at(-1))).toBeInViewport();

  const measureComposerHeight = async (text: string) => {
    await field(page, "Message").fill(text);
    return (await field(page, "Message").boundingBox()).height;
  };
  expect([
    await measureComposerHeight("1\n2\n3"),
    await measureComposerHeight(""),
    await measureComposerHeight("Hi"),
  ]).toEqual([90, 48, 48]);
});

test("unread messages in a thread that was never opened can be read offline", async ({ stack, phone }) => {
  const { group, nora, mia } = await stack.family();
  await sendAs(stack, nora, group.id, ["The key is under the mat", "Thank you!"]);
  const page = await phone(mia, "/chat");
  await waitForCachedQuery(page, ["chat", group.id, "messages", group.id]);
  await goOffline(page);
  await press(page, /^Everyone, 2 unread/);
  await expect(bubble(page, "The key is under the mat")).toBeVisible();
});

test("closing the tab asks before a typed message is lost", async ({ stack, phone }) => {
  const { group, mia } = await stack.family();
  const page = await phone(mia, `/chat/${group.id}`);
  await field(page, "Message").click();
  await field(page, "Message").fill("Half a thought");
  await expect(button(page, "Send")).toBeEnabled();
  const [dialog] = await Promise.all([page.waitForEvent("dialog"), page.close({ runBeforeUnload: true })]);
  await dialog.dismiss();
  await expect(field(page, "Message")).toHaveValue("Half a thought");
});
