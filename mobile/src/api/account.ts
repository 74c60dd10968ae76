import type { AppConfig, Session, SessionRequest, User, UserChanges } from "@lullakin/contract";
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

export function deleteProfile(): Promise<void> {
  return request("delete", "/me");
}

export function deleteGroup(groupId: string): Promise<void> {
  return request("delete", `/groups/${groupId}`);
}

export async function getAppConfig(): Promise<AppConfig> {
  return (await request<{ config: AppConfig }>("get", "/app-config")).config;
}
