import type { AppConfig } from "@lullakin/contract";
import type { RequestHandler } from "express";
import type { Context } from "../context";

/** Needs no session, so that a crash before sign-in is reported too. */
export function showAppConfig({ settings }: Context): RequestHandler {
  const config: AppConfig = { sentryDsn: settings.sentryDsn ?? null };
  return (_req, res) => {
    res.json({ config });
  };
}
