import compression from "compression";
import { Router, static as serveFolder } from "express";
import type { Context } from "../context";
import { pageHeaders } from "../middleware/headers";

const HASHED_FILE = /^\/(_expo\/static|assets)\//;

/** Serves the web export. Any other address is one of the app's screens, so it gets the app. */
export function webRouter({ settings }: Context): Router {
  const root = settings.webFolder;
  if (!root) return Router();
  return Router()
    .use(pageHeaders(settings), compression())
    .get(HASHED_FILE, serveFolder(root, { immutable: true, maxAge: "1y", fallthrough: false }))
    .use(serveFolder(root, { index: false }))
    .get(/^/, (_req, res) => res.sendFile("index.html", { root }));
}
