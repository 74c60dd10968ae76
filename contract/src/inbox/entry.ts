import { z } from "zod";
import type { Person } from "../account/user";
import { recordId, type Instant, type Paged } from "../fields";
import { PAGE_SIZE } from "../limits";
import type { NotificationKind } from "./kinds";

export interface InboxEntry {
  id: string;
  userId: string;
  kind: NotificationKind;
  refId: string;
  readAt: Instant | null;
  /** A repeat moves it forward. */
  createdAt: Instant;
  groupId: string;
  groupName: string;
  /** The person whom the sentence names. */
  actor: Person | null;
  /** The present start of the assignment that the entry is about, if it is about one. */
  startAt: Instant | null;
  /** The post was deleted, or the join request no longer waits. */
  gone: boolean;
}

export interface InboxPage extends Paged {
  notifications: InboxEntry[];
}

/** A badge shows "99+" from here on, so counting stops. */
export const UNREAD_COUNT_CAP = 100;

export interface UnreadPage extends InboxPage {
  unreadCount: number;
}

export const readMarksSchema = z.object({
  ids: z
    .array(recordId, "ids must be a list of notification ids")
    .max(PAGE_SIZE, `At most ${PAGE_SIZE} notifications can be marked at once`),
});
