import type { Session, SessionRequest, User, UserChanges } from "@lullakin/contract";
import { request } from "./http";

export function postSession(data: SessionRequest): Promise<Session> {
  return request("post", "/auth/session", { data });
}

export function deleteSession(): Promise<void> {
  return request("delete", "/auth/session", { timeout: 5000 });
}

export async function getProfile(): Promise<User> {
  return (await request<{ user: User }>("get", "/me")).user;
}

export async function patchProfile(data: UserChanges): Promise<User> {
  return (await request<{ user: User }>("patch", "/me", { data })).user;
}
