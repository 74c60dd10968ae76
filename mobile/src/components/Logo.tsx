import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useLook } from "../theme/useLook";

export function Logo({ size }: { size: number }): ReactNode {
  const { gradient } = useLook();
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: size * 0.26 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M45 25a26 26 0 1 0 31 32 24 24 0 0 1-31-32z" fill="#FFE9A8" />
      </Svg>
    </LinearGradient>
  );
}
