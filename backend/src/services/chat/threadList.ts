import type { Thread, ThreadPage } from "@lullakin/contract";
import { and, eq, ne, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { prepared } from "../../database/statements";
import { assignments } from "../../models/assignments";
import { messages } from "../../models/messages";
import { threads, unreadCounts } from "../../models/threads";
import { users } from "../../models/users";
import { PAGE_FETCH, cutPage, type Position } from "../../utils/paging";
import { readGroup } from "../access";
import { personColumns } from "../personColumns";
import type { Caller } from "../signIn/sessions";
import { presentMessage } from "./history";
import { assignmentTimes, childNames, presentAssignmentSubject } from "./subjects";
import { countUnread } from "./unread";

const given = sql.placeholder;
const latestFirst = sql`${threads.lastSentAt} desc, ${threads.id} desc`;

type WrittenThread = Thread & { lastMessage: object };
type ThreadQuery = (db: Database, values: Record<string, unknown>) => Promise<WrittenThread[]>;

function threadsWhere(condition: SQL | undefined): ThreadQuery {
  // The page is chosen from the index alone, so that only its rows are joined.
  const pageCondition = sql`${threads.id} = any(array(
    select ${threads.id} from ${threads} where ${condition} order by ${latestFirst} limit ${PAGE_FETCH}))`;
  const select = prepared((db) =>
    db
      .select({
        id: threads.id,
        groupId: threads.groupId,
        message: messages,
        author: personColumns,
        times: assignmentTimes,
        names: childNames,
        unread: unreadCounts.count,
      })
      .from(threads)
      .innerJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.seq, threads.lastSeq)))
      .innerJoin(users, eq(users.id, messages.authorId))
      .leftJoin(assignments, eq(assignments.id, threads.id))
      .leftJoin(unreadCounts, and(eq(unreadCounts.threadId, threads.id), eq(unreadCounts.userId, given("userId"))))
      .where(pageCondition)
      .orderBy(latestFirst),
  );
  return async (db, values) =>
    (await select(db).execute(values)).map(({ id, groupId, message, author, times, names, unread }) => ({
      id,
      groupId,
      assignment: presentAssignmentSubject(times, names),
      lastMessage: presentMessage(groupId, message, author),
      unreadCount: unread ?? 0,
    }));
}

const ofAssignments = and(eq(threads.groupId, given("groupId")), ne(threads.id, given("groupId")));
const selectGroupThread = threadsWhere(eq(threads.id, given("groupId")));
const selectFirstPage = threadsWhere(ofAssignments);
const selectLaterPage = threadsWhere(
  and(ofAssignments, sql`(${threads.lastSentAt}, ${threads.id}) < (${given("at")}, ${given("id")})`),
);

/** The group's own thread, then each assignment's that has a message, latest message first. */
export async function listThreads(
  { db }: Context,
  caller: Caller,
  groupId: string,
  cursor: Position | undefined,
): Promise<ThreadPage> {
  const { userId } = readGroup(caller, groupId);
  const fetched = await (cursor ? selectLaterPage : selectFirstPage)(db, { groupId, userId, ...cursor });
  const { rows, nextCursor } = cutPage(fetched, ({ lastMessage }) => new Date(lastMessage.sentAt));
  const unreadCount = await countUnread(db, groupId, userId);
  if (cursor) return { threads: rows, unreadCount, nextCursor };

  const [written] = await selectGroupThread(db, { groupId, userId });
  const own = written ?? { id: groupId, groupId, assignment: null, lastMessage: null, unreadCount: 0 };
  return { threads: [own, ...rows], unreadCount, nextCursor };
}
