import {
  HOUR_MS,
  MAX_CHILDREN_PER_GROUP,
  birthDateFault,
  type Child,
  type ChildChanges,
  type NewChild,
} from "@lullakin/contract";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { children, type ChildRow } from "../../models/children";
import { Refusal, invalidField } from "../../utils/refusal";
import { lockGroup, lockRecord, readGroup } from "../access";
import { dropChildFromUpcoming } from "../assignments/dropChild";
import { signalGroup } from "../broadcast";
import type { Caller } from "../signIn/sessions";

function presentChild({ id, groupId, name, birthDate, allergies, notes, createdAt }: ChildRow): Child {
  return { id, groupId, name, birthDate, allergies, notes, createdAt: createdAt.toISOString() };
}

const selectChildren = prepared((db) =>
  db
    .select()
    .from(children)
    .where(and(eq(children.groupId, sql.placeholder("groupId")), isNull(children.removedAt)))
    .orderBy(children.createdAt, children.name),
);

function checkBirthDate(input: ChildChanges, now: Date): void {
  // The date in the zone that is furthest ahead, so that "born today" holds wherever the guardian is.
  const latestToday = new Date(now.getTime() + 14 * HOUR_MS).toISOString().slice(0, 10);
  const fault = birthDateFault(input, latestToday);
  if (fault) throw invalidField("birthDate", fault);
}

export async function listChildren({ db }: Context, caller: Caller, groupId: string): Promise<Child[]> {
  readGroup(caller, groupId);
  return (await selectChildren(db).execute({ groupId })).map(presentChild);
}

export function addChild(context: Context, userId: string, groupId: string, input: NewChild): Promise<Child> {
  return transact(context, async (tx) => {
    const access = await lockGroup(tx, userId, groupId, { guardiansOnly: true, exclusive: true });
    checkBirthDate(input, tx.now);
    const row = onlyRow(
      await tx.db
        .insert(children)
        .values({ ...input, groupId, createdAt: tx.now })
        .onConflictDoUpdate({ target: [children.groupId, children.clientId], set: input })
        .returning(),
    );
    // Counted after the insert, so that a retry at the limit still succeeds.
    const listed = await selectChildren(tx.db).execute({ groupId });
    if (listed.length > MAX_CHILDREN_PER_GROUP) throw new Refusal("TOO_MANY_CHILDREN");
    signalGroup(tx, access, ["children"]);
    return presentChild(row);
  });
}

export function editChild(context: Context, userId: string, id: string, changes: ChildChanges): Promise<Child> {
  return transact(context, async (tx) => {
    const { record, access } = await lockRecord(tx, userId, children, id, { guardiansOnly: true });
    if (record.removedAt) throw new Refusal("NOT_FOUND");
    checkBirthDate(changes, tx.now);
    const { name, birthDate, allergies, notes } = { ...record, ...changes };
    const row = onlyRow(
      await tx.db.update(children).set({ name, birthDate, allergies, notes }).where(eq(children.id, id)).returning(),
    );
    signalGroup(tx, access, ["children", "assignments", "careLogs"]);
    return presentChild(row);
  });
}

/** Keeps only what past assignments show. Removing twice is no fault, so a retry succeeds. */
export function removeChild(context: Context, userId: string, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const { record, access } = await lockRecord(tx, userId, children, id, { guardiansOnly: true, exclusive: true });
    if (record.removedAt) return;
    await tx.db.update(children).set({ removedAt: tx.now, notes: null, clientId: null }).where(eq(children.id, id));
    await dropChildFromUpcoming(tx, access, id);
    signalGroup(tx, access, ["children"]);
  });
}
