import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/**
 * A FlashList's scroll component that ignores scroll events while the list is hidden. react-native-web emits one last
 * event 100 ms after scrolling stops. On a covered screen its offset is 0, and the list would render the wrong rows.
 */
export function ListScrollView({ onScroll, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView {...rest} onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)} />
  );
}
