import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown } from "./support/screen";

const dialog = (page) => page.getByRole("dialog");
const memberRow = (page, name, role) => page.getByRole("button", { name: `${name}, ${role}.` });
const familyTab = (page) => page.getByRole("tab", { name: "Family" });
const storedReads = (page, { id }) =>
  page.evaluate((key) => localStorage[key] ?? "", `lullakin/v1/account/${id}/reads`);

async function unreadKinds(person) {
  const { notifications } = await person.api("GET", "/notifications");
  return notifications.filter(({ readAt }) => !readAt).map(({ kind }) => kind);
}

async function familyWithApproval(stack) {
  const family = await stack.family();
  const { group, nora } = family;
  await nora.api("PATCH", `/groups/${group.id}`, { requireApproval: true });
  async function applicant(name, request = {}) {
    const person = await stack.signUp(name);
    const body = { code: group.inviteCode, role: "babysitter", ...request };
    return { ...person, ...(await person.api("POST", "/groups/join", body)) };
  }
  return { ...family, applicant };
}

test("a request and its approval each show on the other screen with no reload", async ({ phone, stack }) => {
  const { group, nora } = await familyWithApproval(stack);
  const ruth = await stack.signUp("Ruth", "ruth@example.org");
  const [guardian, newcomer] = await Promise.all([phone(nora), phone(ruth, group.inviteUrl)]);
  await familyTab(guardian).waitFor();
  await field(newcomer, /Note to the family/).fill("It’s Grandma, on my new phone");
  await press(newcomer, "Ask to join");
  await expect(shown(newcomer, "Waiting for approval")).toBeVisible();
  await expect(familyTab(newcomer)).toHaveCount(0);
  await inspect(newcomer, "waiting");

  await button(guardian, "Ruth is asking to join. Review").waitFor();
  await inspect(guardian, "home-request");
  await press(guardian, "Ruth is asking to join. Review");
  await expect(shown(guardian, ruth.email)).toBeVisible();
  await expect(shown(guardian, "“It’s Grandma, on my new phone”")).toBeVisible();
  await expect(guardian.getByRole("switch")).toBeChecked();
  await expect.poll(() => unreadKinds(nora)).toEqual([]);
  await inspect(guardian, "members");

  await press(guardian, "Approve Ruth");
  await expect(memberRow(guardian, "Ruth", "Babysitter")).toContainText("Approved by Nora");
  await expect(familyTab(newcomer)).toBeVisible();
  await expect.poll(() => unreadKinds(ruth)).toEqual([]);

  await newcomer.goto("/family/members");
  await expect(shown(newcomer, "Ruth (you)")).toBeVisible();
  await expect(newcomer.getByRole("switch").or(memberRow(newcomer, "Mia", "Babysitter"))).toHaveCount(0);
  await inspect(newcomer, "members-babysitter");
});

test("a decline is told kindly, and a block holds until it is lifted", async ({ phone, stack }) => {
  const { group, nora, applicant } = await familyWithApproval(stack);
  const name = "Wilhelmina".repeat(4);
  const stranger = await applicant(name, { role: "guardian", note: "<b>Hello</b> {{name}} ".padEnd(200, "W") });
  const [guardian, newcomer] = await Promise.all([phone(nora, "/family/members"), phone(stranger)]);
  await expect(shown(newcomer, "as guardian")).toBeVisible();
  await expect(shown(guardian, "<b>Hello</b> {{name}}")).toBeVisible();
  await inspect(guardian, "members-longest");
  await press(guardian, `Decline ${name}`);
  await expect(dialog(guardian)).toContainText("replaces the invite code");
  await inspect(guardian, "decline");
  await press(dialog(guardian), "Decline and block");

  await expect(shown(newcomer, "Not this time")).toBeVisible();
  await expect.poll(() => unreadKinds(stranger)).toEqual([]);
  await inspect(newcomer, "declined");
  await press(newcomer, "Got it");
  await expect(button(newcomer, "Join with code")).toBeVisible();

  const { inviteUrl } = (await nora.api("GET", `/groups/${group.id}`)).group;
  expect(inviteUrl).not.toBe(group.inviteUrl);
  await newcomer.goto(inviteUrl);
  await expect(newcomer.getByRole("alert")).toContainText("You cannot join this group");
  await button(guardian, `Unblock ${name}`).scrollIntoViewIfNeeded();
  await inspect(guardian, "members-blocked");
  await press(guardian, `Unblock ${name}`);
  await expect(guardian.getByRole("heading", { name: "Blocked" })).toHaveCount(0);
  await newcomer.reload();
  await expect(button(newcomer, "Ask to join")).toBeVisible();
});

test("a withdrawn request leaves the guardian's screen, and an approval overtakes the question", async ({
  phone,
  stack,
}) => {
  const { group, nora, applicant } = await familyWithApproval(stack);
  const ruth = await applicant("Ruth");
  const [guardian, newcomer] = await Promise.all([phone(nora, "/family/members"), phone(ruth)]);
  await button(guardian, "Approve Ruth").waitFor();
  await press(newcomer, "Withdraw request");
  await press(dialog(newcomer), "Withdraw");
  await expect(button(newcomer, "Join with code")).toBeVisible();
  await expect(button(guardian, "Approve Ruth")).toHaveCount(0);

  await ruth.api("POST", "/groups/join", { code: group.inviteCode, role: "guardian" });
  await press(newcomer, "Withdraw request");
  await dialog(newcomer).waitFor();
  await button(guardian, "Approve Ruth").waitFor();
  await goOffline(guardian);
  await press(guardian, "Approve as babysitter instead: Ruth");
  await expect(dialog(guardian)).toContainText("This needs a connection");
  await press(dialog(guardian), "OK");
  await guardian.context().setOffline(false);
  await press(guardian, "Approve as babysitter instead: Ruth");
  await expect(memberRow(guardian, "Ruth", "Babysitter")).toBeVisible();
  await expect(familyTab(newcomer)).toBeVisible();
  await expect(dialog(newcomer)).toHaveCount(0);
});

test("a guardian who is still deciding is told that another answer came first", async ({ phone, stack }) => {
  const { nora, applicant } = await familyWithApproval(stack);
  const [sam, ruth] = [await applicant("Sam", { role: "guardian" }), await applicant("Ruth")];
  const page = await phone(nora);
  await press(page, "2 people are asking to join. Review");
  await press(page, "Approve Sam");
  await press(dialog(page), "Approve");
  await memberRow(page, "Sam", "Guardian").waitFor();

  await press(page, "Decline Ruth");
  await sam.api("POST", `/memberships/${ruth.membership.id}/approve`);
  await expect(shown(page, "Approved by Sam")).toBeVisible();
  await press(dialog(page), "Decline");
  await expect(dialog(page)).toContainText("A guardian has already approved this request.");
});

test("a removal is told and clears the group from the phone, also from one that was closed", async ({
  phone,
  stack,
}) => {
  const { nora, mia, theo } = await stack.family();
  const [guardian, open, closed] = await Promise.all([
    phone(nora, "/family/members"),
    phone(mia, "/family/children"),
    phone(theo, "/family/children"),
  ]);
  await expect.poll(() => storedReads(open, mia)).toContain("Peanuts");
  await expect.poll(() => storedReads(closed, theo)).toContain("Peanuts");
  await closed.goto("about:blank");

  for (const name of ["Mia", "Theo"]) {
    await memberRow(guardian, name, "Babysitter").click();
    if (name === "Mia") await inspect(guardian, "member-actions");
    await press(guardian, "Remove from group");
    await expect(dialog(guardian)).toContainText("replaces the invite code");
    await press(dialog(guardian), "Remove");
    await expect(memberRow(guardian, name, "Babysitter")).toHaveCount(0);
  }
  await closed.goto("/");

  for (const [page, person] of [
    [open, mia],
    [closed, theo],
  ]) {
    await expect(dialog(page)).toContainText("You were removed from Maple Street");
    if (page === open) await inspect(page, "removed");
    await expect.poll(() => storedReads(page, person)).not.toMatch(/Peanuts|Leo|Nora/);
    await press(dialog(page), "OK");
    await expect(button(page, "Join with code")).toBeVisible();
    await expect.poll(() => person.api("GET", "/me/removals")).toEqual({ removals: [] });
  }
  await expect(shown(guardian, "It’s just you so far")).toBeVisible();
  await inspect(guardian, "members-alone");
});

test("acceptance 12: the last guardian cannot leave, is told why, and can once there is another", async ({
  phone,
  stack,
}) => {
  const { nora } = await stack.family();
  const page = await phone(nora, "/settings");
  await press(page, "Leave group");
  await expect(dialog(page)).toContainText("A group always needs a guardian");
  await inspect(page, "last-guardian");
  expect((await nora.api("GET", "/groups")).groups).toMatchObject([{ membership: { status: "active" } }]);

  await press(dialog(page), "Choose a guardian");
  await memberRow(page, "Mia", "Babysitter").click();
  await press(dialog(page), "Make guardian");
  await expect(dialog(page)).toContainText("Make Mia a guardian?");
  await press(dialog(page), "Make guardian");
  await expect(memberRow(page, "Mia", "Guardian")).toBeVisible();

  await page.goto("/settings");
  await press(page, "Leave group");
  await press(dialog(page), "Leave");
  await expect(button(page, "Join with code")).toBeVisible();
  await expect.poll(() => storedReads(page, nora)).not.toMatch(/Mia|Maple/);
});
