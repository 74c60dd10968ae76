import { createHash } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { i18n } from "../src/i18n";
import { scannedCode } from "../src/screens/joining/scannedCode";
import { NORA, SERVER_URL, openApp, press } from "./support/app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const preview = {
  groupName: "Maple Street",
  invitedBy: "Sam",
  memberCount: 4,
  requireApproval: true,
  alreadyAsked: false,
};

describe("signing in on a phone", () => {
  it("proves its PKCE verifier, keeps the token in the keychain and goes on to the invite that opened the app", async () => {
    let authorization;
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      authorization = new URL(url).searchParams;
      return { type: "success", url: `lullakin://auth?code=a-grant&state=${authorization.get("state")}` };
    });
    const answers = {
      "POST /auth/session": { token: "fresh", user: NORA },
      "GET /me": { user: NORA },
      "GET /groups": { groups: [] },
      "POST /groups/join/preview": { preview },
    };
    const { sent } = await openApp({ user: null, link: "lullakin://join/K7MQ4X", answers });
    await press("Sign in");

    expect(await screen.findByRole("button", { name: "Ask to join" })).toBeVisible();
    const { body } = sent.find(({ call }) => call === "POST /auth/session");
    expect(createHash("sha256").update(body.codeVerifier).digest("base64url")).toBe(
      authorization.get("code_challenge"),
    );
    expect(await getItemAsync("lullakin.v1.credentials")).toContain("fresh");
  });

  it("stays on Welcome with a notice when the page is closed", async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "cancel" });
    await openApp({ user: null });
    await press("Sign in");
    expect(await screen.findByText(/Sign-in was cancelled/)).toBeVisible();
  });
});

describe("joining on a phone", () => {
  it("leaves typed text alone, and reduces a pasted message to its code", async () => {
    await openApp({ link: `${SERVER_URL}/join` });
    const input = await screen.findByLabelText("Invite code");
    await act(async () => fireEvent.changeText(input, "k7m-"));
    expect(input).toHaveDisplayValue("k7m-");
    await act(async () => fireEvent.changeText(input, `Join us: ${SERVER_URL}/join/K7MQ4X`));
    expect(input).toHaveDisplayValue("K7MQ4X");
  });

  it.each([
    [`${SERVER_URL}/join/K7MQ4X`, "K7MQ4X"],
    ["lullakin://join/k7mq4x", "K7MQ4X"],
    ["https://lullakin.example.elsewhere.example/join/K7MQ4X", undefined],
    ["WIFI:S:Home;P:K7MQ4X;;", undefined],
    ["K7MQ4X", undefined],
  ])("scans %s as %s", (content, code) => {
    expect(scannedCode(content, SERVER_URL)).toBe(code);
  });

  it("shows a lock of over an hour in hours and minutes", async () => {
    const details = { lockedUntil: "2027-01-09T18:00:00Z", retryAfterSeconds: 9000 };
    const error = { code: "JOIN_LOCKED", message: "Too many wrong codes", details };
    await openApp({ link: "lullakin://join/K7MQ4X", answers: { "POST /groups/join/preview": { status: 429, error } } });
    expect(await screen.findByText("You can try again in 2 h 30 min")).toBeVisible();
  });

  it("keeps a name that looks like a placeholder as text", () => {
    expect(i18n.t("joining:preview.summary", { name: "{{count}} $& $t(ok) <b>", count: 2 })).toBe(
      "Invited by {{count}} $& $t(ok) <b> · 2 members",
    );
  });
});
