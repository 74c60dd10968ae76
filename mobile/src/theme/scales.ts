import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The smallest side of anything that can be pressed. */
export const TARGET = 48;
/** The app's width in a wide browser or on a tablet. */
export const COLUMN_WIDTH = 560;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  section: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

/** Safari zooms the page when a field's text is smaller than this. */
export const CONTROL_FONT_SIZE = 16;
