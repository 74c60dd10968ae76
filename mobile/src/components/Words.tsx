import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { Palette } from "../theme/palettes";
import { typeScale } from "../theme/scales";
import { useLook } from "../theme/useLook";

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  color?: keyof Palette;
  centered?: boolean;
}

/** All text in the app. It shrinks and wraps in a row instead of pushing its neighbours out. */
export function Words({ size = "body", color = "text", centered, style, ...rest }: Props): ReactNode {
  const { colors } = useLook();
  return (
    <Text
      style={[
        typeScale[size],
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: "100%" },
        centered && { textAlign: "center" },
        style,
      ]}
      {...rest}
    />
  );
}
