import { z } from "zod";
import type { Instant } from "../fields";
import { notificationTogglesSchema, type NotificationToggles } from "../inbox/toggles";
import { MAX_CHARACTERS } from "../limits";
import { photoUrlField } from "../oss/photo";
import { requiredText, storableText } from "../text";
import { THEME_IDS, type ThemeId } from "./themes";

/** What a deleted account is called wherever its words remain. */
export const FORMER_MEMBER = "Former member";

/** Someone else, as a group sees them. */
export interface Person {
  id: string;
  displayName: string;
  photoUrl: string | null;
}

/** The signed-in account. Its displayName is empty until onboarding sets it. */
export interface User extends Person {
  /** The verified email address. */
  authSubject: string;
  isPro: boolean;
  /** A paid theme shows only while the account has the paid tier. */
  themeId: ThemeId;
  pushToken: string | null;
  notificationToggles: NotificationToggles;
  createdAt: Instant;
}

export const profileSchema = z.object({
  displayName: requiredText({ label: "Name", max: MAX_CHARACTERS.displayName }),
});

export const userChangesSchema = profileSchema
  .extend({
    photoUrl: photoUrlField.nullable(),
    themeId: z.enum(THEME_IDS, `themeId must be one of ${THEME_IDS.join(", ")}`),
    pushToken: storableText("pushToken").max(4096, "pushToken can be at most 4096 characters").nullable(),
    notificationToggles: notificationTogglesSchema,
  })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;
