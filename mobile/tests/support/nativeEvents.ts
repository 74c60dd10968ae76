import { act } from "@testing-library/react-native";

/** Replaces `addEventListener` of AppState, Linking or BackHandler, and returns the live listeners, oldest first. */
export function captureListeners(nativeModule) {
  const listeners = new Set();
  jest.spyOn(nativeModule, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

export async function emitEvent(listeners, event) {
  await act(async () => [...listeners].forEach((listener) => listener(event)));
}
