import { create } from "zustand";
import { accountKey, readStored, writeStored } from "./storage";

/** By account: when Join opens again, on this device's clock. The server enforces the lock; this draws it. */
export const useJoinLocks = create<Record<string, number>>(() => ({}));

export async function loadJoinLock(userId: string): Promise<void> {
  const until = await readStored<number>(accountKey(userId, "joinLock"));
  if (until) useJoinLocks.setState((locks) => ({ [userId]: until, ...locks }));
}

export async function keepJoinLock(userId: string, until: number): Promise<void> {
  useJoinLocks.setState({ [userId]: until });
  await writeStored(accountKey(userId, "joinLock"), until);
}
