import { sweepAttempts } from "../services/attempts";
import { sweepSignInRequests } from "../services/signIn/mailedCodes";
import { sweepSessions } from "../services/signIn/sessions";
import { hourly, type TimedWork } from "./task";

export const signInJobs: TimedWork[] = [
  hourly("sweepAttempts", sweepAttempts),
  hourly("sweepSignInRequests", sweepSignInRequests),
  hourly("sweepSessions", sweepSessions),
];
