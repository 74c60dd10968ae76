import { HOUR_MS } from "@lullakin/contract";
import { sendAs } from "./support/chatting";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/screen";

const RECORD_TEXT = "Bring the sledge";

/** Each creates a record that displays RECORD_TEXT, and returns its path. */
const RECORD_FACTORIES = {
  async assignment({ group, nora, child }) {
    const times = { startAt: new Date(Date.now() + HOUR_MS), endAt: new Date(Date.now() + 2 * HOUR_MS) };
    const body = { ...times, childIds: [child.id], note: RECORD_TEXT };
    const { assignment } = await nora.api("POST", `/groups/${group.id}/assignments`, body);
    return `/assignments/${assignment.id}`;
  },
  async post({ group, nora }) {
    const { post } = await nora.api("POST", `/groups/${group.id}/posts`, { body: RECORD_TEXT });
    return `/oss/${post.id}`;
  },
  async thread({ group, nora }, stack) {
    await sendAs(stack, nora, group.id, [RECORD_TEXT]);
    return `/chat/${group.id}`;
  },
};

for (const [recordType, createRecord] of Object.entries(RECORD_FACTORIES)) {
  test(`a link to another group's ${recordType} switches to that group`, async ({ phone, stack }) => {
    const family = await stack.family();
    const recordPath = await createRecord(family, stack);
    const ruth = await stack.signUp("Ruth");
    // The app starts in the account's oldest group.
    await ruth.api("POST", "/groups", { name: "Cabin" });
    await ruth.api("POST", "/groups/join", { code: family.group.inviteCode, role: "babysitter" });

    const page = await phone(ruth, recordPath);
    await expect(shown(page, RECORD_TEXT)).toBeVisible();
    await page.getByRole("tab", { name: /^Home/ }).click();
    await expect(button(page, "Maple Street. Switch group")).toBeVisible();
  });
}
