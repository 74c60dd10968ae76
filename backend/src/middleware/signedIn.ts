import type { RequestHandler } from "express";
import type { Context } from "../context";
import type { Controller } from "../controllers/call";
import { spendAllowance } from "../services/allowance";
import { identifyCaller } from "../services/signIn/sessions";

export function signedIn(context: Context, controller: Controller): RequestHandler {
  return async (req, res) => {
    const caller = await identifyCaller(context, req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]);
    await spendAllowance(context, caller.user.id);
    await controller({ context, caller, req, res });
  };
}
