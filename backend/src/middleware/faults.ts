import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { Refusal } from "../utils/refusal";

// How Express and its body parser mark a fault as the client's.
const clientFault = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  message: z.string(),
});

/** Turns anything thrown into something that the caller may read, and logs what was not meant. */
export function asRefusal(fault: unknown, logger: Logger): Refusal {
  if (fault instanceof Refusal) return fault;
  const known = clientFault.safeParse(fault).data;
  if (known?.type === "entity.parse.failed") return new Refusal("MALFORMED_JSON");
  if (known?.status === 413) return new Refusal("BODY_TOO_LARGE");
  if (known?.status === 404) return new Refusal("NOT_FOUND");
  if (known) return new Refusal("INVALID_INPUT", undefined, known.message);
  logger.error({ fault }, "unexpected fault");
  return new Refusal("SERVER_FAULT");
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal("NOT_FOUND");
};

export function answerFaults(logger: Logger): ErrorRequestHandler {
  return (fault: unknown, _req, res, _next) => {
    const refusal = asRefusal(fault, logger);
    if (res.headersSent) return void res.destroy();
    const retryAfter = refusal.details?.retryAfterSeconds;
    if (retryAfter !== undefined) res.set("Retry-After", String(retryAfter));
    res.status(refusal.status).json(refusal.toEnvelope());
  };
}
