import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { useTier } from "../stores/tier";
import { THEMES, type Look } from "./themes";

function subscribeToColorScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getColorScheme(): "light" | "dark" {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

export function useLook(): Look {
  const themeId = useTier((tier) => tier.themeId);
  // Not useColorScheme: in react-native-web it misses a change between render and subscription.
  const scheme = useSyncExternalStore(subscribeToColorScheme, getColorScheme);
  return THEMES[themeId][scheme];
}
