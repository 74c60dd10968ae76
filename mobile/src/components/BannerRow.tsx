import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsCompact } from "../hooks/useIsCompact";
import type { Tone } from "../theme/palettes";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Icon, type IconName } from "./Icon";
import { Touchable, type PressHandler } from "./Touchable";
import { Words } from "./Words";

// The row does not scroll away, so its text is capped to leave room for the content and the keyboard.
const MAX_FONT_SCALE = 1.5;
const MAX_LINE_COUNT = 3;

export interface BannerAction {
  /** Appended to the row's accessibility label. */
  label: string;
  icon: IconName;
  onPress: PressHandler;
}

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action: BannerAction;
}

/** A compact, pressable status line under a screen's header. */
export function BannerRow({ tone, icon, title, detail, action }: Props): ReactNode {
  const { colors } = useLook();
  const isCompact = useIsCompact();
  return (
    <Touchable
      label={[title, detail, action.label].filter(Boolean).join(" ")}
      onPress={action.onPress}
      style={[styles.row, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {!isCompact && <Icon name={icon} color={tone} />}
      <Words
        size="caption"
        color={tone}
        numberOfLines={MAX_LINE_COUNT}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        <Words size="label" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Words>
        {detail ? ` ${detail}` : null}
      </Words>
      <Icon name={action.icon} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.md,
  },
  text: { flex: 1 },
});
