import type { ChatClientEvents, ChatServerEvents } from "./chat/events";

/** What a person reads about their own account. */
export const ACCOUNT_TOPICS = ["me", "groups", "inbox"] as const;
export type AccountTopic = (typeof ACCOUNT_TOPICS)[number];

/** What a member reads within one group. */
export type GroupTopic = "group" | "members" | "children" | "assignments" | "careLogs" | "progress" | "chat" | "posts";

export type Topic = AccountTopic | GroupTopic;

/** Says what to read again. It carries no content, so a late or repeated one is harmless. */
export interface ChangeSignal {
  groupId: string | null;
  topics: Topic[];
}

export interface ServerEvents extends ChatServerEvents {
  changed: (signal: ChangeSignal) => void;
}

export type ClientEvents = ChatClientEvents;
