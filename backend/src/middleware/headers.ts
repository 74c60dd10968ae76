import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Settings } from "../config/settings";

/** All that an answer needs if no browser draws it as a page. */
export const dataHeaders: RequestHandler = (_req, res, next) => {
  res.setHeader("Cache-Control", "no-store");
  res.setHeader("X-Content-Type-Options", "nosniff");
  res.setHeader("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'");
  next();
};

function sourceOf(address: string): string {
  const { origin, protocol } = new URL(address);
  return protocol.startsWith("http") ? origin : protocol;
}

export function pageHeaders({ publicUrl, redirectUris, sentryDsn }: Settings): RequestHandler {
  const crashReports = sentryDsn ? [sourceOf(sentryDsn)] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Browsers hold the redirect that follows a form to this list too.
        formAction: ["'self'", ...redirectUris.map(sourceOf)],
        imgSrc: ["'self'", "blob:", "data:"],
        // Older Safari does not count a WebSocket to the same host as 'self'.
        connectSrc: ["'self'", "blob:", "data:", publicUrl.replace(/^http/, "ws"), ...crashReports],
        // The QR scanner is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        upgradeInsecureRequests: publicUrl.startsWith("https:") ? [] : null,
      },
    },
  });
}
