import { SECOND_MS, type CalendarEntry } from "@lullakin/contract";
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from "ical-generator";

const STATUSES: Record<CalendarEntry["status"], ICalEventStatus> = {
  tentative: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

// SEQUENCE is a 32-bit number, which seconds since 1970 would outgrow in 2038.
const SEQUENCE_EPOCH = Date.UTC(2026, 0);

/** iCalendar text allows no control character but the tab and the line break, and the library passes them on. */
function printable(text: string): string {
  return text.replace(/[^\P{Cc}\t\n]/gu, " ");
}

export function writeIcs(entries: CalendarEntry[], now: Date): string {
  // Each export outranks the last, also when only a child's or a sitter's name has changed.
  const sequence = Math.floor((now.getTime() - SEQUENCE_EPOCH) / SECOND_MS);
  const calendar = new ICalCalendar({
    // Not the group's name: the library does not escape this field.
    name: "Lullakin",
    prodId: { company: "Lullakin", product: "Assignments" },
    method: ICalCalendarMethod.PUBLISH,
    events: entries.map(({ id, title, notes, location, startAt, endAt, status }) => ({
      id: `${id}@lullakin`,
      sequence,
      stamp: now,
      start: new Date(startAt),
      end: new Date(endAt),
      summary: printable(title),
      description: printable(notes),
      location: location && printable(location),
      status: STATUSES[status],
    })),
  });
  return `${calendar.toString()}\r\n`;
}
