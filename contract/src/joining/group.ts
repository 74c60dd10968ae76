import { IANAZone } from "luxon";
import { z } from "zod";
import type { Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import type { Membership } from "../members/membership";
import { requiredText, storableText } from "../text";

export interface Group {
  id: string;
  name: string;
  requireApproval: boolean;
  timeZone: string;
  createdBy: string;
  createdAt: Instant;
  /** Only guardians get the code, its expiry and its link. */
  inviteCode?: string;
  codeExpiresAt?: Instant;
  inviteUrl?: string;
}

export interface CreatedGroup {
  group: Group;
  membership: Membership;
}

const name = requiredText({ label: "Group name", max: MAX_CHARACTERS.groupName });
const requireApproval = z.boolean("requireApproval must be true or false");

export const newGroupSchema = z.object({
  name,
  requireApproval: requireApproval.default(true),
  timeZone: storableText("Time zone")
    .refine((zone) => IANAZone.isValidZone(zone), "Time zone must be a name like Europe/Oslo")
    .default("UTC"),
});
export type NewGroup = z.output<typeof newGroupSchema>;

export const groupChangesSchema = z.object({ requireApproval });
export type GroupChanges = z.output<typeof groupChangesSchema>;
