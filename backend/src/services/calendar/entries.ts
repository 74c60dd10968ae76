import {
  DAY_MS,
  EXPORTED_PAST_DAYS,
  MAX_EXPORTED_ENTRIES,
  entryLinkLine,
  statusAt,
  type AssignmentStatus,
  type CalendarEntry,
} from "@lullakin/contract";
import { and, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { assignments } from "../../models/assignments";
import { children } from "../../models/children";
import { users } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { readGroup } from "../access";
import { presentPerson } from "../account/profile";
import { personColumns } from "../personColumns";
import type { Caller } from "../signIn/sessions";

// The title says the status too, since many calendar apps ignore an event's own.
const WORDING: Record<AssignmentStatus, { lead: string; status: CalendarEntry["status"] }> = {
  open: { lead: "Sitter needed", status: "tentative" },
  taken: { lead: "Babysitting", status: "confirmed" },
  done: { lead: "Babysitting", status: "confirmed" },
  cancelled: { lead: "Cancelled", status: "cancelled" },
  expired: { lead: "No sitter found", status: "cancelled" },
};

const exportedColumns = {
  id: assignments.id,
  // pg parses JSON natively, but a uuid[] one character at a time.
  childIds: sql<string[]>`to_json(${assignments.childIds})`,
  note: assignments.note,
  location: assignments.location,
  startAt: assignments.startAt,
  endAt: assignments.endAt,
  status: assignments.status,
  reopenedLate: assignments.reopenedLate,
};

export async function listCalendarEntries(
  { db, clock, settings }: Context,
  caller: Caller,
  groupId: string,
): Promise<CalendarEntry[]> {
  readGroup(caller, groupId, { guardiansOnly: true });
  const now = clock.now().getTime();
  const rows = await db
    .select({
      assignment: exportedColumns,
      taker: personColumns,
    })
    .from(assignments)
    .leftJoin(users, eq(users.id, assignments.takenBy))
    .where(and(eq(assignments.groupId, groupId), gte(assignments.startAt, new Date(now - EXPORTED_PAST_DAYS * DAY_MS))))
    .orderBy(assignments.startAt, assignments.id)
    .limit(MAX_EXPORTED_ENTRIES + 1);
  if (rows.length > MAX_EXPORTED_ENTRIES) throw new Refusal("EXPORT_TOO_LARGE");
  const named = await db
    .select({ id: children.id, name: children.name })
    .from(children)
    .where(eq(children.groupId, groupId));
  const childNames = new Map(named.map(({ id, name }) => [id, name]));

  return rows.map(({ assignment, taker }) => {
    const { id, childIds, note, location, startAt, endAt } = assignment;
    const times = { startAt: startAt.toISOString(), endAt: endAt.toISOString() };
    const { lead, status } = WORDING[statusAt({ ...assignment, ...times }, now)];
    const names = childIds.map((childId) => childNames.get(childId)).join(", ");
    const sitter = taker ? ` with ${presentPerson(taker).displayName}` : "";
    const notes = [note, entryLinkLine(settings.publicUrl, id)].filter(Boolean).join("\n\n");
    return { id, title: `${lead}: ${names}${sitter}`, notes, location, ...times, status };
  });
}
