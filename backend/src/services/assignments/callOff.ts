import type { Assignment } from "@lullakin/contract";
import type { Transaction } from "../../database/transaction";
import type { WriteAccess } from "../access";
import { actingPosters, activeTaker, tellAbout } from "./audience";
import { endHolds } from "./writes";

type Unwanted = Pick<Assignment, "id" | "groupId" | "postedBy" | "takenBy">;

/** Cancels locked assignments and tells whoever counted on them. */
export async function callOff(tx: Transaction, access: WriteAccess, unwanted: Unwanted[]): Promise<void> {
  const ids = unwanted.map(({ id }) => id);
  await endHolds(tx, ids, { status: "cancelled" });
  for (const assignment of unwanted) {
    const recipients = [...activeTaker(access, assignment), ...actingPosters(access, assignment)];
    await tellAbout(tx, assignment, "assignmentCancelled", recipients, access.userId);
  }
}
