import { MAX_CARE_LOGS, type CareLog, type NewCareLog } from "@lullakin/contract";
import { and, count, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { onlyRow, prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { assignments } from "../../models/assignments";
import { careLogs } from "../../models/careLogs";
import { children } from "../../models/children";
import { users } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { lockRecord, readRecord } from "../access";
import { presentPerson } from "../account/profile";
import { personColumns } from "../personColumns";
import { signalGroup } from "../broadcast";
import { rewardCareLog } from "../progress/rewards";
import type { Caller } from "../signIn/sessions";
import { admitEntry } from "./entryRules";

const inAssignment = eq(careLogs.assignmentId, sql.placeholder("assignmentId"));
const byAuthor = eq(careLogs.authorId, sql.placeholder("authorId"));
const standing = isNull(careLogs.deletedAt);

function countOf(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

function entriesWhere(
  condition: SQL | undefined,
): (db: Database, values: Record<string, unknown>) => Promise<CareLog[]> {
  const select = prepared((db) =>
    db
      .select({
        row: careLogs,
        childName: children.name,
        author: personColumns,
      })
      .from(careLogs)
      .innerJoin(children, eq(children.id, careLogs.childId))
      .innerJoin(users, eq(users.id, careLogs.authorId))
      .where(condition)
      .orderBy(careLogs.at, careLogs.id),
  );
  return async (db, values) =>
    (await select(db).execute(values)).map(({ row: { groupId, counted, ...row }, childName, author }) => ({
      ...row,
      childName,
      author: presentPerson(author),
      at: row.at.toISOString(),
      deletedAt: row.deletedAt?.toISOString() ?? null,
    }));
}

const readLog = entriesWhere(and(inAssignment, standing));
const readReplayed = entriesWhere(and(inAssignment, byAuthor, eq(careLogs.clientId, sql.placeholder("clientId"))));
const readEntry = entriesWhere(eq(careLogs.id, sql.placeholder("id")));
const selectCounts = prepared((db) =>
  db
    .select({
      all: count(),
      counted: countOf(sql`${careLogs.counted}`),
      ownCounted: countOf(sql`${byAuthor} and ${careLogs.counted}`),
      ownStanding: countOf(sql`${byAuthor} and ${standing}`),
    })
    .from(careLogs)
    .where(inAssignment),
);

export async function listCareLogs(context: Context, caller: Caller, assignmentId: string): Promise<CareLog[]> {
  await readRecord(context, caller, assignments, assignmentId);
  return readLog(context.db, { assignmentId });
}

export function addCareLog(
  context: Context,
  authorId: string,
  assignmentId: string,
  entry: NewCareLog,
): Promise<CareLog> {
  const { childId, type, diaperKind, note, clientId } = entry;
  const origin = { assignmentId, authorId, clientId };

  return transact(context, async (tx) => {
    // The assignment's lock makes its entries take turns, which keeps the counts below exact.
    const { record, access } = await lockRecord(tx, authorId, assignments, assignmentId);
    const [replayed] = clientId ? await readReplayed(tx.db, origin) : [];
    if (replayed) return replayed;

    const at = await admitEntry(tx, record, authorId, entry);
    const before = onlyRow(await selectCounts(tx.db).execute(origin));
    if (before.all >= MAX_CARE_LOGS) throw new Refusal("CARE_LOG_FULL");
    const counted = before.ownStanding === before.ownCounted;
    const added = await tx.db
      .insert(careLogs)
      .values({ ...origin, groupId: access.groupId, childId, type, diaperKind, at, note, counted })
      .returning({ id: careLogs.id });
    if (counted) await rewardCareLog(tx, access, authorId, before.counted);
    signalGroup(tx, access, ["careLogs"]);
    return onlyRow(await readEntry(tx.db, onlyRow(added)));
  });
}

export function deleteCareLog(context: Context, userId: string, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const { record, access } = await lockRecord(tx, userId, careLogs, id);
    if (record.authorId !== userId) throw new Refusal("CARE_LOG_AUTHOR_ONLY");
    if (record.deletedAt) return;
    await tx.db.update(careLogs).set({ deletedAt: tx.now, note: null }).where(eq(careLogs.id, id));
    signalGroup(tx, access, ["careLogs"]);
  });
}
