import type { RequestHandler } from "express";
import type { Context } from "../context";
import { Refusal } from "../utils/refusal";

export function reportHealth({ pool }: Context): RequestHandler {
  return async (_req, res) => {
    await pool.query("select 1").catch(() => {
      throw new Refusal("UNAVAILABLE");
    });
    res.set("Cache-Control", "no-store").json({ status: "ok" });
  };
}
