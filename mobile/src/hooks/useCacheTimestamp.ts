import { notifyManager, useQueryClient, type QueryCache } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

function getOldestTimestamp(cache: QueryCache): number | null {
  const timestamps = cache
    .findAll({ type: "active" })
    .map(({ state }) => state.dataUpdatedAt)
    .filter((timestamp) => timestamp > 0);
  return timestamps.length > 0 ? Math.min(...timestamps) : null;
}

/** When the oldest data on any mounted screen was fetched, in epoch milliseconds; null if there is none. */
export function useCacheTimestamp(): number | null {
  const cache = useQueryClient().getQueryCache();
  // Batched, because the cache also emits events while another component renders.
  const subscribe = useCallback((onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]);
  return useSyncExternalStore(subscribe, () => getOldestTimestamp(cache));
}
