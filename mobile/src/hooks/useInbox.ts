import type { InboxEntry, UnreadPage } from "@lullakin/contract";
import { getInboxEntry, getInboxPage, getUnreadPage, postEverythingRead, postReadMarks } from "../api/inbox";
import { useAction, type Action } from "./useAction";
import { usePagedRead, useRead, type PagedRead, type Read } from "./useRead";

export function useInbox(): PagedRead<InboxEntry> {
  return usePagedRead(["inbox", null, "all"], async (cursor) => {
    const { notifications, nextCursor } = await getInboxPage(cursor);
    return { items: notifications, nextCursor };
  });
}

/** The newest page of what is unread, in all my groups. */
export function useUnreadEntries(): Read<UnreadPage> {
  return useRead(["inbox", null, "unread"], getUnreadPage);
}

export function useInboxEntry(id: string): Read<InboxEntry> {
  return useRead(["inbox", null, "entry", id], () => getInboxEntry(id));
}

export function useMarkRead(): Action<string[]> {
  return useAction(postReadMarks, ["inbox"]);
}

export function useMarkEverythingRead(): Action<void> {
  return useAction(postEverythingRead, ["inbox"]);
}
