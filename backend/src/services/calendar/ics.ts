import { setImmediate } from "node:timers/promises";
import { SECOND_MS, type CalendarEntry, type Instant } from "@lullakin/contract";
import ICAL from "ical.js";

// The jCal form (RFC 7265), which ICAL.stringify escapes and folds.
type ValueType = "text" | "integer" | "date-time" | "unknown";
type Property = [name: string, parameters: object, type: ValueType, value: string | number];
type Component = [name: string, properties: Property[], children: Component[]];

// A line may have 75 octets, and the library does not count a continuation line's leading space.
ICAL.foldLength = 74;

// SEQUENCE is a 32-bit number, which seconds since 1970 would outgrow in 2038.
const SEQUENCE_EPOCH = Date.UTC(2026, 0);

const EVENTS_PER_CHUNK = 50;
const CALENDAR_END = "END:VCALENDAR\r\n";

/** Replaces control characters other than tab and line feed, which iCalendar forbids and the library passes on. */
function buildTextProperty(name: string, text: string): Property {
  return [name, {}, "text", text.replace(/[^\P{Cc}\t\n]/gu, " ")];
}

/** Drops the milliseconds: the library expects the "Z" directly after the seconds. */
function buildTimeProperty(name: string, instant: Instant): Property {
  return [name, {}, "date-time", instant.replace(/\.\d+Z$/, "Z")];
}

function buildEvent(entry: CalendarEntry, now: Date): Component {
  // Each export outranks the last, also when only a child's or a sitter's name has changed.
  const sequence = Math.floor((now.getTime() - SEQUENCE_EPOCH) / SECOND_MS);
  const properties: Property[] = [
    buildTextProperty("uid", `${entry.id}@lullakin`),
    ["sequence", {}, "integer", sequence],
    buildTimeProperty("dtstamp", now.toISOString()),
    buildTimeProperty("dtstart", entry.startAt),
    buildTimeProperty("dtend", entry.endAt),
    buildTextProperty("summary", entry.title),
    buildTextProperty("description", entry.notes),
    buildTextProperty("status", entry.status.toUpperCase()),
  ];
  if (entry.location) properties.push(buildTextProperty("location", entry.location));
  return ["vevent", properties, []];
}

/** Yields the file in chunks, and lets the event loop run between them. */
export async function* generateIcsChunks(entries: CalendarEntry[], now: Date): AsyncGenerator<string> {
  const properties: Property[] = [
    buildTextProperty("version", "2.0"),
    buildTextProperty("prodid", "-//Lullakin//Assignments//EN"),
    buildTextProperty("method", "PUBLISH"),
    // The type "text" would add a VALUE parameter to these two, which the library does not know.
    ["name", {}, "unknown", "Lullakin"],
    ["x-wr-calname", {}, "unknown", "Lullakin"],
  ];
  yield ICAL.stringify(["vcalendar", properties, []]).replace(CALENDAR_END, "");
  for (let index = 0; index < entries.length; index += EVENTS_PER_CHUNK) {
    await setImmediate();
    yield ICAL.stringify(entries.slice(index, index + EVENTS_PER_CHUNK).map((entry) => buildEvent(entry, now)));
  }
  yield CALENDAR_END;
}
