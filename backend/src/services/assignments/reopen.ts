import { and, eq, gt, lte } from "drizzle-orm";
import type { Transaction } from "../../database/transaction";
import { assignments, type AssignmentRow } from "../../models/assignments";
import { changeRequests } from "../../models/changeRequests";
import { guardiansIn, type Roster } from "../access";
import { signalGroup } from "../broadcast";
import { actingPosters, tellAbout, notifyAboutAssignments } from "./audience";
import { planExpiry } from "./timers";
import { endHolds } from "./writes";

type Held = Pick<AssignmentRow, "id" | "groupId" | "postedBy" | "startAt" | "endAt">;

/** Opens one person's locked assignments again, given soonest first. A running one stays open until its end. */
export async function reopen(tx: Transaction, roster: Roster, takerId: string, held: Held[]): Promise<void> {
  const ids = held.map(({ id }) => id);
  await endHolds(tx, ids, { status: "open", takenBy: null, reopenedLate: lte(assignments.startAt, tx.now) });

  const running = held.find(({ startAt }) => startAt <= tx.now);
  if (running) {
    await planExpiry(tx, running, running.endAt);
    await tellAbout(tx, running, "assignmentReleasedLate", guardiansIn(roster), takerId);
  }

  const upcoming = held.filter((assignment) => assignment !== running);
  // Each still has its expiry job, but the soonest one's could run before this commits and find it taken.
  if (upcoming[0]) await planExpiry(tx, upcoming[0], upcoming[0].startAt);
  await notifyAboutAssignments(tx, upcoming, (each) => actingPosters(roster, each), {
    kind: "assignmentReleased",
    groupId: roster.groupId,
    actorId: takerId,
  });
}

/** For someone who is going: reopens what they hold in the group, unless it has ended. Needs the exclusive lock. */
export async function reopenAssignmentsOf(tx: Transaction, roster: Roster, userId: string): Promise<void> {
  const { id, groupId, postedBy, startAt, endAt } = assignments;
  const held = await tx.db
    .select({ id, groupId, postedBy, startAt, endAt })
    .from(assignments)
    .where(
      and(
        eq(assignments.takenBy, userId),
        eq(assignments.status, "taken"),
        eq(assignments.groupId, roster.groupId),
        gt(assignments.endAt, tx.now),
      ),
    )
    .orderBy(assignments.startAt);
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
