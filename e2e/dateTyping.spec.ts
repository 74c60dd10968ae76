import { expect, test } from "./support/fixtures";
import { button } from "./support/screen";

test("a date and time can be retyped part by part, and a half-typed one cannot be saved", async ({ phone, stack }) => {
  const { nora } = await stack.family();
  const page = await phone(nora, "/assignment-form");
  const start = page.getByLabel("Start", { exact: true });
  await start.fill("2040-04-04T18:00");
  await start.press("Backspace");
  await expect(button(page, "Save")).toBeDisabled();
  await page.keyboard.type("05052041");
  await expect(start).toHaveValue("2041-05-05T18:00");
  await expect(button(page, "Save")).toBeEnabled();

  // Oslo's clocks skip this half hour.
  await start.fill("2040-03-25T02:30");
  await expect(start).toHaveValue("2040-03-25T02:30");
});
