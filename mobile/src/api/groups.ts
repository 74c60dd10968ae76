import type { MyGroup } from "@lullakin/contract";
import { request } from "./http";

export async function getMyGroups(): Promise<MyGroup[]> {
  return (await request<{ groups: MyGroup[] }>("get", "/groups")).groups;
}
