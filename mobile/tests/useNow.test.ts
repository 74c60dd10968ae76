import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useNow } from "../src/hooks/useNow";
import { captureListeners, emitEvent } from "./support/nativeEvents";

test("useNow updates as soon as the app returns from the background", async () => {
  const listeners = captureListeners(AppState);
  jest.useFakeTimers({ now: Date.parse("2027-01-09T18:00:00Z") });
  const { result } = renderHook(() => useNow());
  const resumeTime = Date.parse("2027-01-09T21:00:00Z");
  jest.setSystemTime(resumeTime);
  await emitEvent(listeners, "active");
  expect(result.current).toBe(resumeTime);
});
