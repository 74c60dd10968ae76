import { z } from "zod";
import { clientId, type Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import { optionalText, requiredText } from "../text";

export interface Child {
  id: string;
  groupId: string;
  name: string;
  /** A plain date such as 2024-04-04: the same day in every time zone. */
  birthDate: string | null;
  allergies: string | null;
  notes: string | null;
  createdAt: Instant;
}

export const newChildSchema = z.object({
  name: requiredText({ label: "Name", max: MAX_CHARACTERS.childName }),
  birthDate: z.iso.date("Birth date must be a date like 2024-04-04").nullish(),
  allergies: optionalText({ label: "Allergies", max: MAX_CHARACTERS.allergies, multiline: true }),
  notes: optionalText({ label: "Notes", max: MAX_CHARACTERS.childNotes, multiline: true }),
  clientId: clientId.optional(),
});
export type NewChild = z.output<typeof newChildSchema>;
