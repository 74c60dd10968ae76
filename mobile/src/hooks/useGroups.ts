import type { MyGroup, Role } from "@lullakin/contract";
import { createContext, use } from "react";
import { getMyGroups } from "../api/groups";
import { useSessionStore } from "../stores/session";
import { useRead, type Read } from "./useRead";

export function useMyGroups(): Read<MyGroup[]> {
  return useRead(["groups", null], getMyGroups);
}

/** The group in the switcher, whatever the membership's status. */
export function useChosenGroup(): MyGroup | undefined {
  const groups = useMyGroups().data ?? [];
  const groupId = useSessionStore((state) => state.groupId);
  return (
    groups.find(({ id }) => id === groupId) ??
    groups.find(({ membership }) => membership.status === "active") ??
    groups[0]
  );
}

export interface ActiveGroup extends MyGroup {
  role: Role;
  isGuardian: boolean;
}

export const ActiveGroupContext = createContext<MyGroup | null>(null);

/** The open group, on the screens that only its active members reach. */
export function useActiveGroup(): ActiveGroup {
  const group = use(ActiveGroupContext);
  if (!group) throw new Error("This screen needs an active membership");
  const { role } = group.membership;
  return { ...group, role, isGuardian: role === "guardian" };
}
