import type { CreatedGroup, Group, GroupChanges, NewGroup, Role } from "@lullakin/contract";
import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { onlyRow } from "../../database/statements";
import { transact, type Transaction } from "../../database/transaction";
import { groups } from "../../models/groups";
import { inviteCodes } from "../../models/inviteCodes";
import { memberships } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { lockAccount, lockGroup, readGroup } from "../access";
import { signalGroup, signalPeople } from "../broadcast";
import { presentMembership } from "../members/records";
import type { Caller } from "../signIn/sessions";
import { issueInviteCode } from "./inviteCodes";

async function presentGroup({ settings }: Context, db: Database, groupId: string, role: Role): Promise<Group> {
  const [found] = await db
    .select({ group: groups, invite: inviteCodes })
    .from(groups)
    .innerJoin(inviteCodes, and(eq(inviteCodes.groupId, groups.id), isNull(inviteCodes.replacedAt)))
    .where(eq(groups.id, groupId));
  if (!found) throw new Refusal("NOT_FOUND");
  const { id, name, requireApproval, timeZone, createdBy, createdAt } = found.group;
  const group = { id, name, requireApproval, timeZone, createdBy, createdAt: createdAt.toISOString() };
  if (role !== "guardian") return group;
  const { code, expiresAt } = found.invite;
  return {
    ...group,
    inviteCode: code,
    codeExpiresAt: expiresAt.toISOString(),
    inviteUrl: `${settings.publicUrl}/join/${code}`,
  };
}

export function showGroup(context: Context, caller: Caller, groupId: string): Promise<Group> {
  return presentGroup(context, context.db, groupId, readGroup(caller, groupId).role);
}

export function createGroup(context: Context, userId: string, input: NewGroup): Promise<CreatedGroup> {
  return transact(context, async (tx) => {
    await lockAccount(tx, userId);
    const { id } = onlyRow(
      await tx.db
        .insert(groups)
        .values({ ...input, createdBy: userId, createdAt: tx.now })
        .returning(),
    );
    const membership = onlyRow(
      await tx.db
        .insert(memberships)
        .values({ groupId: id, userId, role: "guardian", status: "active", requestedAt: tx.now, joinedAt: tx.now })
        .returning(),
    );
    await issueInviteCode(tx, id, userId);
    signalPeople(tx, [userId], null, ["groups"]);
    return { group: await presentGroup(context, tx.db, id, "guardian"), membership: presentMembership(membership) };
  });
}

function asGuardian(
  context: Context,
  userId: string,
  groupId: string,
  change: (tx: Transaction) => Promise<unknown>,
): Promise<Group> {
  return transact(context, async (tx) => {
    const access = await lockGroup(tx, userId, groupId, { guardiansOnly: true, exclusive: true });
    await change(tx);
    signalGroup(tx, access, ["group"]);
    return presentGroup(context, tx.db, groupId, access.role);
  });
}

export function changeGroup(context: Context, userId: string, groupId: string, changes: GroupChanges): Promise<Group> {
  return asGuardian(context, userId, groupId, ({ db }) => db.update(groups).set(changes).where(eq(groups.id, groupId)));
}

export function replaceInviteCode(context: Context, userId: string, groupId: string): Promise<Group> {
  return asGuardian(context, userId, groupId, (tx) => issueInviteCode(tx, groupId, userId));
}
