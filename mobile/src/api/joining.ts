import type {
  CreatedGroup,
  Group,
  GroupChanges,
  JoinPreview,
  JoinRequest,
  Membership,
  MyGroup,
  NewGroup,
} from "@lullakin/contract";
import { request } from "./http";

type GroupAnswer = { group: Group };

export async function getMyGroups(): Promise<MyGroup[]> {
  return (await request<{ groups: MyGroup[] }>("get", "/groups")).groups;
}

export function postGroup(data: NewGroup): Promise<CreatedGroup> {
  return request("post", "/groups", { data });
}

export async function getGroup(groupId: string): Promise<Group> {
  return (await request<GroupAnswer>("get", `/groups/${groupId}`)).group;
}

export async function patchGroup(groupId: string, data: GroupChanges): Promise<Group> {
  return (await request<GroupAnswer>("patch", `/groups/${groupId}`, { data })).group;
}

export async function postInviteCode(groupId: string): Promise<Group> {
  return (await request<GroupAnswer>("post", `/groups/${groupId}/invite-code`)).group;
}

export async function postJoinPreview(code: string): Promise<JoinPreview> {
  return (await request<{ preview: JoinPreview }>("post", "/groups/join/preview", { data: { code } })).preview;
}

export async function postJoin(data: JoinRequest): Promise<Membership> {
  return (await request<{ membership: Membership }>("post", "/groups/join", { data })).membership;
}
