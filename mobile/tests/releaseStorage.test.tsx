import "./support/phoneFormData";
import { MINUTE_MS } from "@lullakin/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { getLinkingURL } from "expo-linking";
import * as SecureStore from "expo-secure-store";
import * as chatApi from "../src/api/chat";
import { App } from "../src/App";
import { mailSignIn } from "../src/auth/mailSignIn";
import { forgetOtherGroups } from "../src/offline/forgetGroups";
import { installParts } from "../src/parts";
import { currentSession, useSessionStore } from "../src/stores/session";
import { deviceKey, readStored } from "../src/stores/storage";
import { useTier } from "../src/stores/tier";
import sample from "./fixtures/release-1.0.0/storage.json";

const USER_ID = "6423abbe-6dbb-41ed-a0f0-66b12ba9c346";
const GROUP_ID = "099ad88b-cc50-416d-ab2b-eb54279e384a";
const ASSIGNMENT_ID = "0dccf848-bbc1-416b-be41-f45ceabf0d83";
const POST_ID = "0f14e324-69e7-42e2-a31c-b27ed08fe5ba";

const rejectAsOffline = () => Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK));

beforeEach(async () => {
  // The cache, the entitlement and the join lock expire, so the clock stays five minutes after the capture.
  jest.useFakeTimers({ now: Date.parse(sample.capturedAt) + 5 * MINUTE_MS });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(sample.asyncStorage));
  for (const [key, value] of Object.entries(sample.secureStore)) await SecureStore.setItemAsync(key, value);
  for (const [path, base64] of Object.entries(sample.documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(Buffer.from(base64, "base64")));
  }
  axios.defaults.adapter = rejectAsOffline;
  useSessionStore.setState(useSessionStore.getInitialState());
  installParts({
    serverUrl: "https://lullakin.example",
    signIn: mailSignIn,
    billing: { getEntitlement: rejectAsOffline },
  });
});

async function launchApp(path?: string) {
  jest.mocked(getLinkingURL).mockReturnValue(path ? `lullakin://${path}` : null);
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Makes POST requests succeed with `responseBody`. The returned array collects them. */
function acceptPostRequests(responseBody) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    if (config.method !== "post") return rejectAsOffline();
    const body =
      typeof config.data === "string"
        ? JSON.parse(config.data)
        : Buffer.from(await new File(config.data.getParts()[0].uri).bytes()).toString("base64");
    requests.push({ url: config.url, body });
    return { status: 201, data: responseBody, headers: {}, config };
  };
  return requests;
}

describe("phone storage written by release 1.0.0", () => {
  it.each([
    [`assignments/${ASSIGNMENT_ID}`, [/Snack is in the fridge/, /Peanuts/, /Changed after lunch/, /Leo fell asleep/]],
    ["assignments", [/Leo/]],
    ["chat", [/Nora: Thank you, Mia! 💜/]],
    [`chat/${GROUP_ID}`, [/Maple Street/, /The key is under the mat/, /He’s asleep 😴/]],
    ["oss", [/Blanket fort built/, /First steps!/]],
    [`oss/${POST_ID}`, [/Blanket fort built/, /Liked by Nora/, /He loved it/]],
    ["home/inbox", [/Nora wrote in the group chat/]],
    ["family/children", [/Leo/, /Peanuts/]],
    ["family/members", [/Nora/, /Theo/]],
    ["family/trophies", [/^2 points/]],
    ["unsent", [/Leo woke up/, /You’re no longer in this group/, /Leo fell asleep/, /First steps!/, /He’s asleep 😴/]],
    ["join", [/Joining is paused/]],
  ])("renders /%s offline", async (path, expectedTexts) => {
    await launchApp(path);
    await waitFor(() => expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]));
  });

  it("shows the cache's age and the outbox count in the banner", async () => {
    await launchApp("unsent");
    const name = "Offline. 3 items will send when you’re back. Updated 5 min ago. Retry";
    expect(await screen.findByRole("button", { name })).toBeVisible();
  });

  it("restores the session, the profile and the selected group", async () => {
    await launchApp("unsent");
    expect(currentSession()).toMatchObject({
      token: "sample-session-token",
      user: { id: USER_ID, displayName: "Mia" },
    });
    expect(useSessionStore.getState().groupId).toBe(GROUP_ID);
  });

  it("restores the paid tier while billing is unreachable", async () => {
    await launchApp("unsent");
    await waitFor(() => expect(useTier.getState().isPro).toBe(true));
  });

  it("retains the Sentry DSN while the server is unreachable", async () => {
    await launchApp("unsent");
    expect(await readStored(deviceKey("sentryDsn"))).toBe("https://public@sentry.example/1");
  });

  it("opens the stored invite link", async () => {
    await launchApp();
    expect(await screen.findByText(/Joining is paused/)).toBeVisible();
  });

  it("completes a pending sign-in with the stored code verifier", async () => {
    const requests = acceptPostRequests({});
    await mailSignIn.resume("lullakin://auth?code=grant&state=Q09LE121Qt");
    expect(requests).toMatchObject([{ body: { codeVerifier: expect.stringMatching(/^eZRHvuhP\w{120}$/) } }]);
  });

  it("clears cached images when a stored group has been left", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    await forgetOtherGroups(new QueryClient(), USER_ID, [GROUP_ID]);
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it("delivers the pending outbox items in order, with their client ids and photo", async () => {
    const requests = acceptPostRequests({ photoUrl: "/api/photos/photo-1" });
    const emitMessage = jest.spyOn(chatApi, "emitMessage").mockResolvedValueOnce();
    await launchApp("unsent");

    const expectedMessage = {
      clientId: "d548e938a32308ea01a09ff0497ff49e",
      threadId: GROUP_ID,
      body: "He’s asleep 😴",
    };
    await waitFor(() => expect(emitMessage.mock.calls.map(([, message]) => message)).toEqual([expectedMessage]));
    expect(requests).toMatchObject([
      {
        url: `/assignments/${ASSIGNMENT_ID}/care-logs`,
        body: { clientId: "9d4dfb52e0f042a56e6b8f656d4e40f3", type: "sleep", writtenAt: "2027-01-08T12:03:15.800Z" },
      },
      { url: "/photos", body: Object.values(sample.documents)[0] },
      {
        url: `/groups/${GROUP_ID}/posts`,
        body: { clientId: "8c4b98186a73aed5bab2b0e1dd4d1d0f", body: "First steps!" },
      },
    ]);
  });
});
