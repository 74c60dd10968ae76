import { expect, test } from "./support/fixtures";
import { field, press } from "./support/screen";

// The area that an open keyboard leaves on a small phone.
const viewport = { width: 320, height: 340 };

test("Save scrolls to an error on the child chips", async ({ phone, stack }) => {
  const { group, nora } = await stack.family();
  await nora.api("POST", `/groups/${group.id}/children`, { name: "Ella" });
  const page = await phone(nora, "/assignment-form", { viewport });
  await field(page, /^Note/).fill("Bed at eight");
  await press(page, "Save");
  await expect(page.getByText("Choose at least one child")).toBeInViewport();
});

test("Save keeps an invalid text field in view", async ({ phone, stack }) => {
  const { nora } = await stack.family();
  const page = await phone(nora, "/assignment-form", { viewport });
  await field(page, /^Note/).fill("n".repeat(501));
  await press(page, "Save");
  await expect(field(page, /^Note/)).toBeFocused();
  await expect(field(page, /^Note/)).toBeInViewport();
});
