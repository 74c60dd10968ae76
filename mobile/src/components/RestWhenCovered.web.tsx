import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactNode } from "react";

/**
 * Goes around a FlashList. A browser gives a covered screen no size, so the list would measure its rows as empty,
 * lose its place and load page after page to fill itself.
 */
export function RestWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
