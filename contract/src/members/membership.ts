import { z } from "zod";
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
