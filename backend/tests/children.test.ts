import { HOUR_MS, MAX_CHILDREN_PER_GROUP } from "@lullakin/contract";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
beforeEach(() => {
  world.time = Date.parse("2030-03-04T12:00:00Z");
});

describe("a child's details", () => {
  it("are read by every member and changed only by guardians", async () => {
    const { group, mia, child } = await world.family();
    const stranger = await world.signUp("Stranger");
    for (const [person, status] of [
      [mia, 403],
      [stranger, 404],
    ] as const) {
      await person.post(`/groups/${group.id}/children`, { name: "Ella" }).expect(status);
      await person.patch(`/children/${child.id}`, { name: "Ella" }).expect(status);
      await person.delete(`/children/${child.id}`).expect(status);
    }
    await stranger.get(`/groups/${group.id}/children`).expect(404);
    expect((await mia.get(`/groups/${group.id}/children`)).body.children).toEqual([child]);
  });

  it("change only in the fields that are sent, and reach assignments at once", async () => {
    const { nora, child, post, show } = await sittingFamily(world);
    const assignment = await post();
    const edit = async (changes) => (await nora.patch(`/children/${child.id}`, changes).expect(200)).body.child;
    expect(await edit({})).toEqual(child);
    expect(await edit({ birthDate: " 2024-04-04\n", groupId: child.id })).toEqual({
      ...child,
      birthDate: "2024-04-04",
    });
    await edit({ allergies: "Peanuts\r\nEggs " });
    expect((await show(assignment)).children).toMatchObject([{ birthDate: "2024-04-04", allergies: "Peanuts\nEggs" }]);
    expect(await edit({ birthDate: "", allergies: null })).toEqual({ ...child, allergies: null });
  });

  it.each([
    ["2030-03-06", "in the future"],
    ["1924-04-04", "Check the year"],
    ["0000-01-01", "Check the year"],
    ["2023-02-29", "a real day"],
    ["04/04/2024", "like 2024-04-04"],
    ["2024-04-04T00:00:00Z", "like 2024-04-04"],
  ])("refuse the birth date %s", async (birthDate, cause) => {
    const { group, nora, child } = await world.family();
    const added = await nora.post(`/groups/${group.id}/children`, { name: "Ella", birthDate }).expect(400);
    const edited = await nora.patch(`/children/${child.id}`, { name: "Ella", birthDate }).expect(400);
    for (const { body } of [added, edited]) expect(body.error.details.fields.birthDate).toContain(cause);
    expect((await nora.get(`/groups/${group.id}/children`)).body.children).toEqual([child]);
  });

  it("take a baby born today in Auckland, where it is already tomorrow", async () => {
    const { group, nora } = await world.family();
    const { body } = await nora.post(`/groups/${group.id}/children`, { name: "Ella", birthDate: "2030-03-05" });
    expect(body.child.birthDate).toBe("2030-03-05");
  });
});

it("holds the limit on children under parallel adds, and still answers a retry", async () => {
  const { group, nora, child } = await world.family();
  const add = (n) => nora.post(`/groups/${group.id}/children`, { name: `Child ${n}`, clientId: `c${n}` });
  const first = (await add("first").expect(201)).body.child;
  const answers = await Promise.all(Array.from({ length: MAX_CHILDREN_PER_GROUP + 3 }, (_, n) => add(n)));
  const refusals = answers.filter(({ status }) => status !== 201).map(({ body }) => body.error.code);
  expect(refusals).toEqual(Array(5).fill("TOO_MANY_CHILDREN"));
  expect((await add("first").expect(201)).body.child).toEqual(first);
  await nora.delete(`/children/${child.id}`).expect(204);
  await add("last").expect(201);
});

it("keeps a removed child on past and running assignments, and takes them off upcoming ones", async () => {
  const { group, nora, mia, child, post, postFor, show, told } = await sittingFamily(world);
  const ella = (await nora.post(`/groups/${group.id}/children`, { name: "Ella" })).body.child;
  await nora.patch(`/children/${child.id}`, { notes: "Afraid of the dark" }).expect(200);
  const [past, running, alone] = [await postFor(mia, 1, 2), await postFor(mia, 3, 6), await postFor(mia, 24)];
  const shared = await post(48, 50, { childIds: [child.id, ella.id] });
  world.advance(4 * HOUR_MS);

  await nora.delete(`/children/${child.id}`).expect(204);
  await nora.delete(`/children/${child.id}`).expect(204);

  expect((await mia.get(`/groups/${group.id}/children`)).body.children).toEqual([ella]);
  for (const kept of [past, running]) {
    expect(await show(kept)).toMatchObject({ status: "taken", children: [{ name: "Leo", allergies: "Peanuts" }] });
  }
  expect(await show(alone)).toMatchObject({ status: "cancelled", children: [{ name: "Leo" }] });
  expect(await told(alone, "assignmentCancelled")).toEqual(["Mia"]);
  expect(await show(shared)).toMatchObject({ status: "open", childIds: [ella.id] });
  expect(await world.query("select notes from children where id = $1", [child.id])).toEqual([{ notes: null }]);
  await nora.patch(`/children/${child.id}`, { name: "Back" }).expect(404);
});

it("notifies each taker of only their own cancelled assignment when a child is removed", async () => {
  const { mia, theo, child, post, postFor, promote, told } = await sittingFamily(world);
  const assignments = [await postFor(mia, 24), await postFor(theo, 48), await post(72)];
  await promote(theo);

  await theo.delete(`/children/${child.id}`).expect(204);

  const recipients = await Promise.all(assignments.map((assignment) => told(assignment, "assignmentCancelled")));
  expect(recipients).toEqual([["Mia", "Nora"], ["Nora"], ["Nora"]]);
});
