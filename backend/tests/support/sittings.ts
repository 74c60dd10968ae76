import { HOUR_MS } from "@lullakin/contract";
import type { Actor, World } from "./world";

/** A family, with short ways to post and look at its assignments. Times are hours from the clock's present. */
export async function sittingFamily(world: World) {
  const family = await world.family();
  const { group, nora, child } = family;
  const route = `/groups/${group.id}/assignments`;

  const draft = (start = 24, end = start + 2, fields = {}) => ({
    childIds: [child.id],
    startAt: world.at(start * HOUR_MS),
    endAt: world.at(end * HOUR_MS),
    ...fields,
  });
  const post = async (...times: Parameters<typeof draft>) =>
    (await nora.post(route, draft(...times)).expect(201)).body.assignment;
  const postFor = async (taker: Actor, ...times: Parameters<typeof draft>) =>
    (await taker.post(`/assignments/${(await post(...times)).id}/take`).expect(200)).body.assignment;
  const show = async ({ id }) => (await nora.get(`/assignments/${id}`).expect(200)).body.assignment;
  const listIds = async (reader: Actor, query = "") =>
    (await reader.get(`${route}?${query}`).expect(200)).body.assignments.map(({ id }) => id);

  const membershipOf = async (member: Actor) =>
    (await member.get("/groups")).body.groups.find(({ id }) => id === group.id).membership;
  const membershipPath = async (member: Actor) => `/memberships/${(await membershipOf(member)).id}`;
  const pointsOf = async (member: Actor) => (await membershipOf(member)).points;
  const promote = async (member: Actor) => nora.patch(await membershipPath(member), { role: "guardian" }).expect(200);

  /** The names of those whose inbox has this kind of entry about the assignment, once for each entry. */
  async function told({ id }, kind: string) {
    const rows = await world.query(
      `select display_name from notifications join users on users.id = user_id
       where ref_id = $1 and kind = $2 order by 1`,
      [id, kind],
    );
    return rows.map((row) => row.display_name);
  }

  return { ...family, route, draft, post, postFor, show, listIds, membershipPath, pointsOf, promote, told };
}
