import type { Assignment } from "@lullakin/contract";
import type { Transaction } from "../../database/transaction";
import type { WriteAccess } from "../access";
import { actingPosters, activeTaker, notifyAboutAssignments } from "./audience";
import { endHolds } from "./writes";

type CancellableAssignment = Pick<Assignment, "id" | "postedBy" | "takenBy">;

/** Cancels locked assignments and tells whoever counted on them. */
export async function callOff(
  tx: Transaction,
  access: WriteAccess,
  assignments: CancellableAssignment[],
): Promise<void> {
  const ids = assignments.map(({ id }) => id);
  await endHolds(tx, ids, { status: "cancelled" });
  await notifyAboutAssignments(
    tx,
    assignments,
    (each) => [...activeTaker(access, each), ...actingPosters(access, each)],
    {
      kind: "assignmentCancelled",
      groupId: access.groupId,
      actorId: access.userId,
    },
  );
}
