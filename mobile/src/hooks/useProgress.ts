import type { MyTrophy, Progress, TrophyCode } from "@lullakin/contract";
import { useCallback, useState } from "react";
import { getProgress, postTrophySeen } from "../api/progress";
import { useAction } from "./useAction";
import { useRead, type Read } from "./useRead";

export function useProgress(groupId: string): Read<Progress> {
  return useRead(["progress", groupId], () => getProgress(groupId));
}

/** The next trophy to celebrate. `markSeen` moves on at once, whether or not the server can be told. */
export function useNewTrophy(groupId: string): { trophy?: MyTrophy; markSeen: (code: TrophyCode) => void } {
  const [seen, setSeen] = useState<TrophyCode[]>([]);
  const progress = useProgress(groupId);
  // A cached `isNew` stays true until the server is reached, which would repeat the card on each offline start.
  const fetchedTrophies = progress.isSuccess && progress.isFetchedAfterMount ? progress.data.trophies : [];
  const trophy = fetchedTrophies.find(({ code, isNew }) => isNew && !seen.includes(code));
  const { mutate } = useAction((code: TrophyCode) => postTrophySeen(groupId, code), ["progress"]);
  const markSeen = useCallback(
    (code: TrophyCode) => {
      setSeen((codes) => [...codes, code]);
      mutate(code);
    },
    [mutate],
  );
  return { trophy, markSeen };
}
