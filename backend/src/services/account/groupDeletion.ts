import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { transact } from "../../database/transaction";
import { groups } from "../../models/groups";
import { memberships } from "../../models/memberships";
import { Refusal } from "../../utils/refusal";
import { lockGroup } from "../access";
import { signalPeople } from "../broadcast";
import { enqueueJobs } from "../schedule";
import { MAIL_GROUP_DELETED } from "./groupDeletedMail";

/** Deletes a group whose guardian is alone in it. Foreign keys take everything that it holds along. */
export function eraseGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { members } = await lockGroup(tx, userId, groupId, { guardiansOnly: true, exclusive: true });
    if (members.length > 1) throw new Refusal("GROUP_HAS_MEMBERS");
    const applicants = await tx.db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.groupId, groupId), eq(memberships.status, "pending")));
    await tx.db.delete(groups).where(eq(groups.id, groupId));
    await enqueueJobs(tx, MAIL_GROUP_DELETED, applicants);
    const applicantIds = applicants.map((applicant) => applicant.userId);
    signalPeople(tx, [userId, ...applicantIds], null, ["groups", "inbox"]);
  });
}
