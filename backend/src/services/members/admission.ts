import { DAY_MS, type JoinRequest, type Membership, type Role } from "@lullakin/contract";
import { onlyRow } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import type { GroupRow } from "../../models/groups";
import { memberships, type MembershipRow } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { guardiansIn, type Roster } from "../access";
import { getRetryAfterSeconds, lockTally, type Limits } from "../attempts";
import { notify } from "../inbox/notify";
import { presentMembership, signalMembership } from "./records";

// Guardians hear of every arrival, by mail too, so this limit is what keeps one person from flooding them.
const ARRIVALS: Limits = [{ tries: 3, withinMs: DAY_MS }];

/** Someone who has shown a working code, with their earlier membership of that group, if any. */
export interface Applicant {
  userId: string;
  group: GroupRow;
  earlier: MembershipRow | undefined;
}

export function needsApproval({ group, earlier }: Applicant, role: Role): boolean {
  return group.requireApproval || role === "guardian" || earlier?.needsApproval === true;
}

async function countArrival(tx: Transaction, { userId, group }: Applicant): Promise<void> {
  const arrivals = await lockTally(tx, `arrival of ${userId} at ${group.id}`, ARRIVALS);
  if (arrivals.barredUntil) {
    throw new Refusal("ASKED_TOO_OFTEN", { retryAfterSeconds: getRetryAfterSeconds(arrivals.barredUntil, tx.now) });
  }
  await arrivals.add();
}

/** Lets an applicant in or files their request. The caller holds the group's exclusive lock. */
export async function admitApplicant(
  tx: Transaction,
  roster: Roster,
  applicant: Applicant,
  { role, note = null }: Omit<JoinRequest, "code">,
): Promise<Membership> {
  const { groupId } = roster;
  const { userId, earlier } = applicant;
  if (earlier?.status === "pending") return presentMembership(earlier);
  await countArrival(tx, applicant);

  const waits = needsApproval(applicant, role);
  const arrival = {
    role,
    status: waits ? "pending" : "active",
    note: waits ? note : null,
    requestedAt: tx.now,
    joinedAt: waits ? null : tx.now,
    cameByCode: true,
    approvedBy: null,
    endReason: null,
    dismissed: false,
  } satisfies Partial<MembershipRow>;
  // Someone who comes back keeps their one row, and with it their points.
  const row = onlyRow(
    await tx.db
      .insert(memberships)
      .values({ groupId, userId, ...arrival })
      .onConflictDoUpdate({ target: [memberships.groupId, memberships.userId], set: arrival })
      .returning(),
  );
  await notify(tx, guardiansIn(roster), {
    kind: waits ? "joinRequested" : "memberJoined",
    groupId,
    refId: row.id,
    actorId: userId,
  });
  signalMembership(tx, roster, userId);
  return presentMembership(row);
}
