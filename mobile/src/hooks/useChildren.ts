import type { Child, ChildChanges, ChildDetails } from "@lullakin/contract";
import { useState } from "react";
import { getChildren, patchChild, postChild } from "../api/children";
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
  return useAction((changes: ChildChanges) => patchChild(id, changes), ["children", "assignments"]);
}
