import { z } from "zod";
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from "./kinds";

/** Only the choices that a person has made; a PATCH merges into them, and null takes one back. */
export const notificationTogglesSchema = z.partialRecord(
  z.enum(NOTIFICATION_CATEGORIES),
  z.boolean("A notification toggle must be true or false").nullable(),
);
export type NotificationToggles = z.output<typeof notificationTogglesSchema>;

export function wantsPush(toggles: NotificationToggles, category: NotificationCategory): boolean {
  return toggles[category] ?? true;
}

/** Chat and comments are frequent, so their mail waits to be chosen. */
export function wantsMail(toggles: NotificationToggles, category: NotificationCategory): boolean {
  return toggles[category] ?? (category !== "messages" && category !== "comments");
}
