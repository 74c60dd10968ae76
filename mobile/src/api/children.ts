import type { Child } from "@lullakin/contract";
import { request } from "./http";

export async function getChildren(groupId: string): Promise<Child[]> {
  return (await request<{ children: Child[] }>("get", `/groups/${groupId}/children`)).children;
}
