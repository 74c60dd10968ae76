import { MAX_CARE_LOGS, type CareLog, type NewCareLog, type Person } from "@lullakin/contract";
import { and, count, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { assignments } from "../../models/assignments";
import { careLogs, type CareLogRow } from "../../models/careLogs";
import { users } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { lockRecord, readRecord } from "../access";
import { presentPerson } from "../account/profile";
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

const selectLog = prepared((db) =>
  db
    .select({ row: careLogs, author: { id: users.id, displayName: users.displayName, photoId: users.photoId } })
    .from(careLogs)
    .innerJoin(users, eq(users.id, careLogs.authorId))
    .where(and(inAssignment, standing))
    .orderBy(careLogs.at, careLogs.id),
);
const selectReplayed = prepared((db) =>
  db
    .select()
    .from(careLogs)
    .where(and(inAssignment, byAuthor, eq(careLogs.clientId, sql.placeholder("clientId")))),
);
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

function presentCareLog({ groupId, counted, ...row }: CareLogRow, author: Person): CareLog {
  return { ...row, author, at: row.at.toISOString(), deletedAt: row.deletedAt?.toISOString() ?? null };
}

export async function listCareLogs(context: Context, caller: Caller, assignmentId: string): Promise<CareLog[]> {
  await readRecord(context, caller, assignments, assignmentId);
  const rows = await selectLog(context.db).execute({ assignmentId });
  return rows.map(({ row, author }) => presentCareLog(row, presentPerson(author)));
}

export function addCareLog(
  context: Context,
  caller: Caller,
  assignmentId: string,
  entry: NewCareLog,
): Promise<CareLog> {
  const author = presentPerson(caller.user);
  const { childId, type, diaperKind, note, clientId } = entry;
  const origin = { assignmentId, authorId: author.id, clientId };

  return transact(context, async (tx) => {
    // The assignment's lock makes its entries take turns, which keeps the counts below exact.
    const { record, access } = await lockRecord(tx, author.id, assignments, assignmentId);
    const [replayed] = clientId ? await selectReplayed(tx.db).execute(origin) : [];
    if (replayed) return presentCareLog(replayed, author);

    const at = await admitEntry(tx, record, author.id, entry);
    const before = onlyRow(await selectCounts(tx.db).execute(origin));
    if (before.all >= MAX_CARE_LOGS) throw new Refusal("CARE_LOG_FULL");
    const counted = before.ownStanding === before.ownCounted;
    const row = onlyRow(
      await tx.db
        .insert(careLogs)
        .values({ ...origin, groupId: access.groupId, childId, type, diaperKind, at, note, counted })
        .returning(),
    );
    if (counted) await rewardCareLog(tx, access, author.id, before.counted);
    signalGroup(tx, access, ["careLogs"]);
    return presentCareLog(row, author);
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
