import fc from "fast-check";
import { DateTime } from "luxon";
import { HOUR_MS, MINUTE_MS, careDays, levelOf, pairSleeps } from "../src";

const OSLO = "Europe/Oslo";

function entry(type, localTime, { zone = OSLO, childId = "leo" } = {}) {
  return { type, childId, at: DateTime.fromISO(localTime, { zone }).toUTC().toISO() };
}

const today = (type, clock, childId = "leo") => entry(type, `2026-06-01T${clock}`, { childId });

function minutesSlept(entries) {
  return pairSleeps(entries)
    .filter(({ type }) => type === "wake")
    .map(({ sleptMs }) => (sleptMs === null ? null : sleptMs / MINUTE_MS));
}

describe("days and durations", () => {
  test("23:30 to 00:20 is 50 minutes, with the wake on the second day", () => {
    expect(careDays([entry("sleep", "2026-06-01T23:30"), entry("wake", "2026-06-02T00:20")], OSLO)).toMatchObject([
      { date: "2026-06-02", entries: [{ type: "wake", sleptMs: 50 * MINUTE_MS }] },
      { date: "2026-06-01", entries: [{ type: "sleep" }] },
    ]);
  });

  test.each([
    ["2026-10-24T20:00", "2026-10-25T06:00", 11],
    ["2026-03-28T20:00", "2026-03-29T06:00", 9],
  ])("in Oslo, %s to %s is %i hours", (asleep, awake, hours) => {
    expect(pairSleeps([entry("sleep", asleep), entry("wake", awake)])[1].sleptMs).toBe(hours * HOUR_MS);
  });

  test("21:50 in New York belongs to that local day, although it is the next in UTC", () => {
    const zone = "America/New_York";
    expect(careDays([entry("diaper", "2026-06-01T21:50", { zone })], zone)).toMatchObject([
      { date: "2026-06-01", entries: [{ at: "2026-06-02T01:50:00.000Z" }] },
    ]);
  });
});

describe("pairing", () => {
  test("a wake with no earlier sleep, or whose sleep has ended, has no duration", () => {
    const log = [today("wake", "12:00"), today("sleep", "13:00"), today("wake", "13:45"), today("wake", "15:00")];
    expect(minutesSlept(log)).toEqual([null, 45, null]);
  });

  test("a wake ends the latest sleep, and a diaper in between does not", () => {
    const log = [today("sleep", "12:00"), today("sleep", "13:00"), today("diaper", "13:10"), today("wake", "13:30")];
    expect(minutesSlept(log)).toEqual([30]);
  });

  test("twins do not share a sleep", () => {
    const log = [today("sleep", "12:00"), today("wake", "12:10", "ella"), today("wake", "12:40")];
    expect(minutesSlept(log)).toEqual([null, 40]);
  });

  test("the order of arrival changes nothing, even where a sleep and a wake share a minute", () => {
    const log = [
      today("sleep", "11:00"),
      today("wake", "11:00"),
      today("sleep", "12:00"),
      today("sleep", "12:20", "ella"),
      today("wake", "12:20"),
      today("diaper", "12:20"),
      today("sleep", "12:20"),
      today("wake", "13:00"),
      today("wake", "13:20", "ella"),
    ];
    const property = fc.property(fc.shuffledSubarray(log, { minLength: log.length }), (shuffled) => {
      expect(pairSleeps(shuffled)).toHaveLength(log.length);
      expect(minutesSlept(shuffled)).toEqual([0, 20, 40, 60]);
    });
    fc.assert(property, { seed: 11, numRuns: 300 });
  });
});

test("a level takes 50 points", () => {
  expect([0, 49, 50, 99, 100].map(levelOf)).toEqual([1, 1, 2, 2, 3]);
});
