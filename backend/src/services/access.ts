import type { Role } from "@lullakin/contract";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { preparePerTable, prepared } from "../database/statements";
import type { Transaction } from "../database/transaction";
import { groups } from "../models/groups";
import { memberships } from "../models/memberships";
import { users } from "../models/users";
import { Refusal } from "../utils/refusal";
import type { Caller } from "./signIn/sessions";

// The one door to a group's records. Reads use the memberships that came with the session; writes check again
// under a lock. Locks are always taken in this order: user, group, record.

export interface ActiveMember {
  userId: string;
  role: Role;
}

export interface Access extends ActiveMember {
  groupId: string;
}

/** A group's active members, who stay the same until the transaction ends. */
export interface Roster {
  groupId: string;
  members: ActiveMember[];
}

export type WriteAccess = Access & Roster;

interface DoorOptions {
  guardiansOnly?: boolean;
  /** For a change of who belongs: waits for the group's other writes and holds new ones back. */
  exclusive?: boolean;
}

type GroupTable = PgTable & { id: PgColumn; groupId: PgColumn };

const idParameter = sql.placeholder("id");
const selectRecord = preparePerTable((db, table: GroupTable) =>
  db.select().from(table).where(eq(table.id, idParameter)),
);
const selectRecordGroupId = preparePerTable((db, table: GroupTable) =>
  db.select({ groupId: table.groupId }).from(table).where(eq(table.id, idParameter)),
);
const selectRecordForUpdate = preparePerTable((db, table: GroupTable) =>
  db.select().from(table).where(eq(table.id, idParameter)).for("no key update"),
);
const selectUserForUpdate = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, idParameter), isNull(users.deletedAt)))
    .for("no key update"),
);

function admit(role: Role | undefined, { guardiansOnly }: DoorOptions): Role {
  if (!role) throw new Refusal("NOT_FOUND");
  if (guardiansOnly && role !== "guardian") throw new Refusal("GUARDIANS_ONLY");
  return role;
}

function existing<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal("NOT_FOUND");
  return row;
}

export function readGroup(caller: Caller, groupId: string, options: DoorOptions = {}): Access {
  return { groupId, userId: caller.user.id, role: admit(caller.roles[groupId], options) };
}

export async function readRecord<Table extends GroupTable>(
  { db }: Context,
  caller: Caller,
  table: Table,
  id: string,
  options: DoorOptions = {},
): Promise<{ record: Table["$inferSelect"]; access: Access }> {
  const record = existing(await selectRecord(db, table).execute({ id }));
  return { record, access: readGroup(caller, String(record.groupId), options) };
}

/** Makes one person's writes take turns, and keeps them from crossing the deletion of the account. */
export async function lockAccount({ db }: Transaction, userId: string): Promise<void> {
  const [user] = await selectUserForUpdate(db).execute({ id: userId });
  if (!user) throw new Refusal("SIGNED_OUT");
}

const isTheGroup = eq(groups.id, sql.placeholder("groupId"));
const selectGroupForShare = prepared((db) =>
  db.select({ id: groups.id }).from(groups).where(isTheGroup).for("key share"),
);
const selectGroupForUpdate = prepared((db) =>
  db.select({ id: groups.id }).from(groups).where(isTheGroup).for("update"),
);
const selectRoster = prepared((db) =>
  db
    .select({ userId: memberships.userId, role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.groupId, sql.placeholder("groupId")), eq(memberships.status, "active"))),
);

/** Locks a group without asking who calls: for jobs, and for people who are not members yet. */
export async function lockRoster(
  { db }: Transaction,
  groupId: string,
  { exclusive }: DoorOptions = {},
): Promise<Roster> {
  const selectGroupWithLock = exclusive ? selectGroupForUpdate : selectGroupForShare;
  // Two statements, so that the second takes its snapshot after the first has acquired the lock.
  const [, members] = await Promise.all([
    selectGroupWithLock(db).execute({ groupId }),
    selectRoster(db).execute({ groupId }),
  ]);
  return { groupId, members };
}

export async function lockGroup(
  tx: Transaction,
  userId: string,
  groupId: string,
  options: DoorOptions = {},
): Promise<WriteAccess> {
  const roster = await lockRoster(tx, groupId, options);
  return { ...roster, userId, role: admit(roleIn(roster, userId), options) };
}

export async function lockRecord<Table extends GroupTable>(
  tx: Transaction,
  userId: string,
  table: Table,
  id: string,
  options: DoorOptions = {},
): Promise<{ record: Table["$inferSelect"]; access: WriteAccess }> {
  const owner = existing(await selectRecordGroupId(tx.db, table).execute({ id }));
  const [access, records] = await Promise.all([
    lockGroup(tx, userId, String(owner.groupId), options),
    selectRecordForUpdate(tx.db, table).execute({ id }),
  ]);
  return { record: existing(records), access };
}

export function roleIn({ members }: Roster, userId: string): Role | undefined {
  return members.find((member) => member.userId === userId)?.role;
}

export function everyoneIn({ members }: Roster): string[] {
  return members.map(({ userId }) => userId);
}

export function guardiansIn({ members }: Roster): string[] {
  return members.filter(({ role }) => role === "guardian").map(({ userId }) => userId);
}
