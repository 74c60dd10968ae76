import { randomUUID } from "node:crypto";
import type { Socket } from "socket.io-client";

/** Emits an event, and resolves to the first answer or refusal that carries this clientId. */
function exchange(socket: Socket, [event, answer]: string[], payload: unknown, clientId: string | null): Promise<any> {
  return new Promise((resolve) => {
    function hear(name, reply) {
      if (![answer, "chat:error"].includes(name) || (reply.clientId ?? null) !== clientId) return;
      socket.offAny(hear);
      resolve(reply);
    }
    socket.onAny(hear).emit(event, payload);
  });
}

export function say(socket: Socket, threadId: unknown, body: unknown, clientId: string = randomUUID()) {
  return exchange(socket, ["message:send", "message:ack"], { clientId, threadId, body }, clientId);
}

export function readUpTo(socket: Socket, threadId: unknown, seq?: unknown) {
  return exchange(socket, ["read:update", "read:update"], { threadId, seq }, null);
}

/** The payloads of one event that have reached a socket. */
export function heardOf({ heard }, event = "message:new") {
  return heard.filter(([name]) => name === event).map(([, payload]) => payload);
}
