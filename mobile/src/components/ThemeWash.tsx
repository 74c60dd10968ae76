import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Look } from "../theme/themes";
import { useLook } from "../theme/useLook";

/** A paid theme's gradient, fading into the page. Draw it first, so that it lies under the content. */
export function ThemeWash({ look }: { look?: Look }): ReactNode {
  const current = useLook();
  const { wash, colors } = look ?? current;
  if (!wash) return null;
  return <LinearGradient aria-hidden colors={[...wash, colors.page]} locations={[0, 0.2, 0.55]} style={styles.wash} />;
}

const styles = StyleSheet.create({
  wash: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
