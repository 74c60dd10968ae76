import { MAX_EXPORTED_ENTRIES } from "./entry";

export const calendarRefusals = {
  EXPORT_TOO_LARGE: [409, `An export can hold at most ${MAX_EXPORTED_ENTRIES} assignments`],
} as const;
