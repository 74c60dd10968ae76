import { TROPHIES, levelOf, type Progress, type TrophyCode } from "@lullakin/contract";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { memberships } from "../../models/memberships";
import { tallies, userTrophies } from "../../models/progress";
import { lockGroup, readGroup } from "../access";
import { signalPeople } from "../broadcast";
import type { Caller } from "../signIn/sessions";

const selectStanding = prepared((db) =>
  db
    .select({
      points: memberships.points,
      counts: { assignmentsDone: tallies.assignmentsDone, logsAdded: tallies.logsAdded, postsMade: tallies.postsMade },
      trophy: { code: userTrophies.code, earnedAt: userTrophies.earnedAt, seenAt: userTrophies.seenAt },
    })
    .from(memberships)
    .leftJoin(tallies, and(eq(tallies.groupId, memberships.groupId), eq(tallies.userId, memberships.userId)))
    .leftJoin(
      userTrophies,
      and(eq(userTrophies.groupId, memberships.groupId), eq(userTrophies.userId, memberships.userId)),
    )
    .where(and(eq(memberships.groupId, sql.placeholder("groupId")), eq(memberships.userId, sql.placeholder("userId")))),
);

export async function showProgress({ db }: Context, caller: Caller, groupId: string): Promise<Progress> {
  const { userId } = readGroup(caller, groupId);
  const rows = await selectStanding(db).execute({ groupId, userId });
  const points = rows[0]?.points ?? 0;
  return {
    points,
    level: levelOf(points),
    counts: rows[0]?.counts ?? { assignmentsDone: 0, logsAdded: 0, postsMade: 0 },
    trophies: TROPHIES.map((trophy) => {
      const earned = rows.find((row) => row.trophy?.code === trophy.code)?.trophy;
      return { ...trophy, earnedAt: earned?.earnedAt.toISOString() ?? null, isNew: earned?.seenAt === null };
    }),
  };
}

export function markTrophySeen(context: Context, userId: string, groupId: string, code: TrophyCode): Promise<void> {
  return transact(context, async (tx) => {
    await lockGroup(tx, userId, groupId);
    await tx.db
      .update(userTrophies)
      .set({ seenAt: tx.now })
      .where(
        and(
          eq(userTrophies.groupId, groupId),
          eq(userTrophies.userId, userId),
          eq(userTrophies.code, code),
          isNull(userTrophies.seenAt),
        ),
      );
    signalPeople(tx, [userId], groupId, ["progress"]);
  });
}
