import type { JoinPreview, JoinRequest, Membership } from "@lullakin/contract";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Transaction } from "../../database/transaction";
import { groups } from "../../models/groups";
import { inviteCodes } from "../../models/inviteCodes";
import { memberships } from "../../models/memberships";
import { users } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { lockRoster, type Roster } from "../access";
import { admitApplicant, needsApproval, type Applicant } from "../members/admission";
import { underLockout, type CodeFailure, type Joiner } from "./lockout";

interface Invitation {
  applicant: Applicant;
  roster: Roster;
  invitedBy: string;
}

async function openInvitation(
  tx: Transaction,
  userId: string,
  code: string,
  lock: { exclusive: boolean },
): Promise<Invitation | CodeFailure> {
  const [issued] = await tx.db.select().from(inviteCodes).where(eq(inviteCodes.code, code));
  if (!issued) return "CODE_NOT_FOUND";
  if (!issued.groupId || issued.expiresAt <= tx.now) return "CODE_EXPIRED";
  const roster = await lockRoster(tx, issued.groupId, lock);

  // Read under the lock: a removal may have replaced the code a moment ago.
  const [found] = await tx.db
    .select({ replacedAt: inviteCodes.replacedAt, invitedBy: users.displayName, group: groups, earlier: memberships })
    .from(inviteCodes)
    .innerJoin(groups, eq(groups.id, inviteCodes.groupId))
    .innerJoin(users, eq(users.id, inviteCodes.createdBy))
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, userId)))
    .where(eq(inviteCodes.code, code));
  if (!found || found.replacedAt) return "CODE_EXPIRED";
  const { invitedBy, group, earlier } = found;
  if (earlier?.status === "active") throw new Refusal("ALREADY_MEMBER", { groupId: group.id });
  if (earlier?.blocked) throw new Refusal("JOIN_BLOCKED");
  return { applicant: { userId, group, earlier: earlier ?? undefined }, roster, invitedBy };
}

export function previewJoin(context: Context, joiner: Joiner, code: string): Promise<JoinPreview> {
  return underLockout(context, joiner, async (tx) => {
    const invitation = await openInvitation(tx, joiner.userId, code, { exclusive: false });
    if (typeof invitation === "string") return invitation;
    const { applicant, roster, invitedBy } = invitation;
    return {
      groupName: applicant.group.name,
      invitedBy,
      memberCount: roster.members.length,
      requireApproval: needsApproval(applicant, "babysitter"),
      alreadyAsked: applicant.earlier?.status === "pending",
    };
  });
}

export function joinWithCode(context: Context, joiner: Joiner, { code, ...request }: JoinRequest): Promise<Membership> {
  return underLockout(context, joiner, async (tx) => {
    const invitation = await openInvitation(tx, joiner.userId, code, { exclusive: true });
    if (typeof invitation === "string") return invitation;
    return admitApplicant(tx, invitation.roster, invitation.applicant, request);
  });
}
