import type { Assignment } from "@lullakin/contract";
import { getHeldAssignments } from "../api/assignments";
import { useRead, type Read } from "./useRead";

/** What I hold in all my groups, soonest first: taken ones, and done ones that still take care log entries. */
export function useMyUpcoming(): Read<Assignment[]> {
  return useRead(["assignments", null, "held"], getHeldAssignments);
}
