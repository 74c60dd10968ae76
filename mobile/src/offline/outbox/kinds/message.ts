import type { NewMessage } from "@lullakin/contract";
import { emitMessage } from "../../../api/chat";
import { cachedMessages } from "../../chatCache";
import { untilReadAgain } from "../../untilRead";
import type { OutboxKind } from "../kind";

export type MessagePayload = Omit<NewMessage, "clientId">;

const ECHO_WAIT_MS = 1000;

export const messageKind: OutboxKind<MessagePayload> = {
  deliver: ({ clientId, payload }, { socket }) => emitMessage(socket, { clientId, ...payload }),
  async relist({ clientId, groupId, payload }, { client }) {
    // The message normally comes back as message:new just after its ack, which saves reading the thread.
    await new Promise((resolve) => setTimeout(resolve, ECHO_WAIT_MS));
    const listed = cachedMessages(client, groupId, payload.threadId).some((message) => message.clientId === clientId);
    if (!listed) await untilReadAgain(client, groupId, ["chat"]);
  },
  summarize: ({ body }) => body,
};
