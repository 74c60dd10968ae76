import { z } from "zod";
import { recordId, type Instant, type Paged } from "../fields";
import type { Message } from "./message";

/** What a thread is about. Its id is its group's or its assignment's. */
export interface ThreadSubject {
  id: string;
  groupId: string;
  assignment: { startAt: Instant; endAt: Instant; childNames: string[] } | null;
}

export interface Thread extends ThreadSubject {
  lastMessage: Message | null;
  unreadCount: number;
}

export interface ThreadPage extends Paged {
  threads: Thread[];
  /** Across the group's threads, not only this page. */
  unreadCount: number;
}

export interface MessagePage extends Paged {
  thread: ThreadSubject;
  /** Newest first. */
  messages: Message[];
}

const BAD_SEQ = "seq must be the seq of a message";

/** Marks a thread read up to a message, or to its end if there is no seq. */
export const readMarkSchema = z.object({ threadId: recordId, seq: z.int32(BAD_SEQ).min(0, BAD_SEQ).optional() });
export type ReadMark = z.output<typeof readMarkSchema>;
