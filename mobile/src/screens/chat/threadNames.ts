import type { ThreadSubject } from "@lullakin/contract";
import { i18n } from "../../i18n";
import { dayLabel } from "../../utils/time";
import { hoursLabel } from "../assignments/labels";

/** "Everyone", or "Tomorrow, 18:00–23:00 · Ella, Leo". */
export function threadName(assignment: ThreadSubject["assignment"], now: number): string {
  if (!assignment) return i18n.t("chat:everyone");
  const when = i18n.t("time.dayAndClock", { day: dayLabel(assignment.startAt, now), clock: hoursLabel(assignment) });
  return `${when} · ${assignment.childNames.join(", ")}`;
}
