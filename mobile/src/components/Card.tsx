import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Touchable, type PressHandler } from "./Touchable";

interface Props {
  children: ReactNode;
  /** Makes the whole card one control, so it must hold no other. */
  press?: { label: string; onPress: PressHandler };
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, press, style }: Props): ReactNode {
  const { colors } = useLook();
  const look = [styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style];
  return press ? (
    <Touchable {...press} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    borderWidth: 1,
    boxShadow: "0 1px 3px rgba(23, 21, 43, 0.05)",
  },
});
