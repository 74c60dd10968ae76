import { seenTrophySchema } from "@lullakin/contract";
import { markTrophySeen, showProgress } from "../services/progress/standing";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function show({ context, caller, req, res }: Call): Promise<void> {
  res.json({ progress: await showProgress(context, caller, pathId(req)) });
}

export async function markSeen({ context, caller, req, res }: Call): Promise<void> {
  await markTrophySeen(context, caller.user.id, pathId(req), readInput(seenTrophySchema, req.body).code);
  res.status(204).end();
}
