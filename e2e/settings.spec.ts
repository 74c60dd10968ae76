import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown, signInByMail } from "./support/screen";

test("a build with no billing says that buying is not available, and follows the server's isPro", async ({
  phone,
  stack,
}) => {
  const { nora } = await stack.family();
  const setPro = (isPro) => stack.query("update users set is_pro = $1 where id = $2", [isPro, nora.id]);
  const page = await phone(nora);
  const theme = (name) => page.getByRole("radio", { name });

  await press(page, /^Ad: /);
  await expect(shown(page, "Buying is not available")).toBeVisible();
  await expect(button(page, /Buy|Restore/)).toHaveCount(0);
  await inspect(page, "pro-unavailable");
  await press(page, /^Three gradient themes/);
  await inspect(page, "themes-free");
  await theme("Lagoon, locked").click();
  await expect(page.getByRole("dialog").getByText("Buying is not available")).toBeVisible();
  await expect(button(page, "Upgrade to Pro")).toHaveCount(0);

  await setPro(true);
  await page.reload();
  await theme(/^Lagoon$/).click();
  await expect.poll(async () => (await nora.api("GET", "/me")).user.themeId).toBe("lagoon");
  await inspect(page, "themes-paid");
  await press(page, "Back");
  await expect(page).toHaveURL("/settings");
  await press(page, "Back");
  await expect(button(page, "Maple Street. Switch group")).toBeVisible();
  await expect(button(page, /^Ad: /)).toHaveCount(0);
  await inspect(page, "home-lagoon");

  await setPro(false);
  await page.goto("/settings/themes");
  await expect(theme("Dusk")).toBeChecked();
  await expect(theme("Lagoon, locked")).toBeVisible();
});

test("a new name survives a failed save, and reaches other phones at once", async ({ phone, stack }) => {
  const { nora, mia } = await stack.family();
  const [page, other] = await Promise.all([phone(mia, "/settings"), phone(nora, "/family/members")]);
  const name = "Great-aunt Wilhelmina Featherstonehaugh!";
  await press(page, /^Name and photo/);
  await field(page, "Your name").fill(`${name}!`);
  await press(page, "Save");
  await expect(shown(page, "Name can be at most 40 characters")).toBeVisible();

  await field(page, "Your name").fill(name);
  await goOffline(page);
  await press(page, "Save");
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await inspect(page, "profile");
  await page.context().setOffline(false);
  await press(page, "Save");
  await expect(button(page, /^Name and photo. Great-aunt/)).toBeVisible();
  await expect(shown(other, name)).toBeVisible();
  await inspect(page, "settings-long");
});

test("a sole guardian is shown the way out of each group, deletes the account, and starts afresh", async ({
  phone,
  stack,
}) => {
  const { group, nora, mia } = await stack.family();
  await nora.api("POST", "/groups", { name: "The cabin" });
  await nora.api("POST", `/groups/${group.id}/posts`, { body: "First tooth" });
  const [page, other] = await Promise.all([phone(nora, "/settings"), phone(mia, "/oss")]);
  await expect(button(page, "Leave group")).toBeVisible();
  await inspect(page, "settings");
  await press(page, "Delete account");
  await inspect(page, "deletion-confirm");
  await press(page, "Delete my account");
  await expect(button(page, "Delete group The cabin")).toBeVisible();
  await inspect(page, "deletion-blocked");
  await press(page, "Choose a guardian for Maple Street");
  await expect(page).toHaveURL("/family/members");
  const [{ membership }] = (await mia.api("GET", "/groups")).groups;
  await nora.api("PATCH", `/memberships/${membership.id}`, { role: "guardian" });

  await page.goto("/settings");
  await press(page, "Delete account");
  await press(page, "Delete my account");
  await press(page, "Delete group The cabin");
  await press(page, "Delete the group");
  await press(page, "Delete my account");
  await expect(shown(page, "Your account is deleted")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(nora.id);
  await expect(shown(other, "Former member")).toBeVisible();
  await expect(other.getByText("Nora")).toHaveCount(0);

  await signInByMail(page, stack, nora.email);
  await expect(field(page, "Your name")).toHaveValue("");
});

test("a guardian alone in a group cannot leave it, but can delete it", async ({ phone, stack }) => {
  const nora = await stack.signUp("Nora");
  await nora.api("POST", "/groups", { name: "Home" });
  const page = await phone(nora, "/settings");
  await expect(button(page, "Delete group")).toBeVisible();
  await press(page, "Leave group");
  await expect(shown(page, "You’re the last guardian")).toBeVisible();
  await press(page, "OK");
  await press(page, "Delete group");
  await press(page, "Delete the group");
  await expect(button(page, "Create group")).toBeVisible();
  expect((await nora.api("GET", "/groups")).groups).toEqual([]);
});
