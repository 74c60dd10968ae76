import { useMutation } from "@tanstack/react-query";
import { PermissionStatus } from "expo";
import { useCalendarPermissions } from "expo-calendar";
import { useEffect } from "react";
import { AppState } from "react-native";
import { getCalendarEntries } from "../api/calendar";
import { writeToDeviceCalendar } from "../utils/deviceCalendar";
import type { Action } from "./useAction";

export type ExportOutcome = "written" | "downloaded" | "empty" | "hidden" | "denied";

export interface CalendarExport {
  destination: "phone" | "file";
  denied: boolean;
  action: Action<void, ExportOutcome>;
}

export function useCalendarExport(groupId: string): CalendarExport {
  const [permission, askPermission, readPermission] = useCalendarPermissions();

  useEffect(() => {
    // The person may come back from allowing it in Settings.
    const foreground = AppState.addEventListener("change", (state) => state === "active" && void readPermission());
    return () => foreground.remove();
  }, [readPermission]);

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
