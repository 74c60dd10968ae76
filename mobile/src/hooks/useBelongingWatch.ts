import { useEffect } from "react";
import { belongsToGroup } from "../stores/belonging";
import { useHoldsInvite } from "../stores/intendedPath";
import { useMyGroups } from "./useGroups";

/** Updates belongsToGroup, which starts a browser's precache. The update is deferred while an invite link is open. */
export function useBelongingWatch(): void {
  const belongs = useMyGroups().data?.some(({ membership }) => membership.status === "active") ?? false;
  const isInviteOpen = useHoldsInvite();
  useEffect(() => {
    if (!isInviteOpen) belongsToGroup.setState(belongs);
  }, [belongs, isInviteOpen]);
}
