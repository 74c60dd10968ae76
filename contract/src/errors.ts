import { accountRefusals } from "./account/refusals";
import { assignmentRefusals } from "./assignments/refusals";
import { calendarRefusals } from "./calendar/refusals";
import { careRefusals } from "./care/refusals";
import { childRefusals } from "./children/refusals";
import { joiningRefusals } from "./joining/refusals";
import { memberRefusals } from "./members/refusals";
import { ossRefusals } from "./oss/refusals";
import { signInRefusals } from "./signIn/refusals";

/** Every way the server says no: its code, then its HTTP status and message. */
export const REFUSALS = {
  INVALID_INPUT: [400, "Some of that could not be read"],
  MALFORMED_JSON: [400, "The request body is not valid JSON"],
  SIGNED_OUT: [401, "Sign in to continue"],
  GUARDIANS_ONLY: [403, "Only a guardian can do that"],
  NOT_FOUND: [404, "This is not here, or is no longer available"],
  BODY_TOO_LARGE: [413, "The request body is too large; the limit is 100 kB"],
  RATE_LIMITED: [429, "Too many requests. Wait a moment and try again"],
  SERVER_FAULT: [500, "Something went wrong on our side. Try again"],
  UNAVAILABLE: [503, "Lullakin cannot reach its database. Try again shortly"],
  ...signInRefusals,
  ...joiningRefusals,
  ...memberRefusals,
  ...assignmentRefusals,
  ...childRefusals,
  ...calendarRefusals,
  ...careRefusals,
  ...ossRefusals,
  ...accountRefusals,
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof REFUSALS;

export interface ErrorDetails {
  /** The message for each field at fault. */
  fields?: Record<string, string>;
  /** With a 429: the same figure as the Retry-After header. */
  retryAfterSeconds?: number;
  /** With a wrong invite code: how many more may fail before Join locks. */
  triesLeft?: number;
  /** When a locked Join opens again. */
  lockedUntil?: string;
  /** With ALREADY_MEMBER. */
  groupId?: string;
  [detail: string]: unknown;
}

export interface ErrorEnvelope {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}
