import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { space } from "../theme/scales";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ gap = "md", wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: "row", alignItems: "center" }, wrap && { flexWrap: "wrap" }, style]}
      {...rest}
    />
  );
}
