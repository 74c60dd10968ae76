import fc from "fast-check";
import { eventually } from "./support/eventually";
import { OWN_ROUTES, RECORD_ROUTES, callRoute, soundBody } from "./support/routeTable";
import { fullScene } from "./support/scene";
import { SignInFlow } from "./support/signInFlow";
import { withWorld } from "./support/world";

const world = withWorld();
const QUERY_FIELDS = ["cursor", "view", "childId", "from", "to", "unread"];
const AWKWARD = [
  ...[null, true, -1, 1e30, 2 ** 31, 0.5, [], [null], {}, { __proto__: null, toString: 1 }],
  ...["", " ", "\0", "a\ud83d", "'; select 1 --", "{a,b}", "x".repeat(3000)],
  ...["0000-01-01", "2027-02-30", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "+01:00"],
  ...["00000000-0000-0000-0000-000000000000", "9999999999999_00000000-0000-0000-0000-000000000000"],
];
const VALUES = [
  ...AWKWARD,
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" })), { seed: 7, numRuns: 8 }),
];

/** The sound input with each field spoilt in turn, then with the whole of it replaced. */
function spoilt(sound: object) {
  return [...Object.keys(sound).flatMap((field) => VALUES.map((value) => ({ ...sound, [field]: value }))), ...VALUES];
}

const asText = (value) => (typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));
const faults = () => world.logs.filter((line) => /unexpected fault|"status":5/.test(line));
let scene;

beforeAll(async () => {
  scene = await fullScene(world);
});
beforeEach(() => void world.logs.splice(0));

describe("generated bad input causes no server fault", () => {
  const rows = [...RECORD_ROUTES, ...OWN_ROUTES].filter(
    ({ route }) => !["delete /me", "delete /auth/session"].includes(route),
  );
  // Deletions go last, so that the other routes still find their records.
  it.each(rows.toSorted((a, b) => a.route.startsWith("delete") - b.route.startsWith("delete")))(
    "on $route",
    async (row) => {
      const person = scene.people[row.babysitter < 300 ? "babysitter" : "guardian"];
      const calls = [];
      if (row.body)
        calls.push(
          ...spoilt(soundBody(row, scene)).map((body) => callRoute(person, row, scene, { body: JSON.stringify(body) })),
        );
      if (row.record) calls.push(...["%00", "%ff", "1", "null"].map((id) => callRoute(person, row, scene, { id })));
      if (/^get .*s$/.test(row.route)) {
        calls.push(
          ...QUERY_FIELDS.flatMap((field) =>
            AWKWARD.map((value) => callRoute(person, row, scene).query({ [field]: asText(value) })),
          ),
        );
      }
      while (calls.length > 0) await Promise.all(calls.splice(0, 8));
      await callRoute(person, row, scene, { body: "[".repeat(20_000) }).expect(400);
      expect(faults()).toEqual([]);
    },
  );

  it("on the sign-in pages", async () => {
    const flow = new SignInFlow(world.url);
    for (const value of VALUES.map(asText)) {
      await flow.visit(flow.authorizePath({ state: value }));
      await flow.visit(`/api/auth/code?${new URLSearchParams({ ticket: value })}`);
      await flow.sendEmail(value);
    }
    await flow.sendEmail("careless@example.org");
    for (const value of VALUES.map(asText)) await flow.sendCode(value);
    for (const body of spoilt({ code: "a", codeVerifier: flow.verifier, redirectUri: flow.redirectUri })) {
      expect((await flow.visit("/api/auth/session", JSON.stringify(body))).status).toBe(400);
    }
    expect(faults()).toEqual([]);
  });

  it("on socket events", async () => {
    const socket = await scene.people.babysitter.connect();
    const threadId = scene.ids.group;
    for (const payload of spoilt({ clientId: "a", threadId, body: "Hello" })) socket.emit("message:send", payload);
    for (const payload of spoilt({ threadId, seq: 1 })) socket.emit("read:update", payload);
    socket.emit("message:send", { clientId: "last", threadId, body: "Still here" });
    await eventually(
      () => expect(socket.heard).toContainEqual(["message:ack", expect.objectContaining({ clientId: "last" })]),
      30_000,
    );
    expect(faults()).toEqual([]);
  });
});
