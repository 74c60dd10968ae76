import { useRef, useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../../components/Icon";
import { Words } from "../../components/Words";
import { COLUMN_WIDTH, space } from "../../theme/scales";

export interface SwipeRowProps {
  label: string;
  enabled: boolean;
  onSwipe: () => void;
  /** A drag with a mouse ends in a click, which the content should ignore while `sliding`. */
  children: (sliding: boolean) => ReactNode;
}

export interface SwipeAreaProps {
  children: (SwipeRow: ComponentType<SwipeRowProps>) => ReactNode;
}

function SwipeRow({ label, enabled, onSwipe, children }: SwipeRowProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [sliding, setSliding] = useState(false);
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      // Leaves a drag to the right to the system's back gesture.
      dragOffsetFromLeftEdge={COLUMN_WIDTH}
      onSwipeableOpenStartDrag={() => setSliding(true)}
      onSwipeableWillOpen={onSwipe}
      onSwipeableOpen={() => row.current?.close()}
      onSwipeableClose={() => setSliding(false)}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="checkmark-done" size={24} color="brand" />
          <Words size="label" color="brand" maxFontSizeMultiplier={1.3}>
            {label}
          </Words>
        </View>
      )}
    >
      {children(sliding)}
    </Swipeable>
  );
}

/** Swipes work only under gesture-handler's root view, so the row is handed out from inside one. */
export function SwipeArea({ children }: SwipeAreaProps): ReactNode {
  return <GestureHandlerRootView>{children(SwipeRow)}</GestureHandlerRootView>;
}

const styles = StyleSheet.create({
  action: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.xl },
});
