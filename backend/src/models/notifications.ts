import type { NotificationKind } from "@lullakin/contract";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";

/** A repeat reuses an unread entry. A thread and a join request keep their one entry even once it is read. */
export const takesRepeats = sql`read_at is null or kind in ('messageSent', 'joinRequested')`;

/** The same event by another person is no repeat, except in chat. */
export const repeatActor = sql`(case when kind = 'messageSent' or actor_id is null then user_id else actor_id end)`;

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    // No foreign keys to users: their rows are never deleted, and each check would lock one on a busy path.
    userId: uuid().notNull(),
    actorId: uuid(),
    groupId: owningGroup(),
    kind: text().$type<NotificationKind>().notNull(),
    refId: uuid().notNull(),
    readAt: instantColumn(),
    /** Null when no mail is owed. */
    mailDueAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index("notifications_unread")
      .on(table.userId, table.createdAt, table.id)
      .where(sql`read_at is null`),
    uniqueIndex("notifications_no_repeats").on(table.refId, table.kind, table.userId, repeatActor).where(takesRepeats),
    index().on(table.groupId),
  ],
);
