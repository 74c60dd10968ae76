import { getCalendars, getLocales } from "expo-localization";
import { subscribeToForeground } from "./foreground";

interface TimeFormatSettings {
  languageTag: string;
  /** Null if the platform does not report it. */
  uses24hourClock: boolean | null;
}

let cachedSettings: TimeFormatSettings | undefined;

// The user changes these in the system settings, while the app is in the background.
subscribeToForeground(() => {
  cachedSettings = undefined;
});

/** Cached, because each read is a synchronous native call and a list row formats several times. */
export function getTimeFormatSettings(): TimeFormatSettings {
  cachedSettings ??= { languageTag: getLocales()[0].languageTag, uses24hourClock: getCalendars()[0].uses24hourClock };
  return cachedSettings;
}
