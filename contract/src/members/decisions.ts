import { z } from "zod";
import { roleField } from "./membership";

/** Without a role, the person gets the one that they asked for. */
export const approvalSchema = z.object({ role: roleField.optional() });
export type Approval = z.output<typeof approvalSchema>;

export const declineSchema = z.object({ block: z.boolean("block must be true or false").default(false) });
export type Decline = z.output<typeof declineSchema>;

export const roleChangeSchema = z.object({ role: roleField });
export type RoleChange = z.output<typeof roleChangeSchema>;
