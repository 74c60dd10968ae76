import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { chromiumOptions } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { filmQr } from "./support/qr";
import { inspect, press, shown } from "./support/screen";

const film = path.join(tmpdir(), `lullakin-camera-${process.pid}.y4m`);
test.use({
  launchOptions: chromiumOptions([
    "--use-fake-ui-for-media-stream",
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${film}`,
  ]),
});
test.afterAll(() => rm(film, { force: true }));

test("the camera reads an invite, looks it up once and fetches nothing from outside", async ({ phone, stack }) => {
  const { group } = await stack.family();
  await filmQr(group.inviteUrl, film);
  const page = await phone(await stack.signUp("Ruth"), "/join");
  const requested = [];
  page.on("request", (request) => requested.push(request.url()));
  await press(page, "Scan QR");
  await expect(shown(page, "Invited by Nora")).toBeVisible();
  expect(requested.filter((url) => url.endsWith("/preview"))).toHaveLength(1);
  expect(requested.filter((url) => !url.startsWith(stack.url))).toEqual([]);
});

test("someone else's QR says so and opens nothing", async ({ phone, stack }) => {
  await filmQr("https://elsewhere.example/join/K7MQ4X", film);
  const page = await phone(await stack.signUp("Ruth"), "/scan");
  await expect(shown(page, "not a Lullakin invite")).toBeVisible();
  await inspect(page, "scan-foreign");
  expect(page.url()).toBe(`${stack.url}/scan`);
});
