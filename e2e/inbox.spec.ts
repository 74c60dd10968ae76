import { expect, test } from "./support/fixtures";
import { button, goOffline, inspect, press, shown, signInByMail } from "./support/screen";
import { waitForCachedQuery } from "./support/storage";

const DAY_MS = 86_400_000;

async function postAssignment({ nora, group, child }, note, days = 2) {
  const start = Date.now() + days * DAY_MS;
  const times = { startAt: new Date(start), endAt: new Date(start + DAY_MS / 8) };
  return (await nora.api("POST", `/groups/${group.id}/assignments`, { childIds: [child.id], note, ...times }))
    .assignment;
}

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 60, y + height / 2, { steps: 5 });
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test("the inbox opens when its swipe chunk cannot be downloaded", async ({ phone, stack }) => {
  const page = await phone((await stack.family()).mia, "/health");
  // Without a service worker, the chunk cannot come from the precache.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "serviceWorker"));
  await page.route("**/motion-*.js", (route) => route.abort());
  await page.goto("/home/inbox");
  await expect(shown(page, "Nothing here yet")).toBeVisible();
  await inspect(page, "inbox-empty");
});

test("the inbox fills live, and a swipe or a button marks entries read", async ({ phone, stack }) => {
  const family = await stack.family();
  const { group, nora, mia, theo } = family;
  const page = await phone(mia);
  await press(page, "Inbox");
  await expect(shown(page, "Nothing here yet")).toBeVisible();

  const { id } = await postAssignment(family, "Bring boots");
  const { startAt } = await postAssignment(family, "Pasta is in the fridge", 3);
  await mia.api("POST", `/assignments/${id}/take`);
  await nora.api("POST", `/assignments/${id}/cancel`);
  const { post } = await mia.api("POST", `/groups/${group.id}/posts`, { body: "Blanket fort" });
  await theo.api("PATCH", "/me", { displayName: "W".repeat(40) });
  await theo.api("POST", `/posts/${post.id}/comments`, { body: "Lovely" });
  await expect(shown(page, "4 unread")).toBeVisible();

  await press(page, /^Mark read: Nora cancelled/);
  await expect(shown(page, "3 unread")).toBeVisible();
  await page.getByText("Mark read", { exact: true }).first().waitFor({ state: "attached" });
  await inspect(page, "inbox");
  await swipeLeft(page, button(page, /^Unread\. W+ commented on your post/));
  await expect(shown(page, "2 unread")).toBeVisible();
  await expect(page).toHaveURL(/\/home\/inbox$/);

  const weekday = new Date(startAt).toLocaleDateString("en-GB", { weekday: "short", timeZone: "Europe/Oslo" });
  await press(page, new RegExp(`^Unread. Nora posted an assignment on ${weekday}`));
  await expect(shown(page, "Pasta is in the fridge")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "1 unread")).toBeVisible();
  await press(page, "Back");
  await inspect(page, "inbox-bell");
  await press(page, "Inbox, 1 unread");

  await goOffline(page);
  await press(page, "Mark all read");
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await press(page, "OK");
  await page.context().setOffline(false);
  await press(page, "Mark all read");
  await expect(button(page, /^Unread/)).toHaveCount(0);
});

test("an inbox that was never opened lists its entries offline", async ({ phone, stack }) => {
  const family = await stack.family();
  await postAssignment(family, "Bring boots");
  const page = await phone(family.mia);
  await waitForCachedQuery(page, ["inbox", null, "all"]);
  await goOffline(page);
  await press(page, "Inbox, 1 unread");
  await expect(button(page, /^Unread\. Nora posted/)).toBeVisible();
});

test("an entry is displayed as read before the server responds", async ({ phone, stack }) => {
  const family = await stack.family();
  await postAssignment(family, "Bring boots");
  const page = await phone(family.mia, "/home/inbox");
  await page.getByText("Mark read", { exact: true }).waitFor({ state: "attached" });
  await page.route("**/notifications/read", () => {});
  await press(page, /^Mark read: Nora posted/);
  await expect(button(page, /^Nora posted/)).toBeVisible();
});

test("an entry opens its item in another group, or says that it is gone", async ({ phone, stack }) => {
  const [{ group, mia, theo }, other] = [await stack.family(), await stack.family()];
  await stack.query("update groups set name = 'Harbour View' where id = $1", [other.group.id]);
  await mia.api("POST", "/groups/join", { code: other.group.inviteCode, role: "babysitter" });
  await postAssignment(other, "Ring twice");
  const { post } = await mia.api("POST", `/groups/${group.id}/posts`, { body: "Blanket fort" });
  await theo.api("POST", `/posts/${post.id}/comments`, { body: "Lovely" });
  await mia.api("DELETE", `/posts/${post.id}`);

  const page = await phone(mia, "/home/inbox");
  await press(page, /^Unread\. Theo commented on your post.*Post deleted$/);
  await expect(shown(page, "This post was deleted")).toBeVisible();
  await inspect(page, "inbox-gone");
  await press(page, "OK");
  await press(page, /^Unread\. Nora posted.*Harbour View/);
  await expect(shown(page, "Ring twice")).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(button(page, "Harbour View. Switch group")).toBeVisible();
  await expect(button(page, "Inbox")).toBeVisible();
});

test("a mail's link leads through sign-in to its item, for its owner only", async ({ phone, stack }) => {
  const family = await stack.family();
  const { mia, theo } = family;
  await postAssignment(family, "Bring boots");
  const [{ id }] = await stack.query(
    "update notifications set mail_due_at = created_at where user_id = $1 returning id",
    [mia.id],
  );
  await stack.query("select graphile_worker.add_job('mailUnread', $1)", [{ ids: [id] }]);
  const mail = () => stack.mailbox.sentTo(mia.email).find(({ subject }) => subject.includes("Nora posted"));
  await expect.poll(mail).toBeDefined();
  const [link] = mail().text.match(/http\S+/);

  const stranger = await phone(theo, link);
  await expect(shown(stranger, `You’re signed in as ${theo.email}`)).toBeVisible();
  await inspect(stranger, "notification-missing");
  await press(stranger, "Go to Home");
  await expect(button(stranger, "Maple Street. Switch group")).toBeVisible();

  const page = await phone(null, link);
  await signInByMail(page, stack, mia.email);
  await expect(button(page, /^Take/)).toBeVisible();
  await expect(page).toHaveURL(/\/assignments\/[\w-]{36}$/);
  await expect.poll(async () => (await mia.api("GET", "/notifications?unread=true")).notifications).toEqual([]);
});

test("toggles show what is mailed, are saved, and fall back when a save fails", async ({ phone, stack }) => {
  const { mia } = await stack.family();
  const page = await phone(mia, "/home/inbox");
  const toggle = (name) => page.getByRole("switch", { name });
  await press(page, "Notification settings");
  await expect(toggle("Assignments")).toBeChecked();
  await expect(toggle("Messages")).not.toBeChecked();
  await inspect(page, "notification-settings");

  await toggle("Assignments").click();
  await toggle("Messages").click();
  const saved = async () => (await mia.api("GET", "/me")).user.notificationToggles;
  await expect.poll(saved).toEqual({ assignments: false, messages: true });
  await page.reload();
  await expect(toggle("Assignments")).not.toBeChecked();
  await expect(toggle("Messages")).toBeChecked();

  await goOffline(page);
  await toggle("Reminders").click();
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await press(page, "OK");
  await expect(toggle("Reminders")).toBeChecked();
});
