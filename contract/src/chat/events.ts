import type { ErrorEnvelope } from "../errors";
import type { Message, NewMessage } from "./message";
import type { ReadMark } from "./thread";

export type MessageAck = Pick<Message, "clientId" | "id">;

export interface ReadUpdate {
  groupId: string;
  threadId: string;
  unreadCount: number;
}

export interface ChatError extends ErrorEnvelope {
  /** Null if the refused event carried none. */
  clientId: string | null;
}

export interface ChatClientEvents {
  "message:send": (message: NewMessage) => void;
  "read:update": (mark: ReadMark) => void;
}

export interface ChatServerEvents {
  "message:new": (message: Message) => void;
  "message:ack": (ack: MessageAck) => void;
  "read:update": (update: ReadUpdate) => void;
  "chat:error": (refusal: ChatError) => void;
}
