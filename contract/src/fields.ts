import { z } from "zod";
import { storableText } from "./text";

/** An instant on the wire: ISO 8601 in UTC. */
export type Instant = string;

export const recordId = z.guid("That is not a valid id").toLowerCase();

/** Chosen by the sender before the first try, so that a retry cannot make a second record. */
export const clientId = storableText("clientId")
  .min(1, "clientId cannot be blank")
  .max(100, "clientId can be at most 100 characters");

export function instant(label: string): z.ZodType<Date, string> {
  return z.iso
    .datetime({ offset: true, error: `${label} must be a date and time with its zone, like 2027-01-09T18:00:00Z` })
    .transform((text) => new Date(text))
    .refine(
      (date) => date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2200,
      `${label} must lie between the years 2000 and 2199`,
    );
}

export interface Paged {
  /** Send it back as `?cursor=` for the next page; null on the last one. */
  nextCursor: string | null;
}
