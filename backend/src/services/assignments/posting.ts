import {
  spanOf,
  type AssignedChild,
  type Assignment,
  type AssignmentEdits,
  type NewAssignment,
} from "@lullakin/contract";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { assignments } from "../../models/assignments";
import { children } from "../../models/children";
import { invalidField } from "../../utils/refusal";
import { everyoneIn, lockGroup } from "../access";
import { presentPerson } from "../account/profile";
import { signalGroup } from "../broadcast";
import type { Caller } from "../signIn/sessions";
import { tellAbout } from "./audience";
import { assignmentReader } from "./reader";
import { requireSoundTimes } from "./rules";
import { planExpiry } from "./timers";
import { carryOut } from "./transitions";
import { assignmentFields, childFields, rowsAsJson } from "./wireFields";
import { rewrite } from "./writes";

function livesIn(groupId: SQLWrapper | string): SQL {
  return sql`${children.groupId} = ${groupId} and ${children.removedAt} is null`;
}

function pickChildren(available: AssignedChild[], childIds: string[]): AssignedChild[] {
  return childIds.map((childId) => {
    const child = available.find(({ id }) => id === childId);
    if (!child) throw invalidField("childIds", "One of those children is not in this group");
    return child;
  });
}

// The insert also brings back the group's children, which saves this busy path a statement.
const insertOnce = prepared((db) =>
  db
    .insert(assignments)
    .values({
      groupId: sql.placeholder("groupId"),
      postedBy: sql.placeholder("postedBy"),
      clientId: sql.placeholder("clientId"),
      childIds: sql.placeholder("childIds"),
      startAt: sql.placeholder("startAt"),
      endAt: sql.placeholder("endAt"),
      note: sql.placeholder("note"),
      location: sql.placeholder("location"),
      status: "open",
      createdAt: sql.placeholder("now"),
      updatedAt: sql.placeholder("now"),
    })
    .onConflictDoNothing({ target: [assignments.groupId, assignments.postedBy, assignments.clientId] })
    .returning({
      ...assignmentFields,
      children: rowsAsJson<AssignedChild>(children, childFields, livesIn(sql.placeholder("groupId"))),
    }),
);

const readFirstTry = assignmentReader(
  sql`${assignments.groupId} = ${sql.placeholder("groupId")} and ${assignments.postedBy} = ${sql.placeholder("postedBy")}
    and ${assignments.clientId} = ${sql.placeholder("clientId")}`,
);

export function postAssignment(
  context: Context,
  { user }: Caller,
  groupId: string,
  { clientId, childIds, startAt, endAt, note = "", location = null }: NewAssignment,
): Promise<Assignment> {
  return transact(context, async (tx) => {
    const access = await lockGroup(tx, user.id, groupId, { guardiansOnly: true });
    const values = { groupId, postedBy: user.id, clientId, childIds, startAt, endAt, note, location, now: tx.now };
    const [row] = await insertOnce(tx.db).execute(values);
    if (!row) return onlyRow(await readFirstTry(tx, values));

    // Judged only now, so that a retry still succeeds once the start has passed. A refusal undoes the insert.
    requireSoundTimes(tx, { startAt, endAt });
    const chosen = pickChildren(row.children, childIds);
    await Promise.all([
      tellAbout(tx, row, "assignmentPosted", everyoneIn(access), user.id),
      planExpiry(tx, row, startAt),
    ]);
    signalGroup(tx, access, ["assignments"]);
    return {
      ...row,
      children: chosen,
      poster: presentPerson(user),
      posterIsGuardian: true,
      taker: null,
      pendingChange: null,
    };
  });
}

export function editAssignment(
  context: Context,
  userId: string,
  id: string,
  edits: AssignmentEdits,
): Promise<Assignment> {
  return carryOut(context, userId, id, "edit", async (tx, { assignment }) => {
    const current = spanOf(assignment);
    const { startAt = current.startAt, endAt = current.endAt, childIds = [] } = edits;
    requireSoundTimes(tx, { startAt, endAt }, current);
    const addedIds = childIds.filter((childId) => !assignment.childIds.includes(childId));
    pickChildren(await tx.db.select(childFields).from(children).where(livesIn(assignment.groupId)), addedIds);

    const reopenedLate = startAt <= tx.now;
    await rewrite(tx, [id], { ...edits, reopenedLate });
    await planExpiry(tx, assignment, reopenedLate ? endAt : startAt);
  });
}
