import { MINUTE_MS, PAGE_SIZE, SECOND_MS } from "@lullakin/contract";
import { transact } from "../src/database/transaction";
import { notify, notifyEach, settleNotifications } from "../src/services/inbox/notify";
import { eventually } from "./support/eventually";
import { inboxOf, quietFamily } from "./support/inbox";
import { withWorld } from "./support/world";

const world = withWorld();
const unreadOf = (person) => inboxOf(person, "?unread=true");

test("a new assignment reaches everyone but its poster, live", async () => {
  const { group, nora, mia, theo, postAssignment } = await quietFamily(world);
  const socket = await mia.connect();
  const assignment = await postAssignment();
  for (const sitter of [mia, theo]) {
    expect(await inboxOf(sitter)).toEqual([
      {
        id: expect.any(String),
        userId: sitter.id,
        kind: "assignmentPosted",
        refId: assignment.id,
        readAt: null,
        createdAt: world.at(),
        groupId: group.id,
        groupName: "Home",
        actor: { id: nora.id, displayName: "Nora", photoUrl: null },
        startAt: assignment.startAt,
        gone: false,
      },
    ]);
  }
  expect(await unreadOf(nora)).toEqual([]);
  await eventually(() => expect(socket.heard).toContainEqual(["changed", { groupId: null, topics: ["inbox"] }]));
});

test("a thread has one entry, which turns unread again with the next message", async () => {
  const { group, nora, mia, theo, say, postAssignment } = await quietFamily(world);
  const assignment = await postAssignment();
  for (const author of [mia, theo, mia]) await say(author);
  await say(mia, assignment.id);
  world.advance(MINUTE_MS);
  await say(theo);
  expect(await unreadOf(nora)).toMatchObject([
    { kind: "messageSent", refId: group.id, actor: { id: theo.id }, createdAt: world.at() },
    { kind: "messageSent", refId: assignment.id, startAt: assignment.startAt },
  ]);

  await nora.post("/notifications/read-all").expect(204);
  await say(mia);
  expect(await unreadOf(nora)).toMatchObject([{ refId: group.id, actor: { id: mia.id } }]);
  expect((await inboxOf(nora)).filter(({ refId }) => refId === group.id)).toHaveLength(1);
});

test("repeats of an unread event do not pile up, and the latest comes first", async () => {
  const { nora, mia, theo, postAssignment } = await quietFamily(world);
  const { id } = await postAssignment();
  for (const step of ["take", "release", "take", "release", "take", "release"]) {
    await mia.post(`/assignments/${id}/${step}`).expect(200);
    world.advance(SECOND_MS);
  }
  await theo.post(`/assignments/${id}/take`).expect(200);
  expect((await unreadOf(nora)).map(({ actor, kind }) => `${actor.displayName} ${kind}`)).toEqual([
    "Theo assignmentTaken",
    "Mia assignmentReleased",
    "Mia assignmentTaken",
  ]);
});

test("one call tells of several items, each once, and never tells the actor", async () => {
  const { group, nora, theo, postAssignment } = await quietFamily(world);
  const [first, second] = [await postAssignment(), await postAssignment()];
  await theo.post("/notifications/read-all").expect(204);
  const about = (item, ...people) => people.map(({ id }) => ({ userId: id, refId: item.id }));
  const entries = [...about(first, nora, nora, theo), ...about(second, nora)];
  const release = { kind: "assignmentReleased", groupId: group.id, actorId: theo.id };
  await transact(world.context, (tx) => notifyEach(tx, entries, release));
  expect((await unreadOf(nora)).map(({ refId }) => refId).sort()).toEqual([first.id, second.id].sort());
  expect(await unreadOf(theo)).toEqual([]);
});

test("only its owner can read an entry or mark it, and the first reading stands", async () => {
  const { mia, theo, postAssignment } = await quietFamily(world);
  await postAssignment();
  await postAssignment();
  const [{ id }, other] = await inboxOf(mia);
  await theo.get(`/notifications/${id}`).expect(404);
  await theo.post("/notifications/read", { ids: [id] }).expect(204);
  await theo.post("/notifications/read-all").expect(204);
  await mia.post("/notifications/read", { ids: [] }).expect(204);
  expect(await unreadOf(mia)).toHaveLength(2);

  const readAt = world.at();
  await mia.post("/notifications/read", { ids: [id] }).expect(204);
  world.advance(MINUTE_MS);
  await mia.post("/notifications/read", { ids: [id] }).expect(204);
  expect((await mia.get(`/notifications/${id}`).expect(200)).body.notification).toMatchObject({ id, readAt });
  expect(await unreadOf(mia)).toEqual([other]);
});

test("entries made in one instant page without a gap or a repeat", async () => {
  const { mia, postAssignment } = await quietFamily(world);
  for (let made = 0; made < PAGE_SIZE + 3; made++) await postAssignment();
  const first = (await mia.get("/notifications").expect(200)).body;
  const second = (await mia.get(`/notifications?cursor=${first.nextCursor}`).expect(200)).body;
  expect([first.notifications.length, second.notifications.length, second.nextCursor]).toEqual([PAGE_SIZE, 3, null]);
  expect(new Set([...first.notifications, ...second.notifications].map(({ id }) => id)).size).toBe(PAGE_SIZE + 3);
  expect((await mia.get("/notifications?unread=true")).body).toEqual({ ...first, unreadCount: PAGE_SIZE + 3 });
  await mia.post("/notifications/read-all").expect(204);
  expect(await unreadOf(mia)).toEqual([]);
});

test("an entry says when its post is deleted or its request no longer waits", async () => {
  const { group, nora, mia, askToJoin } = await quietFamily(world);
  const { post } = (await nora.post(`/groups/${group.id}/posts`, { body: "First steps" }).expect(201)).body;
  await mia.post(`/posts/${post.id}/comments`, { body: "Hooray" }).expect(201);
  const request = await askToJoin(await world.signUp("Ruth"));
  const goneKinds = async () => (await inboxOf(nora)).flatMap(({ gone, kind }) => (gone ? [kind] : [])).sort();
  expect(await goneKinds()).toEqual([]);
  await nora.delete(`/posts/${post.id}`);
  await nora.post(`/memberships/${request.id}/decline`).expect(200);
  expect(await goneKinds()).toEqual(["commentAdded", "joinRequested"]);
});

test("a removed person keeps nothing of the group but being told so", async () => {
  const { mia, postAssignment, remove } = await quietFamily(world);
  await postAssignment();
  const [earlier] = await inboxOf(mia);
  await remove(mia);
  expect(await inboxOf(mia)).toMatchObject([{ kind: "removedFromGroup", groupName: "Home", actor: null }]);
  expect(await unreadOf(mia)).toHaveLength(1);
  await mia.get(`/notifications/${earlier.id}`).expect(404);
});

test("parallel writers and readers neither deadlock nor double an entry", async () => {
  const { group, nora, mia, theo, child } = await quietFamily(world);
  const people = [nora, mia, theo];
  const threads = [group.id, child.id].map((refId) => ({ kind: "messageSent", groupId: group.id, refId }));
  const tell = (order) =>
    transact(world.context, async (tx) => {
      for (const thread of threads) await notify(tx, order, { ...thread, actorId: null });
    });
  const ids = people.map(({ id }) => id);
  await Promise.all(
    Array.from({ length: 30 }, (_, round) => [
      tell(round % 2 ? ids : ids.toReversed()),
      transact(world.context, (tx) => settleNotifications(tx, threads[round % 2])),
      people[round % 3].post("/notifications/read-all").expect(204),
    ]).flat(),
  );
  await tell(ids);
  await transact(world.context, (tx) => settleNotifications(tx, { ...threads[0], userId: mia.id }));
  expect((await Promise.all(people.map(unreadOf))).map(({ length }) => length)).toEqual([2, 1, 2]);
});

test.each([
  ["get", "/notifications?unread=maybe", undefined, "unread must be true or false"],
  ["get", "/notifications?cursor=7", undefined, "cursor must be the nextCursor of an earlier page"],
  ["get", "/notifications/7", undefined, "That is not a valid id"],
  ["post", "/notifications/read", {}, "ids must be a list of notification ids"],
  ["post", "/notifications/read", { ids: ["7"] }, "That is not a valid id"],
])("%s %s with %j names the cause", async (method, route, body, message) => {
  const person = await world.signUp("Ruth");
  expect((await person.call(method, route, body).expect(400)).body.error.message).toBe(message);
});
