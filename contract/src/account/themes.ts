export const FREE_THEME_ID = "default";
export const PAID_THEME_IDS = ["sunset", "lagoon", "meadow"] as const;
export const THEME_IDS = [FREE_THEME_ID, ...PAID_THEME_IDS] as const;
export type ThemeId = (typeof THEME_IDS)[number];
