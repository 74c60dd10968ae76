import type { ThreadSubject } from "@lullakin/contract";
import { i18n } from "../../i18n";
import { dayLabel } from "../../utils/time";
import { hoursLabel } from "../assignments/labels";

/** "Everyone", or "Tomorrow, 18:00–23:00". */
export function formatThreadTitle(assignment: ThreadSubject["assignment"], now: number): string {
  if (!assignment) return i18n.t("chat:everyone");
  return i18n.t("time.dayAndClock", { day: dayLabel(assignment.startAt, now), clock: hoursLabel(assignment) });
}

/** "Everyone", or "Tomorrow, 18:00–23:00 · Ella, Leo". */
export function formatThreadName(assignment: ThreadSubject["assignment"], now: number): string {
  return [formatThreadTitle(assignment, now), assignment?.childNames.join(", ")].filter(Boolean).join(" · ");
}
