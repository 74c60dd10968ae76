import {
  MINUTE_MS,
  type Message,
  type MessagePage,
  type Paged,
  type Thread,
  type ThreadPage,
  type ThreadSubject,
} from "@lullakin/contract";
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { getMessages, getThreads } from "../api/chat";
import { messagesKey, receiveMessage, threadsKey } from "../offline/chatCache";
import { useActiveGroup } from "./useGroups";
import type { PagedRead } from "./useRead";

const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: ({ nextCursor }: Paged): string | null => nextCursor,
};

const MAX_PREFETCHED_THREADS = 5;

/** Updates the cached histories from a page of the thread list, so that unread messages can be opened offline. */
async function syncHistories(client: QueryClient, threads: Thread[]): Promise<void> {
  // No later message would reveal that a thread's last one was missed.
  await Promise.all(threads.flatMap(({ lastMessage }) => (lastMessage ? receiveMessage(client, lastMessage) : [])));
  const unreadThreads = threads.filter(({ unreadCount }) => unreadCount > 0).slice(0, MAX_PREFETCHED_THREADS);
  for (const { id, groupId } of unreadThreads) {
    void client.prefetchInfiniteQuery({
      queryKey: messagesKey(groupId, id),
      queryFn: ({ pageParam }) => getMessages(id, pageParam),
      ...BY_CURSOR,
      // Fetches only a history that is missing or invalidated.
      staleTime: Infinity,
    });
  }
}

function useThreadPages<Data>(
  select: (data: InfiniteData<ThreadPage>) => Data,
  refetchInterval?: number,
): UseInfiniteQueryResult<Data> {
  const groupId = useActiveGroup().id;
  return useInfiniteQuery({
    queryKey: threadsKey(groupId),
    async queryFn({ pageParam, client }) {
      const page = await getThreads(groupId, pageParam);
      void syncHistories(client, page.threads);
      return page;
    },
    ...BY_CURSOR,
    select,
    refetchInterval,
  });
}

function allThreads({ pages }: InfiniteData<ThreadPage>): Thread[] {
  return pages.flatMap(({ threads }) => threads);
}

export function useThreads(): PagedRead<Thread> {
  return useThreadPages(allThreads);
}

/** For the Chat tab. It also asks now and then, because an event can be lost between servers with no sign here. */
export function useUnreadMessages(): number {
  return useThreadPages(({ pages }) => pages[0]?.unreadCount, MINUTE_MS).data ?? 0;
}

interface Conversation {
  history: UseInfiniteQueryResult<InfiniteData<MessagePage>>;
  thread: ThreadSubject | undefined;
  /** Oldest first. While the history cannot be read, only the last one, which the thread list holds. */
  messages: Message[];
}

export function useConversation(threadId: string): Conversation {
  const client = useQueryClient();
  const groupId = useActiveGroup().id;
  const history = useInfiniteQuery({
    queryKey: messagesKey(groupId, threadId),
    queryFn: ({ pageParam }) => getMessages(threadId, pageParam),
    ...BY_CURSOR,
  });
  const pages = history.data?.pages;
  const listed = useThreads().data?.find(({ id }) => id === threadId);
  const thread = pages?.[0]?.thread ?? listed;
  const standIn = !pages && history.errorUpdateCount > 0 ? listed?.lastMessage : null;
  const messages = useMemo(
    () => pages?.flatMap((page) => page.messages).reverse() ?? (standIn ? [standIn] : []),
    [pages, standIn],
  );

  // Kept under this group's key, another group's thread would outlast a removal from that group.
  const misfiled = thread !== undefined && thread.groupId !== groupId;
  useEffect(() => {
    if (misfiled) return () => client.removeQueries({ queryKey: messagesKey(groupId, threadId) });
  }, [client, misfiled, groupId, threadId]);

  return { history, thread, messages };
}
