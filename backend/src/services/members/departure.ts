import { isLastGuardian, type Membership } from "@lullakin/contract";
import type { Context } from "../../context";
import { transact, type Transaction } from "../../database/transaction";
import type { MembershipRow } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { guardiansIn, type Roster } from "../access";
import { reopenAssignmentsOf } from "../assignments/reopen";
import { signalGroup } from "../broadcast";
import { notify } from "../inbox/notify";
import { issueInviteCode } from "../joining/inviteCodes";
import { amendMembership, lockAsGuardian, lockOwnMembership } from "./records";
import { closeRequest } from "./requests";

/** Ends an active membership: a removal if a guardian is named, and otherwise the person's own choice. */
async function endMembership(
  tx: Transaction,
  roster: Roster,
  member: MembershipRow,
  removedBy: string | null,
): Promise<Membership> {
  const { id: refId, groupId, userId } = member;
  if (isLastGuardian(roster.members, userId)) throw new Refusal("LAST_GUARDIAN");
  const remaining = { groupId, members: roster.members.filter((other) => other.userId !== userId) };
  const ended = await amendMembership(tx, remaining, member, {
    status: "removed",
    ...(removedBy ? { endReason: "removed", needsApproval: true } : { endReason: "left" }),
  });
  await reopenAssignmentsOf(tx, remaining, userId);

  const kind = removedBy ? "memberRemoved" : "memberLeft";
  const otherGuardians = guardiansIn(remaining).filter((guardianId) => guardianId !== removedBy);
  await notify(tx, otherGuardians, { kind, groupId, refId, actorId: userId });
  if (removedBy) {
    await issueInviteCode(tx, groupId, removedBy);
    await notify(tx, [userId], { kind: "removedFromGroup", groupId, refId, actorId: null });
  }
  signalGroup(tx, remaining, ["group", "assignments"]);
  return ended;
}

/** Leaves a group, or withdraws a request to join it. The caller holds the group's exclusive lock. */
export function leaveGroup(tx: Transaction, roster: Roster, own: MembershipRow): Promise<Membership> {
  return own.status === "active"
    ? endMembership(tx, roster, own, null)
    : closeRequest(tx, roster, own, { status: "removed", endReason: "withdrawn" });
}

/** Leaves or withdraws if the membership is the caller's own, and otherwise removes its member. */
export function dropMembership(context: Context, callerId: string, membershipId: string): Promise<Membership> {
  return transact(context, async (tx) => {
    const own = await lockOwnMembership(tx, callerId, membershipId);
    if (own?.record.status === "removed") throw new Refusal("NOT_FOUND");
    if (own) return leaveGroup(tx, own.roster, own.record);

    const { record, access } = await lockAsGuardian(tx, callerId, membershipId);
    if (record.status !== "active") throw new Refusal("NOT_A_MEMBER");
    return endMembership(tx, access, record, callerId);
  });
}
