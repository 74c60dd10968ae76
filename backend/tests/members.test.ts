import { DAY_MS, HOUR_MS } from "@lullakin/contract";
import { eventually } from "./support/eventually";
import { household, outcomeOf, unreadNews } from "./support/household";
import { withWorld } from "./support/world";

const world = withWorld();
let secondServer;
beforeAll(async () => {
  secondServer = await world.addServer();
});

describe("the list of members", () => {
  it("says how and when each person joined and who approved, guardians first", async () => {
    const { sam, mia, ruth, join, listFor } = await household(world);
    const founded = world.at();
    const { path } = await join(ruth);
    world.advance(DAY_MS);
    await sam.post(`${path}/approve`).expect(200);
    expect(await listFor(mia)).toMatchObject([
      { displayName: "Nora", joinedBy: "founding", approvedBy: null, joinedAt: founded },
      { displayName: "Sam", joinedBy: "approval", approvedBy: { displayName: "Nora" } },
      { displayName: "Mia", joinedBy: "code", approvedBy: null },
      { displayName: "Ruth", joinedBy: "approval", approvedBy: { displayName: "Sam" }, joinedAt: world.at() },
      { displayName: "Theo", joinedBy: "code" },
    ]);
  });
});

describe("roles", () => {
  it("are changed by guardians, at once, and the person is told", async () => {
    const { group, nora, mia, theo, pathOf } = await household(world);
    const path = await pathOf(mia);
    await mia.patch(path, { role: "guardian" }).expect(403);
    await theo.delete(path).expect(403);
    await nora.patch(path, {}).expect(400);
    await nora.patch(path, { role: "babysitter" }).expect(200);
    expect(await unreadNews(mia)).toEqual([]);

    await nora.patch(path, { role: "guardian" }).expect(200);
    expect((await mia.get(`/groups/${group.id}`)).body.group.inviteCode).toBe(group.inviteCode);
    await nora.patch(path, { role: "babysitter" }).expect(200);
    expect((await mia.get(`/groups/${group.id}`)).body.group.inviteCode).toBeUndefined();
    expect(await unreadNews(mia)).toEqual(["madeBabysitter Nora", "madeGuardian Nora"]);
  });

  it("acceptance 12: the last guardian can neither leave nor step down, whoever is waiting to be one", async () => {
    const { nora, sam, ruth, join, pathOf, inSwitcher } = await household(world);
    await sam.patch(await pathOf(sam), { role: "babysitter" }).expect(200);
    await join(ruth, { role: "guardian" });
    const path = await pathOf(nora);
    expect((await nora.delete(path).expect(409)).body.error.message).toContain("Make someone else a guardian first");
    expect(await outcomeOf(nora.patch(path, { role: "babysitter" }))).toBe("LAST_GUARDIAN");
    expect((await inSwitcher(nora)).membership).toMatchObject({ role: "guardian", status: "active" });
  });

  it.each([
    ["demote each other", "patch", "other", "GUARDIANS_ONLY"],
    ["remove each other", "delete", "other", "NOT_FOUND"],
    ["step down", "patch", "own", "LAST_GUARDIAN"],
    ["leave", "delete", "own", "LAST_GUARDIAN"],
  ])("keep one guardian when two %s at once", async (_title, method, whose, refusal) => {
    for (let round = 0; round < 3; round++) {
      const { nora, sam, mia, pathOf, listFor } = await household(world);
      const paths = await Promise.all((whose === "own" ? [nora, sam] : [sam, nora]).map(pathOf));
      const outcomes = await Promise.all(
        [nora, sam.via(secondServer)].map((guardian, index) =>
          outcomeOf(guardian.call(method, paths[index], { role: "babysitter" })),
        ),
      );
      expect(outcomes.sort()).toEqual([200, refusal]);
      expect((await listFor(mia)).filter(({ role }) => role === "guardian")).toHaveLength(1);
    }
  });
});

describe("a removal", () => {
  it("replaces the code, tells the person and the other guardians, and makes approval necessary", async () => {
    const { group, nora, sam, mia, theo, join, tryJoin, pathOf, inSwitcher, setApproval } = await household(world);
    await setApproval(false);
    const path = await pathOf(mia);
    const { membership } = (await nora.delete(path).expect(200)).body;
    expect(await inSwitcher(mia)).toBeUndefined();
    expect(await Promise.all([mia, sam, nora, theo].map(unreadNews))).toEqual([
      ["removedFromGroup"],
      ["memberRemoved Mia"],
      [],
      [],
    ]);
    expect(await outcomeOf(sam.delete(path))).toBe("NOT_A_MEMBER");
    expect(await outcomeOf(sam.post(`${path}/approve`))).toBe("NOT_A_MEMBER");

    expect((await mia.get("/me/removals")).body.removals).toEqual([{ membershipId: membership.id, groupName: "Home" }]);
    await mia.post(`${path}/dismiss`).expect(200);
    expect((await mia.get("/me/removals")).body.removals).toEqual([]);
    expect(await unreadNews(mia)).toEqual([]);

    expect(await outcomeOf(tryJoin(mia, { code: group.inviteCode }))).toBe("CODE_EXPIRED");
    expect(await join(mia)).toMatchObject({ id: membership.id, status: "pending", joinedAt: null });
  });

  it("leaves nothing taken by someone who pressed Take at that moment", async () => {
    for (let round = 0; round < 4; round++) {
      const { group, nora, mia, child, pathOf } = await household(world);
      const times = { startAt: world.at(HOUR_MS), endAt: world.at(2 * HOUR_MS) };
      const posted = await nora.post(`/groups/${group.id}/assignments`, { childIds: [child.id], ...times });
      const address = `/assignments/${posted.body.assignment.id}`;
      const path = await pathOf(mia);
      await Promise.all([mia.via(secondServer).post(`${address}/take`), nora.delete(path).expect(200)]);
      expect((await nora.get(address)).body.assignment).toMatchObject({ status: "open", takenBy: null });
    }
  });
});

describe("leaving", () => {
  it("tells the guardians and keeps the code; coming back is a new join with the old points", async () => {
    const { group, nora, sam, mia, join, pathOf, listFor, setApproval, currentCode } = await household(world);
    await setApproval(false);
    await nora.post(`/groups/${group.id}/posts`, { body: "Goodbye" }).expect(201);
    await nora.delete(await pathOf(nora)).expect(200);
    expect(await Promise.all([sam, mia, nora].map(unreadNews))).toEqual([["memberLeft Nora"], [], []]);
    expect((await nora.get("/me/removals")).body.removals).toEqual([]);
    expect(await currentCode()).toBe(group.inviteCode);
    expect((await mia.get(`/groups/${group.id}/posts`)).body.posts).toMatchObject([{ body: "Goodbye" }]);

    const { id } = await join(nora);
    expect(await listFor(sam)).toContainEqual(
      expect.objectContaining({ id, status: "active", role: "babysitter", joinedBy: "code", points: 1 }),
    );
  });
});

describe.each([
  ["removal", "nora"],
  ["leaving", "mia"],
])("after %s", (_title, decider) => {
  it("HTTP and an open socket on another server get nothing more of the group", async () => {
    const home = await household(world);
    const { group, nora, theo, pathOf } = home;
    const mia = home.mia.via(secondServer);
    const [departed, remaining] = [await mia.connect(), await theo.via(secondServer).connect()];
    await home[decider].delete(await pathOf(mia)).expect(200);
    await nora.post(`/groups/${group.id}/children`, { name: "Ella" }).expect(201);
    for (const part of ["", "/members", "/children"]) await mia.get(`/groups/${group.id}${part}`).expect(404);

    await home.mia.patch("/me", { displayName: "Mia B" }).expect(200);
    await eventually(() => {
      expect(remaining.heard).toContainEqual(["changed", { groupId: group.id, topics: ["children"] }]);
      for (const topic of ["groups", "me"])
        expect(departed.heard).toContainEqual(["changed", { groupId: null, topics: [topic] }]);
    });
    expect(JSON.stringify(departed.heard)).not.toMatch(/children|assignments/);
  });

  it("their assignments that have not ended are open again, and a past one stays theirs", async () => {
    const home = await household(world);
    const { group, nora, sam, mia, child, pathOf } = home;
    const addresses = [];
    for (const hours of [1, 3, 6]) {
      const times = { startAt: world.at(hours * HOUR_MS), endAt: world.at((hours + 2) * HOUR_MS) };
      const posted = await nora.post(`/groups/${group.id}/assignments`, { childIds: [child.id], ...times });
      addresses.push(`/assignments/${posted.body.assignment.id}`);
      await mia.post(`${addresses.at(-1)}/take`).expect(200);
    }
    world.advance(4 * HOUR_MS);
    await home[decider].delete(await pathOf(mia)).expect(200);
    const answers = await Promise.all(addresses.map((address) => nora.get(address)));
    expect(answers.map(({ body }) => body.assignment)).toMatchObject([
      { status: "taken", takenBy: mia.id },
      { status: "open", takenBy: null },
      { status: "open", takenBy: null },
    ]);
    expect(await unreadNews(sam)).toContain("assignmentReleasedLate Mia");
  });
});
