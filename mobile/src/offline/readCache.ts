import { DAY_MS, MINUTE_MS, type Topic } from "@lullakin/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type InfiniteData } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import { refusedWith } from "../api/failure";
import { currentSession } from "../stores/session";
import { accountKey } from "../stores/storage";
import { PERSISTED_TOPICS, serializeCache } from "./serializeCache";

/** The topic that the server signals when the read changes, then its group (null if unknown), then anything. */
export type ReadKey = readonly [topic: Topic, groupId: string | null, ...rest: unknown[]];

const KEPT_FOR_MS = 30 * DAY_MS;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function firstPageOnly(data: unknown): unknown {
  return isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

export function openReadCache(userId: string): Pick<PersistQueryClientProviderProps, "client" | "persistOptions"> {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: MINUTE_MS, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    key: accountKey(userId, "reads"),
    throttleTime: 300,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can come due after sign-out has wiped the device.
      setItem: (key, value) => currentSession()?.user.id === userId && AsyncStorage.setItem(key, value),
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      maxAge: KEPT_FOR_MS,
      dehydrateOptions: {
        serializeData: firstPageOnly,
        // A query whose refetch failed still holds valid data, unless the server reported the record as deleted.
        shouldDehydrateQuery: ({ queryKey, state }) =>
          PERSISTED_TOPICS.includes(queryKey[0]) &&
          Date.now() - state.dataUpdatedAt < KEPT_FOR_MS &&
          !refusedWith(state.error, "NOT_FOUND"),
      },
    },
  };
}
