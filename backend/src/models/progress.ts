import type { TrophyCode } from "@lullakin/contract";
import { date, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

/** Running counts for one person in one group, so that no reward has to count a history. */
export const tallies = pgTable(
  "tallies",
  {
    groupId: owningGroup(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    assignmentsDone: integer().notNull().default(0),
    logsAdded: integer().notNull().default(0),
    postsMade: integer().notNull().default(0),
    /** Deleted posts that no new one has replaced yet. A replacement earns nothing. */
    postsToReplace: integer().notNull().default(0),
    /** The group's day of the latest post, and the points that posts have earned on it. */
    postDay: date(),
    postDayPoints: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] })],
);

export type TallyRow = typeof tallies.$inferSelect;

export const userTrophies = pgTable(
  "user_trophies",
  {
    groupId: owningGroup(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().$type<TrophyCode>().notNull(),
    earnedAt: instantColumn().notNull(),
    seenAt: instantColumn(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId, table.code] })],
);
