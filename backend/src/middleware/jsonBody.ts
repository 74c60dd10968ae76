import { MAX_BODY_BYTES } from "@lullakin/contract";
import { json, type RequestHandler } from "express";

/** Reads every body but an upload as JSON, so that a forgotten header cannot make a change vanish. */
export const readJson: RequestHandler = json({
  limit: MAX_BODY_BYTES,
  type: (req) => !req.headers["content-type"]?.startsWith("multipart/"),
});
