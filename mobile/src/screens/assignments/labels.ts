import { statusAt, type Assignment, type Span } from "@lullakin/contract";
import { i18n } from "../../i18n";
import type { Tone } from "../../theme/palettes";
import { clockLabel, dayLabel, localTime } from "../../utils/time";
import { STATUS_TONES } from "./statusTones";

type Times = Span | Pick<Assignment, keyof Span>;

/** "15:30–18:00", or "20:00–Sun 06:00" when it runs past midnight. */
export function hoursLabel({ startAt, endAt }: Times): string {
  const end = localTime(endAt);
  const clocks = { start: clockLabel(startAt), end: clockLabel(endAt) };
  return end.minus({ milliseconds: 1 }).hasSame(localTime(startAt), "day")
    ? i18n.t("assignments:hours", clocks)
    : i18n.t("assignments:hoursOvernight", { ...clocks, weekday: end.toLocaleString({ weekday: "short" }) });
}

export function statusBadge(assignment: Assignment, myId: string, now: number): { label: string; tone: Tone } {
  const status = statusAt(assignment, now);
  const word = status === "taken" && assignment.takenBy === myId ? "yours" : status;
  return { label: i18n.t(`assignments:status.${word}`), tone: STATUS_TONES[status] };
}

/** The day above the hours. */
export function dayAndHours(times: Times): string {
  return `${dayLabel(times.startAt)}\n${hoursLabel(times)}`;
}
