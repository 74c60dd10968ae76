import { Settings } from "luxon";
import { AppState } from "react-native";
import { hoursLabel } from "../src/screens/assignments/labels";
import { clockLabel, dayLabel } from "../src/utils/time";

// The preset's mock has recorded the listeners that were added on import.
function changeClockSettingInBackground(uses24hourClock) {
  jest.spyOn(jest.requireMock("expo-localization"), "getCalendars").mockReturnValue([{ uses24hourClock }]);
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("active");
}

beforeEach(() => {
  Settings.defaultZone = "Europe/Oslo";
  changeClockSettingInBackground(true);
});

test("a 12-hour time has a no-break space before its day period", () => {
  changeClockSettingInBackground(false);
  expect(clockLabel("2027-01-09T18:30+01:00")).toBe("6:30\u00A0pm");
});

test("a changed clock setting applies once the app returns to the foreground", () => {
  expect(clockLabel("2027-01-09T18:30+01:00")).toBe("18:30");
  changeClockSettingInBackground(false);
  expect(clockLabel("2027-01-09T18:30+01:00")).toMatch(/^6:30/);
});

test.each([
  ["a 23-hour day", "2027-03-28T23:59+02:00", "2027-03-29T00:00+02:00"],
  ["a 25-hour day", "2027-10-31T00:00+02:00", "2027-11-01T23:59+01:00"],
])("the day after %s is Tomorrow", (_title, now, instant) => {
  expect(dayLabel(instant, Date.parse(now))).toBe("Tomorrow");
});

test.each([
  ["2027-01-10T00:00+01:00", "19:00–00:00"],
  ["2027-01-10T00:01+01:00", "19:00–Sun 00:01"],
])("an assignment that ends at %s reads %s", (endAt, expected) => {
  expect(hoursLabel({ startAt: "2027-01-09T19:00+01:00", endAt })).toBe(expected);
});
