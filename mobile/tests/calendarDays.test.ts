import { Settings } from "luxon";
import { fileByDay, monthPageSpan, weekAround } from "../src/utils/calendarDays";
import { ageLabel, dayOf, dayStart, plainDateLabel } from "../src/utils/plainDate";

afterEach(() => {
  Settings.defaultZone = "system";
  jest.restoreAllMocks();
});

describe("the days that a sitting shows on", () => {
  it.each([
    ["overnight, on both", "Europe/Oslo", "2027-01-09T19:00Z", "2027-01-10T07:00Z", ["2027-01-09", "2027-01-10"]],
    ["until midnight, on one", "Europe/Oslo", "2027-01-09T19:00Z", "2027-01-09T23:00Z", ["2027-01-09"]],
    ["from midnight, on one", "Europe/Oslo", "2027-01-09T23:00Z", "2027-01-10T23:00Z", ["2027-01-10"]],
    ["at 21:50 in New York", "America/New_York", "2027-01-10T02:50Z", "2027-01-10T04:00Z", ["2027-01-09"]],
    ["as the clocks go back", "Europe/Oslo", "2026-10-24T18:00Z", "2026-10-25T05:00Z", ["2026-10-24", "2026-10-25"]],
    ["inside a 25-hour day", "Europe/Oslo", "2026-10-24T22:30Z", "2026-10-25T22:30Z", ["2026-10-25"]],
    [
      "around a 23-hour day",
      "Europe/Oslo",
      "2027-03-27T22:30Z",
      "2027-03-28T22:30Z",
      ["2027-03-27", "2027-03-28", "2027-03-29"],
    ],
    [
      "over a skipped midnight",
      "America/Santiago",
      "2024-09-08T01:00Z",
      "2024-09-08T09:00Z",
      ["2024-09-07", "2024-09-08"],
    ],
  ])("%s", (_title, zone, startAt, endAt, days) => {
    Settings.defaultZone = zone;
    expect([...fileByDay([{ startAt, endAt }]).keys()]).toEqual(days);
  });

  it("puts last night's sitting before this morning's", () => {
    Settings.defaultZone = "UTC";
    const morning = { startAt: "2027-01-10T09:00Z", endAt: "2027-01-10T10:00Z" };
    const night = { startAt: "2027-01-09T20:00Z", endAt: "2027-01-10T07:00Z" };
    expect(fileByDay([morning, night]).get("2027-01-10")).toEqual([night, morning]);
  });
});

describe("weeks", () => {
  it.each([
    [1, "2027-01-03", "2027-01-09"],
    [2, "2027-01-04", "2027-01-10"],
    [7, "2027-01-02", "2027-01-08"],
  ])("start on the phone's weekday %d", (setting, first, last) => {
    jest.spyOn(jest.requireMock("expo-localization"), "getCalendars").mockReturnValue([{ firstWeekday: setting }]);
    const week = weekAround("2027-01-07");
    expect([week[0], week[6]]).toEqual([first, last]);
  });

  it("make a month's page, from local midnight to local midnight", () => {
    Settings.defaultZone = "Europe/Oslo";
    expect(monthPageSpan("2026-10-15")).toEqual({ from: "2026-09-27T22:00:00.000Z", to: "2026-11-01T23:00:00.000Z" });
  });
});

describe("a birth date", () => {
  it("is the same day in every time zone", () => {
    for (const zone of Intl.supportedValuesOf("timeZone")) {
      Settings.defaultZone = zone;
      expect([zone, plainDateLabel("2024-04-04"), dayOf(dayStart("2024-04-04"))]).toEqual([
        zone,
        "4 Apr 2024",
        "2024-04-04",
      ]);
    }
  });

  it.each([
    ["2024-04-04T12:00", "Newborn"],
    ["2024-04-11T00:00", "1 week"],
    ["2024-06-03T23:59", "8 weeks"],
    ["2025-06-04T00:00", "14 months"],
    ["2026-04-03T21:50", "23 months"],
    ["2026-04-04T00:00", "2 years"],
  ])("gives the age at %s in New York as %s", (localNow, age) => {
    Settings.defaultZone = "America/New_York";
    expect(ageLabel("2024-04-04", Date.parse(`${localNow}-04:00`))).toBe(age);
  });
});
