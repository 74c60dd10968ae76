import { z } from "zod";
import { NOTIFICATION_CATEGORIES } from "./kinds";

/** Only the choices that a person has made; a PATCH merges into them. */
export const notificationTogglesSchema = z.partialRecord(
  z.enum(NOTIFICATION_CATEGORIES),
  z.boolean("A notification toggle must be true or false"),
);
export type NotificationToggles = z.output<typeof notificationTogglesSchema>;
