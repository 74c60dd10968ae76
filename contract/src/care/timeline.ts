import { DateTime } from "luxon";
import type { CareLog } from "./careLog";

type CareEvent = Pick<CareLog, "childId" | "type" | "at">;

/** On a wake, `sleptMs` is the length of the sleep that it ends, or null if no sleep was logged. */
export type Paired<Entry> = Entry & { sleptMs: number | null };

/**
 * Puts entries in order of their own time and pairs each wake with its child's latest sleep.
 * A sleep ends once: a second wake in a row has no sleep logged.
 */
export function pairSleeps<Entry extends CareEvent>(entries: Entry[]): Paired<Entry>[] {
  const waiting = new Set([...entries].sort((a, b) => Date.parse(a.at) - Date.parse(b.at)));
  const asleepSince = new Map<string, number>();
  const paired: Paired<Entry>[] = [];

  function place(entry: Entry): void {
    const since = asleepSince.get(entry.childId);
    const at = Date.parse(entry.at);
    paired.push({ ...entry, sleptMs: entry.type === "wake" && since !== undefined ? at - since : null });
    if (entry.type === "sleep") asleepSince.set(entry.childId, at);
    if (entry.type === "wake") asleepSince.delete(entry.childId);
    waiting.delete(entry);
  }

  for (const entry of waiting) {
    // A sleep and a wake can share a minute. The one that changes the child's state came first.
    const due = asleepSince.has(entry.childId) ? "wake" : "sleep";
    if (entry.type !== due && entry.type !== "diaper") {
      const earlier = [...waiting].find(
        ({ childId, type, at }) => childId === entry.childId && type === due && Date.parse(at) === Date.parse(entry.at),
      );
      if (earlier) place(earlier);
    }
    place(entry);
  }
  return paired;
}

export interface CareDay<Entry> {
  /** A plain date, such as 2027-01-09. */
  date: string;
  entries: [Paired<Entry>, ...Paired<Entry>[]];
}

/** The log as it is read: paired, newest first, and split into the days of a time zone (the device's by default). */
export function careDays<Entry extends CareEvent>(entries: Entry[], zone?: string): CareDay<Entry>[] {
  const days: CareDay<Entry>[] = [];
  for (const entry of pairSleeps(entries).reverse()) {
    const date = DateTime.fromISO(entry.at, { zone }).toISODate() ?? "";
    const latest = days.at(-1);
    if (latest?.date === date) latest.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}
