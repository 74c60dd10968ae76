import { Appearance } from "react-native";
import { create } from "zustand";
import { useTier } from "../stores/tier";
import { THEMES, type Look } from "./themes";

// One shared value. If each component reads the color scheme itself, some miss a change in react-native-web.
const useIsDark = create<boolean>(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark"));

export function useLook(): Look {
  const themeId = useTier((tier) => tier.themeId);
  return THEMES[themeId][useIsDark() ? "dark" : "light"];
}
