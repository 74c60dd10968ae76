import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/palettes";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Words } from "./Words";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { colors } = useLook();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Words size="label" color={tone}>
        {label}
      </Words>
    </View>
  );
}

/** An unread count. The control that it sits on must say the count in its own label. */
export function CountDot({ count }: { count: number }): ReactNode {
  const { colors } = useLook();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: colors.brand }]}>
      <Words size="label" color="onBrand" centered maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", borderRadius: corner.lg, paddingHorizontal: space.md, paddingVertical: space.xs },
  dot: { minWidth: 20, borderRadius: corner.pill, paddingHorizontal: 5, paddingVertical: 1 },
});
