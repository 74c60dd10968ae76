import type { Topic } from "@lullakin/contract";
import { and, eq, inArray } from "drizzle-orm";
import type { Transaction } from "../../database/transaction";
import { memberships } from "../../models/memberships";
import { signalPeople } from "../broadcast";

const TOPICS_THAT_NAME_PEOPLE: Topic[] = ["members", "assignments", "careLogs", "chat", "posts", "inbox"];

/** Has open apps drop a person's old name and photo, also in groups that they have left, where their words remain. */
export async function signalChangedPerson(tx: Transaction, userId: string): Promise<void> {
  const theirGroups = tx.db.select({ id: memberships.groupId }).from(memberships).where(eq(memberships.userId, userId));
  const readers = await tx.db
    .selectDistinct({ id: memberships.userId })
    .from(memberships)
    .where(and(inArray(memberships.groupId, theirGroups), eq(memberships.status, "active")));
  const readerIds = readers.map(({ id }) => id);
  signalPeople(tx, readerIds, null, TOPICS_THAT_NAME_PEOPLE);
}
