import type { Progress, TrophyCode } from "@lullakin/contract";
import { request } from "./http";

export async function getProgress(groupId: string): Promise<Progress> {
  return (await request<{ progress: Progress }>("get", `/groups/${groupId}/progress`)).progress;
}

export async function postTrophySeen(groupId: string, code: TrophyCode): Promise<void> {
  await request("post", `/groups/${groupId}/trophies/seen`, { data: { code } });
}
