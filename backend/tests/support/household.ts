import type { Actor, World } from "./world";

/** The world's family with approval on and a second guardian, Sam, and shorthands for its memberships. */
export async function household(world: World) {
  const family = await world.family();
  const { group, nora } = family;

  const currentCode = async () =>
    (await world.query("select code from invite_codes where group_id = $1 and replaced_at is null", [group.id]))[0]
      .code;
  const tryJoin = async (person: Actor, request = {}) =>
    person.post("/groups/join", { code: await currentCode(), role: "babysitter", ...request });
  const inSwitcher = async (person: Actor) =>
    (await person.get("/groups").expect(200)).body.groups.find(({ id }) => id === group.id);

  const home = {
    ...family,
    sam: await world.signUp("Sam"),
    ruth: await world.signUp("Ruth"),
    currentCode,
    tryJoin,
    inSwitcher,
    async join(person: Actor, request = {}) {
      const { status, body } = await tryJoin(person, request);
      expect(status).toBe(201);
      return { ...body.membership, path: `/memberships/${body.membership.id}` };
    },
    pathOf: async (person: Actor) => `/memberships/${(await inSwitcher(person)).membership.id}`,
    listFor: async (person: Actor) => (await person.get(`/groups/${group.id}/members`).expect(200)).body.members,
    setApproval: (requireApproval: boolean) => nora.patch(`/groups/${group.id}`, { requireApproval }).expect(200),
  };
  await home.setApproval(true);
  await nora.post(`${(await home.join(home.sam, { role: "guardian" })).path}/approve`).expect(200);
  for (const guardian of [nora, home.sam]) await guardian.post("/notifications/read-all");
  return home;
}

/** Each unread entry as its kind, with the name in its sentence if there is one. */
export async function unreadNews(person: Actor) {
  const { notifications } = (await person.get("/notifications").expect(200)).body;
  return notifications
    .filter(({ readAt }) => !readAt)
    .map(({ kind, actor }) => (actor ? `${kind} ${actor.displayName}` : kind))
    .sort();
}

export async function outcomeOf(call) {
  const { status, body } = await call;
  return body.error?.code ?? status;
}
