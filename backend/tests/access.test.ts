import { randomUUID } from "node:crypto";
import { apiRoutes } from "../src/routes";
import { eventually } from "./support/eventually";
import { OWN_ROUTES, RECORD_ROUTES, callRoute } from "./support/routeTable";
import { fullScene } from "./support/scene";
import { Actor, withWorld } from "./support/world";

const world = withWorld();
const OUTSIDE = ["outsider", "pending", "removed"];
const SOCKET_EVENTS = [
  { event: "message:send", answer: "message:ack", payload: { body: "Hello" } },
  { event: "read:update", answer: "read:update", payload: {} },
];

describe("who may call what", () => {
  it("lists every route and socket event", async () => {
    const served = apiRoutes.map(([method, path]) => `${method} ${path}`).sort();
    expect(RECORD_ROUTES.map(({ route }) => route).sort()).toEqual(served.filter((route) => route.includes(":")));
    expect(OWN_ROUTES.map(({ route }) => route).sort()).toEqual(served.filter((route) => !route.includes(":")));

    const { id } = await (await world.signUp("Nora")).connect();
    const heardEvents = world.context.io.sockets.sockets
      .get(id)
      .eventNames()
      .filter((name) => name !== "error");
    expect(heardEvents).toEqual(SOCKET_EVENTS.map(({ event }) => event));
  });

  it("answers every route with 401 when the token is no session", async () => {
    const nobody = new Actor(world, world.url, "", "", "not-a-session");
    for (const row of [...RECORD_ROUTES, ...OWN_ROUTES])
      await callRoute(nobody, row, null, { id: randomUUID(), body: {} }).expect(401);
  });

  it.each(RECORD_ROUTES)(
    "$route: 404 from outside, $babysitter for a babysitter, $guardian for a guardian",
    async (row) => {
      const scene = await fullScene(world);
      const { people } = scene;
      const noSuchRecord = await callRoute(people.guardian, row, scene, { id: randomUUID() }).expect(404);
      for (const standing of OUTSIDE) await callRoute(people[standing], row, scene).expect(404, noSuchRecord.body);
      await callRoute(people.babysitter, row, scene).expect(row.babysitter);
      await callRoute(people.guardian, row, scene).expect(row.guardian);
    },
  );

  it.each(["group", "open"])(
    "lets only active members send to, and hear from, the thread of the %s record",
    async (record) => {
      const { people, ids } = await fullScene(world);
      const sockets = await Promise.all(
        Object.entries(people).map(async ([standing, person]) => [standing, await person.connect()]),
      );
      for (const { event, answer, payload } of SOCKET_EVENTS) {
        for (const [standing, socket] of sockets) {
          const before = socket.heard.length;
          socket.emit(event, { ...payload, clientId: standing, threadId: ids[record] });
          await eventually(() =>
            expect(socket.heard.slice(before).map(([name]) => name)).toContain(
              OUTSIDE.includes(standing) ? "chat:error" : answer,
            ),
          );
        }
      }
      for (const [, socket] of sockets.filter(([standing]) => OUTSIDE.includes(standing))) {
        expect(socket.heard.map(([, { error }]) => error?.code)).toEqual(["NOT_FOUND", "NOT_FOUND"]);
      }
    },
  );
});
