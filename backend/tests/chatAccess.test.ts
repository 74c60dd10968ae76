import { dropSignedOutSockets } from "../src/realtime/connections";
import { heardOf, readUpTo, say } from "./support/chatting";
import { eventually } from "./support/eventually";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
let second: string;
beforeAll(async () => {
  second = await world.addServer();
});

const END_SESSIONS = "delete from sessions where user_id = $1";

describe("who may chat", () => {
  it("treats an outsider, a pending member and a removed one alike, on any server", async () => {
    const { group, nora, mia, theo, post } = await sittingFamily(world);
    const threadIds = [group.id, (await post()).id];
    const [outsider, pending] = [await world.signUp("Stranger"), await world.signUp("Ruth")];
    await pending.post("/groups/join", { code: group.inviteCode, role: "guardian" }).expect(201);
    const shutOut = [outsider, pending, theo];
    const sockets = await Promise.all(shutOut.map((person) => person.via(second).connect()));
    const [sender, member] = [await nora.connect(), await mia.via(second).connect()];
    const [{ membership }] = (await theo.get("/groups")).body.groups;
    expect((await nora.delete(`/memberships/${membership.id}`)).ok).toBe(true);

    for (const threadId of threadIds) {
      await say(sender, threadId, "The key is under the mat");
      for (const [index, person] of shutOut.entries()) {
        expect((await say(sockets[index], threadId, "Hi")).error.code).toBe("NOT_FOUND");
        expect((await readUpTo(sockets[index], threadId)).error.code).toBe("NOT_FOUND");
        await person.get(`/threads/${threadId}/messages`).expect(404);
        await person.get(`/groups/${group.id}/threads`).expect(404);
      }
    }
    await eventually(() => expect(heardOf(member)).toHaveLength(2));
    expect(sockets.flatMap((socket) => heardOf(socket))).toEqual([]);
  });

  it("spends the same allowance as HTTP", async () => {
    const { group, nora } = await world.family();
    const limited = nora.via(await world.addServer({ apiRateLimit: 2 }));
    const socket = await limited.connect();
    expect((await say(socket, group.id, "One")).id).toBeDefined();
    expect(await say(socket, group.id, "Two", "second")).toMatchObject({
      clientId: "second",
      error: { code: "RATE_LIMITED", details: { retryAfterSeconds: expect.any(Number) } },
    });
    await limited.get("/me").expect(429);
  });
});

describe("signing out", () => {
  it("closes that session's socket on another server, and leaves my other device connected", async () => {
    const phone = await world.signUp("Mia");
    const tablet = await world.signUp("Mia", phone.email);
    const [closing, staying] = [await phone.via(second).connect(), await tablet.via(second).connect()];
    await phone.delete("/auth/session").expect(204);
    await eventually(() => expect([closing.connected, staying.connected]).toEqual([false, true]));
    await expect(phone.connect()).rejects.toMatchObject({ data: { error: { code: "SIGNED_OUT" } } });
  });

  it("refuses a socket that connects while the sign-out is under way", async () => {
    const mia = await world.signUp("Mia");
    const signOut = await world.context.pool.connect();
    await signOut.query("begin");
    await signOut.query(END_SESSIONS, [mia.id]);
    const outcome = mia.connect().catch((refusal) => refusal.data);
    const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    try {
      await eventually(async () => expect(await world.query(waiting)).toHaveLength(1));
    } finally {
      await signOut.query("commit");
      signOut.release();
    }
    expect((await outcome).error.code).toBe("SIGNED_OUT");
  });

  it("ends a socket whose server never heard of the sign-out, whether it speaks or only listens", async () => {
    const { group, nora, mia, theo } = await world.family();
    const [staying, speaking, listening] = [await nora.connect(), await mia.connect(), await theo.connect()];
    await world.query(END_SESSIONS, [mia.id]);
    speaking.emit("message:send", { clientId: "late", threadId: group.id, body: "Still here?" });
    await eventually(() => expect(speaking.connected).toBe(false));
    expect((await nora.get(`/threads/${group.id}/messages`)).body.messages).toEqual([]);

    await world.query(END_SESSIONS, [theo.id]);
    await dropSignedOutSockets(world.context);
    await eventually(() => expect([listening.connected, staying.connected]).toEqual([false, true]));
  });
});
