import type { ThemeId } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Touchable, type PressHandler } from "../../components/Touchable";
import { Words } from "../../components/Words";
import { useIsCompact } from "../../hooks/useIsCompact";
import { corner, space } from "../../theme/scales";
import { THEMES } from "../../theme/themes";
import { useLook } from "../../theme/useLook";
import { ThemeSample } from "./ThemeSample";

interface Props {
  themeId: ThemeId;
  chosen: boolean;
  locked: boolean;
  onPress: PressHandler;
}

export function ThemeChoice({ themeId, chosen, locked, onPress }: Props): ReactNode {
  const { t } = useTranslation("settings");
  const { colors, isDark } = useLook();
  const flexBasis = useIsCompact() ? "100%" : "40%";
  const name = t(`themes.names.${themeId}`);
  const mark = chosen ? "checkmark-circle" : "ellipse-outline";
  return (
    <Touchable
      role="radio"
      label={locked ? t("themes.locked", { name }) : name}
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.choice,
        { flexBasis, backgroundColor: colors.card, borderColor: chosen ? colors.brand : colors.hairline },
      ]}
    >
      <ThemeSample look={THEMES[themeId][isDark ? "dark" : "light"]} cards={2} />
      <Row wrap gap="xs" style={styles.caption}>
        <Words size="strong">{name}</Words>
        <Icon name={locked ? "lock-closed-outline" : mark} color={chosen ? "brand" : "soft"} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, gap: space.xs, padding: space.sm, borderRadius: corner.lg, borderWidth: 2 },
  caption: { justifyContent: "space-between", padding: space.xs },
});
