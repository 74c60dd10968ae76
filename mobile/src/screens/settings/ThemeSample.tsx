import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { Column, Row } from "../../components/Layout";
import { ThemeWash } from "../../components/ThemeWash";
import { corner, space } from "../../theme/scales";
import type { Look } from "../../theme/themes";

function Stroke({ color, width, height = 6 }: { color: string; width: DimensionValue; height?: number }): ReactNode {
  return <View style={{ width, height, borderRadius: corner.pill, backgroundColor: color }} />;
}

/** Home in miniature, drawn in a look that need not be the one on show. */
export function ThemeSample({ look, cards }: { look: Look; cards: number }): ReactNode {
  const { colors, gradient } = look;
  return (
    <Column aria-hidden gap="sm" style={[styles.page, { backgroundColor: colors.page, borderColor: colors.hairline }]}>
      <ThemeWash look={look} />
      <Stroke color={colors.soft} width="35%" />
      <Stroke color={colors.text} width="65%" height={10} />
      {Array.from({ length: cards }, (_, index) => (
        <Row key={index} gap="sm" style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
          <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.tile} />
          <Column grow gap="xs">
            <Stroke color={colors.text} width="60%" />
            <Stroke color={colors.hairline} width="90%" />
          </Column>
        </Row>
      ))}
      <View style={styles.action}>
        <Stroke color={colors.brand} width={48} height={20} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.sm, paddingTop: space.md, borderRadius: corner.md, borderWidth: 1, overflow: "hidden" },
  card: { padding: space.sm, borderRadius: corner.sm, borderWidth: 1 },
  tile: { width: 24, height: 24, borderRadius: corner.sm },
  action: { alignItems: "flex-end" },
});
