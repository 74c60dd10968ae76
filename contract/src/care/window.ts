import { LOGGING_GRACE_MS } from "../assignments/times";
import type { Instant } from "../fields";
import { MINUTE_MS } from "../limits";

/** How far a phone's clock may differ from the server's and still be believed. */
export const PHONE_CLOCK_SLACK_MS = 5 * MINUTE_MS;

interface Sitting {
  startAt: Instant | Date;
  endAt: Instant | Date;
}

/** Where a moment lies against the time for logging: from the start until 12 hours after the end. */
export function placeInCareWindow({ startAt, endAt }: Sitting, moment: number): "before" | "within" | "after" {
  if (moment < new Date(startAt).getTime()) return "before";
  return moment > new Date(endAt).getTime() + LOGGING_GRACE_MS ? "after" : "within";
}

/** Why an entry written at `now` cannot carry the time `at`; null if it can. */
export function careTimeFault(sitting: Sitting, at: number, now: number): string | null {
  if (at > now + PHONE_CLOCK_SLACK_MS) return "The time cannot be in the future";
  return {
    before: "The time cannot be before the assignment started",
    within: null,
    after: "The time cannot be more than 12 hours after the assignment ended",
  }[placeInCareWindow(sitting, at)];
}
