import { useMutation } from "@tanstack/react-query";
import { PermissionStatus } from "expo";
import { useCalendarPermissions } from "expo-calendar";
import { useEffect } from "react";
import { getCalendarEntries } from "../api/calendar";
import { writeToDeviceCalendar } from "../utils/deviceCalendar";
import { subscribeToForeground } from "../utils/foreground";
import type { Action } from "./useAction";

export type ExportOutcome = "written" | "downloaded" | "empty" | "hidden" | "denied";

export interface CalendarExport {
  destination: "phone" | "file";
  denied: boolean;
  action: Action<void, ExportOutcome>;
}

export function useCalendarExport(groupId: string): CalendarExport {
  const [permission, askPermission, readPermission] = useCalendarPermissions();

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => subscribeToForeground(() => void readPermission()), [readPermission]);

  const action = useMutation({
    // Exports take turns: two at once would both find an event missing.
    scope: { id: "calendarExport" },
    mutationFn: async (): Promise<ExportOutcome> => {
      if (!(await askPermission()).granted) return "denied";
      const entries = await getCalendarEntries(groupId);
      return entries.length === 0 ? "empty" : writeToDeviceCalendar(entries);
    },
  });
  return { destination: "phone", denied: permission?.status === PermissionStatus.DENIED, action };
}
