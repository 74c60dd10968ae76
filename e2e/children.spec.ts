import { expect, test } from "./support/fixtures";
import { button, field, goOffline, inspect, press, shown } from "./support/screen";

test("a guardian adds and edits a child, and a sitter in another time zone reads the same day", async ({
  phone,
  stack,
}) => {
  const { group, nora, mia } = await stack.family();
  const sitter = await phone(mia, "/family/children", { timezoneId: "Pacific/Pago_Pago" });
  const page = await phone(nora, "/family/children", { timezoneId: "Pacific/Kiritimati" });
  const birthDate = page.getByLabel("Birth date");
  await press(page, "Add child");
  await birthDate.pressSequentially("0404");
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(["Name cannot be blank", /needs a real day, month and year/]);
  await inspect(page, "child-form-faults");
  await field(page, "Name").fill("Ella");
  await birthDate.fill("2190-01-01");
  await expect(page.getByRole("alert")).toHaveText("Birth date cannot be in the future");
  await field(page, "Notes").fill("Sleeps with the grey rabbit.\nBottle at seven.");
  await field(page, "Name").press("Tab");
  await page.keyboard.type("04042024");
  await expect(birthDate).toHaveValue("2024-04-04");
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Save");
  for (const reader of [page, sitter]) await expect(shown(reader, /years · born 4 Apr 2024/)).toBeVisible();
  await expect(button(sitter, /^(Add child|Edit )/)).toHaveCount(0);

  await press(page, "Edit Ella");
  await page.reload();
  await expect(birthDate).toHaveValue("2024-04-04");
  await field(page, "Name").fill("W".repeat(40));
  const ella = (await nora.api("GET", `/groups/${group.id}/children`)).children[1];
  await nora.api("PATCH", `/children/${ella.id}`, { allergies: "Eggs, sesame and cow’s milk. ".repeat(10) });
  await expect(field(page, "Allergies")).toHaveValue(/^Eggs/);
  await press(page, "Save");
  await expect(shown(sitter, "W".repeat(40))).toBeVisible();
  await expect(shown(sitter, "Allergies: Eggs, sesame")).toBeVisible();
  await page.goto("/family/children");
  await button(page, "Edit Leo").waitFor();
  await inspect(page, "children");

  await press(page, "Add child");
  await field(page, "Name").fill("Otto");
  await goOffline(page);
  await press(page, "Save");
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await expect(field(page, "Name")).toHaveValue("Otto");
});

test("removing a child says first what happens to upcoming assignments", async ({ phone, stack }) => {
  const { group, nora, child } = await stack.family();
  const inHours = (hours) => new Date(Date.now() + hours * 3600_000).toISOString();
  const { assignment } = await nora.api("POST", `/groups/${group.id}/assignments`, {
    childIds: [child.id],
    startAt: inHours(24),
    endAt: inHours(26),
  });
  const status = async () => (await nora.api("GET", `/assignments/${assignment.id}`)).assignment.status;
  const page = await phone(nora, "/family/children");
  await press(page, "Edit Leo");
  await press(page, "Remove child");
  await expect(shown(page, "1 upcoming assignment is only for Leo and will be cancelled")).toBeVisible();
  await inspect(page, "child-remove");
  await press(page, "Keep");
  expect(await status()).toBe("open");
  await press(page, "Remove child");
  await press(page, "Remove");
  await expect(shown(page, "No children yet")).toBeVisible();
  expect(await status()).toBe("cancelled");
  await inspect(page, "children-empty");
  await page.goto(`/child-form?id=${assignment.id}`);
  await expect(shown(page, "This child is no longer here")).toBeVisible();
});
