import { MAX_CARE_LOGS } from "./careLog";

export const careRefusals = {
  CARE_LOG_TAKER_ONLY: [403, "Only the person who has the assignment can add to its care log"],
  CARE_LOG_AUTHOR_ONLY: [403, "Only the person who wrote an entry can delete it"],
  CARE_LOG_NOT_OPEN: [409, "The care log opens when the assignment starts"],
  CARE_LOG_CLOSED: [409, "The care log closed 12 hours after the assignment ended"],
  CARE_LOG_FULL: [409, `A care log can take at most ${MAX_CARE_LOGS} entries`],
} as const;
