import { DAY_MS, MINUTE_MS, SECOND_MS } from "@lullakin/contract";
import { eventually } from "./support/eventually";
import { household, outcomeOf, unreadNews } from "./support/household";
import { withWorld } from "./support/world";

const world = withWorld();
let secondServer;
beforeAll(async () => {
  secondServer = await world.addServer();
});

const subjectsFor = ({ email }) => world.mailbox.sentTo(email).map(({ subject }) => subject);

async function letPass(ms) {
  world.advance(ms);
  await world.runDueJobs();
}

describe("mail about a request", () => {
  it("goes after two minutes to the guardian who has not seen it, once", async () => {
    const { nora, sam, mia, ruth, join } = await household(world);
    await join(ruth);
    await sam.post("/notifications/read-all");
    await letPass(2 * MINUTE_MS - SECOND_MS);
    expect(subjectsFor(nora)).toEqual([]);
    await letPass(SECOND_MS);
    expect(subjectsFor(nora)).toEqual(["Ruth asked to join Home."]);
    await letPass(DAY_MS);
    expect([nora, sam, mia].map((person) => subjectsFor(person).length)).toEqual([1, 0, 0]);
  });

  it.each([
    ["approve", "was approved"],
    ["decline", "was not approved"],
  ])("tells an absent person of the answer (%s), and no longer troubles the other guardian", async (answer, words) => {
    const { nora, sam, ruth, join } = await household(world);
    await nora.post(`${(await join(ruth)).path}/${answer}`).expect(200);
    await letPass(2 * MINUTE_MS);
    expect(subjectsFor(ruth)).toEqual([expect.stringContaining(words)]);
    expect(subjectsFor(sam)).toEqual([]);
  });

  it("is delayed by an outage, which fails no join", async () => {
    const { nora, ruth, join } = await household(world);
    await world.mailbox.stop();
    expect((await join(ruth)).status).toBe("pending");
    await letPass(2 * MINUTE_MS);
    await world.mailbox.start();
    expect(subjectsFor(nora)).toEqual([]);
    await letPass(MINUTE_MS);
    expect(subjectsFor(nora)).toEqual(["Ruth asked to join Home."]);
  });

  it("cannot become a flood: withdrawing and asking keeps one inbox entry and stops at three a day", async () => {
    const { nora, ruth, join, tryJoin } = await household(world);
    for (let round = 0; round < 3; round++) {
      const { path } = await join(ruth);
      await letPass(3 * MINUTE_MS);
      expect(await unreadNews(nora)).toEqual(["joinRequested Ruth"]);
      await ruth.delete(path).expect(200);
    }
    const { notifications } = (await nora.get("/notifications")).body;
    expect(notifications.filter(({ actor }) => actor?.id === ruth.id)).toHaveLength(1);
    expect(subjectsFor(nora)).toHaveLength(3);

    const refused = await tryJoin(ruth);
    expect([refused.status, refused.body.error.code]).toEqual([429, "ASKED_TOO_OFTEN"]);
    world.advance((Number(refused.headers["retry-after"]) - 1) * SECOND_MS);
    expect(await outcomeOf(tryJoin(ruth))).toBe("ASKED_TOO_OFTEN");
    world.advance(SECOND_MS);
    expect(await outcomeOf(tryJoin(ruth))).toBe(201);
  });
});

describe("a request", () => {
  it("reaches every guardian live with email and note, and no babysitter", async () => {
    const { group, nora, sam, mia, ruth, join, listFor } = await household(world);
    const socket = await sam.via(secondServer).connect();
    await join(ruth, { note: " It’s Grandma " });
    await eventually(() =>
      expect(socket.heard).toContainEqual(["changed", { groupId: group.id, topics: ["members"] }]),
    );
    for (const guardian of [nora, sam]) {
      expect(await unreadNews(guardian)).toEqual(["joinRequested Ruth"]);
      expect((await listFor(guardian)).filter(({ status }) => status === "pending")).toMatchObject([
        { displayName: "Ruth", photoUrl: null, email: ruth.email, role: "babysitter", note: "It’s Grandma" },
      ]);
    }
    expect(await unreadNews(mia)).toEqual([]);
    expect(JSON.stringify(await listFor(mia))).not.toMatch(/Ruth|Grandma|@|blocked/);
  });

  it("shows its maker nothing of the group but the name", async () => {
    const { group, ruth, join, inSwitcher } = await household(world);
    const { path, ...membership } = await join(ruth);
    expect(await inSwitcher(ruth)).toEqual({ id: group.id, name: "Home", membership });
    for (const part of ["", "/members", "/children"]) await ruth.get(`/groups/${group.id}${part}`).expect(404);
    await ruth.post(`${path}/approve`).expect(404);
    await ruth.patch(path, { role: "guardian" }).expect(404);
  });

  it("stays as it is when asked again, when the code ends and when approval is turned off", async () => {
    const { group, nora, ruth, join, setApproval } = await household(world);
    const first = await join(ruth, { role: "guardian" });
    await nora.post("/notifications/read-all");
    world.advance(8 * DAY_MS);
    await nora.post(`/groups/${group.id}/invite-code`).expect(200);
    await setApproval(false);
    expect(await join(ruth)).toEqual(first);
    expect(await unreadNews(nora)).toEqual([]);
    expect((await nora.post(`${first.path}/approve`)).body.membership).toMatchObject({
      status: "active",
      role: "guardian",
      joinedAt: world.at(),
    });
  });

  it("is made once by a double tap", async () => {
    const { nora, ruth, join } = await household(world);
    const [first, second] = await Promise.all([join(ruth), join(ruth.via(secondServer))]);
    expect(second).toEqual(first);
    expect(await unreadNews(nora)).toEqual(["joinRequested Ruth"]);
  });

  it("is needed for a guardian even with approval off, while a babysitter's join is only announced", async () => {
    const { sam, ruth, join, setApproval } = await household(world);
    await setApproval(false);
    const asGuardian = await join(ruth, { role: "guardian" });
    expect(asGuardian.status).toBe("pending");
    await ruth.delete(asGuardian.path).expect(200);
    expect(await join(ruth)).toMatchObject({ id: asGuardian.id, status: "active", role: "babysitter" });
    expect(await unreadNews(sam)).toEqual(["memberJoined Ruth"]);
  });

  it("leaves nothing to answer once withdrawn", async () => {
    const { nora, ruth, join, inSwitcher, listFor } = await household(world);
    const { id, path } = await join(ruth, { note: "Hello" });
    await ruth.delete(path).expect(200);
    expect(await inSwitcher(ruth)).toBeUndefined();
    expect(await listFor(nora)).toHaveLength(4);
    expect(await unreadNews(nora)).toEqual([]);
    expect(await outcomeOf(nora.post(`${path}/approve`))).toBe("REQUEST_WITHDRAWN");
    expect(await world.query("select note from memberships where id = $1", [id])).toEqual([{ note: null }]);
  });
});

describe("an answer", () => {
  it.each([
    ["guardian", "babysitter"],
    ["babysitter", "guardian"],
  ])("lets someone who asked to be a %s in as a %s, and tells them live", async (asked, role) => {
    const { group, nora, sam, ruth, join, inSwitcher } = await household(world);
    const { path } = await join(ruth, { role: asked });
    const socket = await ruth.connect();
    await nora.via(secondServer).post(`${path}/approve`, { role }).expect(200);
    await eventually(() => expect(socket.heard).toContainEqual(["changed", { groupId: null, topics: ["groups"] }]));
    expect((await inSwitcher(ruth)).membership).toMatchObject({ status: "active", role });
    expect("inviteCode" in (await ruth.get(`/groups/${group.id}`)).body.group).toBe(role === "guardian");
    expect(await unreadNews(ruth)).toEqual(["joinApproved Nora"]);
    expect(await unreadNews(sam)).toEqual([]);
  });

  it("comes only from a guardian, and bad input changes nothing", async () => {
    const { nora, mia, ruth, join, inSwitcher } = await household(world);
    const { path } = await join(ruth);
    const otherGuardian = (await world.family()).nora;
    for (const action of ["approve", "decline", "unblock"]) {
      await mia.post(`${path}/${action}`).expect(403);
      await otherGuardian.post(`${path}/${action}`).expect(404);
    }
    await nora.post(`${path}/approve`, { role: "boss" }).expect(400);
    await nora.post(`${path}/decline`, { block: "yes" }).expect(400);
    expect(await outcomeOf(nora.patch(path, { role: "guardian" }))).toBe("NOT_A_MEMBER");
    expect(await outcomeOf(nora.delete(path))).toBe("NOT_A_MEMBER");
    await ruth.post(`${path}/dismiss`).expect(404);
    expect((await inSwitcher(ruth)).membership).toMatchObject({ status: "pending", role: "babysitter" });
  });

  it("of no is shown until dismissed, and makes approval necessary for good", async () => {
    const { group, nora, ruth, join, inSwitcher, setApproval, currentCode } = await household(world);
    const { path } = await join(ruth);
    await nora.post(`${path}/decline`).expect(200);
    expect(await currentCode()).toBe(group.inviteCode);
    await nora.post(`${path}/dismiss`).expect(404);
    expect((await inSwitcher(ruth)).membership).toMatchObject({ status: "removed", endReason: "declined" });
    expect(await unreadNews(ruth)).toEqual(["joinDeclined"]);
    await ruth.post(`${path}/dismiss`).expect(200);
    expect(await inSwitcher(ruth)).toBeUndefined();
    expect(await unreadNews(ruth)).toEqual([]);

    await setApproval(false);
    await join(ruth);
    await ruth.delete(path).expect(200);
    await join(ruth);
    expect((await inSwitcher(ruth)).membership).toMatchObject({ status: "pending", endReason: null });
  });

  it("with a block replaces the code and bars the person until it is lifted", async () => {
    const { group, nora, sam, mia, ruth, join, tryJoin, listFor, setApproval } = await household(world);
    const { path } = await join(ruth);
    const socket = await sam.connect();
    await nora.post(`${path}/decline`, { block: true }).expect(200);
    await eventually(() => expect(socket.heard).toContainEqual(["changed", { groupId: group.id, topics: ["group"] }]));
    expect(await outcomeOf(tryJoin(ruth, { code: group.inviteCode }))).toBe("CODE_EXPIRED");
    await ruth.post(`${path}/dismiss`).expect(200);
    await ruth.delete(path).expect(404);
    expect(await outcomeOf(tryJoin(ruth))).toBe("JOIN_BLOCKED");
    expect((await listFor(sam)).filter(({ blocked }) => blocked)).toMatchObject([{ email: ruth.email }]);
    expect(await listFor(mia)).toHaveLength(4);

    await sam.post(`${path}/unblock`).expect(200);
    expect(await listFor(sam)).toHaveLength(4);
    await setApproval(false);
    expect((await join(ruth)).status).toBe("pending");
  });

  it("stands when two guardians answer at once, and the other is told which it was", async () => {
    const { nora, sam, join, inSwitcher } = await household(world);
    for (let round = 0; round < 8; round++) {
      const person = await world.signUp("Ruth");
      const { path } = await join(person);
      const outcomes = await Promise.all(
        [nora.post(`${path}/approve`), sam.via(secondServer).post(`${path}/decline`)].map(outcomeOf),
      );
      expect([
        [200, "ALREADY_APPROVED", "active", "joinApproved Nora"],
        ["ALREADY_DECLINED", 200, "removed", "joinDeclined"],
      ]).toContainEqual([...outcomes, (await inSwitcher(person)).membership.status, ...(await unreadNews(person))]);
    }
  });
});
