import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { io } from "socket.io-client";

const WRITER_COUNT = 6;
const WRITES_PER_WRITER = 12;
const WRITES_BEFORE_FAULT = 12;
const MAX_ATTEMPTS = 300;
const RETRY_DELAY_MS = 100;

export function postJson({ url }, { token }, route: string, body = {}) {
  return fetch(`${url}/api${route}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
}

export function postAssignment(server, { group, nora, child }, clientId: string, startsInMinutes = 600) {
  const startAt = new Date(Date.now() + startsInMinutes * 60_000);
  const endAt = new Date(startAt.getTime() + 3_600_000);
  return postJson(server, nora, `/groups/${group.id}/assignments`, { startAt, endAt, childIds: [child.id], clientId });
}

function publishPost(server, { group, theo }, clientId: string) {
  return postJson(server, theo, `/groups/${group.id}/posts`, { body: "Blanket fort", clientId });
}

function sendMessage({ url }, { group, nora }, clientId: string) {
  const socket = io(url, {
    auth: { token: nora.token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve) => {
    socket.on("message:ack", () => resolve({ ok: true }));
    for (const event of ["chat:error", "connect_error", "disconnect"]) socket.on(event, () => resolve({ ok: false }));
    socket.emit("message:send", { clientId, threadId: group.id, body: "Running late" });
  }).finally(() => socket.close());
}

const WRITE_OPERATIONS = [postAssignment, sendMessage, publishPost];

/**
 * Runs concurrent writers that retry with the same clientId on alternating servers, as the app's outbox would.
 * Calls `injectFault` after WRITES_BEFORE_FAULT acknowledgements.
 */
export async function runWriteLoad(stack, servers, family, injectFault: () => Promise<unknown>) {
  const runId = randomUUID();
  const acknowledgedIds = [];
  let retryCount = 0;
  let faultInjection;

  async function writeWithRetry(writerIndex: number, clientId: string) {
    const operation = WRITE_OPERATIONS[writerIndex % WRITE_OPERATIONS.length];
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const server = servers[(writerIndex + attempt) % servers.length];
      const { ok } = await operation(server, family, clientId).catch(() => ({ ok: false }));
      if (ok) return;
      retryCount++;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${operation.name} failed ${MAX_ATTEMPTS} times for clientId ${clientId}`);
  }

  async function runWriter(writerIndex: number) {
    for (let writeIndex = 0; writeIndex < WRITES_PER_WRITER; writeIndex++) {
      const clientId = `${runId}-${writerIndex}-${writeIndex}`;
      await writeWithRetry(writerIndex, clientId);
      acknowledgedIds.push(clientId);
      if (acknowledgedIds.length === WRITES_BEFORE_FAULT) faultInjection = injectFault();
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, (_, writerIndex) => runWriter(writerIndex)));
  await faultInjection;

  const selects = ["assignments", "messages", "posts"].map(
    (table) => `select client_id from ${table} where client_id like $1`,
  );
  const rows = await stack.query(selects.join(" union all "), [`${runId}%`]);
  return { acknowledgedIds: acknowledgedIds.sort(), storedIds: rows.map((row) => row.client_id).sort(), retryCount };
}
