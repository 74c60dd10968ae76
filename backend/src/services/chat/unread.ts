import type { ReadMark } from "@lullakin/contract";
import { and, eq, gt, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { onlyRow, prepared } from "../../database/statements";
import { transact, type Transaction } from "../../database/transaction";
import { messages } from "../../models/messages";
import { threads, unreadCounts } from "../../models/threads";
import { everyoneIn, lockGroup, type WriteAccess } from "../access";
import { emitTo } from "../broadcast";
import { settleNotifications } from "../inbox/notify";
import type { Caller } from "../signIn/sessions";
import { findThread } from "./subjects";

/** Keeps the total cheap for someone who never reads. A badge says "99+" long before. */
const MAX_THREADS_SUMMED = 100;

const given = sql.placeholder;
const isTheCount = and(eq(unreadCounts.threadId, given("threadId")), eq(unreadCounts.userId, given("userId")));

const raiseCounts = prepared((db) =>
  db
    .insert(unreadCounts)
    .select(sql`select ${given("threadId")}::uuid, unnest(${given("readers")}::uuid[]), ${given("groupId")}::uuid, 1`)
    .onConflictDoUpdate({
      target: [unreadCounts.threadId, unreadCounts.userId],
      set: { count: sql`${unreadCounts.count} + 1` },
    }),
);

const sumCounts = prepared((db) => {
  const counts = db
    .select({ count: unreadCounts.count })
    .from(unreadCounts)
    .where(and(eq(unreadCounts.userId, given("userId")), eq(unreadCounts.groupId, given("groupId"))))
    .limit(MAX_THREADS_SUMMED)
    .as("counts");
  return db.select({ total: sql<number>`coalesce(sum(${counts.count}), 0)::int` }).from(counts);
});

const lockThread = prepared((db) =>
  db
    .select({ lastSeq: threads.lastSeq })
    .from(threads)
    .where(eq(threads.id, given("threadId")))
    .for("no key update"),
);

const clearCount = prepared((db) => db.delete(unreadCounts).where(isTheCount));

// The limit keeps a late mark from raising the count again, and from walking a long history.
const lowerCount = prepared((db) =>
  db
    .update(unreadCounts)
    .set({
      count: sql`(select count(*) from (select from ${messages} where ${and(
        eq(messages.threadId, given("threadId")),
        gt(messages.seq, given("seq")),
        ne(messages.authorId, given("userId")),
      )} order by ${messages.seq} desc limit ${unreadCounts.count}) as later)`,
    })
    .where(isTheCount)
    .returning({ count: unreadCounts.count }),
);

/** Counts a new message for everyone but its author. The caller holds the thread's lock. */
export async function addUnread({ db }: Transaction, author: WriteAccess, threadId: string): Promise<void> {
  const readers = everyoneIn(author).filter((userId) => userId !== author.userId);
  await raiseCounts(db).execute({ threadId, groupId: author.groupId, readers });
}

export async function countUnread(db: Database, groupId: string, userId: string): Promise<number> {
  return onlyRow(await sumCounts(db).execute({ groupId, userId })).total;
}

export async function markRead(context: Context, caller: Caller, { threadId, seq }: ReadMark): Promise<void> {
  const { groupId } = await findThread(context, caller, threadId);
  await transact(context, async (tx) => {
    const { userId } = await lockGroup(tx, caller.user.id, groupId);
    const [thread] = await lockThread(tx.db).execute({ threadId });
    const partly = thread !== undefined && seq !== undefined && seq < thread.lastSeq;
    const [left] = partly ? await lowerCount(tx.db).execute({ threadId, userId, seq }) : [];
    const unreadCount = left?.count ?? 0;
    if (thread && unreadCount === 0) {
      await clearCount(tx.db).execute({ threadId, userId });
      await settleNotifications(tx, { groupId, kind: "messageSent", refId: threadId, userId });
    }
    emitTo(tx, [userId], "read:update", { groupId, threadId, unreadCount });
  });
}
