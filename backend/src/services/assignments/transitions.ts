import { spanOf, type Assignment, type AssignmentAction } from "@lullakin/contract";
import type { Context } from "../../context";
import { transact, type Transaction } from "../../database/transaction";
import { assignmentHolds } from "../../models/assignments";
import { lockAccount } from "../access";
import { signalGroup } from "../broadcast";
import { rewardSitting } from "../progress/rewards";
import { actingPosters, tellAbout } from "./audience";
import { callOff } from "./callOff";
import { loadAssignment } from "./reader";
import { reopen } from "./reopen";
import { lockAssignment, refuseOverlap, requireAction, type LockedAssignment } from "./rules";
import { planReminder } from "./timers";
import { closePendingChanges, rewrite } from "./writes";

/** Makes a change if the person has that action, tells the group's open apps, and answers with the result. */
export function carryOut(
  context: Context,
  userId: string,
  id: string,
  action: AssignmentAction,
  change: (tx: Transaction, locked: LockedAssignment) => Promise<void>,
): Promise<Assignment> {
  return transact(context, async (tx) => {
    const locked = await lockAssignment(tx, userId, id);
    requireAction(tx, locked, action);
    await change(tx, locked);
    signalGroup(tx, locked.access, ["assignments"]);
    return loadAssignment(tx, id);
  });
}

export function takeAssignment(context: Context, userId: string, id: string): Promise<Assignment> {
  return transact(context, async (tx) => {
    await lockAccount(tx, userId);
    const locked = await lockAssignment(tx, userId, id);
    const { assignment, access } = locked;
    const isRetry = assignment.status === "taken" && assignment.takenBy === userId;
    if (isRetry) return assignment;
    requireAction(tx, locked, "take");

    await refuseOverlap(rewrite(tx, [id], { status: "taken", takenBy: userId, reminded: false }), "OVERLAP");
    await tx.db.insert(assignmentHolds).values({ assignmentId: id, userId, takenAt: tx.now });
    await planReminder(tx, assignment, new Date(assignment.startAt));
    await tellAbout(tx, assignment, "assignmentTaken", actingPosters(access, assignment), userId);
    signalGroup(tx, access, ["assignments"]);
    return loadAssignment(tx, id);
  });
}

export function releaseAssignment(context: Context, userId: string, id: string): Promise<Assignment> {
  return carryOut(context, userId, id, "release", (tx, { assignment, access }) =>
    reopen(tx, access, userId, [{ ...assignment, ...spanOf(assignment) }]),
  );
}

export function cancelAssignment(context: Context, userId: string, id: string): Promise<Assignment> {
  return carryOut(context, userId, id, "cancel", (tx, { assignment, access }) => callOff(tx, access, [assignment]));
}

export function finishAssignment(context: Context, userId: string, id: string): Promise<Assignment> {
  return carryOut(context, userId, id, "done", async (tx, { assignment, access }) => {
    await rewrite(tx, [id], { status: "done" });
    await closePendingChanges(tx, [id]);
    if (assignment.takenBy) await rewardSitting(tx, access, assignment.takenBy);
  });
}
