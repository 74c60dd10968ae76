import {
  movedTo,
  spanOf,
  type Assignment,
  type ChangeAnswer,
  type ChangeRequest,
  type Proposal,
} from "@lullakin/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../database/statements";
import { transact, type Transaction } from "../../database/transaction";
import { changeRequests } from "../../models/changeRequests";
import { Refusal } from "../../utils/refusal";
import { lockAccount, readRecord } from "../access";
import { signalGroup } from "../broadcast";
import { settleNotifications } from "../inbox/notify";
import type { Caller } from "../signIn/sessions";
import { actingPosters, tellAbout } from "./audience";
import { lockAssignment, refuseOverlap, requireAction, requireSoundTimes } from "./rules";
import { planExpiry, planReminder } from "./timers";
import { changeRequestFields } from "./wireFields";
import { rewrite } from "./writes";

export function proposeChange(
  context: Context,
  userId: string,
  assignmentId: string,
  proposal: Proposal,
): Promise<ChangeRequest> {
  return transact(context, async (tx) => {
    const locked = await lockAssignment(tx, userId, assignmentId);
    requireAction(tx, locked, "proposeChange");
    const { assignment, access } = locked;

    const current = spanOf(assignment);
    const startAt = proposal.newStartAt ?? current.startAt;
    const endAt = proposal.newEndAt ?? movedTo(current, startAt).endAt;
    requireSoundTimes(tx, { startAt, endAt }, current);
    const differences = {
      newStartAt: startAt.getTime() === current.startAt.getTime() ? null : startAt,
      newEndAt: endAt.getTime() === current.endAt.getTime() ? null : endAt,
      newNote: proposal.newNote === assignment.note ? null : (proposal.newNote ?? null),
    };
    if (Object.values(differences).every((value) => value === null)) throw new Refusal("NOTHING_CHANGED");

    const { groupId } = access;
    const request = onlyRow(
      await tx.db
        .insert(changeRequests)
        .values({ ...differences, groupId, assignmentId, requestedBy: userId, status: "pending", createdAt: tx.now })
        .returning(changeRequestFields),
    );
    await tellAbout(tx, assignment, "changeRequested", actingPosters(access, assignment), userId);
    signalGroup(tx, access, ["assignments"]);
    return request;
  });
}

async function lockSitter(tx: Transaction, sitterId: string): Promise<void> {
  await lockAccount(tx, sitterId).catch((fault: unknown) => {
    // It is the sitter's account that is gone; a 401 would sign the guardian out.
    throw fault instanceof Refusal ? new Refusal("CHANGE_CLOSED") : fault;
  });
}

async function applyChange(tx: Transaction, assignment: Assignment, change: ChangeRequest): Promise<void> {
  const { newStartAt, newEndAt, newNote } = change;
  const span = spanOf({ startAt: newStartAt ?? assignment.startAt, endAt: newEndAt ?? assignment.endAt });
  requireSoundTimes(tx, span, spanOf(assignment));
  const values = { ...span, note: newNote ?? undefined, reminded: newStartAt ? false : undefined };
  await refuseOverlap(rewrite(tx, [assignment.id], values), "CHANGE_OVERLAPS");
  if (!newStartAt) return;
  await planReminder(tx, assignment, span.startAt);
  await planExpiry(tx, assignment, span.startAt);
}

export async function settleChange(
  context: Context,
  caller: Caller,
  id: string,
  status: ChangeAnswer,
): Promise<ChangeRequest> {
  const userId = caller.user.id;
  const { assignmentId, requestedBy } = (await readRecord(context, caller, changeRequests, id)).record;
  return transact(context, async (tx) => {
    if (status === "accepted") await lockSitter(tx, requestedBy);
    // The assignment's lock covers its requests too.
    const locked = await lockAssignment(tx, userId, assignmentId);
    requireAction(tx, locked, status === "withdrawn" ? "withdrawChange" : "answerChange");
    const { assignment, access } = locked;
    if (assignment.pendingChange?.id !== id) throw new Refusal("CHANGE_CLOSED");

    if (status === "accepted") await applyChange(tx, assignment, assignment.pendingChange);
    await settleNotifications(tx, { kind: "changeRequested", groupId: access.groupId, refId: assignmentId });
    if (status !== "withdrawn") {
      const kind = status === "accepted" ? "changeAccepted" : "changeRejected";
      await tellAbout(tx, assignment, kind, [requestedBy, userId], userId);
    }
    signalGroup(tx, access, ["assignments"]);
    return onlyRow(
      await tx.db
        .update(changeRequests)
        .set({ status })
        .where(eq(changeRequests.id, id))
        .returning(changeRequestFields),
    );
  });
}
