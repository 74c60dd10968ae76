import {
  DAY_MS,
  LOGGING_GRACE_MS,
  LONGEST_SITTING_MS,
  assignmentFilterSchema,
  type Assignment,
  type Paged,
} from "@lullakin/contract";
import { sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { assignments } from "../../models/assignments";
import { cursorField, cutPage } from "../../utils/paging";
import { readGroup } from "../access";
import type { Caller } from "../signIn/sessions";
import { assignmentReader, loadAssignment } from "./reader";

export const listQuerySchema = assignmentFilterSchema.extend({ cursor: cursorField });
type ListQuery = z.output<typeof listQuerySchema>;

type AssignmentPage = Paged & { assignments: Assignment[] };
type List = (context: Context, query: ListQuery, values: Record<string, unknown>) => Promise<AssignmentPage>;

interface ListOptions {
  /** How long ago a listed assignment can have started. The index scan begins there, past the history. */
  lookBackMs?: number;
  latestFirst?: boolean;
}

/** A sitting that nobody marks done stays among "mine" this long, and after that only among the past ones. */
const UNMARKED_STAY_MS = 7 * DAY_MS;
const END_OF_TIME = Date.UTC(9999, 0);

const { id, groupId, postedBy, takenBy, childIds, startAt, endAt, status, reopenedLate } = assignments;
const slot = (name: string): SQL => sql`${sql.placeholder(name)}`;

function pagedList(condition: SQL, { lookBackMs = Infinity, latestFirst = false }: ListOptions = {}): List {
  const [beyond, direction] = latestFirst ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const read = assignmentReader(sql`${condition}
    and ${startAt} between ${slot("earliest")} and ${slot("latest")} and ${endAt} > ${slot("from")}
    and (${slot("childId")}::uuid is null or ${slot("childId")} = any(${childIds}))
    and (${slot("lastId")}::uuid is null or (${startAt}, ${id}) ${beyond} (${slot("lastAt")}, ${slot("lastId")}))
    order by ${startAt} ${direction}, ${id} ${direction}`);

  return async ({ db, clock }, { childId = null, from = new Date(0), to, cursor }, values) => {
    const now = clock.now();
    const floors = [from.getTime() - LONGEST_SITTING_MS, now.getTime() - lookBackMs];
    const ceilings = [to ? to.getTime() - 1 : END_OF_TIME];
    if (cursor) (latestFirst ? ceilings : floors).push(cursor.at.getTime());
    const bounds = { from, earliest: new Date(Math.max(...floors)), latest: new Date(Math.min(...ceilings)) };
    const fetched = await read({ db, now }, { ...values, ...bounds, childId, lastAt: cursor?.at, lastId: cursor?.id });
    const { rows, nextCursor } = cutPage(fetched, (assignment) => new Date(assignment.startAt));
    return { assignments: rows, nextCursor };
  };
}

const inGroup = sql`${groupId} = ${slot("groupId")}`;
const isOpen = sql`${status} = 'open' and case when ${reopenedLate} then ${endAt} else ${startAt} end > ${slot("now")}`;
const isTaken = sql`${status} = 'taken'`;

const GROUP_LISTS = {
  all: pagedList(inGroup),
  open: pagedList(sql`${inGroup} and ${isOpen}`, { lookBackMs: LONGEST_SITTING_MS }),
  mine: pagedList(sql`${inGroup} and ${slot("userId")} in (${postedBy}, ${takenBy}) and (${isOpen} or ${isTaken})`, {
    lookBackMs: UNMARKED_STAY_MS,
  }),
  past: pagedList(sql`${inGroup} and not (${isOpen} or ${isTaken} and ${endAt} > ${slot("now")})`, {
    latestFirst: true,
  }),
};

const heldList = pagedList(
  sql`${takenBy} = ${slot("userId")} and ${groupId} = any(${slot("groupIds")})
    and (${isTaken} or ${status} = 'done' and ${endAt} >= ${slot("loggableSince")})`,
  { lookBackMs: UNMARKED_STAY_MS },
);

export function listAssignments(
  context: Context,
  caller: Caller,
  wantedGroupId: string,
  query: ListQuery,
): Promise<AssignmentPage> {
  const access = readGroup(caller, wantedGroupId);
  return GROUP_LISTS[query.view ?? "all"](context, query, { groupId: access.groupId, userId: access.userId });
}

/** What the caller holds in all their groups and can still sit, log care for or mark done. */
export function listHeld(context: Context, caller: Caller, query: Pick<ListQuery, "cursor">): Promise<AssignmentPage> {
  return heldList(context, query, {
    userId: caller.user.id,
    groupIds: Object.keys(caller.roles),
    loggableSince: new Date(context.clock.now().getTime() - LOGGING_GRACE_MS),
  });
}

export async function showAssignment(
  { db, clock }: Context,
  caller: Caller,
  assignmentId: string,
): Promise<Assignment> {
  const assignment = await loadAssignment({ db, now: clock.now() }, assignmentId);
  readGroup(caller, assignment.groupId);
  return assignment;
}
