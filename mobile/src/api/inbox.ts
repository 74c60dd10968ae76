import type { InboxEntry, InboxPage } from "@lullakin/contract";
import { request } from "./http";

export function getInboxPage(params: { cursor?: string | null; unread?: boolean }): Promise<InboxPage> {
  return request("get", "/notifications", { params });
}

export async function getInboxEntry(id: string): Promise<InboxEntry> {
  return (await request<{ notification: InboxEntry }>("get", `/notifications/${encodeURIComponent(id)}`)).notification;
}

export function postReadMarks(ids: string[]): Promise<void> {
  return request("post", "/notifications/read", { data: { ids } });
}

export function postEverythingRead(): Promise<void> {
  return request("post", "/notifications/read-all");
}
