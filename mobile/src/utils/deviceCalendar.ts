import { DAY_MS, readEntryNotes, type CalendarEntry } from "@lullakin/contract";
import {
  CalendarAccessLevel,
  EntityTypes,
  SourceType,
  createCalendar,
  getCalendars,
  getDefaultCalendarSync,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from "expo-calendar";
import { Platform } from "react-native";
import { dayPalette } from "../theme/palettes";

const OWN_CALENDAR = "Lullakin";
// iOS searches at most four years at once, and nothing is written where the next export would not look.
const SEARCHED_BACK_MS = 540 * DAY_MS;
const SEARCHED_AHEAD_MS = 730 * DAY_MS;

/** Android has no default calendar, so there the app keeps one of its own. */
async function calendarForNewEvents(calendars: ExpoCalendar[]): Promise<ExpoCalendar> {
  if (Platform.OS === "ios") return getDefaultCalendarSync();
  return (
    calendars.find(({ source }) => source.name === OWN_CALENDAR) ??
    (await createCalendar({
      title: OWN_CALENDAR,
      name: OWN_CALENDAR,
      ownerAccount: OWN_CALENDAR,
      source: { name: OWN_CALENDAR, type: SourceType.LOCAL, isLocalAccount: true },
      accessLevel: CalendarAccessLevel.OWNER,
      color: dayPalette.brand,
    }))
  );
}

/** Found by their link and in every calendar, since the app may be reinstalled and an event moved. */
async function exportedEvents(
  calendars: ExpoCalendar[],
  from: Date,
  to: Date,
): Promise<Map<string, ExpoCalendarEvent>> {
  const found = new Map<string, ExpoCalendarEvent>();
  for (const calendar of calendars) {
    for (const event of await calendar.listEvents(from, to)) {
      const id = readEntryNotes(event.notes ?? "")?.id;
      if (id) found.set(id, event);
    }
  }
  return found;
}

/** Adds, updates and removes events until the phone's calendar agrees with the entries. */
export async function writeToDeviceCalendar(entries: CalendarEntry[]): Promise<"written" | "hidden"> {
  // Without the entity type, iOS also demands access to reminders.
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(({ allowsModifications }) => allowsModifications);
  const target = await calendarForNewEvents(calendars);
  // Android lists no events of a hidden calendar, so each would be added again.
  if (target.isVisible === false || target.isSynced === false) return "hidden";

  const horizon = new Date(Date.now() + SEARCHED_AHEAD_MS);
  const events = await exportedEvents(calendars, new Date(Date.now() - SEARCHED_BACK_MS), horizon);
  for (const { id, title, notes, location, startAt, endAt, status } of entries) {
    const details = { title, notes, location, startDate: new Date(startAt), endDate: new Date(endAt) };
    const event = events.get(id);
    if (status === "cancelled" || details.endDate > horizon) await event?.delete();
    else if (event) await event.update({ ...details, notes: notes + (readEntryNotes(event.notes)?.addition ?? "") });
    else await target.createEvent(details);
  }
  return "written";
}
