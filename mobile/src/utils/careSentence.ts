import type { CareType, DiaperKind } from "@lullakin/contract";
import { i18n } from "../i18n";

/** "Leo had a wet diaper". */
export function careSentence(entry: { childName: string; type: CareType; diaperKind?: DiaperKind | null }): string {
  return i18n.t(`care:events.${entry.diaperKind ?? entry.type}`, { name: entry.childName });
}
