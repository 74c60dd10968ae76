import type { PlainDate } from "@lullakin/contract";
import { DateTime } from "luxon";
import { i18n } from "../i18n";
import { localTime } from "./time";

/** The day on the device's calendar that a moment falls on. */
export function dayOf(moment: Date | DateTime | number): PlainDate {
  return String(DateTime.fromMillis(moment.valueOf()).toISODate());
}

/** The day's first moment on this device. `new Date("2024-04-04")` would be 3 April in America. */
export function dayStart(day: PlainDate): DateTime {
  return localTime(DateTime.fromISO(day).toMillis());
}

/** "4 Apr 2024". */
export function plainDateLabel(day: PlainDate): string {
  return dayStart(day).toLocaleString(DateTime.DATE_MED);
}

/** As parents say it: "Newborn", "6 weeks", "14 months" or "3 years". */
export function ageLabel(birthDate: PlainDate, now: number): string {
  const born = DateTime.fromISO(birthDate, { zone: "utc" });
  const today = DateTime.fromISO(dayOf(now), { zone: "utc" });
  const months = Math.floor(today.diff(born, "months").months);
  if (months >= 24) return i18n.t("children:age.years", { count: Math.floor(months / 12) });
  if (months >= 2) return i18n.t("children:age.months", { count: months });
  const weeks = Math.floor(today.diff(born, "weeks").weeks);
  return weeks >= 1 ? i18n.t("children:age.weeks", { count: weeks }) : i18n.t("children:age.newborn");
}
