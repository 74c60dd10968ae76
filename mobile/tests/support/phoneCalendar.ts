import { Platform } from "react-native";

// jest-expo poses as Expo Go, where the library refuses to work.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const FOUR_YEARS_MS = 4 * 365 * 24 * 3600_000;

/** What the phone holds. Tests read and change it. */
export const phone = { permission: "undetermined", answer: "granted", calendars: [], events: [] };

function demand(condition, fault) {
  if (!condition) throw new Error(fault);
}

function permission() {
  return { status: phone.permission, granted: phone.permission === "granted" };
}

class NativeEvent {
  async update(details) {
    Object.assign(this, details);
  }

  async delete() {
    phone.events = phone.events.filter((event) => event !== this);
  }
}

class NativeCalendar {
  isVisible?: boolean;

  async createEvent(details) {
    phone.events.push(Object.assign(new NativeEvent(), details, { calendar: this }));
    return phone.events.at(-1);
  }

  async listEvents(from, to) {
    demand(Date.parse(to) - Date.parse(from) <= FOUR_YEARS_MS, "EventKit searches four years at most");
    // InstanceRepository.kt selects only the events of visible calendars.
    if (this.isVisible === false) return [];
    return phone.events.filter(
      ({ calendar, startDate, endDate }) => calendar === this && startDate < to && endDate > from,
    );
  }
}

function addCalendar(details) {
  phone.calendars.push(Object.assign(new NativeCalendar(), details));
  return phone.calendars.at(-1);
}

/** Stands in for expo-calendar's native module, after its Swift and Kotlin. The library's JavaScript runs on top. */
const calendarNext = {
  ExpoCalendar: NativeCalendar,
  ExpoCalendarEvent: NativeEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: async () => permission(),
  async requestCalendarPermissions() {
    if (phone.permission === "undetermined") phone.permission = phone.answer;
    return permission();
  },
  async getCalendars(type) {
    demand(permission().granted, "No calendar permission");
    demand(type === "event" || Platform.OS === "android", "No reminders permission");
    return phone.calendars;
  },
  getDefaultCalendarSync: () => phone.calendars[0],
  async createCalendar(details) {
    demand(
      details.title && details.source?.name && details.source.isLocalAccount,
      "A calendar needs a title and an account",
    );
    return addCalendar({
      ...details,
      isVisible: true,
      isSynced: true,
      allowsModifications: details.accessLevel === "owner",
    });
  },
};

const core = jest.requireMock("expo-modules-core");
const { requireNativeModule } = core;
core.requireNativeModule = (name) => (name === "CalendarNext" ? calendarNext : requireNativeModule(name));

beforeEach(() => {
  Object.assign(phone, { permission: "undetermined", answer: "granted", calendars: [], events: [] });
  addCalendar({ title: "Home", source: { name: "nora@example.org" }, allowsModifications: true });
  addCalendar({ title: "Work", source: { name: "nora@work.example" }, allowsModifications: true });
});
