import { Settings } from "luxon";
import { hoursLabel } from "../src/screens/assignments/labels";
import { clockLabel, dayLabel } from "../src/utils/time";

beforeEach(() => {
  Settings.defaultZone = "Europe/Oslo";
});

afterEach(() => jest.restoreAllMocks());

test("a 12-hour time has a no-break space before its day period", () => {
  jest.spyOn(jest.requireMock("expo-localization"), "getCalendars").mockReturnValue([{ uses24hourClock: false }]);
  expect(clockLabel("2027-01-09T18:30+01:00")).toBe("6:30\u00A0pm");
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
