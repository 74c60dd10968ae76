export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PAGE_SIZE = 50;
export const MAX_BODY_BYTES = 100 * 1024;

/** Counted as a reader counts: one emoji or accented letter is one character. */
export const MAX_CHARACTERS = {
  displayName: 40,
  groupName: 50,
  joinNote: 200,
  childName: 40,
  allergies: 300,
  childNotes: 1000,
  assignmentNote: 500,
  location: 200,
  careNote: 500,
  message: 2000,
  post: 1000,
  comment: 1000,
} as const;
