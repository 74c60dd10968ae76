import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Freeze } from "react-freeze";

/**
 * Goes around a FlashList. A browser gives a covered screen no size, so the list would measure its rows as empty,
 * lose its place and load page after page to fill itself.
 */
export function RestWhenCovered({ children }: { children: ReactNode }): ReactNode {
  // Not React's Activity: that ends the list's effects, after which it crashes if it loses a row.
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
