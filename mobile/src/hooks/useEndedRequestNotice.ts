import { useEffect, useRef } from "react";
import { i18n } from "../i18n";
import { ask } from "../stores/prompts";
import { useMyGroups } from "./useGroups";

const withdrawnGroupIds = new Set<string>();

/** Call before this device withdraws its request to join `groupId`, which needs no notice. */
export function suppressEndedRequestNotice(groupId: string): void {
  withdrawnGroupIds.add(groupId);
}

/** Shows a dialog when a pending request disappears from the group list, as it does when its group is deleted. */
export function useEndedRequestNotice(): void {
  const groups = useMyGroups().data;
  const previousGroups = useRef(groups);

  useEffect(() => {
    if (!groups) return;
    const endedGroup = previousGroups.current?.find(
      ({ id, membership }) => membership.status === "pending" && !groups.some((group) => group.id === id),
    );
    previousGroups.current = groups;
    if (!endedGroup) return;
    const wasWithdrawn = withdrawnGroupIds.delete(endedGroup.id);
    if (wasWithdrawn) return;
    void ask({
      title: i18n.t("members:requestEnded.title"),
      message: i18n.t("members:requestEnded.message", { group: endedGroup.name }),
    });
  }, [groups]);
}
