import { and, eq, gt, lte } from "drizzle-orm";
import type { Transaction } from "../../database/transaction";
import { assignments, type AssignmentRow } from "../../models/assignments";
import { changeRequests } from "../../models/changeRequests";
import { guardiansIn, type Roster } from "../access";
import { signalGroup } from "../broadcast";
import { actingPosters, tellAbout } from "./audience";
import { planExpiry } from "./timers";
import { endHolds } from "./writes";

type Held = Pick<AssignmentRow, "id" | "groupId" | "postedBy" | "startAt" | "endAt">;

/** Opens locked assignments again. One that has started alerts every guardian and stays open until its end. */
export async function reopen(tx: Transaction, roster: Roster, takerId: string, held: Held[]): Promise<void> {
  const ids = held.map(({ id }) => id);
  await endHolds(tx, ids, { status: "open", takenBy: null, reopenedLate: lte(assignments.startAt, tx.now) });
  for (const assignment of held) {
    if (assignment.startAt <= tx.now) {
      await planExpiry(tx, assignment, assignment.endAt);
      await tellAbout(tx, assignment, "assignmentReleasedLate", guardiansIn(roster), takerId);
    } else {
      await planExpiry(tx, assignment, assignment.startAt);
      await tellAbout(tx, assignment, "assignmentReleased", actingPosters(roster, assignment), takerId);
    }
  }
}

/** For someone who is going: reopens what they hold in the group, unless it has ended. Needs the exclusive lock. */
export async function reopenAssignmentsOf(tx: Transaction, roster: Roster, userId: string): Promise<void> {
  const held = await tx.db
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.takenBy, userId),
        eq(assignments.status, "taken"),
        eq(assignments.groupId, roster.groupId),
        gt(assignments.endAt, tx.now),
      ),
    );
  if (held.length > 0) await reopen(tx, roster, userId, held);
  // A sitting that has ended stays theirs, but accepting a change to it could book them again.
  await tx.db
    .update(changeRequests)
    .set({ status: "closed" })
    .where(
      and(
        eq(changeRequests.groupId, roster.groupId),
        eq(changeRequests.status, "pending"),
        eq(changeRequests.requestedBy, userId),
      ),
    );
  signalGroup(tx, roster, ["assignments"]);
}
