import type { Membership } from "@lullakin/contract";
import { and, eq, sql } from "drizzle-orm";
import { onlyRow, prepared } from "../../database/statements";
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

const MUTABLE_COLUMNS = {
  role: sql`${sql.placeholder("role")}`,
  status: sql`${sql.placeholder("status")}`,
  endReason: sql`${sql.placeholder("endReason")}`,
  needsApproval: sql`${sql.placeholder("needsApproval")}`,
  blocked: sql`${sql.placeholder("blocked")}`,
  note: sql`${sql.placeholder("note")}`,
  approvedBy: sql`${sql.placeholder("approvedBy")}`,
  joinedAt: sql`${sql.placeholder("joinedAt")}`,
};

export type MembershipChanges = Partial<Pick<MembershipRow, keyof typeof MUTABLE_COLUMNS>>;

const updateMembership = prepared((db) =>
  db
    .update(memberships)
    .set(MUTABLE_COLUMNS)
    .where(eq(memberships.id, sql.placeholder("id")))
    .returning(),
);

/** Saves `changes` and signals the group and the member. `current` must be read under the group's exclusive lock. */
export async function amendMembership(
  tx: Transaction,
  roster: Roster,
  current: MembershipRow,
  changes: MembershipChanges,
): Promise<Membership> {
  const row = onlyRow(await updateMembership(tx.db).execute({ ...current, ...changes }));
  signalMembership(tx, roster, current.userId);
  return presentMembership(row);
}
