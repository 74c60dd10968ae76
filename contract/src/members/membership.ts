import { z } from "zod";
import type { Person } from "../account/user";
import type { Instant } from "../fields";

export const ROLES = ["guardian", "babysitter"] as const;
export type Role = (typeof ROLES)[number];
export const roleField = z.enum(ROLES, "Role must be guardian or babysitter");

export const MEMBERSHIP_STATUSES = ["pending", "active", "removed"] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const END_REASONS = ["declined", "withdrawn", "removed", "left"] as const;
export type EndReason = (typeof END_REASONS)[number];

export interface Membership {
  id: string;
  groupId: string;
  userId: string;
  role: Role;
  status: MembershipStatus;
  /** Why the status is "removed". */
  endReason: EndReason | null;
  points: number;
  requestedAt: Instant;
  joinedAt: Instant | null;
}

/** A row of the group switcher. It holds nothing that a pending member may not see. */
export interface MyGroup {
  id: string;
  name: string;
  membership: Membership;
}

/** A row of Members. Only guardians get the optional fields, and the people who are pending or blocked. */
export interface Member extends Membership, Omit<Person, "id"> {
  /** Null for someone who is not in the group. */
  joinedBy: "founding" | "code" | "approval" | null;
  approvedBy: Person | null;
  /** Verified by the mailed sign-in code. */
  email?: string;
  /** What a pending person wrote. It is erased when the request ends. */
  note?: string | null;
  blocked?: boolean;
}

/** A removal that the person has not acknowledged yet. */
export interface Removal {
  membershipId: string;
  groupName: string;
}

export function isLastGuardian(activeMembers: Pick<Membership, "userId" | "role">[], userId: string): boolean {
  const [first, second] = activeMembers.filter(({ role }) => role === "guardian");
  return first?.userId === userId && !second;
}
