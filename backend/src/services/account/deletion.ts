import { FORMER_MEMBER, FREE_THEME_ID, isLastGuardian, type DependentGroup } from "@lullakin/contract";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { transact, type Transaction } from "../../database/transaction";
import { groups } from "../../models/groups";
import { memberships, type MembershipRow } from "../../models/memberships";
import { notifications } from "../../models/notifications";
import { sessions } from "../../models/sessions";
import { signInRequests } from "../../models/signInRequests";
import { socketAttachments } from "../../models/socketAttachments";
import { users, type UserRow } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { lockAccount, lockRoster, type Roster } from "../access";
import { userRoom } from "../broadcast";
import { leaveGroup } from "../members/departure";
import { erasePersonalPhotos } from "../oss/photos";
import { signalChangedPerson } from "./changedPerson";

/** A membership that is active or pending, in a group that is locked. */
interface Tie {
  groupName: string;
  membership: MembershipRow;
  roster: Roster;
}

// Typed so that a new column of users does not compile until it is listed here.
const EMPTIED_USER: Omit<UserRow, "id" | "createdAt" | "deletedAt"> = {
  authSubject: null,
  displayName: FORMER_MEMBER,
  photoId: null,
  isPro: false,
  themeId: FREE_THEME_ID,
  pushToken: null,
  notificationToggles: {},
};

async function lockTies(tx: Transaction, userId: string): Promise<Tie[]> {
  const isTheirs = and(eq(memberships.userId, userId), ne(memberships.status, "removed"));
  // In id order, so that two people who share several groups cannot deadlock.
  const joined = await tx.db.select().from(memberships).where(isTheirs).orderBy(memberships.groupId);
  const ties: Tie[] = [];
  for (const { groupId } of joined) {
    const roster = await lockRoster(tx, groupId, { exclusive: true });
    // Read again under the lock: they may have been approved or removed a moment ago.
    const [current] = await tx.db
      .select({ groupName: groups.name, membership: memberships })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(and(isTheirs, eq(memberships.groupId, groupId)));
    if (current) ties.push({ ...current, roster });
  }
  return ties;
}

function dependentGroups(ties: Tie[]): DependentGroup[] {
  return ties
    .filter(({ roster, membership }) => isLastGuardian(roster.members, membership.userId))
    .map(({ roster, groupName }) => ({ id: roster.groupId, name: groupName, otherMembers: roster.members.length - 1 }))
    .toSorted((one, other) => one.name.localeCompare(other.name));
}

async function erasePersonalData(tx: Transaction, userId: string): Promise<void> {
  const { db } = tx;
  await erasePersonalPhotos(tx, userId);
  await db.update(memberships).set({ note: null, blocked: false }).where(eq(memberships.userId, userId));
  await db.delete(notifications).where(eq(notifications.userId, userId));
  await db.delete(sessions).where(eq(sessions.userId, userId));
  // A long message lies here for a minute on its way to other servers, with its author's name.
  await db.delete(socketAttachments).where(sql`position(${Buffer.from(userId)} in ${socketAttachments.payload}) > 0`);
  await db
    .update(users)
    .set({ ...EMPTIED_USER, deletedAt: tx.now })
    .where(eq(users.id, userId));
}

/** Takes a person out of every group and empties their row, which their words still point at. */
export function eraseAccount(context: Context, { id: userId, authSubject }: UserRow): Promise<void> {
  return transact(context, async (tx) => {
    // First, because a sign-in locks its request before the account.
    if (authSubject) await tx.db.delete(signInRequests).where(eq(signInRequests.email, authSubject));
    await lockAccount(tx, userId);
    const ties = await lockTies(tx, userId);
    const dependent = dependentGroups(ties);
    if (dependent.length > 0) throw new Refusal("SOLE_GUARDIAN", { groups: dependent });

    for (const { roster, membership } of ties) await leaveGroup(tx, roster, membership);
    await erasePersonalData(tx, userId);
    await signalChangedPerson(tx, userId);
    tx.afterCommit(() => context.io.in(userRoom(userId)).disconnectSockets(true));
  });
}
