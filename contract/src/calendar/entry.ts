import type { Instant } from "../fields";

export const EXPORTED_PAST_DAYS = 90;
export const MAX_EXPORTED_ENTRIES = 2000;

/** An assignment, worded for a calendar outside the app. */
export interface CalendarEntry {
  /** The assignment's id. */
  id: string;
  title: string;
  /** Its last line links to the assignment, which is how a phone finds the event again. */
  notes: string;
  location: string | null;
  startAt: Instant;
  endAt: Instant;
  status: "tentative" | "confirmed" | "cancelled";
}

export function entryLinkLine(publicUrl: string, assignmentId: string): string {
  return `Open in Lullakin: ${publicUrl}/assignments/${assignmentId}`;
}

/** The assignment that an exported event's notes link to, and whatever someone has written under the link. */
export function readEntryNotes(notes: string): { id: string; addition: string } | null {
  // The last link counts, since an assignment's note may quote another.
  const [, id, addition = ""] = /^[^]*Open in Lullakin: \S+\/assignments\/([\da-f-]{36})([^]*)$/.exec(notes) ?? [];
  return id ? { id, addition } : null;
}
