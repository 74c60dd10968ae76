import type { Group, GroupChanges, NewGroup } from "@lullakin/contract";
import { getGroup, patchGroup, postGroup, postInviteCode } from "../api/joining";
import { useAction, type Action } from "./useAction";
import { useRead, type Read } from "./useRead";

export function useGroupDetails(groupId: string): Read<Group> {
  return useRead(["group", groupId], () => getGroup(groupId));
}

export function useCreateGroup(): Action<NewGroup, Group> {
  return useAction(postGroup, ["groups"]);
}

export function useChangeGroup(groupId: string): Action<GroupChanges, Group> {
  return useAction((changes: GroupChanges) => patchGroup(groupId, changes), ["group"]);
}

export function useReplaceCode(groupId: string): Action<void, Group> {
  return useAction(() => postInviteCode(groupId), ["group"]);
}
