import { listMyGroups } from "../services/members/myGroups";
import type { Call } from "./call";

export async function myGroups({ context, caller, res }: Call): Promise<void> {
  res.json({ groups: await listMyGroups(context, caller.user.id) });
}
