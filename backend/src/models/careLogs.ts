import { CARE_TYPES, DIAPER_KINDS } from "@lullakin/contract";
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { assignments } from "./assignments";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

export const careType = pgEnum("care_type", CARE_TYPES);
export const diaperKind = pgEnum("diaper_kind", DIAPER_KINDS);

export const careLogs = pgTable(
  "care_logs",
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: owningGroup(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: "cascade" }),
    /** One of the assignment's childIds. */
    childId: uuid().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    type: careType().notNull(),
    diaperKind: diaperKind(),
    at: instantColumn().notNull(),
    note: text(),
    clientId: text(),
    /** False for an entry that took the place of a deleted one, and so earned nothing. */
    counted: boolean().notNull(),
    /** A deleted entry keeps its row, without the note, so that a late replay cannot bring it back. */
    deletedAt: instantColumn(),
  },
  (table) => [
    unique("care_logs_added_once").on(table.assignmentId, table.authorId, table.clientId),
    index().on(table.groupId),
  ],
);
