import type { Child, ChildChanges, ChildDetails } from "@lullakin/contract";
import { useState } from "react";
import { getAllAssignments } from "../api/assignments";
import { deleteChild, getChildren, patchChild, postChild } from "../api/children";
import { randomId } from "../utils/randomId";
import { useAction, type Action } from "./useAction";
import { useRead, type Read } from "./useRead";

export function useChildren(groupId: string): Read<Child[]> {
  return useRead(["children", groupId], () => getChildren(groupId));
}

export function useAddChild(groupId: string): Action<ChildDetails, Child> {
  const [clientId] = useState(randomId);
  return useAction((details: ChildDetails) => postChild(groupId, { ...details, clientId }), ["children"]);
}

export function useEditChild(id: string): Action<ChildChanges, Child> {
  return useAction((changes: ChildChanges) => patchChild(id, changes), ["children", "assignments", "careLogs"]);
}

/** How many upcoming assignments a removal would cancel, and how many would go on with other children. */
export interface RemovalEffect {
  cancelled: number;
  shared: number;
}

async function removalEffect({ id, groupId }: Child): Promise<RemovalEffect> {
  const now = new Date();
  const upcoming = (await getAllAssignments(groupId, { childId: id, from: now.toISOString() })).filter(
    ({ status, startAt }) => (status === "open" || status === "taken") && new Date(startAt) > now,
  );
  const shared = upcoming.filter(({ childIds }) => childIds.length > 1).length;
  return { cancelled: upcoming.length - shared, shared };
}

export function useRemovalEffect(): Action<Child, RemovalEffect> {
  return useAction(removalEffect, []);
}

export function useRemoveChild(): Action<string, void> {
  return useAction(deleteChild, ["children", "assignments"]);
}
