import { z } from "zod";
import { clientId, type Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import { optionalText, requiredText } from "../text";

export const MAX_CHILDREN_PER_GROUP = 30;
/** Leaves room for a grown child who needs care, and still catches the wrong century. */
export const MAX_CHILD_AGE_YEARS = 60;

/** A date such as 2024-04-04: the same day in every time zone. */
export type PlainDate = string;

export interface Child {
  id: string;
  groupId: string;
  name: string;
  birthDate: PlainDate | null;
  allergies: string | null;
  notes: string | null;
  createdAt: Instant;
}

const detailsSchema = z.object({
  name: requiredText({ label: "Name", max: MAX_CHARACTERS.childName }),
  birthDate: optionalText({ label: "Birth date", max: 40 })
    .pipe(z.iso.date("Birth date needs a real day, month and year, like 2024-04-04").nullish())
    .optional(),
  allergies: optionalText({ label: "Allergies", max: MAX_CHARACTERS.allergies, multiline: true }),
  notes: optionalText({ label: "Notes", max: MAX_CHARACTERS.childNotes, multiline: true }),
});
export type ChildDetails = z.output<typeof detailsSchema>;

export const newChildSchema = detailsSchema.extend({ clientId: clientId.optional() });
export type NewChild = z.output<typeof newChildSchema>;

export const childChangesSchema = detailsSchema.partial();
export type ChildChanges = z.output<typeof childChangesSchema>;

export function birthDateFault({ birthDate }: ChildChanges, today: PlainDate): string | null {
  if (!birthDate) return null;
  if (birthDate > today) return "Birth date cannot be in the future";
  const earliest = `${parseInt(today) - MAX_CHILD_AGE_YEARS}${today.slice(4)}`;
  return birthDate < earliest
    ? `Birth date cannot be more than ${MAX_CHILD_AGE_YEARS} years ago. Check the year`
    : null;
}

/** Every rule of the form, on a given day. */
export function childDetailsSchema(today: PlainDate): typeof detailsSchema {
  return detailsSchema.superRefine((details, context) => {
    const message = birthDateFault(details, today);
    if (message) context.addIssue({ code: "custom", path: ["birthDate"], message });
  });
}
