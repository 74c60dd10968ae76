import type { Child, NewChild } from "@lullakin/contract";
import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../database/statements";
import { transact } from "../../database/transaction";
import { children, type ChildRow } from "../../models/children";
import { lockGroup, readGroup } from "../access";
import { signalGroup } from "../broadcast";
import type { Caller } from "../signIn/sessions";

function presentChild({ id, groupId, name, birthDate, allergies, notes, createdAt }: ChildRow): Child {
  return { id, groupId, name, birthDate, allergies, notes, createdAt: createdAt.toISOString() };
}

export async function listChildren({ db }: Context, caller: Caller, groupId: string): Promise<Child[]> {
  readGroup(caller, groupId);
  const rows = await db
    .select()
    .from(children)
    .where(and(eq(children.groupId, groupId), isNull(children.removedAt)))
    .orderBy(children.createdAt, children.name);
  return rows.map(presentChild);
}

export function addChild(context: Context, userId: string, groupId: string, input: NewChild): Promise<Child> {
  return transact(context, async (tx) => {
    const access = await lockGroup(tx, userId, groupId, { guardiansOnly: true });
    const row = onlyRow(
      await tx.db
        .insert(children)
        .values({ ...input, groupId, createdAt: tx.now })
        .onConflictDoUpdate({ target: [children.groupId, children.clientId], set: input })
        .returning(),
    );
    signalGroup(tx, access, ["children"]);
    return presentChild(row);
  });
}
