import { expect, test } from "./support/fixtures";
import { decodeQr } from "./support/qr";
import { button, field, inspect, press, shown } from "./support/screen";

const spaced = (code) => `${code.slice(0, 3)} ${code.slice(3)}`;
const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };

test("acceptance 1: creating a group makes a guardian and shows a 6-character code", async ({ phone, stack }) => {
  const nora = await stack.signUp("Nora");
  const page = await phone(nora);
  await button(page, "Join with code").waitFor();
  await inspect(page, "no-group");
  await press(page, "Create group");
  await field(page, "Group name").fill("Home");
  await expect(page.getByRole("switch", { name: "Approve new babysitters" })).toBeChecked();
  await inspect(page, "create-group");
  await press(page, "Create group");

  await expect(page.getByRole("img", { name: /^Invite code: \w(, \w){5}$/ })).toHaveText(
    /^[A-HJ-NP-Z2-9]{3} [A-HJ-NP-Z2-9]{3}$/,
  );
  expect((await nora.api("GET", "/groups")).groups).toMatchObject([
    { name: "Home", membership: { role: "guardian", status: "active" } },
  ]);
  await press(page, "Back");
  await press(page, "Home. Switch group");
  await inspect(page, "switcher");
  await press(page, "Create group");
  await field(page, "Group name").fill("Cabin");
  await press(page, "Create group");
  await expect(shown(page, "Invite to Cabin")).toBeVisible();
});

test("the QR holds the link, with its border, on a light screen, a dark one and the shared image", async ({
  phone,
  stack,
}) => {
  const { nora, group } = await stack.family();
  const page = await phone(nora);
  await press(page, "Invite");
  await shown(page, "Works for 7 more days").waitFor();
  await inspect(page, "invite");
  const light = await page.screenshot();
  await page.emulateMedia({ colorScheme: "dark" });
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Share QR")]);
  if (process.env.SCREENSHOTS) await download.saveAs(`${process.env.SCREENSHOTS}/invite-card.png`);

  for (const image of [light, await page.screenshot(), await download.path()]) {
    const { text, borderModules } = await decodeQr(image);
    expect(text).toBe(`${stack.url}/join/${group.inviteCode}`);
    expect(borderModules).toBeGreaterThanOrEqual(4);
  }
});

test("the QR keeps its border in a phone browser at 200% zoom", async ({ phone, stack }) => {
  const { nora } = await stack.family();
  const page = await phone(nora, "/invite", { viewport: { width: 195, height: 360 }, deviceScaleFactor: 4 });
  await expect(page.getByRole("img", { name: /^QR code/ })).toBeInViewport({ ratio: 1 });
  expect((await decodeQr(await page.screenshot())).borderModules).toBeGreaterThanOrEqual(4);
});

test("a name full of markup stays text in the shared message and image, and the message pastes back", async ({
  phone,
  stack,
}) => {
  const name = `<b>"Ø" & 100% #1</b> /join/AAAAAA {{code}} $t(ok)`;
  const nora = await stack.signUp("Nora");
  const { group } = await nora.api("POST", "/groups", { name });
  const page = await phone(nora, "/invite", CLIPBOARD);
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Share QR")]);
  expect((await decodeQr(await download.path())).text).toBe(group.inviteUrl);
  await press(page, "Copy code");
  await shown(page, "Code copied").waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(group.inviteCode);
  await press(page, "Share invite");
  await shown(page, "Invite copied").waitFor();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  for (const part of [name, group.inviteUrl, `code ${group.inviteCode}`, "It works until"])
    expect(message).toContain(part);

  const ruth = await phone(await stack.signUp("Ruth"), "/join", CLIPBOARD);
  await ruth.evaluate((text) => navigator.clipboard.writeText(text), message);
  await press(ruth, "Paste");
  await expect(field(ruth, "Invite code")).toHaveValue(group.inviteCode);
  await press(ruth, "Continue");
  await expect(ruth.getByRole("heading", { name })).toBeVisible();
});

test("replacing a working code asks first; an expired one cannot be shared and takes one tap", async ({
  phone,
  stack,
}) => {
  const { nora, group } = await stack.family();
  const currentCode = async () => (await nora.api("GET", `/groups/${group.id}`)).group.inviteCode;
  const page = await phone(nora, "/invite");
  await press(page, "Make a new code");
  await expect(shown(page, `${spaced(group.inviteCode)} stops working at once`)).toBeVisible();
  await inspect(page, "replace-code");
  await press(page.getByRole("dialog"), "Make a new code");
  await expect.poll(currentCode).not.toBe(group.inviteCode);
  await expect(shown(page, spaced(await currentCode()))).toBeVisible();

  await stack.query("update invite_codes set expires_at = now() - interval '1 minute' where group_id = $1", [group.id]);
  await page.reload();
  await shown(page, "This code has expired").waitFor();
  await expect(button(page, /Share|Copy/)).toHaveCount(0);
  await inspect(page, "invite-expired");
  await press(page, "Make a new code");
  await expect(shown(page, "Works for 7 more days")).toBeVisible();
});

test("a babysitter is shown no code", async ({ phone, stack }) => {
  const { mia, group } = await stack.family();
  const page = await phone(mia, "/invite");
  await expect(shown(page, "Only guardians invite")).toBeVisible();
  expect(await page.content()).not.toContain(spaced(group.inviteCode));
});
