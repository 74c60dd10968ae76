import type { Context, LiveSocket } from "../context";
import { asRefusal } from "../middleware/faults";
import { spendAllowance } from "../services/allowance";
import { sessionRoom, userRoom } from "../services/broadcast";
import { identifyCaller } from "../services/signIn/sessions";
import { listenForChat } from "./chat";

async function identifySocket(context: Context, socket: LiveSocket): Promise<void> {
  const offered: unknown = socket.handshake.auth.token;
  const token = typeof offered === "string" ? offered : "";
  const { user, sessionId } = await identifyCaller(context, token);
  await spendAllowance(context, user.id);
  socket.data = { token, userId: user.id, sessionId };
}

export function acceptConnections(context: Context): void {
  context.io.use((socket, next) => {
    identifySocket(context, socket).then(
      () => next(),
      (fault: unknown) => {
        const refusal = asRefusal(fault, context.logger);
        next(Object.assign(refusal, { data: refusal.toEnvelope() }));
      },
    );
  });
  context.io.on("connection", (socket) => {
    void socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)]);
    listenForChat(context, socket);
  });
}
