import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lullakin/contract";
import { say } from "./chatting";
import type { Actor, World } from "./world";

export async function inboxOf(person: Actor, query = "") {
  return (await person.get(`/notifications${query}`).expect(200)).body.notifications;
}

/** A family whose inboxes hold nothing unread, with the actions that fill them. */
export async function quietFamily(world: World, options = {}) {
  const family = await world.family({ timeZone: "Europe/Oslo", ...options });
  const { group, nora, child } = family;
  await nora.post("/notifications/read-all").expect(204);
  return {
    ...family,
    async postAssignment(startsIn = DAY_MS) {
      const times = { startAt: world.at(startsIn), endAt: world.at(startsIn + HOUR_MS) };
      const draft = { ...times, childIds: [child.id], note: "The key is under the mat" };
      return (await nora.post(`/groups/${group.id}/assignments`, draft).expect(201)).body.assignment;
    },
    async say(author: Actor, threadId = group.id) {
      const socket = await author.connect();
      await say(socket, threadId, "A private word");
      socket.close();
    },
    async askToJoin(person: Actor) {
      return (await person.post("/groups/join", { code: group.inviteCode, role: "guardian" }).expect(201)).body
        .membership;
    },
    async remove(person: Actor) {
      const [{ membership }] = (await person.get("/groups")).body.groups;
      await nora.delete(`/memberships/${membership.id}`).expect(200);
    },
  };
}

export async function wait(world: World, ms = 2 * MINUTE_MS) {
  world.advance(ms);
  await world.runDueJobs();
}
