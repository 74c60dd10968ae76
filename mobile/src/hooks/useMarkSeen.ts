import type { NotificationKind } from "@lullakin/contract";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useConnection } from "../stores/connection";
import { useMarkRead, useUnreadEntries } from "./useInbox";

interface Shown {
  groupId: string;
  kinds: readonly NotificationKind[];
  refId?: string;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function isInForeground(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

/** Marks my entries about what the calling screen shows as read while I look at it, which also spares me their mail. */
export function useMarkSeen({ groupId, kinds, refId }: Shown): void {
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  const online = useConnection((state) => state.online);
  const { mutate } = useMarkRead();
  const seen = (useUnreadEntries().data?.notifications ?? []).filter(
    (entry) => entry.groupId === groupId && kinds.includes(entry.kind) && (!refId || entry.refId === refId),
  );
  const mark = useEffectEvent(() => mutate(seen.map(({ id }) => id)));
  // A repeat keeps an entry's id and moves its time.
  const versions = seen.map(({ id, createdAt }) => id + createdAt).join();

  useEffect(() => {
    if (versions && focused && inForeground && online) mark();
  }, [versions, focused, inForeground, online]);
}
