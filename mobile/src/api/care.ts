import type { CareLog } from "@lullakin/contract";
import { request } from "./http";

export async function getCareLogs(assignmentId: string): Promise<CareLog[]> {
  return (await request<{ careLogs: CareLog[] }>("get", `/assignments/${assignmentId}/care-logs`)).careLogs;
}

export async function deleteCareLog(id: string): Promise<void> {
  await request("delete", `/care-logs/${id}`);
}
