import { MINUTE_MS } from "@lullakin/contract";
import { and, eq, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { transact } from "../../database/transaction";
import { notifications } from "../../models/notifications";
import { cancelJob, scheduleJob } from "../schedule";
import { MAIL_UNREAD } from "./notify";

/** Exceeds the sum of the SMTP timeouts. */
const CLAIM_TIMEOUT_MS = 10 * MINUTE_MS;

interface MailClaim {
  notificationId: string;
  expiresAt: Date;
  recoveryJobKey: string;
}

/**
 * Claims an unread notification by moving its mailDueAt forward; a row lock would block the group's writes during
 * the send. Returns null if no mail is due.
 */
export function claimMail(context: Context, notificationId: string): Promise<MailClaim | null> {
  return transact(context, async (tx) => {
    const expiresAt = new Date(tx.now.getTime() + CLAIM_TIMEOUT_MS);
    const { rowCount } = await tx.db
      .update(notifications)
      .set({ mailDueAt: expiresAt })
      .where(
        and(eq(notifications.id, notificationId), isNull(notifications.readAt), lte(notifications.mailDueAt, tx.now)),
      );
    if (!rowCount) return null;
    // This job sends the mail if a crash or a database outage prevents releaseMailClaim.
    const recoveryJobKey = `mailClaim:${notificationId}:${expiresAt.getTime()}`;
    await scheduleJob(tx, MAIL_UNREAD, { ids: [notificationId] }, { runAt: expiresAt, key: recoveryJobKey });
    return { notificationId, expiresAt, recoveryJobKey };
  });
}

/** Ends a claim. `mailDueAt` is null if no further attempt is needed. */
export function releaseMailClaim(
  context: Context,
  claim: MailClaim,
  { mailDueAt }: { mailDueAt: Date | null },
): Promise<void> {
  return transact(context, async (tx) => {
    await tx.db
      .update(notifications)
      .set({ mailDueAt })
      .where(and(eq(notifications.id, claim.notificationId), eq(notifications.mailDueAt, claim.expiresAt)));
    await cancelJob(tx, claim.recoveryJobKey);
  });
}
