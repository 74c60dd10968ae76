import type { ThreadSubject } from "@lullakin/contract";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { prepared } from "../../database/statements";
import { assignments } from "../../models/assignments";
import { Refusal } from "../../utils/refusal";
import { readGroup } from "../access";
import type { Caller } from "../signIn/sessions";

export const assignmentTimes = { startAt: assignments.startAt, endAt: assignments.endAt };

// Spelled out, because drizzle drops the table from a column's name when the outer query has no join.
// One lookup per id: with `= any(child_ids)`, the planner scans a table of about 1,000 children once per row.
export const childNames = sql<string[]>`array(
  select (select children.name from children where children.id = child_id)
  from unnest(assignments.child_ids) with ordinality as ids(child_id, position) order by position)`;

export function presentAssignmentSubject(
  times: Record<"startAt" | "endAt", Date> | null,
  names: string[],
): ThreadSubject["assignment"] {
  return times && { startAt: times.startAt.toISOString(), endAt: times.endAt.toISOString(), childNames: names };
}

const selectAssignment = prepared((db) =>
  db
    .select({ groupId: assignments.groupId, times: assignmentTimes, names: childNames })
    .from(assignments)
    .where(eq(assignments.id, sql.placeholder("id"))),
);

/** Finds a thread that the caller may read. Every group and assignment has one, written in or not. */
export async function findThread({ db }: Context, caller: Caller, id: string): Promise<ThreadSubject> {
  if (caller.roles[id]) return { id, groupId: id, assignment: null };
  const [found] = await selectAssignment(db).execute({ id });
  if (!found) throw new Refusal("NOT_FOUND");
  const { groupId } = readGroup(caller, found.groupId);
  return { id, groupId, assignment: presentAssignmentSubject(found.times, found.names) };
}
