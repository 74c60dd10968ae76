import { z } from "zod";
import type { Person } from "../account/user";
import { clientId, instant, recordId, type Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import { optionalText } from "../text";

export const CARE_TYPES = ["diaper", "sleep", "wake"] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const DIAPER_KINDS = ["wet", "dirty", "both"] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

/** Per assignment, deleted ones included. Pairing needs the whole log, so it is bounded instead of paged. */
export const MAX_CARE_LOGS = 300;

export interface CareLog {
  id: string;
  assignmentId: string;
  childId: string;
  childName: string;
  type: CareType;
  diaperKind: DiaperKind | null;
  at: Instant;
  note: string | null;
  authorId: string;
  author: Person;
  clientId: string | null;
  /** Set only in the answer to a replay of an entry that has since been deleted. */
  deletedAt: Instant | null;
}

const careEventSchema = z
  .object({
    type: z.enum(CARE_TYPES, "Choose diaper, sleep or wake"),
    diaperKind: z.enum(DIAPER_KINDS, "A diaper is wet, dirty or both").nullish(),
    note: optionalText({ label: "Note", max: MAX_CHARACTERS.careNote, multiline: true }),
  })
  .refine(({ type, diaperKind }) => type !== "diaper" || diaperKind, {
    path: ["diaperKind"],
    error: "Say whether the diaper was wet, dirty or both",
  });

export const newCareLogSchema = careEventSchema
  .safeExtend({
    childId: recordId,
    at: instant("Time").optional(),
    clientId: clientId.optional(),
    writtenAt: instant("writtenAt").optional(),
  })
  .refine(({ type, diaperKind }) => type === "diaper" || !diaperKind, {
    path: ["diaperKind"],
    error: "Only a diaper can be wet or dirty",
  });
export type NewCareLog = z.output<typeof newCareLogSchema>;
export type NewCareLogBody = z.input<typeof newCareLogSchema>;

/** The form takes several children and makes an entry for each. */
export const careFormSchema = careEventSchema.safeExtend({
  childIds: z.array(z.string()).min(1, "Pick at least one child"),
  at: z.date("Enter a whole date and time"),
});
