import type { InboxEntry, InboxPage, UnreadPage } from "@lullakin/contract";
import { request } from "./http";

export function getInboxPage(cursor: string | null): Promise<InboxPage> {
  return request("get", "/notifications", { params: { cursor } });
}

export function getUnreadPage(): Promise<UnreadPage> {
  return request("get", "/notifications", { params: { unread: true } });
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
