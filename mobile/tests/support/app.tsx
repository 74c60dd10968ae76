import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { getLinkingURL } from "expo-linking";
import { App } from "../../src/App";
import { writeCredentials } from "../../src/auth/credentials";
import { mailSignIn } from "../../src/auth/mailSignIn";
import { installParts } from "../../src/parts";
import { keepSession, useSessionStore } from "../../src/stores/session";

export const SERVER_URL = "https://lullakin.example";
export const NORA = {
  id: "user-nora",
  authSubject: "nora@example.org",
  displayName: "Nora",
  photoUrl: null,
  isPro: false,
  themeId: "default",
  pushToken: null,
  notificationToggles: {},
  createdAt: "2027-01-01T00:00:00Z",
};

export function myGroup(membership = {}) {
  return {
    id: "group-1",
    name: "Maple Street",
    membership: {
      id: "membership-1",
      groupId: "group-1",
      userId: NORA.id,
      role: "guardian",
      status: "active",
      ...membership,
    },
  };
}

/**
 * Draws the whole app as a phone would. `answers` maps "GET /groups" to a body, or to a function of the request
 * that returns one; a body with `error` and `status` is a refusal, and any other call gets a 404.
 */
export async function openApp({ user = NORA, link = null, answers = {}, parts = {} } = {}) {
  const known = { "GET /health": {}, "GET /me": { user }, "GET /groups": { groups: [myGroup()] }, ...answers };
  const sent = [];
  axios.defaults.adapter = async (config) => {
    const request = {
      call: `${config.method.toUpperCase()} ${config.url}`,
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      query: config.params,
    };
    sent.push(request);
    const answer = known[request.call] ?? { status: 404, error: { code: "NOT_FOUND", message: request.call } };
    const data = typeof answer === "function" ? await answer(request) : answer;
    const response = { data, status: data.status ?? 200, headers: {}, config };
    if (data.error) throw new AxiosError("Refused", undefined, config, undefined, response);
    return response;
  };

  await Promise.all([AsyncStorage.clear(), writeCredentials(null)]);
  useSessionStore.setState(useSessionStore.getInitialState());
  installParts({ serverUrl: SERVER_URL, signIn: mailSignIn, ...parts });
  if (user) await keepSession({ token: "a-token", user });
  jest.mocked(getLinkingURL).mockReturnValue(link);
  render(<App />);
  await act(async () => {});
  return { sent };
}

export async function press(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name }, { timeout: 15_000 });
  await act(async () => fireEvent.press(control));
}
