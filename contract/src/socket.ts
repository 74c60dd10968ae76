import type { ChatClientEvents, ChatServerEvents } from "./chat/events";

/** What a person reads about their own account. */
export const ACCOUNT_TOPICS = ["me", "groups", "inbox"] as const;

/** What a member reads within one group. */
export const GROUP_TOPICS = [
  "group",
  "members",
  "children",
  "assignments",
  "careLogs",
  "progress",
  "chat",
  "posts",
] as const;

export const ALL_TOPICS = [...ACCOUNT_TOPICS, ...GROUP_TOPICS];
export type Topic = (typeof ALL_TOPICS)[number];

/** Says what to read again. It carries no content, so a late or repeated one is harmless. */
export interface ChangeSignal {
  groupId: string | null;
  topics: Topic[];
}

export interface ServerEvents extends ChatServerEvents {
  changed: (signal: ChangeSignal) => void;
}

export type ClientEvents = ChatClientEvents;
