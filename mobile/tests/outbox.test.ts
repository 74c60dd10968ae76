import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import axios from "axios";
import fc from "fast-check";
import { RequestFailure } from "../src/api/failure";
import { Outbox } from "../src/offline/outbox/Outbox";
import { outboxOf } from "../src/offline/outbox/sessionOutbox";
import { installParts } from "../src/parts";
import { useConnection } from "../src/stores/connection";
import { useSessionStore } from "../src/stores/session";
import { wipeAccountStorage } from "../src/stores/storage";

const failure = (status?: number, details = {}) =>
  new RequestFailure(status, status && { code: "INVALID_INPUT", message: `Answered ${status}`, details });
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const write = (outbox, body) => outbox.add("message", "group", { threadId: "group", body });
const statuses = (outbox) => outbox.items.getState().map(({ status }) => status);

function startOutbox(handling, userId = "mia") {
  const outbox = new Outbox(userId, { relist: async () => {}, cleanUp: async () => {}, ...handling });
  outbox.start();
  return outbox;
}

async function reset() {
  jest.useFakeTimers().clearAllTimers();
  useConnection.setState({ online: true });
  await AsyncStorage.clear();
}
beforeEach(reset);

describe("the outbox under any run of events", () => {
  const step = fc.record({
    tab: fc.constantFrom(0, 1),
    act: fc.constantFrom("add", "add", "addRefused", "flush", "restart", "wait", "answer", "answer", "answer"),
    answer: fc.constantFrom("ok", "ok", "replyLost", "requestLost", 401, 429, 500),
    pick: fc.nat(3),
    // How far storage and flushes get before the next step cuts in.
    ticks: fc.nat(60),
  });

  async function play(steps) {
    await reset();
    const written = [];
    const server = new Map();
    const inFlight = [];

    function openTab() {
      const tab = { alive: true, calls: 0, mostAtOnce: 0, outbox: null };
      tab.outbox = startOutbox({
        deliver(record) {
          tab.mostAtOnce = Math.max(tab.mostAtOnce, ++tab.calls);
          return new Promise((resolve, reject) => inFlight.push({ tab, record, resolve, reject }));
        },
      });
      return tab;
    }

    // A request from before a restart can still reach the server, but nobody hears the reply.
    function answer(index, how) {
      const [{ tab, record, resolve, reject }] = inFlight.splice(index % inFlight.length, 1);
      const refused = record.payload.body.startsWith("addRefused");
      if (!refused && ["ok", "replyLost"].includes(how)) server.set(record.clientId, record.payload.body);
      tab.calls--;
      if (!tab.alive) return;
      if (how === "ok") return refused ? reject(failure(400)) : resolve();
      reject(failure(typeof how === "number" ? how : undefined));
    }

    const tabs = [openTab(), openTab()];
    for (const { tab, act, answer: how, pick, ticks } of steps) {
      if (act.startsWith("add")) {
        const burst = Array.from({ length: 1 + (pick % 2) }, (_, n) => `${act} ${written.length + n}`);
        written.push(...burst);
        await Promise.all(burst.map((body) => write(tabs[tab].outbox, body)));
      }
      if (act === "flush") tabs[tab].outbox.flush();
      if (act === "wait") jest.advanceTimersByTime(5000);
      if (act === "answer" && inFlight.length > 0) answer(pick, how);
      if (act === "restart") {
        tabs[tab].alive = false;
        tabs[tab].outbox.stop();
        jest.setSystemTime(Date.now() - pick * 60_000);
        tabs[tab] = openTab();
      }
      for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
    }

    // From here on the server is well, and nothing but the outbox's own back-off wakes it.
    for (await pass(120_000); inFlight.length > 0; await pass(120_000)) answer(0, "ok");
    await tabs[0].outbox.reload();
    const left = tabs[0].outbox.items.getState();
    for (const { outbox } of tabs) outbox.stop();

    const refused = written.filter((body) => body.startsWith("addRefused"));
    expect([...server.values()]).toEqual(written.filter((body) => !refused.includes(body)));
    expect(left).toMatchObject(refused.map((body) => ({ payload: { body }, refusal: "Answered 400" })));
    expect(Math.max(...tabs.map(({ mostAtOnce }) => mostAtOnce))).toBeLessThanOrEqual(1);
  }

  it("loses and doubles nothing, and keeps all but refused items in order, across two tabs", () =>
    fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: "max" }), play), { seed: 5, numRuns: 100 }));
});

describe("the outbox", () => {
  it("backs off, owns up to an item that keeps failing, and moves on when it is discarded", async () => {
    const deliver = jest.fn(async ({ payload }) => payload.body === "cursed" && Promise.reject(failure(500)));
    const cleanUp = jest.fn();
    const outbox = startOutbox({ deliver, cleanUp });
    await write(outbox, "cursed");
    await pass();
    await write(outbox, "fine");
    await pass(10_000);
    expect(deliver).toHaveBeenCalledTimes(4);
    expect(statuses(outbox)).toEqual(["stuck", "sending"]);

    await outbox.discard(outbox.items.getState()[0]);
    await pass();
    expect(cleanUp.mock.calls.map(([{ payload }]) => payload.body)).toEqual(["cursed", "fine"]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("resumes a clean-up that a restart interrupted, without sending the item again", async () => {
    const deliver = jest.fn(async () => {});
    const interruptedOutbox = startOutbox({ deliver, cleanUp: () => new Promise(() => {}) });
    await write(interruptedOutbox, "delivered");
    await pass();
    interruptedOutbox.stop();

    const cleanUp = jest.fn();
    startOutbox({ deliver, cleanUp });
    await pass();
    expect(deliver).toHaveBeenCalledTimes(1);
    expect(cleanUp).toHaveBeenCalledTimes(1);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("keeps saying “sending” for as long as the phone is offline", async () => {
    useConnection.setState({ online: false });
    const outbox = startOutbox({ deliver: () => Promise.reject(failure()) });
    await write(outbox, "Hi");
    await pass(600_000);
    expect(statuses(outbox)).toEqual(["sending"]);
  });

  it("waits as long as a 429 asks", async () => {
    const deliver = jest.fn().mockRejectedValueOnce(failure(429, { retryAfterSeconds: 30 }));
    await write(startOutbox({ deliver }), "Hi");
    await pass(29_000);
    expect(deliver).toHaveBeenCalledTimes(1);
    await pass(10_000);
    expect(deliver).toHaveBeenCalledTimes(2);
  });

  it("sends a refused item again on Retry, and shows it until its list has it", async () => {
    let listed;
    const deliver = jest.fn().mockRejectedValueOnce(failure(403));
    const outbox = startOutbox({ deliver, relist: () => new Promise((resolve) => (listed = resolve)) });
    await write(outbox, "Hi");
    await pass(600_000);
    expect(statuses(outbox)).toEqual(["refused"]);

    await outbox.retry(outbox.items.getState()[0]);
    await pass();
    expect(statuses(outbox)).toEqual(["sent"]);
    listed();
    await pass();
    expect(statuses(outbox)).toEqual([]);
  });

  it("sends nothing that it could not store, and says so", async () => {
    const deliver = jest.fn();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("The disk is full"));
    await expect(write(startOutbox({ deliver }), "Hi")).rejects.toThrow("The disk is full");
    await pass();
    expect(deliver).not.toHaveBeenCalled();
  });

  it("does not write an item back after sign-out has wiped it", async () => {
    const deliver = () => wipeAccountStorage("mia").then(() => Promise.reject(failure(400)));
    await write(startOutbox({ deliver }), "Hi");
    await pass();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("never sends one account's item under another's token, and keeps it for its own", async () => {
    const tokens = [];
    function signIn(id, token) {
      useSessionStore.setState({ session: { token, user: { id } } });
      const outbox = outboxOf({ token, user: { id }, socket: {} }, new QueryClient());
      outbox.start();
      return outbox;
    }
    installParts({ serverUrl: "https://lullakin.example" });
    axios.defaults.adapter = async (config) => {
      if (tokens.push(config.headers.Authorization) === 1) signIn("theo", "theo-1");
      return { data: {}, status: 201, headers: {}, config };
    };

    const first = signIn("mia", "mia-1");
    await Promise.all(["One", "Two"].map((body) => first.add("post", "group", { body })));
    await pass(60_000);
    expect(tokens).toEqual(["Bearer mia-1"]);
    first.stop();
    signIn("mia", "mia-2");
    await pass();
    expect(tokens).toEqual(["Bearer mia-1", "Bearer mia-2"]);
  });
});
