import type { Topic } from "@lullakin/contract";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

// Highest priority first. "group" is omitted because it holds the invite code, "me" because the session stores it.
export const PERSISTED_TOPICS: unknown[] = [
  "groups",
  "children",
  "assignments",
  "careLogs",
  "members",
  "progress",
  "inbox",
  "chat",
  "posts",
] satisfies Topic[];

/**
 * In UTF-16 code units, so at most 1.8 MB as UTF-8. Android cannot read an AsyncStorage value over 2 MB, and in a
 * browser the cache shares a 5 MB quota with the outbox.
 */
export const MAX_CACHE_LENGTH = 600_000;

function comparePriority(first: PersistedQuery, second: PersistedQuery): number {
  const topicOrder = PERSISTED_TOPICS.indexOf(first.queryKey[0]) - PERSISTED_TOPICS.indexOf(second.queryKey[0]);
  return topicOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the read cache, omitting the lowest-priority queries that do not fit in MAX_CACHE_LENGTH. */
export function serializeCache(cache: PersistedClient): string {
  const json = JSON.stringify(cache);
  if (json.length <= MAX_CACHE_LENGTH) return json;

  const queries: PersistedQuery[] = [];
  const trimmedCache = { ...cache, clientState: { ...cache.clientState, queries } };
  let remainingLength = MAX_CACHE_LENGTH - JSON.stringify(trimmedCache).length;
  for (const query of [...cache.clientState.queries].sort(comparePriority)) {
    const queryLength = `${JSON.stringify(query)},`.length;
    if (queryLength > remainingLength) continue;
    queries.push(query);
    remainingLength -= queryLength;
  }
  return JSON.stringify(trimmedCache);
}
