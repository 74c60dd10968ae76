import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { getMyRemovals } from "../api/members";
import { i18n } from "../i18n";
import { forgetOtherGroups } from "../offline/forgetGroups";
import { ask, retractQuestion } from "../stores/prompts";
import { useMyGroups } from "./useGroups";
import { useMe } from "./useMe";
import { useDismissEnding } from "./useMembers";
import { useRead } from "./useRead";

/** Tells of each removal in turn. The server keeps one until it is acknowledged, on whichever device. */
function useRemovalNews(): void {
  const { membershipId, groupName } = useRead(["groups", null, "removals"], getMyRemovals).data?.[0] ?? {};
  const { mutate: dismiss } = useDismissEnding();
  useEffect(() => {
    if (!membershipId || !groupName) return;
    const title = i18n.t("members:removed.title", { group: groupName });
    let standing = true;
    void ask({ title, message: i18n.t("members:removed.message") }).then(() => standing && dismiss(membershipId));
    return () => {
      standing = false;
      retractQuestion(title);
    };
  }, [membershipId, groupName, dismiss]);
}

/** Clears a group from this device on learning that the account is out of it, however long ago that happened. */
export function useDepartureCleanup(): void {
  const client = useQueryClient();
  const userId = useMe().id;
  const groups = useMyGroups().data;
  useEffect(() => {
    const activeIds = groups?.filter(({ membership }) => membership.status === "active").map(({ id }) => id);
    if (activeIds) void forgetOtherGroups(client, userId, activeIds);
  }, [client, userId, groups]);
  useRemovalNews();
}
