import {
  REFUSALS,
  type ChatError,
  type MessageAck,
  type MessagePage,
  type NewMessage,
  type ThreadPage,
} from "@lullakin/contract";
import { RequestFailure } from "./failure";
import { request } from "./http";
import type { AppSocket } from "./socket";

const ACK_TIMEOUT_MS = 8000;

export function getThreads(groupId: string, cursor: string | null): Promise<ThreadPage> {
  return request("get", `/groups/${groupId}/threads`, { params: { cursor } });
}

export function getMessages(threadId: string, cursor: string | null): Promise<MessagePage> {
  return request("get", `/threads/${encodeURIComponent(threadId)}/messages`, { params: { cursor } });
}

/** Resolves on the server's ack, and fails as an HTTP call would. */
export function emitMessage(socket: AppSocket, message: NewMessage): Promise<void> {
  return new Promise((resolve, reject) => {
    // Socket.IO would buffer it, and send it later even if it had been discarded.
    if (!socket.connected) return reject(new RequestFailure(undefined, undefined));

    // After a change of network, a dead connection looks open until its heartbeat fails.
    const silence = setTimeout(() => socket.disconnect().connect(), ACK_TIMEOUT_MS);
    function finish(failure?: RequestFailure): void {
      clearTimeout(silence);
      socket.off("message:ack", onAck).off("chat:error", onRefusal).off("disconnect", onLoss);
      return failure ? reject(failure) : resolve();
    }
    function onAck({ clientId }: MessageAck): void {
      if (clientId === message.clientId) finish();
    }
    function onRefusal({ clientId, error }: ChatError): void {
      if (clientId === message.clientId) finish(new RequestFailure(REFUSALS[error.code][0], error));
    }
    function onLoss(): void {
      finish(new RequestFailure(undefined, undefined));
    }
    socket.on("message:ack", onAck).on("chat:error", onRefusal).on("disconnect", onLoss).emit("message:send", message);
  });
}
