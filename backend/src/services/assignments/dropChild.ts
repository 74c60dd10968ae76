import { and, arrayContains, eq, gt, inArray, sql } from "drizzle-orm";
import type { Transaction } from "../../database/transaction";
import { assignments, type AssignmentRow } from "../../models/assignments";
import type { WriteAccess } from "../access";
import { signalGroup } from "../broadcast";
import { callOff } from "./callOff";
import { rewrite } from "./writes";

type UpcomingAssignment = Pick<AssignmentRow, "id" | "postedBy" | "takenBy"> & { childCount: number };

/** The open or taken assignments of a child that have not started. */
function findUpcomingAssignments(
  { db, now }: Transaction,
  groupId: string,
  childId: string,
): Promise<UpcomingAssignment[]> {
  const { id, postedBy, takenBy, childIds } = assignments;
  return db
    .select({ id, postedBy, takenBy, childCount: sql<number>`cardinality(${childIds})` })
    .from(assignments)
    .where(
      and(
        eq(assignments.groupId, groupId),
        gt(assignments.startAt, now),
        inArray(assignments.status, ["open", "taken"]),
        arrayContains(assignments.childIds, [childId]),
      ),
    );
}

/**
 * Takes a child off upcoming assignments. One that was only for that child is cancelled instead, and keeps the
 * child so that it stays readable. Needs the group's exclusive lock.
 */
export async function dropChildFromUpcoming(tx: Transaction, access: WriteAccess, childId: string): Promise<void> {
  const upcoming = await findUpcomingAssignments(tx, access.groupId, childId);
  if (upcoming.length === 0) return;
  const sharedIds = upcoming.filter(({ childCount }) => childCount > 1).map(({ id }) => id);
  const emptied = upcoming.filter(({ childCount }) => childCount === 1);
  await rewrite(tx, sharedIds, { childIds: sql`array_remove(${assignments.childIds}, ${childId})` });
  await callOff(tx, access, emptied);
  signalGroup(tx, access, ["assignments"]);
}
