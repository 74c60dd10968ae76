import type { NotificationToggles, ThemeId } from "@lullakin/contract";
import { boolean, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";

// A deleted account keeps its row, emptied and renamed, so names are joined at read time and never copied.
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().unique("users_auth_subject_unique"),
  displayName: text().notNull().default(""),
  photoId: uuid(),
  isPro: boolean().notNull().default(false),
  themeId: text().$type<ThemeId>().notNull().default("default"),
  pushToken: text(),
  notificationToggles: jsonb().$type<NotificationToggles>().notNull().default({}),
  createdAt: instantColumn().notNull(),
  deletedAt: instantColumn(),
});

export type UserRow = typeof users.$inferSelect;
