import { entrySentence, type Told } from "@lullakin/contract";
import { i18n } from "../i18n";
import { clockLabel, shortDateLabel } from "../utils/time";

/** An entry's sentence in the device's time. It says no "today", since a push can be read a day later. */
export function sentenceOf(entry: Told): string {
  return entrySentence(entry, (start) =>
    i18n.t("time.dayAndClock", { day: shortDateLabel(start, "short"), clock: clockLabel(start) }),
  );
}
