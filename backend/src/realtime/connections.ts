import { setImmediate as nextTurn } from "node:timers/promises";
import type { Context, LiveSocket } from "../context";
import { asRefusal } from "../middleware/faults";
import { spendAllowance } from "../services/allowance";
import { sessionRoom, userRoom } from "../services/broadcast";
import { openSessionsAmong, whileSignedIn } from "../services/chat/liveSessions";
import { identifyCaller } from "../services/signIn/sessions";
import { listenForChat } from "./chat";

const SESSION_CHECK_EVERY_MS = 10_000;

async function admitSocket(context: Context, socket: LiveSocket, letIn: () => void): Promise<void> {
  const offered: unknown = socket.handshake.auth.token;
  const token = typeof offered === "string" ? offered : "";
  const { user, sessionId } = await identifyCaller(context, token);
  await spendAllowance(context, user.id);
  socket.data = { token, userId: user.id, sessionId };
  // A sign-out finds only sockets that are connected, and Socket.IO connects one a tick after it is let in.
  await whileSignedIn(context, sessionId, () => {
    letIn();
    return nextTurn();
  });
}

/** Catches a sign-out whose word did not reach this server, and a session that was swept for being idle. */
export async function dropSignedOutSockets(context: Context): Promise<void> {
  const sockets = [...context.io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const sessionIds = sockets.map(({ data }) => data.sessionId);
  const open = await openSessionsAmong(context, sessionIds);
  for (const socket of sockets) if (!open.has(socket.data.sessionId)) socket.disconnect(true);
}

export function acceptConnections(context: Context): void {
  const { io, logger } = context;
  io.use((socket, next) => {
    admitSocket(context, socket, next).catch((fault: unknown) => {
      const refusal = asRefusal(fault, logger);
      if (socket.connected) socket.disconnect(true);
      else next(Object.assign(refusal, { data: refusal.toEnvelope() }));
    });
  });
  io.on("connection", (socket) => {
    void socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)]);
    listenForChat(context, socket);
  });

  const sessionCheck = setInterval(() => {
    dropSignedOutSockets(context).catch((fault: unknown) => logger.warn({ fault }, "session check failed"));
  }, SESSION_CHECK_EVERY_MS).unref();
  io.httpServer.once("close", () => clearInterval(sessionCheck));
}
