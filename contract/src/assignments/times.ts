import { DAY_MS, HOUR_MS } from "../limits";
import type { Assignment, AssignmentStatus } from "./assignment";

export const LONGEST_SITTING_MS = DAY_MS;
export const REMINDER_LEAD_MS = HOUR_MS;
/** How long after its end an assignment still takes care log entries. */
export const LOGGING_GRACE_MS = 12 * HOUR_MS;

export interface Span {
  startAt: Date;
  endAt: Date;
}

export interface TimeFault {
  field: keyof Span;
  message: string;
}

export function spanOf({ startAt, endAt }: Pick<Assignment, "startAt" | "endAt">): Span {
  return { startAt: new Date(startAt), endAt: new Date(endAt) };
}

/** The span with a new start and the same length. */
export function movedTo(span: Span, startAt: Date): Span {
  return { startAt, endAt: new Date(startAt.getTime() + span.endAt.getTime() - span.startAt.getTime()) };
}

/** What is wrong with these times, if anything. A start that `current` already has may lie in the past. */
export function timeFault({ startAt, endAt }: Span, now: number, current?: Span): TimeFault | null {
  const start = startAt.getTime();
  const length = endAt.getTime() - start;
  if (Number.isNaN(length)) {
    return { field: Number.isNaN(start) ? "startAt" : "endAt", message: "Enter a whole date and time" };
  }
  if (start <= now && start !== current?.startAt.getTime()) {
    return { field: "startAt", message: "Start cannot be in the past" };
  }
  if (length <= 0) return { field: "endAt", message: "End must be after start" };
  if (length > LONGEST_SITTING_MS) return { field: "endAt", message: "An assignment can last at most 24 hours" };
  return null;
}

type Deadline = Pick<Assignment, "startAt" | "endAt" | "reopenedLate">;

/** When an open assignment expires. */
export function openUntil({ startAt, endAt, reopenedLate }: Deadline): number {
  return Date.parse(reopenedLate ? endAt : startAt);
}

/** The status by the clock, which is ahead of the expiry job and of a cached copy. */
export function statusAt(assignment: Deadline & Pick<Assignment, "status">, now: number): AssignmentStatus {
  return assignment.status === "open" && now >= openUntil(assignment) ? "expired" : assignment.status;
}
