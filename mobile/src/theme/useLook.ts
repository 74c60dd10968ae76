import { useColorScheme } from "react-native";
import { DUSK_GRADIENT, dayPalette, nightPalette, type Palette } from "./palettes";

export interface Look {
  colors: Palette;
  gradient: readonly [string, string];
  isDark: boolean;
}

export function useLook(): Look {
  const isDark = useColorScheme() === "dark";
  return { colors: isDark ? nightPalette : dayPalette, gradient: DUSK_GRADIENT, isDark };
}
