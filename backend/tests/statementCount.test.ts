import { Client } from "pg";
import { insertBulkRows } from "./support/bulkRows";
import { readUpTo, say } from "./support/chatting";
import { uploadPicture } from "./support/pictures";
import { OWN_ROUTES, RECORD_ROUTES, callRoute } from "./support/routeTable";
import { fullScene } from "./support/scene";
import { STATEMENT_LIMITS } from "./support/statementLimits";
import { withWorld } from "./support/world";

// Exceeds the page size and every limit, so one statement per row fails the test.
const ROW_COUNT = 60;

const world = withWorld();

/** The socket adapter's statements are independent of the response, so they are not counted. */
function isAdapterStatement(query) {
  return typeof query === "string" && /pg_notify|socket_io_attachments/.test(query);
}

/** Routes that the route table's default caller or body would fail. Each returns the request to measure. */
const CUSTOM_SETUPS = {
  "post /photos":
    ({ people }) =>
    () =>
      uploadPicture(people.guardian),
  "post /groups/join/preview":
    ({ people, code }) =>
    () =>
      people.outsider.post("/groups/join/preview", { code }).expect(200),
  "post /groups/join":
    ({ people, code }) =>
    () =>
      people.outsider.post("/groups/join", { code, role: "babysitter" }).expect(201),
  "post /memberships/:id/dismiss": async ({ people }) => {
    const [removal] = (await people.removed.get("/me/removals")).body.removals;
    return () => people.removed.post(`/memberships/${removal.membershipId}/dismiss`).expect(200);
  },
  "delete /memberships/:id": async ({ people, home }) => {
    const path = await home.pathOf(people.babysitter);
    return () => people.guardian.delete(path).expect(200);
  },
  "delete /groups/:id": async ({ people, ids }) => {
    await world.query("update memberships set status = 'removed' where group_id = $1 and user_id <> $2", [
      ids.group,
      people.guardian.id,
    ]);
    return () => people.guardian.delete(`/groups/${ids.group}`).expect(204);
  },
  "message:send": async ({ people, ids }) => {
    const socket = await people.babysitter.connect();
    await readUpTo(socket, ids.group);
    return async () => expect(await say(socket, ids.open, "Hello")).toHaveProperty("id");
  },
  "read:update": async ({ people, ids }) => {
    const socket = await people.babysitter.connect();
    await say(socket, ids.open, "Hello");
    return async () => expect(await readUpTo(socket, ids.open)).toHaveProperty("unreadCount");
  },
};

function prepareRequest(row, scene) {
  if (row.route in CUSTOM_SETUPS) return CUSTOM_SETUPS[row.route](scene);
  const caller = row.babysitter >= 400 ? scene.people.guardian : scene.people.babysitter;
  return async () => expect((await callRoute(caller, row, scene)).ok).toBe(true);
}

async function countStatements(row) {
  const scene = await fullScene(world);
  await insertBulkRows(world, scene, ROW_COUNT);
  const sendRequest = await prepareRequest(row, scene);
  const querySpy = jest.spyOn(Client.prototype, "query");
  try {
    await sendRequest();
    return querySpy.mock.calls.filter(([query]) => !isAdapterStatement(query)).length;
  } finally {
    querySpy.mockRestore();
  }
}

it.each([...RECORD_ROUTES, ...OWN_ROUTES, { route: "message:send" }, { route: "read:update" }])(
  "$route stays within its SQL statement limit",
  async (row) => {
    const statementCount = await countStatements(row);
    expect(statementCount).toBeGreaterThan(0);
    expect(statementCount).toBeLessThanOrEqual(STATEMENT_LIMITS[row.route]);
  },
);
