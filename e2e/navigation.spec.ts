import { expect, test } from "./support/fixtures";
import { button, press } from "./support/screen";

test("Back on a reloaded settings subpage returns to Settings", async ({ phone, stack }) => {
  const page = await phone(await stack.signUp("Ruth"), "/settings/themes");
  await press(page, "Back");
  await expect(page).toHaveURL("/settings");
  await expect(button(page, "Sign out")).toBeVisible();
});

test("Back on a reloaded Propose change returns to its assignment", async ({ phone, stack }) => {
  const { group, nora, mia, child } = await stack.family();
  const times = { startAt: new Date(Date.now() + 7_200_000), endAt: new Date(Date.now() + 10_800_000) };
  const { assignment } = await nora.api("POST", `/groups/${group.id}/assignments`, { ...times, childIds: [child.id] });
  await mia.api("POST", `/assignments/${assignment.id}/take`);

  const page = await phone(mia, `/assignments/${assignment.id}/change`);
  await button(page, "Send proposal").waitFor();
  await press(page, "Back");
  await expect(page).toHaveURL(`/assignments/${assignment.id}`);
  await expect(button(page, "Release")).toBeVisible();
});
