import { ASSIGNMENT_STATUSES } from "@lullakin/contract";
import { isNotNull } from "drizzle-orm";
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

export const assignmentStatus = pgEnum("assignment_status", ASSIGNMENT_STATUSES);

// drizzle cannot declare the exclusion constraint assignments_no_overlap; a custom migration adds it.
export const assignments = pgTable(
  "assignments",
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: owningGroup(),
    postedBy: uuid()
      .notNull()
      .references(() => users.id),
    takenBy: uuid().references(() => users.id),
    childIds: uuid().array().notNull(),
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
    note: text().notNull(),
    location: text(),
    status: assignmentStatus().notNull(),
    reopenedLate: boolean().notNull().default(false),
    /** Whether the present taker has been reminded of the present start. */
    reminded: boolean().notNull().default(false),
    clientId: text(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    unique("assignments_posted_once").on(table.groupId, table.postedBy, table.clientId),
    index().on(table.groupId, table.startAt, table.id),
    index().on(table.takenBy, table.startAt, table.id).where(isNotNull(table.takenBy)),
  ],
);

export type AssignmentRow = typeof assignments.$inferSelect;

/** Who held an assignment when, so that a care log entry that syncs late is judged by its own time. */
export const assignmentHolds = pgTable(
  "assignment_holds",
  {
    id: uuid().primaryKey().defaultRandom(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    takenAt: instantColumn().notNull(),
    /** Set by a release or a cancellation. "Done" leaves the hold open. */
    endedAt: instantColumn(),
  },
  (table) => [index().on(table.assignmentId)],
);
