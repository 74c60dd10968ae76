import { POINTS, TROPHIES, type TrophyMetric } from "@lullakin/contract";
import { and, eq, sql } from "drizzle-orm";
import { DateTime } from "luxon";
import { onlyRow, prepared } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import { groups } from "../../models/groups";
import { memberships } from "../../models/memberships";
import { tallies, userTrophies, type TallyRow } from "../../models/progress";
import type { Roster } from "../access";
import { signalPeople } from "../broadcast";

const earner = { groupId: sql.placeholder("groupId"), userId: sql.placeholder("userId") };

// The update changes nothing. It is there to lock a row that exists and to return it.
const upsertTally = prepared((db) =>
  db
    .insert(tallies)
    .values(earner)
    .onConflictDoUpdate({ target: [tallies.groupId, tallies.userId], set: { postDay: sql`${tallies.postDay}` } })
    .returning(),
);
const addPoints = prepared((db) =>
  db
    .update(memberships)
    .set({ points: sql`${memberships.points} + ${sql.placeholder("points")}` })
    .where(and(eq(memberships.groupId, earner.groupId), eq(memberships.userId, earner.userId))),
);
const selectTimeZone = prepared((db) =>
  db.select({ zone: groups.timeZone }).from(groups).where(eq(groups.id, earner.groupId)),
);

async function lockTally({ db }: Transaction, { groupId }: Roster, userId: string): Promise<TallyRow> {
  return onlyRow(await upsertTally(db).execute({ groupId, userId }));
}

async function saveTally({ db }: Transaction, { groupId, userId, ...counts }: TallyRow): Promise<void> {
  await db
    .update(tallies)
    .set(counts)
    .where(and(eq(tallies.groupId, groupId), eq(tallies.userId, userId)));
}

async function award(tx: Transaction, tally: TallyRow, metric: TrophyMetric, points: number): Promise<void> {
  const { groupId, userId } = tally;
  const count = tally[metric] + 1;
  await saveTally(tx, { ...tally, [metric]: count });
  if (points > 0) await addPoints(tx.db).execute({ groupId, userId, points });
  const reached = TROPHIES.find((trophy) => trophy.metric === metric && trophy.threshold === count);
  if (reached) await tx.db.insert(userTrophies).values({ groupId, userId, code: reached.code, earnedAt: tx.now });
  signalPeople(tx, [userId], groupId, ["progress", "groups"]);
}

export async function rewardSitting(tx: Transaction, roster: Roster, takerId: string): Promise<void> {
  await award(tx, await lockTally(tx, roster, takerId), "assignmentsDone", POINTS.sitting);
}

/** `countedBefore` is how many of the assignment's entries have been rewarded already, whoever wrote them. */
export async function rewardCareLog(
  tx: Transaction,
  roster: Roster,
  authorId: string,
  countedBefore: number,
): Promise<void> {
  const points = countedBefore * POINTS.careLog < POINTS.careLogCap ? POINTS.careLog : 0;
  await award(tx, await lockTally(tx, roster, authorId), "logsAdded", points);
}

export async function rewardPost(tx: Transaction, roster: Roster, authorId: string): Promise<void> {
  const tally = await lockTally(tx, roster, authorId);
  if (tally.postsToReplace > 0) return saveTally(tx, { ...tally, postsToReplace: tally.postsToReplace - 1 });

  const { zone } = onlyRow(await selectTimeZone(tx.db).execute({ groupId: roster.groupId }));
  const today = DateTime.fromJSDate(tx.now, { zone }).toFormat("yyyy-MM-dd");
  // The day only moves forward: a post that began before midnight can get the lock after one that began after it.
  const current = today > (tally.postDay ?? "") ? { ...tally, postDay: today, postDayPoints: 0 } : tally;
  const points = current.postDayPoints < POINTS.postCap ? POINTS.post : 0;
  await award(tx, { ...current, postDayPoints: current.postDayPoints + points }, "postsMade", points);
}

/** A deleted post keeps what it earned, and its author's next one takes its place. */
export async function forgetPost(tx: Transaction, roster: Roster, authorId: string): Promise<void> {
  const tally = await lockTally(tx, roster, authorId);
  await saveTally(tx, { ...tally, postsToReplace: tally.postsToReplace + 1 });
}
