import { REFUSALS, type ErrorCode, type ErrorDetails, type ErrorEnvelope } from "@lullakin/contract";
import type { z } from "zod";

/** A deliberate "no" that the caller may read. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
    message: string = REFUSALS[code][1],
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }

  toEnvelope(): ErrorEnvelope {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal("INVALID_INPUT", { fields: { [field]: message } }, message);
}

/** Reads outside input, or refuses it with the first fault as the message and every field's fault as details. */
export function readInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const { issues } = result.error;
  const fields = Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join(".") || "body", message]),
  );
  throw new Refusal("INVALID_INPUT", { fields }, issues[0]?.message);
}
