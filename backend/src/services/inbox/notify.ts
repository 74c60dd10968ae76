import { MINUTE_MS, NOTIFICATION_KINDS, wantsMail, type NotificationKind } from "@lullakin/contract";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { onlyRow, prepared } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import { notifications, repeatActor, takesRepeats } from "../../models/notifications";
import { signalPeople } from "../broadcast";
import type { JobKind } from "../schedule";

export interface Occurrence {
  kind: NotificationKind;
  groupId: string;
  refId: string;
  /** The person whom the entry's sentence names; null when time alone caused it. */
  actorId: string | null;
}

export const MAIL_UNREAD: JobKind<{ ids: string[] }> = { name: "mailUnread" };

const MAIL_DELAY_MS = 2 * MINUTE_MS;
/** In a lively thread, an unread entry is rewritten at most this often. */
const CHAT_ENTRY_STEP_MS = MINUTE_MS;
/** A repeat of these adds nothing to the first mail. Any other, such as a second release, is news again. */
const MAILED_ONCE_WHILE_UNREAD: NotificationKind[] = ["messageSent", "commentAdded", "joinRequested"];

const given = sql.placeholder;

// Here and in settleEntries, rows are locked by item, then by owner, so parallel writers cannot deadlock.
const upsertEntries = sql`
  insert into notifications as earlier (user_id, group_id, kind, ref_id, actor_id, created_at, mail_due_at)
  select id, ${given("groupId")}, ${given("kind")}, ref_id, ${given("actorId")}, ${given("now")},
    case when coalesce((notification_toggles ->> ${given("category")}::text)::boolean, ${given("mailedByDefault")})
      then ${given("mailDueAt")}::timestamptz end
  from (select distinct * from unnest(${given("userIds")}::uuid[], ${given("refIds")}::uuid[]) as pair(id, ref_id)) wanted
  join users using (id) where deleted_at is null order by ref_id, id
  on conflict (ref_id, kind, user_id, ${repeatActor}) where ${takesRepeats} do update
  set actor_id = excluded.actor_id, created_at = excluded.created_at, read_at = null,
    mail_due_at = case when ${given("mailedOnce")} and earlier.read_at is null
      then earlier.mail_due_at else excluded.mail_due_at end
  where earlier.kind <> 'messageSent' or earlier.read_at is not null or earlier.created_at <= ${given("chatStepAgo")}
  returning id, user_id, mail_due_at`;

const queueMail = sql`(
  select (graphile_worker.add_job(${MAIL_UNREAD.name}, json_build_object('ids', json_agg(id)),
    run_at => ${given("mailDueAt")}, priority => 1)).id
  from written where mail_due_at = ${given("mailDueAt")} having count(*) > 0)`;

const writeEntries = prepared((db) => {
  const written = db.$with("written", { id: notifications.id }).as(upsertEntries);
  return db
    .with(written)
    .select({ told: sql<string[]>`coalesce(json_agg(user_id), '[]')`, mailJob: queueMail })
    .from(written);
});

/**
 * Writes inbox entries about any number of items and queues their mail, in one statement.
 * Nobody hears of their own action, except the answer to a change.
 */
export async function notifyEach(
  tx: Transaction,
  entries: { userId: string; refId: string }[],
  occurrence: Omit<Occurrence, "refId">,
): Promise<void> {
  const { kind, actorId } = occurrence;
  const tellsActor = kind === "changeAccepted" || kind === "changeRejected";
  const wanted = entries.filter(({ userId }) => tellsActor || userId !== actorId);
  if (wanted.length === 0) return;
  const category = NOTIFICATION_KINDS[kind];
  const { told } = onlyRow(
    await writeEntries(tx.db).execute({
      ...occurrence,
      userIds: wanted.map(({ userId }) => userId),
      refIds: wanted.map(({ refId }) => refId),
      category,
      now: tx.now,
      chatStepAgo: new Date(tx.now.getTime() - CHAT_ENTRY_STEP_MS),
      mailDueAt: new Date(tx.now.getTime() + (category === "reminders" ? 0 : MAIL_DELAY_MS)),
      mailedByDefault: wantsMail({}, category),
      mailedOnce: MAILED_ONCE_WHILE_UNREAD.includes(kind),
    }),
  );
  signalPeople(tx, told, null, ["inbox"]);
}

/** Tells several people of one item. */
export function notify(tx: Transaction, recipients: string[], { refId, ...occurrence }: Occurrence): Promise<void> {
  const entries = recipients.map((userId) => ({ userId, refId }));
  return notifyEach(tx, entries, occurrence);
}

const settleEntries = prepared((db) => {
  const matching = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.refId, given("refId")),
        eq(notifications.kind, given("kind")),
        eq(notifications.groupId, given("groupId")),
        eq(notifications.userId, sql`coalesce(${given("userId")}, ${notifications.userId})`),
        isNull(notifications.readAt),
      ),
    )
    .orderBy(notifications.userId, notifications.id)
    .for("update");
  return db
    .update(notifications)
    .set({ readAt: sql`${given("now")}` })
    .where(inArray(notifications.id, matching))
    .returning({ userId: notifications.userId });
});

/** Marks entries read because their matter is dealt with: everyone's, or one person's. They are then not mailed. */
export async function settleNotifications(
  tx: Transaction,
  { userId, ...matter }: Omit<Occurrence, "actorId"> & { userId?: string },
): Promise<void> {
  const settled = await settleEntries(tx.db).execute({ ...matter, userId: userId ?? null, now: tx.now });
  const owners = settled.map((entry) => entry.userId);
  signalPeople(tx, owners, null, ["inbox"]);
}
