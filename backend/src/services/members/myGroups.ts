import type { Membership, MyGroup, Removal } from "@lullakin/contract";
import { and, eq, not, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { groups } from "../../models/groups";
import { memberships } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { signalPeople } from "../broadcast";
import { settleNotifications } from "../inbox/notify";
import { lockOwnMembership, presentMembership } from "./records";

const isMine = eq(memberships.userId, sql.placeholder("userId"));

const selectMyGroups = prepared((db) =>
  db
    .select({ id: groups.id, name: groups.name, membership: memberships })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(
      and(
        isMine,
        not(memberships.dismissed),
        sql`(${memberships.status} <> 'removed' or ${memberships.endReason} = 'declined')`,
      ),
    )
    .orderBy(memberships.requestedAt, memberships.id),
);

const selectMyRemovals = prepared((db) =>
  db
    .select({ membershipId: memberships.id, groupName: groups.name })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(isMine, not(memberships.dismissed), eq(memberships.endReason, "removed")))
    .orderBy(memberships.requestedAt, memberships.id),
);

/** The groups that someone is in or waits for, and those whose "no" they have not dismissed. */
export async function listMyGroups({ db }: Context, userId: string): Promise<MyGroup[]> {
  const rows = await selectMyGroups(db).execute({ userId });
  return rows.map((row) => ({ ...row, membership: presentMembership(row.membership) }));
}

export function listMyRemovals({ db }: Context, userId: string): Promise<Removal[]> {
  return selectMyRemovals(db).execute({ userId });
}

/** Notes that the person has seen their decline or removal, so that neither the app nor a mail repeats it. */
export function dismissEnding(context: Context, userId: string, membershipId: string): Promise<Membership> {
  return transact(context, async (tx) => {
    const row = (await lockOwnMembership(tx, userId, membershipId))?.record;
    if (row?.status !== "removed") throw new Refusal("NOT_FOUND");
    await tx.db.update(memberships).set({ dismissed: true }).where(eq(memberships.id, row.id));
    const kind = row.endReason === "declined" ? "joinDeclined" : "removedFromGroup";
    await settleNotifications(tx, { groupId: row.groupId, kind, refId: row.id });
    signalPeople(tx, [userId], null, ["groups"]);
    return presentMembership(row);
  });
}
