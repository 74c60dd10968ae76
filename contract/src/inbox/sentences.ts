import { FORMER_MEMBER } from "../account/user";
import type { Instant } from "../fields";
import type { InboxEntry } from "./entry";
import type { NotificationKind } from "./kinds";

interface Slots {
  who: string;
  group: string;
  /** "assignment on Sat 9 Jan, 18:00". */
  assignment: string;
  chat: string;
}

// These reach lock screens and mailboxes, so none may hold message text or anything about a child.
const SENTENCES: Record<NotificationKind, (slots: Slots) => string> = {
  joinRequested: ({ who, group }) => `${who} asked to join ${group}.`,
  memberJoined: ({ who, group }) => `${who} joined ${group}.`,
  joinApproved: ({ group }) => `Your request to join ${group} was approved. Welcome!`,
  joinDeclined: ({ group }) => `Your request to join ${group} was not approved this time.`,
  madeGuardian: ({ group }) => `You are now a guardian in ${group}.`,
  madeBabysitter: ({ group }) => `You are now a babysitter in ${group}.`,
  removedFromGroup: ({ group }) => `A guardian removed you from ${group}.`,
  memberRemoved: ({ who, group }) => `${who} was removed from ${group}.`,
  memberLeft: ({ who, group }) => `${who} left ${group}.`,
  assignmentPosted: ({ who, assignment }) => `${who} posted an ${assignment}.`,
  assignmentTaken: ({ who, assignment }) => `${who} took the ${assignment}.`,
  // Both kinds are also sent when a guardian removes the taker, so neither says that the taker chose it.
  assignmentReleased: ({ who, assignment }) => `${who} no longer has the ${assignment}. It is open again.`,
  assignmentReleasedLate: ({ who, assignment }) =>
    `${who} no longer has the ${assignment}, which has already started. Check that someone is with the children.`,
  assignmentCancelled: ({ who, assignment }) => `${who} cancelled the ${assignment}.`,
  assignmentExpired: ({ assignment }) => `Nobody took the ${assignment}.`,
  changeRequested: ({ who, assignment }) => `${who} proposed a change to the ${assignment}.`,
  changeAccepted: ({ who, assignment }) => `${who} accepted the change to the ${assignment}.`,
  changeRejected: ({ who, assignment }) => `${who} rejected the change to the ${assignment}.`,
  assignmentReminder: ({ assignment }) => `Reminder: you have an ${assignment}.`,
  messageSent: ({ who, chat }) => `${who} wrote in the ${chat}.`,
  commentAdded: ({ who }) => `${who} commented on your post.`,
};

export type Told = Pick<InboxEntry, "kind" | "userId" | "groupName" | "actor" | "startAt">;

/** What the inbox, a push and a mail all say. `timeLabel` writes a start in the reader's zone and format. */
export function entrySentence(entry: Told, timeLabel: (start: Instant) => string): string {
  const { kind, userId, groupName, actor, startAt } = entry;
  const assignment = startAt ? `assignment on ${timeLabel(startAt)}` : "assignment";
  return SENTENCES[kind]({
    who: actor?.id === userId ? "You" : (actor?.displayName ?? FORMER_MEMBER),
    group: groupName,
    assignment,
    chat: startAt ? `chat for the ${assignment}` : "group chat",
  });
}
