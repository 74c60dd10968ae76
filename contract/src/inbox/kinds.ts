export const NOTIFICATION_CATEGORIES = [
  "members",
  "assignments",
  "changes",
  "reminders",
  "messages",
  "comments",
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/**
 * Each kind, with the toggle that governs it. An entry's refId is a membership under "members",
 * a thread under "messages", a post under "comments", and otherwise an assignment.
 */
export const NOTIFICATION_KINDS = {
  joinRequested: "members",
  memberJoined: "members",
  joinApproved: "members",
  joinDeclined: "members",
  madeGuardian: "members",
  madeBabysitter: "members",
  removedFromGroup: "members",
  memberRemoved: "members",
  memberLeft: "members",
  assignmentPosted: "assignments",
  assignmentTaken: "assignments",
  assignmentReleased: "assignments",
  assignmentReleasedLate: "assignments",
  assignmentCancelled: "assignments",
  assignmentExpired: "assignments",
  changeRequested: "changes",
  changeAccepted: "changes",
  changeRejected: "changes",
  assignmentReminder: "reminders",
  messageSent: "messages",
  commentAdded: "comments",
} as const satisfies Record<string, NotificationCategory>;

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

/** All that a person hears of a group that they are not in. */
export const PARTING_KINDS: NotificationKind[] = ["joinDeclined", "removedFromGroup"];
