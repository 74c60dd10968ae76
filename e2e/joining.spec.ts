import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown, signInByMail } from "./support/screen";

async function enterCode(page, code) {
  await field(page, "Invite code").fill(code);
  await press(page, "Continue");
}

test("acceptance 2: a code typed in lower case joins as a babysitter", async ({ phone, stack }) => {
  const { group } = await stack.family();
  const ruth = await stack.signUp("Ruth");
  const page = await phone(ruth);
  await press(page, "Join with code");
  await field(page, "Invite code").pressSequentially(group.inviteCode.toLowerCase());
  await expect(field(page, "Invite code")).toHaveValue(group.inviteCode.toLowerCase());
  await press(page, "Continue");
  await expect(shown(page, "Invited by Nora · 3 members")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Babysitter" })).toBeChecked();
  await inspect(page, "join-preview");
  await press(page, "Join group");

  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
  expect((await ruth.api("GET", "/groups")).groups).toMatchObject([
    { membership: { role: "babysitter", status: "active" } },
  ]);
  await page.reload();
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
});

test("acceptance 3: an expired code says so and makes no membership", async ({ phone, stack }) => {
  const { group } = await stack.family();
  await stack.query("update invite_codes set expires_at = now() - interval '1 minute' where group_id = $1", [group.id]);
  const ruth = await stack.signUp("Ruth");
  const page = await phone(ruth, "/join");
  await enterCode(page, group.inviteCode);
  await expect(page.getByRole("alert")).toContainText("Code expired. Ask the person who invited you for a new one.");
  await page.goto(group.inviteUrl);
  await expect(page.getByRole("alert")).toContainText("Code expired");
  await inspect(page, "link-expired");
  expect((await ruth.api("GET", "/groups")).groups).toEqual([]);
});

test("a link gets someone with nothing installed in with five buttons, through a restart", async ({ phone, stack }) => {
  const { group } = await stack.family();
  const page = await phone(null, "/join/ZZZZZZ");
  await shown(page, "You’ve opened an invite").waitFor();
  const withBadCode = await page.locator("body").ariaSnapshot();
  await page.goto(group.inviteUrl);
  await shown(page, "You’ve opened an invite").waitFor();
  expect(await page.locator("body").ariaSnapshot()).toBe(withBadCode);

  let buttonsPressed = 0;
  await page.exposeFunction("countPress", () => buttonsPressed++);
  await page.addInitScript(() => addEventListener("pointerdown", () => window.countPress(), true));
  await page.goto("/");
  await signInByMail(page, stack, stack.newEmail("Ruth"));
  await field(page, "Your name").waitFor();
  await page.goto("/");
  await field(page, "Your name").fill("Ruth");
  await press(page, "Continue");
  await press(page, "Join group");
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
  expect(buttonsPressed).toBe(5);
});

test("at 200% zoom on a phone, the preview shows who invited and its button without scrolling", async ({
  phone,
  stack,
}) => {
  const { group } = await stack.family();
  const page = await phone(await stack.signUp("Ruth"), group.inviteUrl, { viewport: { width: 195, height: 360 } });
  await expect(shown(page, "Invited by Nora")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Join group")).toBeInViewport({ ratio: 1 });
});

test("a link never joins by itself, and offers a member their group", async ({ phone, stack }) => {
  const { group, mia } = await stack.family();
  const ruth = await stack.signUp("Ruth");
  const looking = await phone(ruth, group.inviteUrl);
  await button(looking, "Join group").waitFor();
  await press(looking, "Back");
  await button(looking, "Join with code").waitFor();
  await looking.reload();
  await expect(button(looking, "Join with code")).toBeVisible();
  expect((await ruth.api("GET", "/groups")).groups).toEqual([]);

  const page = await phone(mia, group.inviteUrl);
  await expect(shown(page, "You are already a member")).toBeVisible();
  await press(page, "Open the group");
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
});

test("slips cost no try; five wrong codes start a countdown that survives a reload and ends by itself", async ({
  phone,
  stack,
}) => {
  const page = await phone(await stack.signUp("Ruth"), "/join");
  await enterCode(page, "K7MQ4");
  await expect(page.getByRole("alert")).toContainText("has 6 characters");
  await enterCode(page, "K7MO4X");
  await expect(page.getByRole("alert")).toContainText("never contain I, O, 0 or 1");

  for (const [index, warning] of [
    /invite\.$/,
    /invite\.$/,
    /2 tries left before joining is paused/,
    /1 try left/,
  ].entries()) {
    await enterCode(page, `K7MQ4${index + 2}`);
    await expect(page.getByRole("alert")).toHaveText(warning);
    if (index === 2) await inspect(page, "join-warning");
  }
  await enterCode(page, "K7MQ4Z");
  await expect(page.getByRole("timer")).toHaveText(/try again in (10:00|9:\d\d)/);
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole("timer")).toHaveText(/try again in 9:\d\d/);
  await expect(button(page, "Continue")).toBeDisabled();
  await inspect(page, "join-locked");
  await page.clock.fastForward("10:00");
  await expect(button(page, "Continue")).toBeEnabled();
  await expect(page.getByRole("timer")).toHaveCount(0);
});

test("after a tap on any box, Backspace deletes the last character", async ({ phone, stack }) => {
  const page = await phone(await stack.signUp("Ruth"), "/join");
  await field(page, "Invite code").fill("WMKQ4Z");
  const firstCharacter = await page.getByText("W", { exact: true }).boundingBox();
  await page.mouse.click(firstCharacter.x, firstCharacter.y + firstCharacter.height / 2);
  await page.keyboard.press("Backspace");
  await expect(field(page, "Invite code")).toHaveValue("WMKQ4");
});

test("a note is offered only when a guardian will read it", async ({ phone, stack }) => {
  const { group } = await stack.family();
  const page = await phone(await stack.signUp("Ruth"), group.inviteUrl);
  await page.getByRole("radio", { name: "Guardian" }).click();
  await field(page, /Note to the family/).fill("N".repeat(201));
  await page.getByRole("radio", { name: "Babysitter" }).click();
  await expect(field(page, /Note to the family/)).toHaveCount(0);
  await press(page, "Join group");
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
});

test("a truncated link names the cause and leads to code entry", async ({ phone, stack }) => {
  const page = await phone(await stack.signUp("Ruth"), "/join/K7M");
  await expect(shown(page, "An invite code has 6 characters")).toBeVisible();
  await inspect(page, "link-damaged");
  await press(page, "Type the code");
  await expect(field(page, "Invite code")).toBeVisible();
});

test("offline, Join says that it needs a connection and keeps the code", async ({ phone, stack }) => {
  const { group } = await stack.family();
  const page = await phone(await stack.signUp("Ruth"), "/join");
  await goOffline(page);
  await enterCode(page, group.inviteCode);
  await expect(shown(page, "Joining needs a connection")).toBeVisible();
  await page.context().setOffline(false);
  await press(page, "Continue");
  await expect(button(page, "Join group")).toBeVisible();
});

test("a denied camera leaves typing, with a hint", async ({ phone, stack }) => {
  const page = await phone(await stack.signUp("Ruth"), "/join");
  await press(page, "Scan QR");
  await expect(shown(page, "allow the camera for Lullakin")).toBeVisible();
  await inspect(page, "scan-denied");
  await press(page, "Type the code");
  await expect(field(page, "Invite code")).toBeVisible();
});
