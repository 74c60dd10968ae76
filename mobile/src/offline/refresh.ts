import type { ChangeSignal } from "@lullakin/contract";
import type { QueryClient, QueryFilters } from "@tanstack/react-query";
import type { ReadKey } from "./readCache";

/** Reads again whatever a signal names, or everything if there is none. */
export async function refreshReads(client: QueryClient, signal?: ChangeSignal): Promise<void> {
  const filters: QueryFilters<ReadKey> = {
    predicate: ({ queryKey: [topic, groupId] }) =>
      !signal ||
      (signal.topics.some((changed) => changed === topic) &&
        (!signal.groupId || !groupId || groupId === signal.groupId)),
  };
  // Invalidating does not restart a first load, whose answer may be from before the change.
  await client.cancelQueries({ ...filters, type: "active" });
  await client.invalidateQueries(filters);
}
