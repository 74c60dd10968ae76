import { heardOf, readUpTo, say } from "./support/chatting";
import { eventually } from "./support/eventually";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
let second: string;
beforeAll(async () => {
  second = await world.addServer();
});

const historyOf = async (reader, { id }, query = "") =>
  (await reader.get(`/threads/${id}/messages${query}`).expect(200)).body;
const threadsOf = async (reader, { id }, query = "") =>
  (await reader.get(`/groups/${id}/threads${query}`).expect(200)).body;
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

describe("sending", () => {
  it("acks a message and brings 2,000 emoji whole to a member on another server", async () => {
    const { group, nora, mia } = await world.family();
    const [sender, receiver] = [await nora.connect(), await mia.via(second).connect()];
    const body = "👩‍👩‍👧‍👦".repeat(2000);
    const ack = await say(sender, group.id, body, "first");
    expect(ack).toEqual({ clientId: "first", id: expect.any(String) });

    const message = {
      ...ack,
      groupId: group.id,
      threadId: group.id,
      seq: 1,
      authorId: nora.id,
      author: { id: nora.id, displayName: "Nora", photoUrl: null },
      body,
      sentAt: world.at(),
    };
    await eventually(() => expect([heardOf(sender), heardOf(receiver)]).toEqual([[message], [message]]));
    expect((await historyOf(mia, group)).messages).toEqual([message]);
  });

  it("stores a repeat once, even from two servers at the same moment, and leaves no gap", async () => {
    const { group, nora, mia } = await world.family();
    const [phone, tablet, other] = [await nora.connect(), await nora.via(second).connect(), await mia.connect()];
    const acks = await Promise.all([phone, tablet, phone].map((socket) => say(socket, group.id, "Hi", "same")));
    expect(acks).toEqual(Array(3).fill({ clientId: "same", id: acks[0].id }));
    await say(other, group.id, "Hello", "same");

    expect((await historyOf(mia, group)).messages).toMatchObject([
      { seq: 2, body: "Hello" },
      { seq: 1, body: "Hi", id: acks[0].id },
    ]);
    expect((await threadsOf(mia, group)).unreadCount).toBe(1);
    await eventually(() => expect(heardOf(other)).toHaveLength(2));
  });

  it("gives parallel senders one order, keeps each sender's own, and pages back through it", async () => {
    const { group, nora, mia } = await world.family();
    const sockets = [await nora.connect(), await mia.via(second).connect()];
    await Promise.all(upTo(30).flatMap((n) => sockets.map((socket) => say(socket, group.id, String(n)))));

    const latest = await historyOf(mia, group);
    const earlier = await historyOf(mia, group, `?cursor=${latest.nextCursor}`);
    const all = [...latest.messages, ...earlier.messages].reverse();
    expect([latest.messages.length, earlier.nextCursor]).toEqual([50, null]);
    expect(all.map(({ seq }) => seq)).toEqual(upTo(60));
    expect(all.filter(({ authorId }) => authorId === mia.id).map(({ body }) => Number(body))).toEqual(upTo(30));
  });

  it("refuses bad input with its cause, and stores none of it", async () => {
    const { group, nora } = await world.family();
    const socket = await nora.connect();
    for (const [threadId, body, cause] of [
      [group.id, " \n\u200b", "Message cannot be blank"],
      [group.id, "😀".repeat(2001), "at most 2000 characters"],
      [group.id, "a\0b", "NUL"],
      [group.id, { text: "Hi" }, "Message must be text"],
      ["constructor", "Hi", "not a valid id"],
    ]) {
      const { error } = await say(socket, threadId, body);
      expect(error).toMatchObject({ code: "INVALID_INPUT", message: expect.stringContaining(cause) });
    }
    for (const seq of [-1, 1.5, "1", 2 ** 31]) {
      expect((await readUpTo(socket, group.id, seq)).error.message).toBe("seq must be the seq of a message");
    }
    for (const cursor of ["abc", "99999999999", "-1", "1&cursor=2"]) {
      const refused = await nora.get(`/threads/${group.id}/messages?cursor=${cursor}`).expect(400);
      expect(refused.body.error.message).toContain("nextCursor");
    }

    const junk = [undefined, null, 7, "text", [], Buffer.from("bytes"), { clientId: {} }, () => undefined];
    socket.heard.length = 0;
    for (const payload of junk) socket.emit("message:send", payload).emit("read:update", payload);
    const codes = () => heardOf(socket, "chat:error").map(({ error }) => error.code);
    await eventually(() => expect(codes()).toEqual(Array(junk.length * 2).fill("INVALID_INPUT")));
    expect((await historyOf(nora, group)).messages).toEqual([]);
  });
});

describe("unread counts", () => {
  it("counts only others' messages, and clears on all my devices and in my inbox", async () => {
    const { group, nora, mia, theo, post } = await sittingFamily(world);
    const assignment = await post();
    const [sender, phone, tablet] = [await nora.connect(), await mia.connect(), await mia.via(second).connect()];
    for (const threadId of [group.id, group.id, assignment.id]) await say(sender, threadId, "Anyone?");
    // Written offline and delivered late, so it does not mean that she has read the thread.
    await say(phone, group.id, "On my way");
    const counts = async (reader) => {
      const { threads, unreadCount } = await threadsOf(reader, group);
      return [unreadCount, ...threads.map((thread) => thread.unreadCount)];
    };
    const unreadEntries = async () =>
      (await mia.get("/notifications")).body.notifications
        .filter(({ kind, readAt }) => kind === "messageSent" && !readAt)
        .map(({ refId }) => refId);
    expect([await counts(mia), await counts(nora)]).toEqual([
      [3, 2, 1],
      [1, 1, 0],
    ]);
    expect(await unreadEntries()).toHaveLength(2);

    await readUpTo(phone, group.id, 2);
    const update = { groupId: group.id, threadId: group.id, unreadCount: 0 };
    await eventually(() => expect(heardOf(tablet, "read:update")).toEqual([update]));
    expect([await counts(mia), await counts(theo)]).toEqual([
      [1, 0, 1],
      [4, 3, 1],
    ]);
    expect(await unreadEntries()).toEqual([assignment.id]);
    expect(heardOf(sender, "read:update")).toEqual([]);
  });

  it("leaves later messages unread, and is not undone by a late mark or fooled by an early one", async () => {
    const { group, nora, mia } = await world.family();
    const [sender, reader] = [await nora.connect(), await mia.connect()];
    expect((await readUpTo(reader, group.id, 99)).unreadCount).toBe(0);
    for (const n of upTo(5)) await say(sender, group.id, String(n));
    const left = [];
    for (const seq of [3, 1, undefined, 2]) left.push((await readUpTo(reader, group.id, seq)).unreadCount);
    expect(left).toEqual([2, 2, 0, 0]);
  });

  it("shows a newcomer the history without counting it as unread", async () => {
    const { group, nora } = await world.family();
    await say(await nora.connect(), group.id, "Before Ruth");
    const ruth = await world.signUp("Ruth");
    await ruth.post("/groups/join", { code: group.inviteCode, role: "babysitter" }).expect(201);
    expect(await threadsOf(ruth, group)).toMatchObject({
      unreadCount: 0,
      threads: [{ lastMessage: { body: "Before Ruth" } }],
    });
  });
});

describe("the thread list", () => {
  it("starts with the group's thread, then pages through the assignments' by latest message", async () => {
    const { group, nora, mia, post } = await sittingFamily(world);
    const socket = await nora.connect();
    await post();
    const written = [];
    for (const n of upTo(52)) {
      written.unshift(await post());
      await say(socket, written[0].id, `About ${n}`);
      world.advance(1);
    }
    const first = await threadsOf(mia, group);
    const rest = await threadsOf(mia, group, `?cursor=${first.nextCursor}`);

    expect([...first.threads, ...rest.threads].map(({ id }) => id)).toEqual([group, ...written].map(({ id }) => id));
    expect([first.unreadCount, rest.nextCursor]).toEqual([52, null]);
    expect(first.threads.slice(0, 2)).toMatchObject([
      { assignment: null, lastMessage: null, unreadCount: 0 },
      { assignment: { startAt: written[0].startAt, childNames: ["Leo"] }, lastMessage: { body: "About 52" } },
    ]);
    expect((await historyOf(mia, written[0])).thread.assignment).toEqual(first.threads[1].assignment);
  });

  it("lists an assignment's children in the order of its childIds", async () => {
    const { group, nora, child, post } = await sittingFamily(world);
    const ella = (await nora.post(`/groups/${group.id}/children`, { name: "Ella" }).expect(201)).body.child;
    const assignment = await post(24, 26, { childIds: [ella.id, child.id] });
    await say(await nora.connect(), assignment.id, "Both today");
    expect((await threadsOf(nora, group)).threads[1].assignment.childNames).toEqual(["Ella", "Leo"]);
  });
});
