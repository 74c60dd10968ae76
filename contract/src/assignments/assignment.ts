import { z } from "zod";
import type { Person } from "../account/user";
import { MAX_CHILDREN_PER_GROUP, type Child } from "../children/child";
import { clientId, instant, recordId, type Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import { optionalText, typedText } from "../text";
import type { ChangeRequest } from "./changeRequest";

export const ASSIGNMENT_STATUSES = ["open", "taken", "done", "cancelled", "expired"] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export const ASSIGNMENT_VIEWS = ["open", "mine", "past"] as const;
export type AssignmentView = (typeof ASSIGNMENT_VIEWS)[number];

export type AssignedChild = Pick<Child, "id" | "name" | "birthDate" | "allergies">;

export interface Assignment {
  id: string;
  groupId: string;
  postedBy: string;
  /** Stays set once the assignment is done or cancelled. */
  takenBy: string | null;
  childIds: string[];
  startAt: Instant;
  endAt: Instant;
  note: string;
  location: string | null;
  status: AssignmentStatus;
  /** Reopened after its start, so it stays open until its end. */
  reopenedLate: boolean;
  createdAt: Instant;
  updatedAt: Instant;
  poster: Person;
  /** Once false, every guardian has the poster's powers. */
  posterIsGuardian: boolean;
  taker: Person | null;
  /** Includes children who have since been removed from the group. */
  children: AssignedChild[];
  pendingChange: ChangeRequest | null;
}

export const assignmentNote = typedText({ label: "Note", max: MAX_CHARACTERS.assignmentNote, multiline: true });

/** What a guardian fills in. Whether the times make sense depends on the clock: see `timeFault`. */
export const assignmentDraftSchema = z.object({
  childIds: z
    .array(recordId, "Choose at least one child")
    .min(1, "Choose at least one child")
    .max(MAX_CHILDREN_PER_GROUP, `Choose at most ${MAX_CHILDREN_PER_GROUP} children`)
    .overwrite((ids) => [...new Set(ids)]),
  startAt: instant("Start"),
  endAt: instant("End"),
  note: assignmentNote
    .nullable()
    .transform((note) => note ?? "")
    .optional(),
  location: optionalText({ label: "Location", max: MAX_CHARACTERS.location }),
});
export type AssignmentDraft = z.output<typeof assignmentDraftSchema>;

export const newAssignmentSchema = assignmentDraftSchema.extend({ clientId: clientId.optional() });
export type NewAssignment = z.output<typeof newAssignmentSchema>;

export const assignmentEditsSchema = assignmentDraftSchema.partial();
export type AssignmentEdits = z.output<typeof assignmentEditsSchema>;

export const assignmentFilterSchema = z.object({
  view: z.enum(ASSIGNMENT_VIEWS, "view must be open, mine or past").optional(),
  childId: recordId.optional(),
  from: instant("from").optional(),
  to: instant("to").optional(),
});
export type AssignmentFilter = z.input<typeof assignmentFilterSchema>;
