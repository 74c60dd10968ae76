import { REMINDER_LEAD_MS, type Assignment } from "@lullakin/contract";
import { and, eq, gt, lte, not, or } from "drizzle-orm";
import type { Context } from "../../context";
import { transact, type Transaction } from "../../database/transaction";
import { assignments } from "../../models/assignments";
import { lockRoster } from "../access";
import { signalGroup } from "../broadcast";
import { scheduleJob, type JobKind } from "../schedule";
import { actingPosters, activeTaker, tellAbout } from "./audience";

// Each job acts through one conditional update, so a stale or repeated run changes nothing.

type Target = Pick<Assignment, "id" | "groupId">;

export const expiryJob: JobKind<Target> = { name: "expireAssignment" };
export const reminderJob: JobKind<Target> = { name: "remindTaker" };

export function planExpiry(tx: Transaction, { id, groupId }: Target, runAt: Date): Promise<void> {
  return scheduleJob(tx, expiryJob, { id, groupId }, { runAt, key: `expiry:${id}` });
}

export function planReminder(tx: Transaction, { id, groupId }: Target, startAt: Date): Promise<void> {
  const runAt = new Date(startAt.getTime() - REMINDER_LEAD_MS);
  return scheduleJob(tx, reminderJob, { id, groupId }, { runAt, key: `reminder:${id}` });
}

export function expireIfUntaken(context: Context, { id, groupId }: Target): Promise<void> {
  return transact(context, async (tx) => {
    const roster = await lockRoster(tx, groupId);
    const overdue = or(
      lte(assignments.endAt, tx.now),
      and(lte(assignments.startAt, tx.now), not(assignments.reopenedLate)),
    );
    const [expired] = await tx.db
      .update(assignments)
      .set({ status: "expired", updatedAt: tx.now })
      .where(and(eq(assignments.id, id), eq(assignments.status, "open"), overdue))
      .returning();
    if (!expired) return;
    await tellAbout(tx, expired, "assignmentExpired", actingPosters(roster, expired), null);
    signalGroup(tx, roster, ["assignments"]);
  });
}

export function remindIfDue(context: Context, { id, groupId }: Target): Promise<void> {
  return transact(context, async (tx) => {
    const roster = await lockRoster(tx, groupId);
    const startsSoon = and(
      gt(assignments.startAt, tx.now),
      lte(assignments.startAt, new Date(tx.now.getTime() + REMINDER_LEAD_MS)),
    );
    const [due] = await tx.db
      .update(assignments)
      .set({ reminded: true })
      .where(and(eq(assignments.id, id), eq(assignments.status, "taken"), not(assignments.reminded), startsSoon))
      .returning();
    if (due) await tellAbout(tx, due, "assignmentReminder", activeTaker(roster, due), null);
  });
}
