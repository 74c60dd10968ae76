import { integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { threads } from "./threads";
import { users } from "./users";

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: "cascade" }),
    seq: integer().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    clientId: text().notNull(),
    sentAt: instantColumn().notNull(),
  },
  (table) => [
    unique("messages_in_order").on(table.threadId, table.seq),
    unique("messages_sent_once").on(table.authorId, table.clientId, table.threadId),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
