import { childChangesSchema, newChildSchema } from "@lullakin/contract";
import { addChild, editChild, listChildren, removeChild } from "../services/children/children";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function list({ context, caller, req, res }: Call): Promise<void> {
  res.json({ children: await listChildren(context, caller, pathId(req)) });
}

export async function add({ context, caller, req, res }: Call): Promise<void> {
  const child = await addChild(context, caller.user.id, pathId(req), readInput(newChildSchema, req.body));
  res.status(201).json({ child });
}

export async function edit({ context, caller, req, res }: Call): Promise<void> {
  res.json({ child: await editChild(context, caller.user.id, pathId(req), readInput(childChangesSchema, req.body)) });
}

export async function remove({ context, caller, req, res }: Call): Promise<void> {
  await removeChild(context, caller.user.id, pathId(req));
  res.status(204).end();
}
