import type { NewMessage } from "@lullakin/contract";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { brokeConstraint, onlyRow, prepared } from "../../database/statements";
import { transact, type Transaction } from "../../database/transaction";
import { messages, type MessageRow } from "../../models/messages";
import { threads } from "../../models/threads";
import { everyoneIn, lockGroup, type Roster } from "../access";
import { emitTo, signalGroup } from "../broadcast";
import { notify } from "../inbox/notify";
import type { PersonRow } from "../personColumns";
import type { Caller } from "../signIn/sessions";
import { presentMessage } from "./history";
import { findThread } from "./subjects";
import { addUnread } from "./unread";

const given = sql.placeholder;

// Times never run backwards within a thread, even if two servers' clocks differ.
const incrementThreadSeq = prepared((db) =>
  db
    .insert(threads)
    .values({ id: given("threadId"), groupId: given("groupId"), lastSeq: 1, lastSentAt: given("now") })
    .onConflictDoUpdate({
      target: threads.id,
      set: {
        lastSeq: sql`${threads.lastSeq} + 1`,
        lastSentAt: sql`greatest(${threads.lastSentAt}, excluded.last_sent_at)`,
      },
    })
    .returning({ seq: threads.lastSeq, sentAt: threads.lastSentAt }),
);

const insertMessage = prepared((db) =>
  db
    .insert(messages)
    .values({
      threadId: given("threadId"),
      seq: given("seq"),
      authorId: given("authorId"),
      body: given("body"),
      clientId: given("clientId"),
      sentAt: given("sentAt"),
    })
    .returning(),
);

async function insertAndBroadcast(
  tx: Transaction,
  roster: Roster,
  author: PersonRow,
  values: Omit<MessageRow, "id" | "authorId">,
): Promise<string> {
  const row = onlyRow(await insertMessage(tx.db).execute({ ...values, authorId: author.id }));
  emitTo(tx, everyoneIn(roster), "message:new", presentMessage(roster.groupId, row, author));
  return row.id;
}

async function storeMessage(tx: Transaction, { user }: Caller, groupId: string, input: NewMessage): Promise<string> {
  const { threadId } = input;
  const access = await lockGroup(tx, user.id, groupId);
  const { seq, sentAt } = onlyRow(await incrementThreadSeq(tx.db).execute({ threadId, groupId, now: tx.now }));
  const [messageId] = await Promise.all([
    insertAndBroadcast(tx, access, user, { ...input, seq, sentAt }),
    addUnread(tx, access, threadId),
    notify(tx, everyoneIn(access), { kind: "messageSent", groupId, refId: threadId, actorId: user.id }),
  ]);
  return messageId;
}

async function findOriginal(tx: Transaction, { user }: Caller, groupId: string, input: NewMessage): Promise<string> {
  // The server that stored it may have died before it told anyone.
  signalGroup(tx, await lockGroup(tx, user.id, groupId), ["chat"]);
  const originals = await tx.db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(eq(messages.authorId, user.id), eq(messages.clientId, input.clientId), eq(messages.threadId, input.threadId)),
    );
  return onlyRow(originals).id;
}

/** Stores a message once, however often it is sent, and returns its id. */
export async function sendMessage(context: Context, caller: Caller, input: NewMessage): Promise<string> {
  const { groupId } = await findThread(context, caller, input.threadId);
  try {
    return await transact(context, (tx) => storeMessage(tx, caller, groupId, input));
  } catch (fault) {
    // The rollback gives the repeat's place back, so the sequence has no gap.
    if (!brokeConstraint(fault, "messages_sent_once")) throw fault;
    return transact(context, (tx) => findOriginal(tx, caller, groupId, input));
  }
}
