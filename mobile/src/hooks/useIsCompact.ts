import { useWindowDimensions } from "react-native";

const COMPACT_BREAKPOINT = 280;

/** True when the system font scale or the browser's zoom leaves no width for decoration beside text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_BREAKPOINT;
}
