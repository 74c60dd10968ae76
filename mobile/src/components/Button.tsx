import { Children, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Palette } from "../theme/palettes";
import { CONTROL_FONT_SIZE, corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Touchable, type PressHandler } from "./Touchable";
import { Words } from "./Words";

const KINDS = {
  primary: { fill: "brand", ink: "onBrand" },
  secondary: { fill: "well", ink: "text" },
  danger: { fill: "dangerTint", ink: "danger" },
  quiet: { fill: undefined, ink: "brand" },
} as const satisfies Record<string, { fill?: keyof Palette; ink: keyof Palette }>;

interface Props {
  label: string;
  /** Longer than the label, where several buttons share one: "Approve Ruth". */
  spokenLabel?: string;
  onPress: PressHandler;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  kind = "primary",
  icon,
  busy,
  disabled,
  style,
}: Props): ReactNode {
  const { colors } = useLook();
  const { fill, ink } = KINDS[kind];
  const paint = {
    backgroundColor: fill && colors[fill],
    borderColor: kind === "secondary" ? colors.hairline : "transparent",
  };
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, paint, style]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Words size="strong" color={ink} centered style={{ fontSize: CONTROL_FONT_SIZE }}>
        {label}
      </Words>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  color?: keyof Palette;
  disabled?: boolean;
}

export function IconButton({ icon, color = "text", ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable {...rest} style={styles.centered}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** Buttons side by side, which stack when the screen is narrow or the text large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="sm">
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
  },
  centered: { alignItems: "center" },
  share: { flexGrow: 1, minWidth: "30%", maxWidth: "100%" },
});
