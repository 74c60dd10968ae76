import type { Instant, PlainDate } from "@lullakin/contract";
import { getCalendars, getLocales } from "expo-localization";
import { Info } from "luxon";
import { z } from "zod";
import { dayOf, dayStart } from "./plainDate";

export type CalendarPeriod = "month" | "week";

export interface TimeSpan {
  from: Instant;
  /** The first moment after the span. */
  to: Instant;
}

/** The device's first day of the week, from 0 for Sunday. */
export function firstWeekday(): number {
  const setting = getCalendars()[0].firstWeekday;
  // A browser has no such setting, only a region.
  return setting === null ? Info.getStartOfWeek({ locale: getLocales()[0].languageTag }) % 7 : setting - 1;
}

export function shiftDay(day: PlainDate, unit: CalendarPeriod | "day", count: number): PlainDate {
  return dayOf(dayStart(day).plus({ [unit]: count }));
}

export function weekStart(day: PlainDate): PlainDate {
  return shiftDay(day, "day", -((dayStart(day).weekday - firstWeekday() + 7) % 7));
}

export function weekAround(day: PlainDate): PlainDate[] {
  const first = weekStart(day);
  return Array.from({ length: 7 }, (_unused, offset) => shiftDay(first, "day", offset));
}

/** The whole weeks that the day's month touches. */
export function monthPageSpan(day: PlainDate): TimeSpan {
  const first = weekStart(dayOf(dayStart(day).startOf("month")));
  const next = shiftDay(weekStart(dayOf(dayStart(day).endOf("month"))), "week", 1);
  return { from: dayStart(first).toJSDate().toISOString(), to: dayStart(next).toJSDate().toISOString() };
}

/** Files each sitting under every local day that it takes time from. One that ends at midnight takes none of the next. */
export function fileByDay<Sitting extends { startAt: Instant; endAt: Instant }>(
  sittings: Sitting[],
): Map<PlainDate, Sitting[]> {
  const days = new Map<PlainDate, Sitting[]>();
  for (const sitting of [...sittings].sort((one, other) => Date.parse(one.startAt) - Date.parse(other.startAt))) {
    const last = dayOf(Date.parse(sitting.endAt) - 1);
    for (let day = dayOf(Date.parse(sitting.startAt)); day <= last; day = shiftDay(day, "day", 1)) {
      days.set(day, [...(days.get(day) ?? []), sitting]);
    }
  }
  return days;
}

/** A day from an address, if it is a real one whose month the server can list. */
export function readDay(text: unknown): PlainDate | undefined {
  const day = z.iso.date().safeParse(text).data;
  return day && day >= "2001" && day < "2199" ? day : undefined;
}
