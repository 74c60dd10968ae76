import { DAY_MS, HOUR_MS, MINUTE_MS, type Group } from "@lullakin/contract";
import { clockLabel, longDateLabel } from "../../utils/time";

/** A working invite, with its expiry written out. */
export interface Invite {
  name: string;
  code: string;
  link: string;
  day: string;
  clock: string;
  left: { unit: "days" | "hours" | "minutes"; count: number };
}

function timeLeft(milliseconds: number): Invite["left"] {
  // To the nearest hour first, so that a code made a moment ago reads 7 days and not 6.
  const hours = Math.round(milliseconds / HOUR_MS);
  if (milliseconds >= DAY_MS) return { unit: "days", count: Math.floor(hours / 24) };
  if (milliseconds >= HOUR_MS) return { unit: "hours", count: Math.floor(milliseconds / HOUR_MS) };
  return { unit: "minutes", count: Math.ceil(milliseconds / MINUTE_MS) };
}

/** Null once the code has expired. */
export function workingInvite({ name, inviteCode, inviteUrl, codeExpiresAt }: Group, now: number): Invite | null {
  if (!inviteCode || !inviteUrl || !codeExpiresAt || Date.parse(codeExpiresAt) <= now) return null;
  return {
    name,
    code: inviteCode,
    link: inviteUrl,
    day: longDateLabel(codeExpiresAt),
    clock: clockLabel(codeExpiresAt),
    left: timeLeft(Date.parse(codeExpiresAt) - now),
  };
}
