import { HOUR_MS, MINUTE_MS, type Instant } from "@lullakin/contract";
import { DateTime } from "luxon";
import { i18n } from "../i18n";
import { getTimeFormatSettings } from "./timeFormatSettings";

type Moment = Instant | Date | number;

/** The moment in the device's time zone and regional format. */
export function localTime(moment: Moment): DateTime {
  return DateTime.fromJSDate(new Date(moment)).setLocale(getTimeFormatSettings().languageTag);
}

/** "18:30" or "6:30 PM", with a no-break space. */
export function clockLabel(moment: Moment): string {
  const { uses24hourClock } = getTimeFormatSettings();
  const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? "h23" : "h12";
  return localTime(moment)
    .toLocaleString({ ...DateTime.TIME_SIMPLE, hourCycle })
    .replace(/\s/g, "\u00A0");
}

/** "3 Jan", with the year if it is another one. */
export function shortDateLabel(moment: Moment, weekday?: "short"): string {
  const time = localTime(moment);
  const year = time.year === new Date().getFullYear() ? undefined : "numeric";
  return time.toLocaleString({ weekday, day: "numeric", month: "short", year });
}

/** "Thursday 14 January". */
export function longDateLabel(moment: Moment): string {
  return localTime(moment).toLocaleString({ weekday: "long", day: "numeric", month: "long" });
}

/** Calendar days from today: 1 for any time tomorrow. */
export function daysFromToday(moment: Moment, now: number = Date.now()): number {
  return Math.round(localTime(moment).startOf("day").diff(localTime(now).startOf("day"), "days").days);
}

/** "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan". */
export function dayLabel(moment: Moment, now?: number): string {
  const nearby = (["yesterday", "today", "tomorrow"] as const)[daysFromToday(moment, now) + 1];
  return nearby ? i18n.t(`time.${nearby}`) : shortDateLabel(moment, "short");
}

/** "Today, 18:42". */
export function momentLabel(moment: Moment, now?: number): string {
  return i18n.t("time.dayAndClock", { day: dayLabel(moment, now), clock: clockLabel(moment) });
}

/** "Just now", "2 min ago", "18:42", "Yesterday" or "Sat 9 Jan". */
export function agoLabel(moment: Moment, now: number): string {
  const elapsed = now - new Date(moment).getTime();
  if (elapsed < MINUTE_MS) return i18n.t("time.justNow");
  if (elapsed < HOUR_MS) return i18n.t("time.minutesAgo", { minutes: Math.floor(elapsed / MINUTE_MS) });
  return daysFromToday(moment, now) === 0 ? clockLabel(moment) : dayLabel(moment, now);
}

/** "2 h 30 min". */
export function durationLabel(milliseconds: number): string {
  const total = Math.round(milliseconds / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return i18n.t("time.minutes", { minutes });
  return minutes === 0 ? i18n.t("time.hours", { hours }) : i18n.t("time.hoursAndMinutes", { hours, minutes });
}
