import { MINUTE_MS } from "@lullakin/contract";
import { useMutation } from "@tanstack/react-query";
import { getCalendarFile } from "../api/calendar";
import { download } from "../utils/download.web";
import type { CalendarExport, ExportOutcome } from "./useCalendarExport";

export function useCalendarExport(groupId: string): CalendarExport {
  const action = useMutation({
    mutationFn: async (): Promise<ExportOutcome> => {
      const file = await getCalendarFile(groupId);
      if (!file.includes("BEGIN:VEVENT")) return "empty";
      const address = URL.createObjectURL(new Blob([file], { type: "text/calendar" }));
      download(address, "lullakin.ics");
      // Safari reads the address only once the person has agreed to the download.
      setTimeout(() => URL.revokeObjectURL(address), MINUTE_MS);
      return "downloaded";
    },
  });
  return { destination: "file", denied: false, action };
}
