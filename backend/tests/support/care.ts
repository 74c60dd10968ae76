import { HOUR_MS } from "@lullakin/contract";
import { sittingFamily } from "./sittings";
import type { Actor, World } from "./world";

export async function progressOf(person: Actor, group) {
  return (await person.get(`/groups/${group.id}/progress`).expect(200)).body.progress;
}

/** Mia holds a two-hour assignment for Leo, and the clock stands this many hours after its start. */
export async function miaSitting(world: World, hoursIn = 0) {
  const family = await sittingFamily(world);
  const { id } = await family.postFor(family.mia, 2, 4);
  world.advance((2 + hoursIn) * HOUR_MS);
  const path = `/assignments/${id}`;
  const log = (fields = {}, author = family.mia) =>
    author.post(`${path}/care-logs`, { childId: family.child.id, type: "sleep", ...fields });
  const entries = async () => (await family.nora.get(`${path}/care-logs`).expect(200)).body.careLogs;
  return { ...family, path, log, entries };
}
