import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { groups } from "./groups";
import { users } from "./users";

// Rows outlive their group, so that no code is ever issued twice.
export const inviteCodes = pgTable(
  "invite_codes",
  {
    code: text().primaryKey(),
    groupId: uuid().references(() => groups.id, { onDelete: "set null" }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
    replacedAt: instantColumn(),
  },
  (table) => [
    index().on(table.groupId),
    uniqueIndex("invite_codes_one_current")
      .on(table.groupId)
      .where(sql`replaced_at is null`),
  ],
);

export type InviteCodeRow = typeof inviteCodes.$inferSelect;
