import { statusAt, type AssignedChild, type Assignment, type ChangeRequest } from "@lullakin/contract";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { onlyRow, prepared } from "../../database/statements";
import { assignments } from "../../models/assignments";
import { changeRequests } from "../../models/changeRequests";
import { children } from "../../models/children";
import { memberships } from "../../models/memberships";
import { users } from "../../models/users";
import { PAGE_FETCH } from "../../utils/paging";
import { Refusal } from "../../utils/refusal";
import { presentPerson } from "../account/profile";
import { personColumns, type PersonRow } from "../personColumns";
import {
  assignmentFields,
  changeRequestFields,
  childFields,
  rowsAsJson,
  selectList,
  type BareAssignment,
} from "./wireFields";

/** A transaction, or the pool and the present time. */
export interface Vantage {
  db: Database;
  now: Date;
}

type Reader = (vantage: Vantage, values: Record<string, unknown>) => Promise<Assignment[]>;

// The page is folded into one row first, so each of these runs once however many assignments it has.
const pageParts = {
  rows: sql<BareAssignment[]>`coalesce(page.rows, '[]')`,
  people: rowsAsJson<PersonRow>(users, personColumns, sql`${users.id} = any(page.people_ids)`),
  children: rowsAsJson<AssignedChild>(children, childFields, sql`${children.groupId} = any(page.group_ids)`),
  guardians: rowsAsJson<{ groupId: string; userId: string }>(
    memberships,
    { groupId: memberships.groupId, userId: memberships.userId },
    sql`${memberships.groupId} = any(page.group_ids)
      and ${memberships.role} = 'guardian' and ${memberships.status} = 'active'`,
  ),
  changes: rowsAsJson<ChangeRequest>(
    changeRequests,
    changeRequestFields,
    sql`${changeRequests.assignmentId} = any(page.taken_ids) and ${changeRequests.status} = 'pending'`,
  ),
};

function lookUpAmong<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = byId.get(id);
    if (!item) throw new Error("An assignment refers to a record that is missing");
    return item;
  };
}

/** One prepared statement for a page of whole assignments. `selection` is what follows WHERE, the order included. */
export function assignmentReader(selection: SQL): Reader {
  const statement = prepared((db) =>
    db.select(pageParts).from(sql`(
      select json_agg(found) as rows,
        array_agg("postedBy") || array_agg("takenBy") as people_ids,
        array_agg("groupId") as group_ids,
        array_agg(id) filter (where status = 'taken') as taken_ids
      from (
        select ${selectList(assignmentFields)} from ${assignments}
        where ${selection} limit ${sql.raw(String(PAGE_FETCH))}
      ) found
    ) page`),
  );
  return async ({ db, now }, values) => {
    const page = onlyRow(await statement(db).execute({ ...values, now }));
    const person = lookUpAmong(page.people.map(presentPerson));
    const child = lookUpAmong(page.children);
    return page.rows.map((row) =>
      Object.assign(row, {
        status: statusAt(row, now.getTime()),
        poster: person(row.postedBy),
        posterIsGuardian: page.guardians.some(
          ({ groupId, userId }) => userId === row.postedBy && groupId === row.groupId,
        ),
        taker: row.takenBy === null ? null : person(row.takenBy),
        children: row.childIds.map(child),
        pendingChange: page.changes.find(({ assignmentId }) => assignmentId === row.id) ?? null,
      }),
    );
  };
}

const readById = assignmentReader(sql`${assignments.id} = ${sql.placeholder("id")}`);

/** Asks nothing about who may see it. */
export async function loadAssignment(vantage: Vantage, id: string): Promise<Assignment> {
  const [assignment] = await readById(vantage, { id });
  if (!assignment) throw new Refusal("NOT_FOUND");
  return assignment;
}
