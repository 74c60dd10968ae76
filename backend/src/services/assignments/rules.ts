import { obstacleTo, timeFault, type Assignment, type AssignmentAction, type Span } from "@lullakin/contract";
import { brokeConstraint } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import { assignments } from "../../models/assignments";
import { invalidField, Refusal } from "../../utils/refusal";
import { lockRecord, type WriteAccess } from "../access";
import { loadAssignment } from "./reader";

export interface LockedAssignment {
  assignment: Assignment;
  access: WriteAccess;
}

export async function lockAssignment(tx: Transaction, userId: string, id: string): Promise<LockedAssignment> {
  const { access } = await lockRecord(tx, userId, assignments, id);
  return { assignment: await loadAssignment(tx, id), access };
}

export function requireAction(
  tx: Transaction,
  { assignment, access }: LockedAssignment,
  action: AssignmentAction,
): void {
  const obstacle = obstacleTo(action, assignment, access, tx.now.getTime());
  if (obstacle) throw new Refusal(obstacle);
}

export function requireSoundTimes(tx: Transaction, span: Span, current?: Span): void {
  const fault = timeFault(span, tx.now.getTime(), current);
  if (fault) throw invalidField(fault.field, fault.message);
}

/** For a write that gives someone new hours. Lock their account first, or two such writes can deadlock. */
export async function refuseOverlap(write: Promise<void>, code: "OVERLAP" | "CHANGE_OVERLAPS"): Promise<void> {
  await write.catch((fault: unknown) => {
    throw brokeConstraint(fault, "assignments_no_overlap") ? new Refusal(code) : fault;
  });
}
