import { CHANGE_STATUSES } from "@lullakin/contract";
import { sql } from "drizzle-orm";
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { assignments } from "./assignments";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

export const changeStatus = pgEnum("change_status", CHANGE_STATUSES);

export const changeRequests = pgTable(
  "change_requests",
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: owningGroup(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: "cascade" }),
    requestedBy: uuid()
      .notNull()
      .references(() => users.id),
    newStartAt: instantColumn(),
    newEndAt: instantColumn(),
    newNote: text(),
    status: changeStatus().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex("change_requests_one_pending")
      .on(table.assignmentId)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.assignmentId),
    index().on(table.groupId, table.status),
  ],
);
