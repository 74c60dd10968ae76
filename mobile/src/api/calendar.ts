import type { CalendarEntry } from "@lullakin/contract";
import { request } from "./http";

export async function getCalendarEntries(groupId: string): Promise<CalendarEntry[]> {
  return (await request<{ entries: CalendarEntry[] }>("get", `/groups/${groupId}/calendar`)).entries;
}

export function getCalendarFile(groupId: string): Promise<string> {
  return request("get", `/groups/${groupId}/calendar.ics`);
}
