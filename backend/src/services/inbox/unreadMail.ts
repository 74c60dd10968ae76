import { NOTIFICATION_KINDS, REMINDER_LEAD_MS, wantsMail, type InboxEntry } from "@lullakin/contract";
import { and, eq, gt, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { entryLetter } from "../../mail/entryLetter";
import type { Mail } from "../../mail/mailer";
import { assignments } from "../../models/assignments";
import { changeRequests } from "../../models/changeRequests";
import { groups } from "../../models/groups";
import { notifications } from "../../models/notifications";
import { users } from "../../models/users";
import { findEntry } from "./entries";
import { claimMail, releaseMailClaim } from "./mailClaims";

async function isStillNews({ db, clock }: Context, entry: InboxEntry): Promise<boolean> {
  if (entry.gone) return false;
  if (entry.kind === "changeRequested") {
    const isPending = and(eq(changeRequests.assignmentId, entry.refId), eq(changeRequests.status, "pending"));
    return (await db.$count(changeRequests, isPending)) > 0;
  }
  if (entry.kind !== "assignmentReminder") return true;
  const stillDue = and(
    eq(assignments.id, entry.refId),
    eq(assignments.status, "taken"),
    eq(assignments.takenBy, entry.userId),
    lte(assignments.startAt, new Date(clock.now().getTime() + REMINDER_LEAD_MS)),
    gt(assignments.endAt, clock.now()),
  );
  return (await db.$count(assignments, stillDue)) > 0;
}

/** Judged when the mail is about to leave, since anything may have changed while it waited. */
async function mailOwedFor(context: Context, id: string): Promise<Mail | null> {
  const [found] = await context.db
    .select({ owner: users, timeZone: groups.timeZone })
    .from(notifications)
    .innerJoin(users, and(eq(users.id, notifications.userId), isNull(users.deletedAt)))
    .innerJoin(groups, eq(groups.id, notifications.groupId))
    .where(eq(notifications.id, id));
  const to = found?.owner.authSubject;
  if (!to) return null;
  const { owner, timeZone } = found;
  const entry = await findEntry(context, owner.id, id);
  if (!entry || !wantsMail(owner.notificationToggles, NOTIFICATION_KINDS[entry.kind])) return null;
  if (!(await isStillNews(context, entry))) return null;
  return entryLetter(entry, { to, timeZone, publicUrl: context.settings.publicUrl });
}

async function mailEntry(context: Context, id: string): Promise<void> {
  const claim = await claimMail(context, id);
  if (!claim) return;
  try {
    const mail = await mailOwedFor(context, id);
    if (mail) await context.mailer.send(mail);
  } catch (error) {
    await releaseMailClaim(context, claim, { mailDueAt: context.clock.now() });
    throw error;
  }
  await releaseMailClaim(context, claim, { mailDueAt: null });
}

/** Mails those of the entries that are still unread. A failure is thrown last, so that it holds up nobody else. */
export async function mailUnread(context: Context, { ids }: { ids: string[] }): Promise<void> {
  const faults: unknown[] = [];
  for (const id of ids) await mailEntry(context, id).catch((fault: unknown) => faults.push(fault));
  if (faults.length > 0) throw faults[0];
}
