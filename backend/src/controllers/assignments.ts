import { assignmentEditsSchema, changeAnswerSchema, newAssignmentSchema, proposalSchema } from "@lullakin/contract";
import { proposeChange, settleChange } from "../services/assignments/changeRequests";
import { listAssignments, listHeld, listQuerySchema, showAssignment } from "../services/assignments/lists";
import { editAssignment, postAssignment } from "../services/assignments/posting";
import {
  cancelAssignment,
  finishAssignment,
  releaseAssignment,
  takeAssignment,
} from "../services/assignments/transitions";
import { pageQuerySchema } from "../utils/paging";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function list({ context, caller, req, res }: Call): Promise<void> {
  res.json(await listAssignments(context, caller, pathId(req), readInput(listQuerySchema, req.query)));
}

export async function held({ context, caller, req, res }: Call): Promise<void> {
  res.json(await listHeld(context, caller, readInput(pageQuerySchema, req.query)));
}

export async function post({ context, caller, req, res }: Call): Promise<void> {
  const assignment = await postAssignment(context, caller, pathId(req), readInput(newAssignmentSchema, req.body));
  res.status(201).json({ assignment });
}

export async function show({ context, caller, req, res }: Call): Promise<void> {
  res.json({ assignment: await showAssignment(context, caller, pathId(req)) });
}

export async function edit({ context, caller, req, res }: Call): Promise<void> {
  const edits = readInput(assignmentEditsSchema, req.body);
  res.json({ assignment: await editAssignment(context, caller.user.id, pathId(req), edits) });
}

export async function take({ context, caller, req, res }: Call): Promise<void> {
  res.json({ assignment: await takeAssignment(context, caller.user.id, pathId(req)) });
}

export async function release({ context, caller, req, res }: Call): Promise<void> {
  res.json({ assignment: await releaseAssignment(context, caller.user.id, pathId(req)) });
}

export async function finish({ context, caller, req, res }: Call): Promise<void> {
  res.json({ assignment: await finishAssignment(context, caller.user.id, pathId(req)) });
}

export async function cancel({ context, caller, req, res }: Call): Promise<void> {
  res.json({ assignment: await cancelAssignment(context, caller.user.id, pathId(req)) });
}

export async function propose({ context, caller, req, res }: Call): Promise<void> {
  const changeRequest = await proposeChange(context, caller.user.id, pathId(req), readInput(proposalSchema, req.body));
  res.status(201).json({ changeRequest });
}

export async function settle({ context, caller, req, res }: Call): Promise<void> {
  const { status } = readInput(changeAnswerSchema, req.body);
  res.json({ changeRequest: await settleChange(context, caller, pathId(req), status) });
}
