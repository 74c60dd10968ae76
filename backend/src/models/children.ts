import { date, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";

export const children = pgTable(
  "children",
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: owningGroup(),
    name: text().notNull(),
    birthDate: date(),
    allergies: text(),
    notes: text(),
    clientId: text(),
    createdAt: instantColumn().notNull(),
    /** A removed child keeps a row, so that past assignments stay readable. */
    removedAt: instantColumn(),
  },
  (table) => [unique("children_added_once").on(table.groupId, table.clientId)],
);

export type ChildRow = typeof children.$inferSelect;
