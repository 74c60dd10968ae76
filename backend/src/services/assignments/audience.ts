import type { Assignment, NotificationKind } from "@lullakin/contract";
import type { Transaction } from "../../database/transaction";
import { guardiansIn, roleIn, type Roster } from "../access";
import { notify, notifyEach, type Occurrence } from "../inbox/notify";

/** The poster, or every guardian once the poster is no longer one. */
export function actingPosters(roster: Roster, { postedBy }: Pick<Assignment, "postedBy">): string[] {
  return roleIn(roster, postedBy) === "guardian" ? [postedBy] : guardiansIn(roster);
}

/** The taker, unless there is none or they have left the group. */
export function activeTaker(roster: Roster, { takenBy }: Pick<Assignment, "takenBy">): string[] {
  return takenBy && roleIn(roster, takenBy) ? [takenBy] : [];
}

export function tellAbout(
  tx: Transaction,
  { id, groupId }: Pick<Assignment, "id" | "groupId">,
  kind: NotificationKind,
  recipients: string[],
  actorId: string | null,
): Promise<void> {
  return notify(tx, recipients, { kind, groupId, refId: id, actorId });
}

/** Notifies about any number of one group's assignments in one statement. */
export function notifyAboutAssignments<Item extends { id: string }>(
  tx: Transaction,
  items: Item[],
  recipientsOf: (item: Item) => string[],
  occurrence: Omit<Occurrence, "refId">,
): Promise<void> {
  const entries = items.flatMap((item) => recipientsOf(item).map((userId) => ({ userId, refId: item.id })));
  return notifyEach(tx, entries, occurrence);
}
