import { DateTime } from "luxon";
import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown, signInByMail } from "./support/screen";

// Read once, so that a run across midnight computes the same dates throughout.
const baseTime = DateTime.now().setZone("Europe/Oslo");
const getEveningTime = (days, hour = 18) => baseTime.plus({ days }).set({ hour }).startOf("hour");
const formatInputValue = (time) => time.toFormat("yyyy-MM-dd'T'HH:mm");
const getTimeField = (page, label) => page.getByLabel(label, { exact: true });

async function postAssignment({ group, nora, child }, days = 3, fields = {}) {
  const body = {
    childIds: [child.id],
    startAt: getEveningTime(days).toISO(),
    endAt: getEveningTime(days, 21).toISO(),
    ...fields,
  };
  const { assignment } = await nora.api("POST", `/groups/${group.id}/assignments`, body);
  return { ...assignment, path: `/assignments/${assignment.id}` };
}

function setAssignmentTimes(stack, { id }, startHours, endHours) {
  return stack.query(
    "update assignments set start_at = now() + $2 * interval '1 hour', end_at = now() + $3 * interval '1 hour' where id = $1",
    [id, startHours, endHours],
  );
}

async function getNotificationKinds(person) {
  return (await person.api("GET", "/notifications")).notifications.map(({ kind }) => kind);
}

/** Holds each request until all are on their way, then gives the winner's page and the loser's. */
async function takeConcurrently(pages) {
  const held = [];
  for (const page of pages) await page.route("**/take", (route) => void held.push(route));
  await Promise.all(pages.map((page) => press(page, "Take")));
  await expect.poll(() => held.length).toBe(pages.length);
  const answers = pages.map((page) => page.waitForResponse("**/take"));
  await Promise.all(held.map((route) => route.continue()));
  const statuses = (await Promise.all(answers)).map((answer) => answer.status());
  expect(statuses.toSorted()).toEqual([200, 409]);
  return [pages[statuses.indexOf(200)], pages[statuses.indexOf(409)]];
}

test("three people sign in; one makes a group and posts, two join and press Take together", async ({
  phone,
  stack,
}) => {
  async function signUpInBrowser(name, choice) {
    const page = await phone(null);
    await signInByMail(page, stack, stack.newEmail(name));
    await field(page, "Your name").fill(name);
    await press(page, choice);
    return page;
  }

  const nora = await signUpInBrowser("Nora", "Create group");
  await field(nora, "Group name").fill("Home");
  await nora.getByRole("switch", { name: "Approve new babysitters" }).click();
  await press(nora, "Create group");
  const code = await nora.getByRole("img", { name: /^Invite code/ }).innerText();
  await press(nora, "Back");
  await expect(shown(nora, "No assignments yet")).toBeVisible();
  await button(nora, /^Invite someone/).waitFor();
  await inspect(nora, "home-new");
  await press(nora, /^Add a child/);
  await field(nora, "Name").fill("Leo");
  await press(nora, "Save");
  await press(nora, /^Post an assignment/);
  await press(nora, "Save");
  await expect(button(nora, /Leo.*Open$/)).toBeVisible();

  const sitters = await Promise.all(["Mia", "Theo"].map((name) => signUpInBrowser(name, "Join with code")));
  for (const page of sitters) {
    await field(page, "Invite code").fill(code.toLowerCase());
    await press(page, "Continue");
    await press(page, "Join group");
    await press(page, /Leo.*Open$/);
  }
  const [winner, loser] = await takeConcurrently(sitters);
  await expect(shown(winner, /^Yours$/)).toBeVisible();
  await expect(loser.getByRole("alert")).toContainText("Already taken");
  await expect(button(nora, /(Mia|Theo) is sitting. Taken$/)).toBeVisible();
  await expect(shown(nora, "Get started")).toBeHidden();
});

test("acceptance 4: an end before the start disables Save, with an inline error", async ({ phone, stack }) => {
  const { group, nora } = await stack.family();
  await nora.api("POST", `/groups/${group.id}/children`, { name: "Ella" });
  const page = await phone(nora, "/assignments");
  await shown(page, "Nothing open").waitFor();
  await inspect(page, "assignments-empty");
  await press(page, "Post");
  const start = getEveningTime(3);
  await getTimeField(page, "Start").fill(formatInputValue(start));
  await expect(getTimeField(page, "End")).toHaveValue(formatInputValue(start.plus({ hours: 3 })));
  await getTimeField(page, "End").fill(formatInputValue(start.minus({ hours: 1 })));
  await expect(page.getByRole("alert")).toHaveText("End must be after start");
  await expect(button(page, "Save")).toBeDisabled();
  await inspect(page, "assignment-form");

  await getTimeField(page, "End").fill("");
  await expect(page.getByRole("alert")).toHaveText("Enter a whole date and time");
  await getTimeField(page, "End").fill(formatInputValue(start.plus({ hours: 5 })));
  await field(page, /^Note/).fill("Pasta is in the fridge");
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Choose at least one child");
  await page.getByRole("checkbox", { name: "Ella" }).click();

  // The post arrives but its answer is lost, and the note is changed before the second try.
  await page.route(`**/${group.id}/assignments`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, "Save");
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await expect(field(page, /^Note/)).toHaveValue("Pasta is in the fridge");
  await field(page, /^Note/).fill("Soup is in the fridge");
  await press(page, "Save");
  await press(page, /18:00–23:00. Ella/);
  await press(page, "Edit");
  await field(page, /^Location/).fill("At ours");
  await press(page, "Save");
  await expect(shown(page, "At ours")).toBeVisible();
  await inspect(page, "assignment-poster");
  await press(page, "Cancel assignment");
  await press(page.getByRole("dialog"), "Cancel assignment");
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  expect((await nora.api("GET", `/groups/${group.id}/assignments`)).assignments).toMatchObject([
    { note: "Soup is in the fridge", location: "At ours", startAt: start.toUTC().toISO() },
  ]);
});

test("acceptance 5: of two sitters who press Take together, one reads Already taken", async ({ phone, stack }) => {
  const family = await stack.family();
  const [first, overlapping] = [await postAssignment(family), await postAssignment(family)];
  const [winner, loser] = await takeConcurrently([
    await phone(family.mia, first.path),
    await phone(family.theo, first.path),
  ]);
  await expect(button(winner, "Release")).toBeVisible();
  await expect(loser.getByRole("alert")).toContainText("Already taken");
  await expect(button(loser, "Take")).toBeHidden();
  await inspect(loser, "assignment-lost");

  await winner.unrouteAll();
  await winner.goto(overlapping.path);
  await press(winner, "Take");
  await expect(winner.getByRole("alert")).toContainText("This overlaps another assignment that you have taken");
});

test("acceptance 6: a release reopens the assignment and notifies the poster", async ({ phone, stack }) => {
  const family = await stack.family();
  const { nora, mia } = family;
  const assignment = await postAssignment(family);
  await mia.api("POST", `${assignment.path}/take`);
  const page = await phone(mia, assignment.path);
  await press(page, "Release");
  await press(page.getByRole("dialog"), "Release");
  await expect(shown(page, /^Open$/)).toBeVisible();
  expect(await getNotificationKinds(nora)).toContain("assignmentReleased");

  await mia.api("POST", `${assignment.path}/take`);
  await setAssignmentTimes(stack, assignment, -1, 2);
  await page.reload();
  await button(page, /Diaper/i).waitFor();
  await press(page, "Release");
  await expect(page.getByRole("dialog")).toContainText("phone a guardian first");
  await press(page.getByRole("dialog"), "Release");
  await expect(shown(page, "Someone is needed now")).toBeVisible();
  await expect(button(page, "Take")).toBeEnabled();
  expect(await getNotificationKinds(nora)).toContain("assignmentReleasedLate");
});

test("acceptance 7: an accepted later start moves the times and notifies both", async ({ phone, stack }) => {
  const family = await stack.family();
  const { nora, mia } = family;
  const { path, startAt } = await postAssignment(family, 3, { note: "Bed at eight" });
  await mia.api("POST", `${path}/take`);
  const [sitter, guardian] = [await phone(mia, path), await phone(nora)];

  await press(sitter, "Propose change");
  await expect(button(sitter, "Send proposal")).toBeDisabled();
  await getTimeField(sitter, "Start").fill(
    formatInputValue(DateTime.fromISO(startAt, { zone: "Europe/Oslo" }).plus({ hours: 1 })),
  );
  await field(sitter, "Note").fill("Bed at eight. I come from practice.");
  await inspect(sitter, "propose-change");
  await press(sitter, "Send proposal");
  await expect(button(sitter, "Withdraw proposal")).toBeVisible();
  await expect(sitter.getByRole("heading", { name: "18:00–21:00" })).toBeVisible();

  await press(guardian, /change proposed/);
  await expect(shown(guardian, "19:00–22:00")).toBeVisible();
  await inspect(guardian, "change-request");
  await press(guardian, "Accept");
  for (const page of [guardian, sitter]) await expect(page.getByRole("heading", { name: "19:00–22:00" })).toBeVisible();
  for (const person of [nora, mia]) expect(await getNotificationKinds(person)).toContain("changeAccepted");
});

test("acceptance 9: marking a first sitting done earns 10 points and its trophy", async ({ phone, stack }) => {
  const family = await stack.family();
  const assignment = await postAssignment(family);
  await family.mia.api("POST", `${assignment.path}/take`);
  await setAssignmentTimes(stack, assignment, -3, -1);
  const page = await phone(family.mia);
  await expect(shown(page, "Ready to mark done")).toBeVisible();
  await press(page, /Leo.*Yours$/);
  await press(page, "Mark done");
  await expect(shown(page, /first sitting/i)).toBeVisible();
  await page.goto("/family/trophies");
  await expect(shown(page, /^10 points/)).toBeVisible();
  expect((await family.mia.api("GET", "/groups")).groups[0].membership.points).toBe(10);
});

test("Home leads to the list, which has three views and a filter by child", async ({ phone, stack }) => {
  const family = await stack.family();
  const { group, nora, mia, child } = family;
  const name = "Wilhelmina Alexandrina Østensjø-Bergmann";
  const allergies = "Eggs, milk and sesame. The pen is in the red bag. ".repeat(6);
  const other = (await nora.api("POST", `/groups/${group.id}/children`, { name, allergies, birthDate: "2024-04-04" }))
    .child;
  await postAssignment(family, 2);
  await postAssignment(family, 12, {
    childIds: [child.id, other.id],
    endAt: getEveningTime(13, 9).toISO(),
    note: "She sleeps with the door open and the lamp on low. ".repeat(9),
    location: "W".repeat(200),
  });
  await mia.api("POST", `${(await postAssignment(family, 1)).path}/take`);
  await setAssignmentTimes(stack, await postAssignment(family), -30, -28);

  const page = await phone(nora);
  await button(page, /Mia is sitting/).waitFor();
  await inspect(page, "home");
  await press(page, "See all: Open assignments");
  await expect(button(page, /\. Open$/)).toHaveCount(2);
  await inspect(page, "assignments");
  await page.getByRole("radio", { name }).click();
  await expect(page).toHaveURL(/childId=/);
  await page.reload();
  await expect(button(page, /\. Open$/)).toHaveCount(1);
  await press(page, /\. Open$/);
  await expect(shown(page, "Allergy: Peanuts")).toBeVisible();
  await inspect(page, "assignment-long");
  await press(page, "Back");
  await page.getByRole("radio", { name: "All children" }).click();
  await page.getByRole("tab", { name: "Mine" }).click();
  await expect(button(page, /\. (Open|Taken)$/)).toHaveCount(3);
  await page.getByRole("tab", { name: "Past" }).click();
  await expect(page).toHaveURL("/assignments?view=past");
  await page.reload();
  await expect(button(page, /\. (Open|Taken|Expired)$/)).toHaveText([/Expired$/]);
});

test("what I hold opens offline with its allergies, and a link to it switches group", async ({ phone, stack }) => {
  const family = await stack.family();
  const { mia } = family;
  const held = await postAssignment(family, 3, { location: "At ours", note: "Snack is in the fridge." });
  const open = await postAssignment(family, 4);
  await mia.api("POST", `${held.path}/take`);
  await setAssignmentTimes(stack, held, -1, 1.5);
  await mia.api("POST", "/groups", { name: "Cabin" });
  const page = await phone(mia);
  await button(page, /Open$/).waitFor();
  await button(page, /Yours$/).waitFor();

  await goOffline(page);
  await press(page, /Yours$/);
  await expect(shown(page, "Allergy: Peanuts")).toBeVisible();
  await shown(page, /Offline/).waitFor();
  await inspect(page, "assignment-offline");
  await press(page, "Back");
  await press(page, /Open$/);
  await press(page, "Take");
  await expect(shown(page, "This needs a connection")).toBeVisible();

  await page.context().setOffline(false);
  await press(page, "Back");
  await press(page, "Maple Street. Switch group");
  await page.getByRole("dialog").getByText("Cabin").click();
  await shown(page, "No assignments yet").waitFor();
  await page.goto(open.path);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage))).toContain(JSON.stringify(family.group.id));
  await expect(button(page, "Take")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "Maple Street")).toBeVisible();
});
