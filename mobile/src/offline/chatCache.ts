import type { Message, MessagePage, ThreadPage } from "@lullakin/contract";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import type { ReadKey } from "./readCache";
import { untilCache } from "./untilRead";

type History = InfiniteData<MessagePage>;

export function threadsKey(groupId: string): ReadKey {
  return ["chat", groupId, "threads"];
}

export function messagesKey(groupId: string, threadId: string): ReadKey {
  return ["chat", groupId, "messages", threadId];
}

export function cachedMessages(client: QueryClient, groupId: string, threadId: string): Message[] {
  return client.getQueryData<History>(messagesKey(groupId, threadId))?.pages.flatMap(({ messages }) => messages) ?? [];
}

/** Adds a live message to its thread. If one before it is missing, the thread is read again instead. */
export async function receiveMessage(client: QueryClient, message: Message): Promise<void> {
  const queryKey = messagesKey(message.groupId, message.threadId);
  if (!client.getQueryState(queryKey)) return;
  // A read that is under way may be from before this message, and would overwrite it.
  const isIdle = (): boolean => client.isFetching({ queryKey }) === 0;
  while (!isIdle()) await untilCache(client, isIdle);

  const { data, isInvalidated } = client.getQueryState<History>(queryKey) ?? {};
  const [latest, ...older] = data?.pages ?? [];
  const expected = (latest?.messages[0]?.seq ?? 0) + 1;
  if (message.seq < expected) return;
  if (data && latest && message.seq === expected) {
    const pages = [{ ...latest, messages: [message, ...latest.messages] }, ...older];
    client.setQueryData<History>(queryKey, { ...data, pages });
    if (!isInvalidated) return;
  }
  await client.invalidateQueries({ queryKey });
}

/** Takes a thread's count off the list and the tab without waiting for the server. */
export function showThreadAsRead(client: QueryClient, groupId: string, threadId: string, seq: number): void {
  const { data, dataUpdatedAt } = client.getQueryState<InfiniteData<ThreadPage>>(threadsKey(groupId)) ?? {};
  const read = data?.pages.flatMap(({ threads }) => threads).find(({ id }) => id === threadId);
  if (!data || !read?.unreadCount || (read.lastMessage?.seq ?? 0) > seq) return;
  const pages = data.pages.map((page) => ({
    ...page,
    unreadCount: Math.max(0, page.unreadCount - read.unreadCount),
    threads: page.threads.map((thread) => (thread === read ? { ...thread, unreadCount: 0 } : thread)),
  }));
  client.setQueryData(threadsKey(groupId), { ...data, pages }, { updatedAt: dataUpdatedAt });
}
