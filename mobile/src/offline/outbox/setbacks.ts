import { MINUTE_MS, SECOND_MS } from "@lullakin/contract";
import { RequestFailure, explainFailure, refusedWith } from "../../api/failure";
import { i18n } from "../../i18n";

/** Why trying again cannot help; null if it can. A 401 is about the session, so the item waits for the next one. */
export function refusalIn(fault: unknown): string | null {
  if (fault instanceof RequestFailure) {
    const { status } = fault;
    if (!status || status >= 500 || [401, 408, 429].includes(status)) return null;
  }
  return refusedWith(fault, "NOT_FOUND") ? i18n.t("offline:noLongerThere") : explainFailure(fault);
}

/** Doubles from a second to a minute, spread a little so that phones do not all return at once. */
export function backOffMs(missesInARow: number, fault: unknown): number {
  const askedFor = fault instanceof RequestFailure ? (fault.details.retryAfterSeconds ?? 0) * SECOND_MS : 0;
  return Math.max(askedFor, Math.min(MINUTE_MS, SECOND_MS * 2 ** (missesInARow - 1))) * (1 + Math.random() / 4);
}
