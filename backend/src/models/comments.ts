import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";
import { posts } from "./posts";
import { users } from "./users";

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey().defaultRandom(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text(),
    body: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique("comments_sent_once").on(table.authorId, table.clientId, table.postId),
    index().on(table.postId, table.createdAt, table.id),
  ],
);

export type CommentRow = typeof comments.$inferSelect;
