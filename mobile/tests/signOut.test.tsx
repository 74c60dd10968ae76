import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { usePrompts } from "../src/stores/prompts";
import { NORA, openApp, press } from "./support/app";

it("wipes the account without waiting for the server's response", async () => {
  const deleteSession = jest.fn(() => new Promise(() => {}));
  await openApp({ link: "lullakin://settings", answers: { "DELETE /auth/session": deleteSession } });
  await press("Sign out");
  await act(async () => usePrompts.getState().question.answer(true));

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(NORA.id));
  expect(deleteSession).toHaveBeenCalledTimes(1);
});
