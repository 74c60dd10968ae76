import { END_REASONS, MEMBERSHIP_STATUSES, ROLES } from "@lullakin/contract";
import { boolean, index, integer, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

export const memberRole = pgEnum("member_role", ROLES);
export const membershipStatus = pgEnum("membership_status", MEMBERSHIP_STATUSES);
export const membershipEndReason = pgEnum("membership_end_reason", END_REASONS);

export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: owningGroup(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: memberRole().notNull(),
    status: membershipStatus().notNull(),
    endReason: membershipEndReason(),
    /** Set for good by a removal or a decline: from then on, joining needs approval. */
    needsApproval: boolean().notNull().default(false),
    blocked: boolean().notNull().default(false),
    /** Whether the person has acknowledged a decline or a removal. */
    dismissed: boolean().notNull().default(false),
    /** False only for a founder who has never left. */
    cameByCode: boolean().notNull().default(false),
    note: text(),
    approvedBy: uuid().references(() => users.id),
    points: integer().notNull().default(0),
    requestedAt: instantColumn().notNull(),
    joinedAt: instantColumn(),
  },
  (table) => [unique("memberships_one_per_person").on(table.groupId, table.userId), index().on(table.userId)],
);

export type MembershipRow = typeof memberships.$inferSelect;
