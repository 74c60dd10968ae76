import { DAY_MS, HOUR_MS, MAX_CARE_LOGS, MINUTE_MS, SECOND_MS } from "@lullakin/contract";
import { miaSitting, progressOf } from "./support/care";
import { eventually } from "./support/eventually";
import { withWorld } from "./support/world";

const world = withWorld();

async function refusal(request) {
  const { status, body } = await request;
  return `${status} ${body.error?.code}`;
}

test("acceptance 8: a dirty diaper and a sleep both appear, and points rise by 4", async () => {
  const { group, nora, mia, log, entries } = await miaSitting(world, 1);
  const socket = await nora.connect();
  await log().expect(201);
  await log({ type: "diaper", diaperKind: "dirty", at: world.at(-MINUTE_MS), note: " A bit red\r\n" }).expect(201);
  expect(await entries()).toMatchObject([
    { type: "diaper", diaperKind: "dirty", note: "A bit red", childName: "Leo", author: { displayName: "Mia" } },
    { type: "sleep", diaperKind: null, note: null, at: world.at(), authorId: mia.id },
  ]);
  expect((await progressOf(mia, group)).points).toBe(4);
  await eventually(() => expect(socket.heard).toContainEqual(["changed", { groupId: group.id, topics: ["careLogs"] }]));
});

describe("who and when", () => {
  test("only the taker adds entries, and an outsider finds no log", async () => {
    const { nora, theo, path, log, entries } = await miaSitting(world);
    const outsider = await world.signUp("Olga");
    expect(await refusal(log({}, nora))).toBe("403 CARE_LOG_TAKER_ONLY");
    expect(await refusal(log({}, theo))).toBe("403 CARE_LOG_TAKER_ONLY");
    expect(await refusal(log({}, outsider))).toBe("404 NOT_FOUND");
    await outsider.get(`${path}/care-logs`).expect(404);
    expect(await entries()).toEqual([]);
  });

  test("the log is open from the start until 12 hours after the end, also once done", async () => {
    const { nora, path, log } = await miaSitting(world, -1);
    world.advance(HOUR_MS - SECOND_MS);
    expect(await refusal(log())).toBe("409 CARE_LOG_NOT_OPEN");
    world.advance(SECOND_MS);
    await log().expect(201);
    world.advance(14 * HOUR_MS);
    await nora.post(`${path}/done`).expect(200);
    await log().expect(201);
    expect((await log({ at: world.at(SECOND_MS) }).expect(400)).body.error.message).toMatch(/12 hours after/);
    world.advance(SECOND_MS);
    expect(await refusal(log({ at: world.at(-13 * HOUR_MS) }))).toBe("409 CARE_LOG_CLOSED");
  });

  test("an entry that syncs weeks late is judged and dated by when it was written", async () => {
    const { log } = await miaSitting(world, 1);
    const [during, tooLate] = [world.at(), world.at(14 * HOUR_MS)];
    world.advance(20 * DAY_MS);
    expect((await log({ writtenAt: during }).expect(201)).body.careLog.at).toBe(during);
    expect(await refusal(log({ writtenAt: tooLate, at: during }))).toBe("409 CARE_LOG_CLOSED");
  });

  test("after a handover, each sitter can send what they wrote while it was theirs", async () => {
    const { mia, theo, path, log } = await miaSitting(world);
    const miasTime = world.at(10 * MINUTE_MS);
    world.advance(HOUR_MS);
    await mia.post(`${path}/release`).expect(200);
    await theo.post(`${path}/take`).expect(200);
    await log({ writtenAt: miasTime }).expect(201);
    await log({}, theo).expect(201);
    await log({ at: miasTime }).expect(403);
    await log({ writtenAt: miasTime }, theo).expect(403);
  });

  test("a cancellation closes the log, but not to what was written before it", async () => {
    const { nora, path, log } = await miaSitting(world, 1);
    await nora.post(`${path}/cancel`).expect(200);
    await log().expect(403);
    await log({ writtenAt: world.at(-MINUTE_MS) }).expect(201);
  });

  test("a slightly fast phone is believed, and a very fast one gets the server's time", async () => {
    const { log } = await miaSitting(world, 1);
    const slightly = world.at(5 * MINUTE_MS);
    expect((await log({ at: slightly, writtenAt: slightly }).expect(201)).body.careLog.at).toBe(slightly);
    expect((await log({ writtenAt: world.at(DAY_MS) }).expect(201)).body.careLog.at).toBe(world.at());
  });
});

test("a faulty entry is refused with its cause, and earns nothing", async () => {
  const { group, nora, mia, log, entries } = await miaSitting(world, 1);
  const { child: ella } = (await nora.post(`/groups/${group.id}/children`, { name: "Ella" })).body;
  const soon = world.at(5 * MINUTE_MS + SECOND_MS);
  for (const [fields, field, cause] of [
    [{ at: soon }, "at", /future/],
    [{ at: soon, writtenAt: world.at(4 * MINUTE_MS) }, "at", /future/],
    [{ at: world.at(), writtenAt: world.at(-30 * MINUTE_MS) }, "at", /future/],
    [{ at: world.at(-HOUR_MS - SECOND_MS) }, "at", /before the assignment started/],
    [{ at: "yesterday" }, "at", /date and time/],
    [{ type: "bath" }, "type", /diaper, sleep or wake/],
    [{ type: "diaper" }, "diaperKind", /wet, dirty or both/],
    [{ diaperKind: "wet" }, "diaperKind", /Only a diaper/],
    [{ childId: ella.id }, "childId", /not part of this assignment/],
    [{ note: "z".repeat(501) }, "note", /at most 500/],
    [{ note: "a\0b" }, "note", /NUL/],
  ] as const) {
    expect((await log(fields).expect(400)).body.error.details.fields).toEqual({
      [field]: expect.stringMatching(cause),
    });
  }
  expect(await entries()).toEqual([]);
  expect((await progressOf(mia, group)).points).toBe(0);
});

test("parallel and late replays make one entry, rewarded once", async () => {
  const { group, mia, log, entries } = await miaSitting(world);
  const answers = await Promise.all(Array.from({ length: 10 }, () => log({ clientId: "one" }).expect(201)));
  world.advance(2 * DAY_MS);
  answers.push(await log({ clientId: "one" }).expect(201));
  const stored = await entries();
  for (const { body } of answers) expect([body.careLog]).toEqual(stored);
  expect((await progressOf(mia, group)).points).toBe(2);
});

test("only its author deletes an entry, which erases the note, and a replay does not bring it back", async () => {
  const { nora, mia, log, entries } = await miaSitting(world);
  const mistake = { clientId: "mistake", note: "Wrong family" };
  const { id } = (await log(mistake)).body.careLog;
  expect(await refusal(nora.delete(`/care-logs/${id}`))).toBe("403 CARE_LOG_AUTHOR_ONLY");
  expect(await entries()).toHaveLength(1);
  await mia.delete(`/care-logs/${id}`).expect(204);
  await mia.delete(`/care-logs/${id}`).expect(204);
  expect((await log(mistake).expect(201)).body.careLog).toMatchObject({ id, note: null, deletedAt: world.at() });
  expect(await entries()).toEqual([]);
});

test("a full log says so", async () => {
  const { log } = await miaSitting(world);
  const { id } = (await log()).body.careLog;
  await world.query(
    `insert into care_logs (group_id, assignment_id, child_id, author_id, type, at, counted)
     select group_id, assignment_id, child_id, author_id, type, at, counted
     from care_logs, generate_series(1, $2::int) where id = $1`,
    [id, MAX_CARE_LOGS - 2],
  );
  await log().expect(201);
  expect(await refusal(log())).toBe("409 CARE_LOG_FULL");
});
