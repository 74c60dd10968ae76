import { clientId, newMessageSchema, readMarkSchema } from "@lullakin/contract";
import { z } from "zod";
import type { Context, LiveSocket } from "../context";
import { asRefusal } from "../middleware/faults";
import { spendAllowance } from "../services/allowance";
import { sendMessage } from "../services/chat/send";
import { markRead } from "../services/chat/unread";
import { identifyCaller, type Caller } from "../services/signIn/sessions";
import { readInput } from "../utils/refusal";

const withClientId = z.object({ clientId });

export function listenForChat(context: Context, socket: LiveSocket): void {
  let lastTurn: Promise<unknown> = Promise.resolve();

  function refuse(payload: unknown, fault: unknown): void {
    const refusal = asRefusal(fault, context.logger);
    const about = withClientId.safeParse(payload).data ?? { clientId: null };
    socket.emit("chat:error", { ...about, ...refusal.toEnvelope() });
    if (refusal.code === "SIGNED_OUT") socket.disconnect(true);
  }

  /** Limits, signs in and validates as HTTP does. A socket's events take turns, so they are stored in the order sent. */
  function guarded<Input>(
    schema: z.ZodType<Input>,
    handle: (caller: Caller, input: Input) => Promise<void>,
  ): (payload: unknown) => void {
    return (payload) => {
      // Before the turn, so that a flood is refused at once and cannot pile up.
      spendAllowance(context, socket.data.userId)
        .then(() => {
          const turn = lastTurn.then(async () =>
            handle(await identifyCaller(context, socket.data.token), readInput(schema, payload)),
          );
          lastTurn = turn.catch(() => undefined);
          return turn;
        })
        .catch((fault: unknown) => refuse(payload, fault));
    };
  }

  socket.on(
    "message:send",
    guarded(newMessageSchema, async (caller, message) => {
      socket.emit("message:ack", { clientId: message.clientId, id: await sendMessage(context, caller, message) });
    }),
  );
  socket.on(
    "read:update",
    guarded(readMarkSchema, (caller, mark) => markRead(context, caller, mark)),
  );
}
