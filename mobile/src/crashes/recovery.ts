import { reachServer } from "../api/http";
import { intendPath } from "../stores/intendedPath";
import { currentSession } from "../stores/session";
import { accountKey, writeStored } from "../stores/storage";
import { showAddress } from "../utils/address";

/** Clears what would lead straight back into the crash. The session and unsent items stay. */
export async function clearWayHome(): Promise<void> {
  showAddress("/");
  await intendPath(null);
  const userId = currentSession()?.user.id;
  if (!userId) return;
  // A saved answer may be what crashed. Offline they are all that a sitter has, allergies included, so they stay.
  await reachServer().then(
    () => writeStored(accountKey(userId, "reads"), null),
    () => undefined,
  );
}
