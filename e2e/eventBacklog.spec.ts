import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { expect, test } from "./support/fixtures";
import { Stack } from "./support/stack";
import { postAssignment } from "./support/writeLoad";

const WRITER_COUNT = 50;
const WRITES_PER_WRITER = 40;

// A separate database, so that the mail jobs of these writes do not delay other tests.
const stack = new Stack();
test.beforeEach(() => stack.start());
test.afterEach(() => stack.stop());

test("socket events do not fall behind under sustained writes", async () => {
  const family = await stack.family();
  const server = await stack.addServer({ API_RATE_LIMIT: "100000" });
  const socket = io(server.url, { auth: { token: family.mia.token }, transports: ["websocket"], reconnection: false });
  await new Promise((resolve) => socket.once("connect", resolve));
  let backlog = 0;
  let maxBacklog = 0;
  socket.on("changed", ({ topics }) => {
    if (topics.includes("assignments")) backlog--;
  });

  async function runWriter() {
    for (let index = 0; index < WRITES_PER_WRITER; index++) {
      const response = await postAssignment(server, family, randomUUID());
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
