import { groupChangesSchema, joinPreviewSchema, joinRequestSchema, newGroupSchema } from "@lullakin/contract";
import { changeGroup, createGroup, replaceInviteCode, showGroup } from "../services/joining/groups";
import { joinWithCode, previewJoin } from "../services/joining/join";
import { networkOf } from "../utils/network";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function create({ context, caller, req, res }: Call): Promise<void> {
  res.status(201).json(await createGroup(context, caller.user.id, readInput(newGroupSchema, req.body)));
}

export async function show({ context, caller, req, res }: Call): Promise<void> {
  res.json({ group: await showGroup(context, caller, pathId(req)) });
}

export async function change({ context, caller, req, res }: Call): Promise<void> {
  res.json({ group: await changeGroup(context, caller.user.id, pathId(req), readInput(groupChangesSchema, req.body)) });
}

export async function replaceCode({ context, caller, req, res }: Call): Promise<void> {
  res.json({ group: await replaceInviteCode(context, caller.user.id, pathId(req)) });
}

export async function preview({ context, caller, req, res }: Call): Promise<void> {
  const joiner = { userId: caller.user.id, network: networkOf(req) };
  res.json({ preview: await previewJoin(context, joiner, readInput(joinPreviewSchema, req.body).code) });
}

export async function join({ context, caller, req, res }: Call): Promise<void> {
  const joiner = { userId: caller.user.id, network: networkOf(req) };
  res.status(201).json({ membership: await joinWithCode(context, joiner, readInput(joinRequestSchema, req.body)) });
}
