import { expect, test } from "./support/fixtures";
import { button, inspect, press, shown } from "./support/screen";
import { waitForStoredText } from "./support/storage";

const NOTICE_TEXT = "You are no longer waiting to join Oak Lane";

async function openWaitingScreen(phone, stack) {
  const [guardian, applicant] = [await stack.signUp("Nora"), await stack.signUp("Ruth")];
  const { group } = await guardian.api("POST", "/groups", { name: "Oak Lane", requireApproval: true });
  await applicant.api("POST", "/groups/join", { code: group.inviteCode, role: "babysitter" });
  const page = await phone(applicant);
  await shown(page, "Waiting for approval").waitFor();
  return { page, deleteGroup: () => guardian.api("DELETE", `/groups/${group.id}`) };
}

test("an applicant with the app open is told when the group is deleted", async ({ phone, stack }) => {
  const { page, deleteGroup } = await openWaitingScreen(phone, stack);
  await deleteGroup();
  await expect(page.getByRole("dialog")).toContainText(NOTICE_TEXT);
  await inspect(page, "request-ended");
});

test("an applicant with the app closed is told at the next start", async ({ phone, stack }) => {
  const { page, deleteGroup } = await openWaitingScreen(phone, stack);
  await waitForStoredText(page, "Oak Lane");
  await page.goto("about:blank");
  await deleteGroup();
  await page.goto("/");
  await expect(page.getByRole("dialog")).toContainText(NOTICE_TEXT);
});

test("an applicant who withdraws gets no notice", async ({ phone, stack }) => {
  const { page } = await openWaitingScreen(phone, stack);
  await press(page, "Withdraw request");
  await press(page.getByRole("dialog"), "Withdraw");
  await button(page, "Join with code").waitFor();
  await shown(page, "Request withdrawn").waitFor();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
