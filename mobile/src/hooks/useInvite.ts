import type { Group, GroupChanges, NewGroup } from "@lullakin/contract";
import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { getGroup, patchGroup, postGroup, postInviteCode } from "../api/joining";
import { useAction, type Action } from "./useAction";
import { cacheMyGroup } from "./useGroups";
import { useRead, type Read } from "./useRead";

export function useGroupDetails(groupId: string): Read<Group> {
  return useRead(["group", groupId], () => getGroup(groupId));
}

/** The refetch after a change can fail, which must not leave an old code or approval setting on screen. */
function cacheGroupDetails(client: QueryClient, group: Group): Group {
  client.setQueryData(["group", group.id], group);
  return group;
}

export function useCreateGroup(): Action<NewGroup, Group> {
  const client = useQueryClient();
  async function createGroup(input: NewGroup): Promise<Group> {
    const { group, membership } = await postGroup(input);
    cacheMyGroup(client, { id: group.id, name: group.name, membership });
    return cacheGroupDetails(client, group);
  }
  return useAction(createGroup, ["groups"]);
}

export function useChangeGroup(groupId: string): Action<GroupChanges, Group> {
  const client = useQueryClient();
  return useAction(
    async (changes: GroupChanges) => cacheGroupDetails(client, await patchGroup(groupId, changes)),
    ["group"],
  );
}

export function useReplaceCode(groupId: string): Action<void, Group> {
  const client = useQueryClient();
  return useAction(async () => cacheGroupDetails(client, await postInviteCode(groupId)), ["group"]);
}
