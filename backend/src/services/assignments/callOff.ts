import type { Assignment } from "@lullakin/contract";
import type { Transaction } from "../../database/transaction";
import type { WriteAccess } from "../access";
import { actingPosters, activeTaker, tellAboutEach } from "./audience";
import { endHolds } from "./writes";

type Unwanted = Pick<Assignment, "id" | "postedBy" | "takenBy">;

/** Cancels locked assignments and tells whoever counted on them. */
export async function callOff(tx: Transaction, access: WriteAccess, unwanted: Unwanted[]): Promise<void> {
  const ids = unwanted.map(({ id }) => id);
  await endHolds(tx, ids, { status: "cancelled" });
  await tellAboutEach(tx, unwanted, (each) => [...activeTaker(access, each), ...actingPosters(access, each)], {
    kind: "assignmentCancelled",
    groupId: access.groupId,
    actorId: access.userId,
  });
}
