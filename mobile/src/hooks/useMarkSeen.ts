import type { NotificationKind } from "@lullakin/contract";
import { useEffect, useEffectEvent } from "react";
import { useConnection } from "../stores/connection";
import { useMarkRead, useUnreadEntries } from "./useInbox";
import { useIsScreenVisible } from "./useIsScreenVisible";

interface Shown {
  groupId: string;
  kinds: readonly NotificationKind[];
  refId?: string;
}

/** Marks my entries about what the calling screen shows as read while I look at it, which also spares me their mail. */
export function useMarkSeen({ groupId, kinds, refId }: Shown): void {
  const isVisible = useIsScreenVisible();
  const online = useConnection((state) => state.online);
  const { mutate } = useMarkRead();
  const seen = (useUnreadEntries().data?.notifications ?? []).filter(
    (entry) => entry.groupId === groupId && kinds.includes(entry.kind) && (!refId || entry.refId === refId),
  );
  const mark = useEffectEvent(() => mutate(seen.map(({ id }) => id)));
  // A repeat keeps an entry's id and moves its time.
  const versions = seen.map(({ id, createdAt }) => id + createdAt).join();

  useEffect(() => {
    if (versions && isVisible && online) mark();
  }, [versions, isVisible, online]);
}
