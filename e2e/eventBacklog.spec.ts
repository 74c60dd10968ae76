import { HOUR_MS } from "@lullakin/contract";
import { io } from "socket.io-client";
import { expect, test } from "./support/fixtures";
import { Stack } from "./support/stack";

const WRITER_COUNT = 50;
const WRITES_PER_WRITER = 40;

// A separate database, so that the mail jobs of these writes do not delay other tests.
const stack = new Stack();
test.beforeEach(() => stack.start());
test.afterEach(() => stack.stop());

test("socket events do not fall behind under sustained writes", async () => {
  const { group, nora, mia, child } = await stack.family();
  const server = await stack.addServer({ API_RATE_LIMIT: "100000" });
  const socket = io(server.url, { auth: { token: mia.token }, transports: ["websocket"], reconnection: false });
  await new Promise((resolve) => socket.once("connect", resolve));
  let backlog = 0;
  let maxBacklog = 0;
  socket.on("changed", ({ topics }) => {
    if (topics.includes("assignments")) backlog--;
  });

  const times = { startAt: new Date(Date.now() + HOUR_MS), endAt: new Date(Date.now() + 2 * HOUR_MS) };
  const request = {
    method: "POST",
    headers: { Authorization: `Bearer ${nora.token}` },
    body: JSON.stringify({ ...times, childIds: [child.id] }),
  };
  async function runWriter() {
    for (let index = 0; index < WRITES_PER_WRITER; index++) {
      const response = await fetch(`${server.url}/api/groups/${group.id}/assignments`, request);
      if (!response.ok) throw new Error(`Posting returned ${response.status}`);
      await response.arrayBuffer();
      backlog++;
      maxBacklog = Math.max(maxBacklog, backlog);
    }
  }
  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));

  // A writer's next request queues behind the events of its previous one.
  expect(maxBacklog).toBeLessThanOrEqual(2 * WRITER_COUNT);
});
