import type { Topic } from "@lullakin/contract";
import type { QueryClient } from "@tanstack/react-query";
import { refreshReads } from "./refresh";

/** Resolves as soon as something is true of the cached reads. */
export function untilCache(client: QueryClient, holds: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (holds()) return resolve();
    const stopWatching = client.getQueryCache().subscribe(() => {
      if (!holds()) return;
      stopWatching();
      resolve();
    });
  });
}

/** Reads topics again, and waits through cancelled and failed tries until every open screen has the new answer. */
export async function untilReadAgain(client: QueryClient, groupId: string, topics: Topic[]): Promise<void> {
  await refreshReads(client, { groupId, topics });
  await untilCache(client, () =>
    topics
      .flatMap((topic) => client.getQueryCache().findAll({ queryKey: [topic], type: "active" }))
      .every(({ state }) => !state.isInvalidated),
  );
}
