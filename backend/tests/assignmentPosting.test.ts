import { HOUR_MS } from "@lullakin/contract";
import { eventually } from "./support/eventually";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();

describe("posting an assignment", () => {
  it("answers as a later read does, and tells everyone else in the inbox and live", async () => {
    const { group, nora, mia, child, post, show, told } = await sittingFamily(world);
    const socket = await mia.connect();
    const posted = await post(24, 26, { childIds: [child.id, child.id], note: " Snack at five\r\n", location: " " });

    expect(posted).toMatchObject({
      status: "open",
      postedBy: nora.id,
      poster: { displayName: "Nora" },
      takenBy: null,
      childIds: [child.id],
      children: [{ id: child.id, name: "Leo", birthDate: null, allergies: "Peanuts" }],
      startAt: world.at(24 * HOUR_MS),
      endAt: world.at(26 * HOUR_MS),
      note: "Snack at five",
      location: null,
    });
    expect(await show(posted)).toEqual(posted);
    expect(await told(posted, "assignmentPosted")).toEqual(["Mia", "Theo"]);
    const signal = { groupId: group.id, topics: expect.arrayContaining(["assignments"]) };
    await eventually(() => expect(socket.heard).toContainEqual(["changed", signal]));
  });

  it("is for guardians", async () => {
    const { mia, route, draft } = await sittingFamily(world);
    await mia.post(route, draft()).expect(403);
    await (await world.signUp("Stranger")).post(route, draft()).expect(404);
  });

  it("names what is wrong, and leaves no trace", async () => {
    const { group, nora, route, draft, listIds } = await sittingFamily(world);
    const neighbours = await world.family();
    for (const [body, field, message] of [
      [draft(3, 2), "endAt", "End must be after start"],
      [draft(3, 3), "endAt", "End must be after start"],
      [draft(1, 0, { endAt: world.at(25 * HOUR_MS + 1) }), "endAt", "at most 24 hours"],
      [draft(0, 2, { startAt: world.at(-1) }), "startAt", "Start cannot be in the past"],
      [draft(1, 2, { startAt: "2031-01-09T18:00" }), "startAt", "with its zone"],
      [draft(1, 2, { childIds: [] }), "childIds", "at least one child"],
      [draft(1, 2, { childIds: 7 }), "childIds", "at least one child"],
      [draft(1, 2, { childIds: [neighbours.child.id] }), "childIds", "not in this group"],
      [draft(1, 2, { note: "n".repeat(501) }), "note", "at most 500 characters"],
      [draft(1, 2, { location: "At\0ours" }), "location", "NUL character"],
    ] as const) {
      const { error } = (await nora.post(route, body).expect(400)).body;
      expect(error.details.fields[field]).toContain(message);
    }
    expect(await listIds(nora)).toEqual([]);
    const entries = "select id from notifications where group_id = $1 and kind = 'assignmentPosted'";
    expect(await world.query(entries, [group.id])).toEqual([]);
  });

  it("allows exactly 24 hours, and stores a time with an offset as UTC", async () => {
    const { post } = await sittingFamily(world);
    const posted = await post(0, 0, { startAt: "2040-06-01T20:00:00+02:00", endAt: "2040-06-02T18:00:00Z" });
    expect(posted.startAt).toBe("2040-06-01T18:00:00.000Z");
  });

  it("posts once for a double tap, and for a retry after the start", async () => {
    const { nora, route, draft, listIds, told } = await sittingFamily(world);
    const body = draft(1, 2, { clientId: "tap" });
    const taps = await Promise.all([1, 2, 3].map(() => nora.post(route, body).expect(201)));
    world.advance(2 * HOUR_MS);
    const { assignment } = (await nora.post(route, body).expect(201)).body;

    expect(taps.map((tap) => tap.body.assignment.id)).toEqual([assignment.id, assignment.id, assignment.id]);
    expect(await listIds(nora)).toEqual([assignment.id]);
    expect(await told(assignment, "assignmentPosted")).toEqual(["Mia", "Theo"]);
  });
});

describe("editing an assignment", () => {
  it("changes only the fields that are sent, and checks them against the rest", async () => {
    const { group, nora, post } = await sittingFamily(world);
    const ella = (await nora.post(`/groups/${group.id}/children`, { name: "Ella", birthDate: "2024-04-04" })).body
      .child;
    const path = `/assignments/${(await post(24, 26, { note: "Bath", location: "At ours" })).id}`;

    await nora.patch(path, { startAt: world.at(27 * HOUR_MS) }).expect(400);
    await nora.patch(path, { childIds: [(await world.family()).child.id] }).expect(400);
    const edits = { childIds: [ella.id], endAt: world.at(28 * HOUR_MS), location: "" };
    expect((await nora.patch(path, edits).expect(200)).body.assignment).toMatchObject({
      children: [{ name: "Ella", birthDate: "2024-04-04" }],
      startAt: world.at(24 * HOUR_MS),
      endAt: edits.endAt,
      note: "Bath",
      location: null,
    });
  });

  it("is for the poster, while it is open", async () => {
    const { nora, mia, post } = await sittingFamily(world);
    const path = `/assignments/${(await post()).id}`;
    await mia.patch(path, { note: "Mine" }).expect(403);
    await mia.post(`${path}/take`).expect(200);
    expect((await nora.patch(path, { note: "Late" }).expect(409)).body.error.code).toBe("TAKEN_SO_FIXED");
  });
});
