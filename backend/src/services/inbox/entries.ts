import { PARTING_KINDS, UNREAD_COUNT_CAP, type InboxEntry, type InboxPage, type UnreadPage } from "@lullakin/contract";
import { and, desc, eq, inArray, isNull, or, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { prepared } from "../../database/statements";
import { assignments } from "../../models/assignments";
import { groups } from "../../models/groups";
import { memberships } from "../../models/memberships";
import { notifications } from "../../models/notifications";
import { posts } from "../../models/posts";
import { users } from "../../models/users";
import { cutPage, buildCursorCondition, PAGE_FETCH, getCursorValues, type Position } from "../../utils/paging";
import { presentPerson } from "../account/profile";
import { personColumns, type PersonRow } from "../personColumns";

interface EntryRow extends Pick<InboxEntry, "id" | "userId" | "kind" | "refId" | "groupId" | "groupName" | "gone"> {
  readAt: Date | null;
  createdAt: Date;
  startAt: Date | null;
  actor: PersonRow | null;
}

interface EntryStatement {
  execute(values: Record<string, unknown>): Promise<EntryRow[]>;
}

const given = sql.placeholder;
const { id, userId, kind, refId, groupId, readAt, createdAt } = notifications;

const ownerMaySee = or(
  inArray(kind, PARTING_KINDS),
  sql`${groupId} = any(array(select ${memberships.groupId} from ${memberships}
    where ${memberships.userId} = ${given("userId")} and ${memberships.status} = 'active'))`,
);

const gone = sql<boolean>`case ${kind}
  when 'joinRequested' then (select ${memberships.status} from ${memberships} where ${memberships.id} = ${refId})
    is distinct from 'pending'
  when 'commentAdded' then (select ${posts.id} from ${posts} where ${posts.id} = ${refId}) is null
  else false end`;

function newestEntries(limit: number, ...conditions: SQL[]): (db: Database) => EntryStatement {
  return prepared((db) =>
    db
      .select({
        ...{ id, userId, kind, refId, groupId, readAt, createdAt, gone },
        groupName: groups.name,
        startAt: assignments.startAt,
        actor: personColumns,
      })
      .from(notifications)
      .innerJoin(groups, eq(groups.id, groupId))
      .leftJoin(users, eq(users.id, notifications.actorId))
      .leftJoin(assignments, eq(assignments.id, refId))
      .where(and(eq(userId, given("userId")), ownerMaySee, ...conditions))
      .orderBy(desc(createdAt), desc(id))
      .limit(limit),
  );
}

const beforeCursor = buildCursorCondition(notifications);
const selectPage = newestEntries(PAGE_FETCH, beforeCursor);
const selectUnread = newestEntries(UNREAD_COUNT_CAP, beforeCursor, isNull(readAt));
const selectOne = newestEntries(1, eq(id, given("id")));

function presentEntry(row: EntryRow): InboxEntry {
  return {
    ...row,
    readAt: row.readAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    startAt: row.startAt?.toISOString() ?? null,
    // Someone who was turned away does not learn by whom.
    actor: row.actor && !PARTING_KINDS.includes(row.kind) ? presentPerson(row.actor) : null,
  };
}

function presentPage(fetched: EntryRow[]): InboxPage {
  const { rows, nextCursor } = cutPage(fetched, (row) => row.createdAt);
  return { notifications: rows.map(presentEntry), nextCursor };
}

export async function listEntries({ db }: Context, ownerId: string, cursor?: Position): Promise<InboxPage> {
  return presentPage(await selectPage(db).execute({ userId: ownerId, ...getCursorValues(cursor) }));
}

export async function listUnreadEntries({ db }: Context, ownerId: string, cursor?: Position): Promise<UnreadPage> {
  const fetched = await selectUnread(db).execute({ userId: ownerId, ...getCursorValues(cursor) });
  return { ...presentPage(fetched), unreadCount: fetched.length };
}

/** Null if the entry is someone else's, or is about a group that its owner is no longer in. */
export async function findEntry({ db }: Context, ownerId: string, entryId: string): Promise<InboxEntry | null> {
  const [row] = await selectOne(db).execute({ userId: ownerId, id: entryId });
  return row ? presentEntry(row) : null;
}
