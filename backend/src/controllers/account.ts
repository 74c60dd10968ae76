import { userChangesSchema } from "@lullakin/contract";
import { eraseAccount } from "../services/account/deletion";
import { eraseGroup } from "../services/account/groupDeletion";
import { changeProfile, presentUser } from "../services/account/profile";
import { closeSession } from "../services/signIn/sessions";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export function show({ caller, res }: Call): void {
  res.json({ user: presentUser(caller.user) });
}

export async function change({ context, caller, req, res }: Call): Promise<void> {
  res.json({ user: await changeProfile(context, caller.user.id, readInput(userChangesSchema, req.body)) });
}

export async function remove({ context, caller, res }: Call): Promise<void> {
  await eraseAccount(context, caller.user);
  res.status(204).end();
}

export async function removeGroup({ context, caller, req, res }: Call): Promise<void> {
  await eraseGroup(context, caller.user.id, pathId(req));
  res.status(204).end();
}

export async function signOut({ context, caller, res }: Call): Promise<void> {
  await closeSession(context, caller);
  res.status(204).end();
}
