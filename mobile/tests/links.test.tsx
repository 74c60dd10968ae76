import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { deviceKey, writeStored } from "../src/stores/storage";
import { NORA, SERVER_URL, openApp } from "./support/app";
import { captureListeners, emitEvent } from "./support/nativeEvents";

const INVITE_URL = `${SERVER_URL}/join/K7MQ4X`;
const preview = { groupName: "Oak Lane", invitedBy: "Sam", memberCount: 4, requireApproval: true };
const answers = { "POST /groups/join/preview": { preview }, "POST /auth/session": { token: "a-token", user: NORA } };
const urlListeners = captureListeners(Linking);

describe("an invite link", () => {
  it("opens the preview on a cold start", async () => {
    await openApp({ link: INVITE_URL, answers });
    expect(await screen.findByText("Oak Lane")).toBeVisible();
  });

  it.each([INVITE_URL, "lullakin://join/K7MQ4X"])("opens the preview in a running app: %s", async (url) => {
    await openApp({ answers });
    await screen.findByRole("tab", { name: "Home" });
    await emitEvent(urlListeners, { url });
    expect(await screen.findByText("Oak Lane")).toBeVisible();
  });

  it("is kept until the sign-in redirect arrives as a link", async () => {
    await openApp({ user: null, answers });
    await writeStored(deviceKey("signIn/a-state"), "a-verifier");
    await emitEvent(urlListeners, { url: INVITE_URL });
    await emitEvent(urlListeners, { url: "lullakin://auth?code=a-grant&state=a-state" });
    expect(await screen.findByText("Oak Lane")).toBeVisible();
  });
});
