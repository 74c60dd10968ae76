import type { Child } from "@lullakin/contract";
import { getChildren } from "../api/children";
import { useRead, type Read } from "./useRead";

export function useChildren(groupId: string): Read<Child[]> {
  return useRead(["children", groupId], () => getChildren(groupId));
}
