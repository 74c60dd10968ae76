import type { Membership } from "@lullakin/contract";
import { and, eq } from "drizzle-orm";
import { onlyRow } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import { memberships, type MembershipRow } from "../../models/memberships";
import { lockRecord, lockRoster, type Roster, type WriteAccess } from "../access";
import { signalGroup, signalPeople } from "../broadcast";

export function presentMembership(row: MembershipRow): Membership {
  const { id, groupId, userId, role, status, endReason, points } = row;
  const times = { requestedAt: row.requestedAt.toISOString(), joinedAt: row.joinedAt?.toISOString() ?? null };
  return { id, groupId, userId, role, status, endReason, points, ...times };
}

/** Guardians' decisions take turns, and each is judged by the roles that the one before it left. */
export function lockAsGuardian(
  tx: Transaction,
  guardianId: string,
  membershipId: string,
): Promise<{ record: MembershipRow; access: WriteAccess }> {
  return lockRecord(tx, guardianId, memberships, membershipId, { guardiansOnly: true, exclusive: true });
}

/** A person reaches their own membership whatever its status. Null if the id is not theirs. */
export async function lockOwnMembership(
  tx: Transaction,
  userId: string,
  membershipId: string,
): Promise<{ record: MembershipRow; roster: Roster } | null> {
  const isOwn = and(eq(memberships.id, membershipId), eq(memberships.userId, userId));
  const [found] = await tx.db.select({ groupId: memberships.groupId }).from(memberships).where(isOwn);
  if (!found) return null;
  const roster = await lockRoster(tx, found.groupId, { exclusive: true });
  const [record] = await tx.db.select().from(memberships).where(isOwn);
  return record ? { record, roster } : null;
}

export function signalMembership(tx: Transaction, roster: Roster, userId: string): void {
  signalPeople(tx, [userId], null, ["groups"]);
  signalGroup(tx, roster, ["members"]);
}

/** Saves a change, and tells the open apps of the group and of the person. */
export async function amendMembership(
  tx: Transaction,
  roster: Roster,
  { id, userId }: MembershipRow,
  changes: Partial<MembershipRow>,
): Promise<Membership> {
  const row = onlyRow(await tx.db.update(memberships).set(changes).where(eq(memberships.id, id)).returning().execute());
  signalMembership(tx, roster, userId);
  return presentMembership(row);
}
