import { REMINDER_LEAD_MS, wantsPush, type Assignment, type MyGroup } from "@lullakin/contract";
import { useEffect } from "react";
import { useMyGroups } from "../hooks/useGroups";
import { useMe } from "../hooks/useMe";
import { useMyUpcoming } from "../hooks/useMyUpcoming";
import { appParts } from "../parts";
import type { LocalReminder } from "./PushService";
import { sentenceOf } from "./wording";

function remindersFor(held: Assignment[], groups: MyGroup[]): LocalReminder[] {
  return held.flatMap(({ id, groupId, status, startAt }) => {
    const group = groups.find((mine) => mine.id === groupId && mine.membership.status === "active");
    const at = Date.parse(startAt) - REMINDER_LEAD_MS;
    if (!group || status !== "taken" || at <= Date.now()) return [];
    const { userId } = group.membership;
    const body = sentenceOf({ kind: "assignmentReminder", userId, groupName: group.name, actor: null, startAt });
    return { id, at, title: group.name, body, target: { groupId, assignmentId: id } };
  });
}

/** Keeps the device's reminders equal to what I hold, so that none outlives a release, a cancellation or a move. */
export function useLocalReminders(permitted: boolean): void {
  const held = useMyUpcoming().data;
  const groups = useMyGroups().data;
  const wanted = wantsPush(useMe().notificationToggles, "reminders");
  // It runs again when permission arrives, since a device may drop what is scheduled before that.
  useEffect(() => {
    if (held && groups) void appParts().push?.scheduleLocal(wanted ? remindersFor(held, groups) : []);
  }, [held, groups, wanted, permitted]);
}
