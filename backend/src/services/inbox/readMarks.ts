import { and, eq, inArray, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { notifications } from "../../models/notifications";
import { userRoom } from "../broadcast";

/** Marks the owner's entries read: those named, or all. Ids that are not theirs are passed over. */
export async function markEntriesRead({ db, clock, io }: Context, ownerId: string, ids?: string[]): Promise<void> {
  const { id } = notifications;
  const readAt = clock.now();
  const unread = and(
    eq(notifications.userId, ownerId),
    isNull(notifications.readAt),
    ids ? inArray(id, ids) : lte(notifications.createdAt, readAt),
  );
  // Waiting for one row while holding others could deadlock with a writer, so busy rows follow one at a time.
  const idle = db.select({ id }).from(notifications).where(unread).for("update", { skipLocked: true });
  await db.update(notifications).set({ readAt }).where(inArray(id, idle));
  for (const busy of await db.select({ id }).from(notifications).where(unread)) {
    await db
      .update(notifications)
      .set({ readAt })
      .where(and(eq(id, busy.id), unread));
  }
  io.to(userRoom(ownerId)).emit("changed", { groupId: null, topics: ["inbox"] });
}
