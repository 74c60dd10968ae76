import { PHONE_CLOCK_SLACK_MS, careTimeFault, placeInCareWindow, type NewCareLog } from "@lullakin/contract";
import { and, eq, sql } from "drizzle-orm";
import { prepared } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import { assignmentHolds, type AssignmentRow } from "../../models/assignments";
import { Refusal, invalidField } from "../../utils/refusal";

const selectHolds = prepared((db) =>
  db
    .select({ takenAt: assignmentHolds.takenAt, endedAt: assignmentHolds.endedAt })
    .from(assignmentHolds)
    .where(
      and(
        eq(assignmentHolds.assignmentId, sql.placeholder("assignmentId")),
        eq(assignmentHolds.userId, sql.placeholder("userId")),
      ),
    ),
);

async function wasTaker({ db }: Transaction, assignmentId: string, userId: string, moment: number): Promise<boolean> {
  const holds = await selectHolds(db).execute({ assignmentId, userId });
  // A slow phone dates an entry written right after a take to just before it.
  return holds.some(
    ({ takenAt, endedAt }) =>
      moment >= takenAt.getTime() - PHONE_CLOCK_SLACK_MS && (!endedAt || moment < endedAt.getTime()),
  );
}

/** Judges an entry as of when it was written, however late it arrives, and returns the time that it carries. */
export async function admitEntry(
  tx: Transaction,
  assignment: AssignmentRow,
  authorId: string,
  entry: NewCareLog,
): Promise<Date> {
  const now = tx.now.getTime();
  const claimed = entry.writtenAt?.getTime() ?? now;
  const writtenAt = claimed > now + PHONE_CLOCK_SLACK_MS ? now : claimed;

  if (!(await wasTaker(tx, assignment.id, authorId, writtenAt))) throw new Refusal("CARE_LOG_TAKER_ONLY");
  const place = placeInCareWindow(assignment, writtenAt);
  if (place !== "within") throw new Refusal(place === "before" ? "CARE_LOG_NOT_OPEN" : "CARE_LOG_CLOSED");
  if (!assignment.childIds.includes(entry.childId)) {
    throw invalidField("childId", "That child is not part of this assignment");
  }

  const at = entry.at ?? new Date(writtenAt);
  const fault = careTimeFault(assignment, at.getTime(), Math.min(writtenAt, now));
  if (fault) throw invalidField("at", fault);
  return at;
}
