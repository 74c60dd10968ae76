import type { NotificationKind } from "@lullakin/contract";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    groupId: owningGroup(),
    kind: text().$type<NotificationKind>().notNull(),
    refId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    readAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);
