import { useColorScheme } from "react-native";
import { useTier } from "../stores/tier";
import { THEMES, type Look } from "./themes";

export function useLook(): Look {
  const themeId = useTier((tier) => tier.themeId);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return THEMES[themeId][scheme];
}
