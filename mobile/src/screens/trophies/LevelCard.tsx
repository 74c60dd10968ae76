import { POINTS, type Progress } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { Words } from "../../components/Words";
import { space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";

export function LevelCard({ progress, groupName }: { progress: Progress; groupName: string }): ReactNode {
  const { t } = useTranslation("trophies");
  const { colors } = useLook();
  const { points, level } = progress;
  const inLevel = points % POINTS.perLevel;
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={t("level", { level })}
        aria-valuemin={0}
        aria-valuemax={POINTS.perLevel}
        aria-valuenow={inLevel}
        style={styles.ring}
      >
        <CircularProgress
          size={132}
          width={12}
          rotation={0}
          lineCap="round"
          fill={(100 * inLevel) / POINTS.perLevel}
          tintColor={colors.brand}
          backgroundColor={colors.brandTint}
        >
          {() => (
            <Column>
              <Words size="label" color="soft" centered maxFontSizeMultiplier={1.5}>
                {t("levelWord")}
              </Words>
              <Words size="title" centered maxFontSizeMultiplier={1.5}>
                {level}
              </Words>
            </Column>
          )}
        </CircularProgress>
      </View>
      <Column gap="xs">
        <Words size="heading" centered>
          {t("points", { count: points })}
        </Words>
        <Words color="soft" centered>
          {t("toNextLevel", { left: POINTS.perLevel - inLevel, level: level + 1, group: groupName })}
        </Words>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xl },
  ring: { alignSelf: "center" },
});
