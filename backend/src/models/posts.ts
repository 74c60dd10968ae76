import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { owningGroup } from "./groups";
import { users } from "./users";

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: owningGroup(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text(),
    body: text().notNull(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique("posts_sent_once").on(table.authorId, table.clientId, table.groupId),
    index().on(table.groupId, table.createdAt, table.id),
  ],
);

/** All that remains of a deleted post, so that a late replay cannot bring it back. */
export const deletedPosts = pgTable(
  "deleted_posts",
  {
    groupId: owningGroup(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.authorId, table.clientId] })],
);
