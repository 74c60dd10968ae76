import { isNotNull } from "drizzle-orm";
import { index, integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "./columns";
import { posts } from "./posts";
import { users } from "./users";

// A photo is an unused upload, or belongs to a post, or else is its owner's profile photo.
export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    postId: uuid()
      .unique("photos_one_per_post")
      .references(() => posts.id, { onDelete: "cascade" }),
    unusedSince: instantColumn(),
    width: integer().notNull(),
    height: integer().notNull(),
    jpeg: bytesColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.unusedSince),
    index().on(table.unusedSince).where(isNotNull(table.unusedSince)),
  ],
);
