import { NOTIFICATION_KINDS, type InboxEntry } from "@lullakin/contract";

export type DeadEnd = "postGone" | "requestGone" | "joinDeclined" | "removedFromGroup";

/** Why an entry has nothing to open, if it has not. */
export function deadEndOf({ kind, gone }: InboxEntry): DeadEnd | null {
  if (kind === "joinDeclined" || kind === "removedFromGroup") return kind;
  if (!gone) return null;
  return kind === "commentAdded" ? "postGone" : "requestGone";
}

const SCREENS = {
  members: "Members",
  assignments: "Assignment",
  changes: "Assignment",
  reminders: "Assignment",
  messages: "Thread",
  comments: "Post",
} as const;

export function screenOf({ kind }: InboxEntry): (typeof SCREENS)[keyof typeof SCREENS] | "Home" {
  return kind === "joinApproved" ? "Home" : SCREENS[NOTIFICATION_KINDS[kind]];
}

export function getItemPath(entry: InboxEntry): string {
  const paths = {
    Home: "/",
    Members: "/family/members",
    Assignment: `/assignments/${entry.refId}`,
    Thread: `/chat/${entry.refId}`,
    Post: `/oss/${entry.refId}`,
  };
  return paths[screenOf(entry)];
}
