import { entrySentence, type Told } from "@lullakin/contract";
import { i18n } from "../i18n";
import { clockLabel, shortDateLabel } from "../utils/time";

function unbroken(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}

/** An entry's sentence in the device's time. It says no "today", since a push can be read a day later. */
export function sentenceOf(entry: Told): string {
  return entrySentence(entry, (start) =>
    i18n.t("time.dayAndClock", { day: unbroken(shortDateLabel(start, "short")), clock: unbroken(clockLabel(start)) }),
  );
}
