import { and, eq, inArray, isNull } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Transaction } from "../../database/transaction";
import { assignmentHolds, assignments } from "../../models/assignments";
import { changeRequests } from "../../models/changeRequests";

type Values = PgUpdateSetSource<typeof assignments>;

export async function rewrite({ db, now }: Transaction, ids: string[], values: Values): Promise<void> {
  await db
    .update(assignments)
    .set({ ...values, updatedAt: now })
    .where(inArray(assignments.id, ids));
}

export async function closePendingChanges({ db }: Transaction, ids: string[]): Promise<void> {
  await db
    .update(changeRequests)
    .set({ status: "closed" })
    .where(and(inArray(changeRequests.assignmentId, ids), eq(changeRequests.status, "pending")));
}

/** Rewrites assignments that their takers will not sit after all. */
export async function endHolds(tx: Transaction, ids: string[], values: Values): Promise<void> {
  await rewrite(tx, ids, values);
  await closePendingChanges(tx, ids);
  await tx.db
    .update(assignmentHolds)
    .set({ endedAt: tx.now })
    .where(and(inArray(assignmentHolds.assignmentId, ids), isNull(assignmentHolds.endedAt)));
}
