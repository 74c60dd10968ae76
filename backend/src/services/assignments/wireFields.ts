import type { Assignment, Instant } from "@lullakin/contract";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { assignments } from "../../models/assignments";
import { changeRequests } from "../../models/changeRequests";
import { children } from "../../models/children";

// PostgreSQL writes these fields as the wire has them, which spares a long list a Date and a decoder for each value.

function isoText<Text extends Instant | null = Instant>(column: PgColumn): SQL<Text> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const assignmentFields = {
  id: assignments.id,
  groupId: assignments.groupId,
  postedBy: assignments.postedBy,
  takenBy: assignments.takenBy,
  childIds: assignments.childIds,
  startAt: isoText(assignments.startAt),
  endAt: isoText(assignments.endAt),
  note: assignments.note,
  location: assignments.location,
  status: assignments.status,
  reopenedLate: assignments.reopenedLate,
  createdAt: isoText(assignments.createdAt),
  updatedAt: isoText(assignments.updatedAt),
};

/** An assignment without what other tables add to it. */
export type BareAssignment = Pick<Assignment, keyof typeof assignmentFields>;

export const changeRequestFields = {
  id: changeRequests.id,
  assignmentId: changeRequests.assignmentId,
  requestedBy: changeRequests.requestedBy,
  newStartAt: isoText<Instant | null>(changeRequests.newStartAt),
  newEndAt: isoText<Instant | null>(changeRequests.newEndAt),
  newNote: changeRequests.newNote,
  status: changeRequests.status,
  createdAt: isoText(changeRequests.createdAt),
};

export const childFields = {
  id: children.id,
  name: children.name,
  birthDate: children.birthDate,
  allergies: children.allergies,
};

type Fields = Record<string, SQLWrapper>;

export function selectList(fields: Fields): SQL {
  const named = Object.entries(fields).map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  return sql.join(named, sql`, `);
}

/** The matching rows of a table as one JSON value. */
export function rowsAsJson<Row>(table: PgTable, fields: Fields, condition: SQL): SQL<Row[]> {
  return sql`(select coalesce(json_agg(found), '[]')
    from (select ${selectList(fields)} from ${table} where ${condition}) found)`;
}
