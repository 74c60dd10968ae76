import type { Approval, Decline, Membership } from "@lullakin/contract";
import type { Context } from "../../context";
import { transact, type Transaction } from "../../database/transaction";
import type { MembershipRow } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import type { Roster } from "../access";
import { signalGroup } from "../broadcast";
import { notify, settleNotifications } from "../inbox/notify";
import { issueInviteCode } from "../joining/inviteCodes";
import { amendMembership, lockAsGuardian, type MembershipChanges } from "./records";

/** Gives a request its outcome, unless another came first. No guardian is mailed about it afterwards. */
export async function closeRequest(
  tx: Transaction,
  roster: Roster,
  request: MembershipRow,
  outcome: MembershipChanges,
): Promise<Membership> {
  if (request.endReason === "declined") throw new Refusal("ALREADY_DECLINED");
  if (request.endReason === "withdrawn") throw new Refusal("REQUEST_WITHDRAWN");
  if (request.status !== "pending") throw new Refusal(request.endReason ? "NOT_A_MEMBER" : "ALREADY_APPROVED");
  const [membership] = await Promise.all([
    amendMembership(tx, roster, request, { ...outcome, note: null }),
    settleNotifications(tx, { groupId: roster.groupId, kind: "joinRequested", refId: request.id }),
  ]);
  return membership;
}

export function approveRequest(
  context: Context,
  guardianId: string,
  membershipId: string,
  { role }: Approval,
): Promise<Membership> {
  return transact(context, async (tx) => {
    const { record, access } = await lockAsGuardian(tx, guardianId, membershipId);
    const { id: refId, groupId, userId } = record;
    const outcome: MembershipChanges = {
      status: "active",
      role: role ?? record.role,
      approvedBy: guardianId,
      joinedAt: tx.now,
    };
    const [approved] = await Promise.all([
      closeRequest(tx, access, record, outcome),
      notify(tx, [userId], { kind: "joinApproved", groupId, refId, actorId: guardianId }),
    ]);
    return approved;
  });
}

export function declineRequest(
  context: Context,
  guardianId: string,
  membershipId: string,
  { block }: Decline,
): Promise<Membership> {
  return transact(context, async (tx) => {
    const { record, access } = await lockAsGuardian(tx, guardianId, membershipId);
    const { id: refId, groupId, userId } = record;
    const declined = await closeRequest(tx, access, record, {
      status: "removed",
      endReason: "declined",
      needsApproval: true,
      blocked: block,
    });
    if (block) {
      // The block holds one account; a new code also keeps the person from asking with another.
      await issueInviteCode(tx, groupId, guardianId);
      signalGroup(tx, access, ["group"]);
    }
    // Someone who stays outside does not learn which guardian said no.
    await notify(tx, [userId], { kind: "joinDeclined", groupId, refId, actorId: null });
    return declined;
  });
}

/** The person may ask again, with a working code. They still need approval. */
export function liftBlock(context: Context, guardianId: string, membershipId: string): Promise<Membership> {
  return transact(context, async (tx) => {
    const { record, access } = await lockAsGuardian(tx, guardianId, membershipId);
    return amendMembership(tx, access, record, { blocked: false });
  });
}
