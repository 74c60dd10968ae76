import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useActiveGroup, useMyGroups } from "../../hooks/useGroups";
import { openGroup } from "../../navigation/routes";

/** Opens `path` in the group `groupId`, once `groupId` is defined and the calling screen has focus. */
export function useGroupRedirect(groupId: string | undefined, path: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !groupId) return;
    // On a cold start with cached data, this effect runs before the navigators above it are ready.
    const timer = setTimeout(() => openGroup(groupId, path), 0);
    return () => clearTimeout(timer);
  }, [isFocused, groupId, path]);
}

/** Switches groups if a link has opened a record of another of the user's groups, where their role may differ. */
export function useRecordGroup(recordGroupId: string | undefined, recordPath: string): void {
  const activeGroupId = useActiveGroup().id;
  const isMember = useMyGroups().data?.some(
    ({ id, membership }) => id === recordGroupId && membership.status === "active",
  );
  const needsSwitch = isMember && recordGroupId !== activeGroupId;
  useGroupRedirect(needsSwitch ? recordGroupId : undefined, recordPath);
}
