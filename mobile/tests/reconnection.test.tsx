import { act } from "@testing-library/react-native";
import { NORA, openApp } from "./support/app";

function respondAfter(delayMs, body) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, body));
}

it("refreshes once every three seconds while one route keeps returning 503", async () => {
  jest.useFakeTimers();
  const getProfile = jest.fn(respondAfter(200, { user: NORA }));
  const getGroups = respondAfter(100, { status: 503, error: { message: "Service unavailable" } });
  await openApp({ answers: { "GET /me": getProfile, "GET /groups": getGroups } });
  await act(() => jest.advanceTimersByTimeAsync(0));
  getProfile.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(8000));
  expect(getProfile).toHaveBeenCalledTimes(3);
});
