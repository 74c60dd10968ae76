import type { AssignmentStatus } from "@lullakin/contract";
import type { Tone } from "../../theme/palettes";

export const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  open: "warning",
  taken: "good",
  done: "brand",
  cancelled: "soft",
  expired: "danger",
};
