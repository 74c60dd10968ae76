import { index, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

/** Made by a thread's first message. Its lock puts the messages in one order. */
export const threads = pgTable(
  "threads",
  {
    /** The id of its group or of its assignment. */
    id: uuid().primaryKey(),
    groupId: owningGroup(),
    lastSeq: integer().notNull(),
    lastSentAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.groupId, table.lastSentAt, table.id)],
);

/** Says that a person has not read the last `count` messages that others wrote. A thread read to its end has no row. */
export const unreadCounts = pgTable(
  "unread_counts",
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    groupId: uuid().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId, table.groupId)],
);
