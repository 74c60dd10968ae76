import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsCompact } from "../hooks/useIsCompact";
import type { Palette, Tone } from "../theme/palettes";
import { corner } from "../theme/scales";
import { useLook } from "../theme/useLook";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Always decorative: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = "soft" }: IconProps): ReactNode {
  const { colors } = useLook();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface TileProps {
  name: IconName;
  tone?: Tone;
  /** The round picture that heads a whole screen. */
  large?: boolean;
}

/** Decorative, so it is omitted where large text or a narrow window needs the space. */
export function IconTile({ name, tone = "brand", large }: TileProps): ReactNode {
  const { colors } = useLook();
  const isCompact = useIsCompact();
  if (isCompact) return null;
  const side = large ? 96 : 44;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: large ? corner.pill : corner.md,
        backgroundColor: colors[`${tone}Tint`],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} size={side / 2} color={tone} />
    </View>
  );
}
