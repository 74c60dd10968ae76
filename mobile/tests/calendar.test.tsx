import { DAY_MS, HOUR_MS, entryLinkLine } from "@lullakin/contract";
import { act, screen } from "@testing-library/react-native";
import { Settings } from "luxon";
import { AppState, Linking, Platform } from "react-native";
import { NORA, SERVER_URL, openApp, press } from "./support/app";
import { phone } from "./support/phoneCalendar";

// Jest cannot run import(). Of the views that have nothing to draw meanwhile, these tests reach only the calendar.
jest.mock("../src/components/loadLater", () => ({
  loadLater: (_load, meanwhile) =>
    meanwhile ?? ((props) => jest.requireActual("../src/screens/calendar/CalendarBody").CalendarBody(props)),
}));

const EXPORT = "Export to my calendar";
const started = Date.now();
Settings.defaultZone = "America/New_York";

function entry(n: number, inDays: number, fields = {}) {
  const id = `00000000-0000-4000-8000-00000000000${n}`;
  const start = started + inDays * DAY_MS;
  return {
    id,
    title: `Sitting ${n}`,
    notes: entryLinkLine(SERVER_URL, id),
    location: null,
    startAt: new Date(start).toISOString(),
    endAt: new Date(start + HOUR_MS).toISOString(),
    status: "tentative",
    ...fields,
  };
}

/** Starts the app with wiped storage, as after a reinstall. */
function openCalendar(entries, assignments: object = { assignments: [], nextCursor: null }) {
  return openApp({
    link: `${SERVER_URL}/assignments/calendar?day=2040-01-10`,
    answers: {
      "GET /groups/group-1/calendar": { entries },
      "GET /groups/group-1/assignments": assignments,
    },
  });
}

const titles = () => phone.events.map(({ title }) => title);

it("marks the days of a month that takes two pages, with an overnight sitting on both of its days", async () => {
  const sitting = (id, startAt, endAt) => ({
    id,
    startAt,
    endAt,
    status: "open",
    poster: NORA,
    children: [{ name: "Leo" }],
  });
  await openCalendar([], ({ query }) =>
    query.cursor
      ? { assignments: [sitting("late", "2040-02-01T02:50Z", "2040-02-01T04:00Z")], nextCursor: null }
      : { assignments: [sitting("night", "2040-01-10T01:00Z", "2040-01-10T12:00Z")], nextCursor: "next" },
  );
  await press(/9 January\. Open: 1$/);
  expect(screen.getAllByRole("button", { name: /Open: 1$/ }).map(({ props }) => props.accessibilityLabel)).toEqual(
    [9, 10, 31].map((day) => expect.stringContaining(` ${day} January`)),
  );
  expect(screen.getByRole("button", { name: /9 January\. Open: 1$/ })).toBeSelected();
});

describe("export to the phone's calendar", () => {
  it("asks for permission first, and hides behind a hint until Settings allows it", async () => {
    phone.answer = "denied";
    jest.mocked(AppState.addEventListener).mockClear();
    const { sent } = await openCalendar([entry(1, 2)]);
    expect(phone.permission).toBe("undetermined");
    await press(EXPORT);
    await press(/allow Lullakin full access to your calendar\. Open Settings/);
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.queryByRole("button", { name: EXPORT })).toBeNull();
    expect(sent.map(({ call }) => call)).not.toContain("GET /groups/group-1/calendar");

    phone.permission = "granted";
    await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listen]) => listen("active")));
    await press(EXPORT);
    expect(titles()).toEqual(["Sitting 1"]);
  });

  it("updates and never duplicates, after a reinstall and after an event was moved and written in", async () => {
    await openCalendar([entry(1, 2, { location: "At ours" }), entry(2, 3), entry(3, 4), entry(4, 3000)]);
    await press(EXPORT);
    expect(titles()).toEqual(["Sitting 1", "Sitting 2", "Sitting 3"]);
    expect(phone.events[0].calendar.title).toBe(Platform.OS === "ios" ? "Home" : "Lullakin");
    const calendarCount = phone.calendars.length;
    const { startDate, endDate, notes } = phone.events[0];
    await phone.calendars[0].createEvent({ title: "Dentist", notes: null, startDate, endDate });
    Object.assign(phone.events[0], { calendar: phone.calendars[1], notes: `${notes}\nBring the teddy` });
    screen.unmount();

    const moved = entry(1, 400, { title: "Sitting 1 with Mia" });
    await openCalendar([moved, entry(2, 3, { status: "cancelled" }), entry(3, 3000), entry(4, 5)]);
    await press(EXPORT);
    await press(EXPORT);
    expect(titles()).toEqual(["Sitting 1 with Mia", "Dentist", "Sitting 4"]);
    expect(phone.events[0]).toMatchObject({ startDate: moved.startAt, endDate: moved.endAt, location: null });
    expect(phone.events[0].notes).toBe(`${notes}\nBring the teddy`);
    expect(phone.calendars).toHaveLength(calendarCount);
    expect(screen.getByText("Your calendar is up to date")).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    it("adds nothing to a hidden calendar, whose events it cannot see", async () => {
      await openCalendar([entry(1, 2)]);
      await press(EXPORT);
      phone.events[0].calendar.isVisible = false;
      await screen.findByRole("button", { name: EXPORT, disabled: false });
      await press(EXPORT);
      expect(await screen.findByText("The Lullakin calendar is turned off")).toBeOnTheScreen();
      expect(titles()).toEqual(["Sitting 1"]);
    });
  }
});
