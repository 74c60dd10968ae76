import { PAGE_SIZE, type Message, type MessagePage } from "@lullakin/contract";
import { and, between, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { prepared } from "../../database/statements";
import { messages, type MessageRow } from "../../models/messages";
import { threads } from "../../models/threads";
import { users } from "../../models/users";
import { presentPerson } from "../account/profile";
import { personColumns, type PersonRow } from "../personColumns";
import type { Caller } from "../signIn/sessions";
import { findThread } from "./subjects";

const PAST_ANY_SEQ = 2 ** 31 - 1;

export function presentMessage(groupId: string, row: MessageRow, author: PersonRow): Message {
  return { ...row, groupId, author: presentPerson(author), sentAt: row.sentAt.toISOString() };
}

const pageEnd = sql`least(${sql.placeholder("beforeSeq")}::int - 1,
  (select ${threads.lastSeq} from ${threads} where ${threads.id} = ${sql.placeholder("threadId")}))`;

// Both ends are given, so that a plan kept from a short thread cannot sort the whole of a long one.
const selectPage = prepared((db) =>
  db
    .select({ message: messages, author: personColumns })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.authorId))
    .where(
      and(
        eq(messages.threadId, sql.placeholder("threadId")),
        between(messages.seq, sql`${pageEnd} - ${PAGE_SIZE - 1}`, pageEnd),
      ),
    )
    .orderBy(desc(messages.seq)),
);

export async function listMessages(
  context: Context,
  caller: Caller,
  threadId: string,
  beforeSeq: number = PAST_ANY_SEQ,
): Promise<MessagePage> {
  const thread = await findThread(context, caller, threadId);
  const rows = await selectPage(context.db).execute({ threadId, beforeSeq });
  const oldestSeq = rows.at(-1)?.message.seq ?? 1;
  return {
    thread,
    messages: rows.map(({ message, author }) => presentMessage(thread.groupId, message, author)),
    nextCursor: oldestSeq > 1 ? String(oldestSeq) : null,
  };
}
