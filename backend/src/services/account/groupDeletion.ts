import { and, eq, ne } from "drizzle-orm";
import type { Context } from "../../context";
import { transact } from "../../database/transaction";
import { groups } from "../../models/groups";
import { memberships } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { lockGroup } from "../access";
import { signalPeople } from "../broadcast";

/** Deletes a group whose guardian is alone in it. Foreign keys take everything that it holds along. */
export function eraseGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { members } = await lockGroup(tx, userId, groupId, { guardiansOnly: true, exclusive: true });
    if (members.length > 1) throw new Refusal("GROUP_HAS_MEMBERS");
    const guardianAndApplicants = await tx.db
      .select({ id: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.groupId, groupId), ne(memberships.status, "removed")));
    await tx.db.delete(groups).where(eq(groups.id, groupId));
    const userIds = guardianAndApplicants.map(({ id }) => id);
    signalPeople(tx, userIds, null, ["groups", "inbox"]);
  });
}
