import type { Context } from "@lullakin/backend/src/context";
import { signedIn } from "@lullakin/backend/src/middleware/signedIn";
import { Router } from "express";

const LEDGER = "create table if not exists sandbox_purchases (user_id uuid primary key)";

/** Plays an app store: it keeps a ledger of its own, which outlives a reinstall and a restart of the dev server. */
export function sandboxStore(context: Context): Router {
  const { pool } = context;
  const ledgerReady = pool.query(LEDGER);
  const show = signedIn(context, async ({ caller, res }) => {
    await ledgerReady;
    const { rowCount } = await pool.query("select from sandbox_purchases where user_id = $1", [caller.user.id]);
    res.json({ isPro: rowCount === 1 });
  });
  const record = signedIn(context, async ({ caller, res }) => {
    await ledgerReady;
    await pool.query("insert into sandbox_purchases values ($1) on conflict do nothing", [caller.user.id]);
    res.status(201).json({ isPro: true });
  });
  return Router().get("/", show).post("/", record);
}
