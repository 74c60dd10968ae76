import { ACCOUNT_TOPICS } from "@lullakin/contract";
import type { Query, QueryClient } from "@tanstack/react-query";
import { currentSession } from "../stores/session";
import { accountKey, readStored, writeStored } from "../stores/storage";
import { forgetImages } from "./forgetImages";

/** Clears what this device holds of every group but the ones that the account still belongs to. */
export async function forgetOtherGroups(client: QueryClient, userId: string, activeIds: string[]): Promise<void> {
  // Stored apart from the reads, because images outlast them: reads expire, and go when a session ends.
  const key = accountKey(userId, "joinedGroups");
  const earlierIds = (await readStored<string[]>(key)) ?? [];

  function isGone(groupId: unknown): boolean {
    return typeof groupId === "string" && !activeIds.includes(groupId);
  }
  function isLeftOver({ queryKey: [topic, groupId], state }: Query): boolean {
    return isGone(groupId) && state.data !== undefined && !ACCOUNT_TOPICS.some((own) => own === topic);
  }
  // A read whose key names no group could hold anything, so it goes too and is read again.
  function predicate({ queryKey: [topic, groupId] }: Query): boolean {
    return isGone(groupId) || (groupId === null && topic !== "groups" && topic !== "me");
  }

  if (earlierIds.some(isGone) || client.getQueryCache().getAll().some(isLeftOver)) {
    client.removeQueries({ predicate, type: "inactive" });
    // Removing a read that is on screen would leave its data there.
    void client.resetQueries({ predicate });
    await forgetImages();
  }
  if (currentSession()?.user.id === userId) await writeStored(key, activeIds);
}
