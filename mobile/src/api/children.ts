import type { Child, ChildChanges, NewChild } from "@lullakin/contract";
import { request } from "./http";

export async function getChildren(groupId: string): Promise<Child[]> {
  return (await request<{ children: Child[] }>("get", `/groups/${groupId}/children`)).children;
}

export async function postChild(groupId: string, data: NewChild): Promise<Child> {
  return (await request<{ child: Child }>("post", `/groups/${groupId}/children`, { data })).child;
}

export async function patchChild(id: string, data: ChildChanges): Promise<Child> {
  return (await request<{ child: Child }>("patch", `/children/${id}`, { data })).child;
}

export async function deleteChild(id: string): Promise<void> {
  await request("delete", `/children/${id}`);
}
