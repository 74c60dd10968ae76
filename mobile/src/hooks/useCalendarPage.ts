import type { Assignment, PlainDate } from "@lullakin/contract";
import { getAllAssignments } from "../api/assignments";
import { monthPageSpan } from "../utils/calendarDays";
import { useRead, type Read } from "./useRead";

/** Everything on the page of the day's month, which holds the day's week as well. */
export function useCalendarPage(groupId: string, day: PlainDate): Read<Assignment[]> {
  const span = monthPageSpan(day);
  return useRead(["assignments", groupId, "calendar", span], () => getAllAssignments(groupId, span));
}
