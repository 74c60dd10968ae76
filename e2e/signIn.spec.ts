import { expect, test } from "./support/fixtures";
import { button, field, inspect, press, shown, signInByMail } from "./support/screen";
import { waitForStoredText } from "./support/storage";

async function requestCode(page, stack) {
  const email = stack.newEmail("Ruth");
  await press(page, "Sign in");
  await page.getByLabel("Email").fill(email);
  await press(page, "Email me a code");
  await page.waitForURL(/\/api\/auth\/code/);
  return stack.mailbox.latestCode(email);
}

test("signing in survives a wrong code, a trip to the mail app and a reload", async ({ phone, stack }) => {
  const page = await phone(null);
  await button(page, "Sign in").waitFor();
  await inspect(page, "welcome");
  await press(page, "Sign in");
  await page.getByLabel("Email").fill(" Nora@Example.org ");
  await inspect(page, "sign-in-email");
  await press(page, "Email me a code");
  await page.getByLabel("6-digit code").waitFor();
  await page.reload();
  await page.getByLabel("6-digit code").fill("12");
  await press(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("Type the 6 digits");
  await inspect(page, "sign-in-code");
  await page.getByLabel("6-digit code").fill(stack.mailbox.latestCode("nora@example.org"));
  await press(page, "Sign in");

  await field(page, "Your name").fill("N".repeat(41));
  await press(page, "Create group");
  await expect(shown(page, "Name can be at most 40 characters")).toBeVisible();
  await expect(field(page, "Your name")).toHaveValue("N".repeat(41));
  await inspect(page, "onboarding");
  expect(page.url()).toBe(`${stack.url}/`);
  expect(page.context().pages()).toHaveLength(1);
});

test("a reload after a wrong code costs no second try", async ({ phone, stack }) => {
  const page = await phone(null);
  const wrongCode = (await requestCode(page, stack)) === "000000" ? "000001" : "000000";
  for (const expected of ["4 tries left", "3 tries left"]) {
    await page.getByLabel("6-digit code").fill(wrongCode);
    await Promise.all([page.waitForEvent("load"), press(page, "Sign in")]);
    await expect(page.getByRole("alert")).toContainText(expected);
    await page.reload();
  }
});

test("a second tap on Sign in does not submit the single-use code again", async ({ phone, stack }) => {
  const page = await phone(null);
  await page.getByLabel("6-digit code").fill(await requestCode(page, stack));
  const submitCount = await button(page, "Sign in").evaluate((submitButton) => {
    let count = 0;
    addEventListener("submit", (event) => event.defaultPrevented || count++);
    submitButton.click();
    submitButton.click();
    return count;
  });
  expect(submitCount).toBe(1);
  await expect(field(page, "Your name")).toBeVisible();
});

test("Back after signing in stays in the app", async ({ phone, stack }) => {
  const page = await phone(null);
  await signInByMail(page, stack, stack.newEmail("Ruth"));
  await field(page, "Your name").waitFor();
  await page.goBack();
  await expect(field(page, "Your name")).toBeVisible();
});

for (const way of ["Cancel", "Back"]) {
  test(`${way} on the sign-in page returns to Welcome with a notice`, async ({ phone }) => {
    const page = await phone(null);
    await press(page, "Sign in");
    await page.getByLabel("Email").waitFor();
    await (way === "Cancel" ? page.getByRole("link", { name: "Cancel" }).click() : page.goBack());
    await expect(shown(page, "Sign-in was cancelled")).toBeVisible();
  });
}

test("an unreachable server leaves Welcome with a retry notice", async ({ phone }) => {
  const page = await phone(null);
  await button(page, "Sign in").waitFor();
  await page.route("**/health", (route) => route.abort());
  await press(page, "Sign in");
  await expect(shown(page, "We couldn’t reach Lullakin")).toBeVisible();
});

test("an unreachable server keeps the cached profile, and only a 401 returns to Welcome", async ({ phone, stack }) => {
  const { nora } = await stack.family();
  const page = await phone(nora);
  await waitForStoredText(page, "Maple Street");
  await page.route(/\/api\/|\/health/, (route) => route.abort());
  await page.reload();
  await expect(button(page, /^Offline.*Retry$/)).toBeVisible();
  await expect(shown(page, /Good \w+, Nora/)).toBeVisible();

  await stack.query("delete from sessions where user_id = $1", [nora.id]);
  await page.unrouteAll();
  await expect(shown(page, "You’ve been signed out")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Maple Street");
});
