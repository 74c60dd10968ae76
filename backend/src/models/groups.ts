import type { NotNull } from "drizzle-orm";
import { boolean, pgTable, text, uuid, type PgUUIDBuilderInitial } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { users } from "./users";

export const groups = pgTable("groups", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  requireApproval: boolean().notNull(),
  timeZone: text().notNull(),
  createdBy: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instantColumn().notNull(),
});

export type GroupRow = typeof groups.$inferSelect;

/** The column of every record that belongs to a group and goes when the group goes. */
export function owningGroup(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => groups.id, { onDelete: "cascade" });
}
