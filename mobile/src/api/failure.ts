import type { ErrorCode, ErrorDetails, ErrorEnvelope } from "@lullakin/contract";
import { i18n } from "../i18n";

export class RequestFailure extends Error {
  readonly code: ErrorCode | undefined;
  readonly details: ErrorDetails;
  /** No answer came, or only a proxy's word that the server is down. */
  readonly unreachable: boolean;

  constructor(
    readonly status: number | undefined,
    refusal: ErrorEnvelope["error"] | undefined,
  ) {
    const unreachable = !status || [502, 503, 504].includes(status);
    super(refusal?.message ?? i18n.t(unreachable ? "failure.needsConnection" : "failure.unexpected"));
    this.code = refusal?.code;
    this.details = refusal?.details ?? {};
    this.unreachable = unreachable;
  }
}

export function refusedWith(fault: unknown, code: ErrorCode): fault is RequestFailure {
  return fault instanceof RequestFailure && fault.code === code;
}

export function wasUnreachable(fault: unknown): boolean {
  return fault instanceof RequestFailure && fault.unreachable;
}

/** A sentence for the person, whatever was thrown. */
export function explainFailure(fault: unknown): string {
  return fault instanceof RequestFailure ? fault.message : i18n.t("failure.unexpected");
}
