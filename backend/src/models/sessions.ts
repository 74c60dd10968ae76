import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { users } from "./users";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
