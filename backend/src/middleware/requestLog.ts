import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and never the address, which can hold an invite code. */
export function logRequests(logger: Logger): RequestHandler {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.on("finish", () => {
      const route = (req.route as { path: string } | undefined)?.path;
      logger.info({ method: req.method, route, status: res.statusCode, ms: Math.round(performance.now() - startedAt) });
    });
    next();
  };
}
