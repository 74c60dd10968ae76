import { newCareLogSchema } from "@lullakin/contract";
import { addCareLog, deleteCareLog, listCareLogs } from "../services/care/careLogs";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function list({ context, caller, req, res }: Call): Promise<void> {
  res.json({ careLogs: await listCareLogs(context, caller, pathId(req)) });
}

export async function create({ context, caller, req, res }: Call): Promise<void> {
  const careLog = await addCareLog(context, caller.user.id, pathId(req), readInput(newCareLogSchema, req.body));
  res.status(201).json({ careLog });
}

export async function remove({ context, caller, req, res }: Call): Promise<void> {
  await deleteCareLog(context, caller.user.id, pathId(req));
  res.status(204).end();
}
