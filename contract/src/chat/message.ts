import { z } from "zod";
import type { Person } from "../account/user";
import { clientId, recordId, type Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import { requiredText } from "../text";

export interface Message {
  id: string;
  groupId: string;
  threadId: string;
  /** Its place in the thread: 1, 2, 3 and so on, with no gaps and the same for everyone. */
  seq: number;
  authorId: string;
  author: Person;
  body: string;
  sentAt: Instant;
  clientId: string;
}

export const messageTextSchema = z.object({
  body: requiredText({ label: "Message", max: MAX_CHARACTERS.message, multiline: true }),
});

export const newMessageSchema = messageTextSchema.extend({ clientId, threadId: recordId });
export type NewMessage = z.output<typeof newMessageSchema>;
