import type { MyGroup, Role } from "@lullakin/contract";
import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { getMyGroups } from "../api/joining";
import type { ReadKey } from "../offline/readCache";
import { useSessionStore } from "../stores/session";
import { useRead, type Read } from "./useRead";

const MY_GROUPS_KEY: ReadKey = ["groups", null];

export function useMyGroups(): Read<MyGroup[]> {
  return useRead(MY_GROUPS_KEY, getMyGroups);
}

/** Call before opening a new group: until the cached list holds it, `useChosenGroup` falls back to another one. */
export function cacheMyGroup(client: QueryClient, group: MyGroup): void {
  client.setQueryData<MyGroup[]>(
    MY_GROUPS_KEY,
    (groups) => groups && [...groups.filter(({ id }) => id !== group.id), group],
  );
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
