import type { JoinRequest, Membership, Role } from "@lullakin/contract";
import type { Transaction } from "../../database/transaction";
import type { GroupRow } from "../../models/groups";
import { memberships, type MembershipRow } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { guardiansIn, type Roster } from "../access";
import { signalGroup, signalPeople } from "../broadcast";
import { notify } from "../inbox/notify";
import { presentMembership } from "./myGroups";

/** Someone who has shown a working code, with their earlier membership of that group, if any. */
export interface Applicant {
  userId: string;
  group: GroupRow;
  earlier: MembershipRow | undefined;
}

export function needsApproval({ group, earlier }: Applicant, role: Role): boolean {
  return group.requireApproval || role === "guardian" || earlier?.needsApproval === true;
}

/** Lets an applicant in or files their request. The caller holds the group's exclusive lock. */
export async function admitApplicant(
  tx: Transaction,
  roster: Roster,
  applicant: Applicant,
  { role, note }: Omit<JoinRequest, "code">,
): Promise<Membership> {
  const { groupId } = roster;
  const { userId } = applicant;
  const waits = needsApproval(applicant, role);
  const [row] = await tx.db
    .insert(memberships)
    .values({
      groupId,
      userId,
      role,
      note,
      status: waits ? "pending" : "active",
      requestedAt: tx.now,
      joinedAt: waits ? null : tx.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new Refusal("ALREADY_MEMBER", { groupId });
  await notify(tx, guardiansIn(roster), {
    kind: waits ? "joinRequested" : "memberJoined",
    groupId,
    refId: row.id,
    actorId: userId,
  });
  signalGroup(tx, roster, ["members"]);
  signalPeople(tx, [userId], null, ["groups"]);
  return presentMembership(row);
}
