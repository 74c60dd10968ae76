import type { Membership, MyGroup } from "@lullakin/contract";
import { and, eq, ne } from "drizzle-orm";
import type { Context } from "../../context";
import { groups } from "../../models/groups";
import { memberships, type MembershipRow } from "../../models/memberships";

export function presentMembership(row: MembershipRow): Membership {
  const { id, groupId, userId, role, status, endReason, points } = row;
  const times = { requestedAt: row.requestedAt.toISOString(), joinedAt: row.joinedAt?.toISOString() ?? null };
  return { id, groupId, userId, role, status, endReason, points, ...times };
}

export async function listMyGroups({ db }: Context, userId: string): Promise<MyGroup[]> {
  const rows = await db
    .select({ id: groups.id, name: groups.name, membership: memberships })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), ne(memberships.status, "removed")))
    .orderBy(memberships.requestedAt);
  return rows.map((row) => ({ ...row, membership: presentMembership(row.membership) }));
}
