import { approvalSchema, declineSchema, roleChangeSchema } from "@lullakin/contract";
import { dropMembership } from "../services/members/departure";
import { listMembers } from "../services/members/directory";
import { dismissEnding, listMyGroups, listMyRemovals } from "../services/members/myGroups";
import { approveRequest, declineRequest, liftBlock } from "../services/members/requests";
import { changeRole } from "../services/members/roles";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function myGroups({ context, caller, res }: Call): Promise<void> {
  res.json({ groups: await listMyGroups(context, caller.user.id) });
}

export async function myRemovals({ context, caller, res }: Call): Promise<void> {
  res.json({ removals: await listMyRemovals(context, caller.user.id) });
}

export async function list({ context, caller, req, res }: Call): Promise<void> {
  res.json({ members: await listMembers(context, caller, pathId(req)) });
}

export async function approve({ context, caller, req, res }: Call): Promise<void> {
  const approval = readInput(approvalSchema, req.body);
  res.json({ membership: await approveRequest(context, caller.user.id, pathId(req), approval) });
}

export async function decline({ context, caller, req, res }: Call): Promise<void> {
  const answer = readInput(declineSchema, req.body);
  res.json({ membership: await declineRequest(context, caller.user.id, pathId(req), answer) });
}

export async function unblock({ context, caller, req, res }: Call): Promise<void> {
  res.json({ membership: await liftBlock(context, caller.user.id, pathId(req)) });
}

export async function change({ context, caller, req, res }: Call): Promise<void> {
  const roleChange = readInput(roleChangeSchema, req.body);
  res.json({ membership: await changeRole(context, caller.user.id, pathId(req), roleChange) });
}

export async function drop({ context, caller, req, res }: Call): Promise<void> {
  res.json({ membership: await dropMembership(context, caller.user.id, pathId(req)) });
}

export async function dismiss({ context, caller, req, res }: Call): Promise<void> {
  res.json({ membership: await dismissEnding(context, caller.user.id, pathId(req)) });
}
