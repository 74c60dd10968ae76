import type { NotificationKind } from "@lullakin/contract";
import type { Transaction } from "../../database/transaction";
import { notifications } from "../../models/notifications";
import { signalPeople } from "../broadcast";

export interface Occurrence {
  kind: NotificationKind;
  groupId: string;
  refId: string;
  /** The person whom the entry's sentence names; null when time alone caused it. */
  actorId: string | null;
}

/** Puts an entry in each recipient's inbox. Nobody hears of their own action, except the answer to a change. */
export async function notify(tx: Transaction, recipients: string[], occurrence: Occurrence): Promise<void> {
  const tellsActor = occurrence.kind === "changeAccepted" || occurrence.kind === "changeRejected";
  const userIds = [...new Set(recipients)].filter((userId) => tellsActor || userId !== occurrence.actorId);
  if (userIds.length === 0) return;
  await tx.db.insert(notifications).values(userIds.map((userId) => ({ ...occurrence, userId, createdAt: tx.now })));
  signalPeople(tx, userIds, null, ["inbox"]);
}
