import { isLastGuardian, type Membership, type RoleChange } from "@lullakin/contract";
import type { Context } from "../../context";
import { transact } from "../../database/transaction";
import { Refusal } from "../../utils/refusal";
import { signalGroup } from "../broadcast";
import { notify } from "../inbox/notify";
import { amendMembership, lockAsGuardian, presentMembership } from "./records";

export function changeRole(
  context: Context,
  guardianId: string,
  membershipId: string,
  { role }: RoleChange,
): Promise<Membership> {
  return transact(context, async (tx) => {
    const { record, access } = await lockAsGuardian(tx, guardianId, membershipId);
    const { id: refId, groupId, userId } = record;
    if (record.status !== "active") throw new Refusal("NOT_A_MEMBER");
    if (record.role === role) return presentMembership(record);
    if (isLastGuardian(access.members, userId)) throw new Refusal("LAST_GUARDIAN");

    const kind = role === "guardian" ? "madeGuardian" : "madeBabysitter";
    await notify(tx, [userId], { kind, groupId, refId, actorId: guardianId });
    // The role decides who gets the invite code, and who has a poster's powers.
    signalGroup(tx, access, ["group", "assignments"]);
    return amendMembership(tx, access, record, { role });
  });
}
