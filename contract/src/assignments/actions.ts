import type { Role } from "../members/membership";
import type { Assignment, AssignmentStatus } from "./assignment";
import type { assignmentRefusals } from "./refusals";
import { LOGGING_GRACE_MS, statusAt } from "./times";

export const ASSIGNMENT_ACTIONS = [
  "edit",
  "take",
  "proposeChange",
  "release",
  "done",
  "cancel",
  "withdrawChange",
  "answerChange",
  "addLog",
] as const;
export type AssignmentAction = (typeof ASSIGNMENT_ACTIONS)[number];

/** As much of an assignment as the rules look at. */
export type AssignmentState = Pick<
  Assignment,
  "status" | "postedBy" | "posterIsGuardian" | "takenBy" | "startAt" | "endAt" | "reopenedLate" | "pendingChange"
>;

/** An active member of the assignment's group. */
export interface Viewer {
  userId: string;
  role: Role;
}

type Obstacle = keyof typeof assignmentRefusals | null;

const FINISHED: Partial<Record<AssignmentStatus, Obstacle>> = {
  done: "ASSIGNMENT_DONE",
  cancelled: "ASSIGNMENT_CANCELLED",
  expired: "ASSIGNMENT_EXPIRED",
};

function unless(holds: boolean, obstacle: Obstacle): Obstacle {
  return holds ? null : obstacle;
}

/** The refusal that stands between a person and an action, or null if they have it. The server throws it. */
export function obstacleTo(
  action: AssignmentAction,
  assignment: AssignmentState,
  { userId, role }: Viewer,
  now: number,
): Obstacle {
  const { postedBy, posterIsGuardian, takenBy, pendingChange } = assignment;
  const status = statusAt(assignment, now);
  const [start, end] = [Date.parse(assignment.startAt), Date.parse(assignment.endAt)];
  const isTaker = takenBy === userId;
  const actsAsPoster = role === "guardian" && (postedBy === userId || !posterIsGuardian);

  const finished = FINISHED[status] ?? null;
  const notTaker = unless(isTaker, "TAKER_ONLY");
  const notPoster = unless(actsAsPoster, "POSTER_ONLY");
  const noChange = unless(pendingChange !== null, "CHANGE_CLOSED");

  switch (action) {
    case "take":
      return finished ?? unless(status === "open", "ALREADY_TAKEN");
    case "edit":
      return notPoster ?? finished ?? unless(status === "open", "TAKEN_SO_FIXED");
    case "cancel":
      return notPoster ?? finished;
    case "release":
      return notTaker ?? finished ?? unless(now < end, "ASSIGNMENT_ENDED");
    case "done":
      return (
        unless(isTaker || actsAsPoster, "TAKER_OR_POSTER_ONLY") ??
        finished ??
        unless(status === "taken", "NOT_TAKEN") ??
        unless(now >= end, "ASSIGNMENT_NOT_ENDED")
      );
    case "proposeChange":
      return notTaker ?? finished ?? unless(pendingChange === null, "CHANGE_PENDING");
    case "withdrawChange":
      return notTaker ?? noChange;
    case "answerChange":
      return notPoster ?? noChange;
    case "addLog":
      return (
        notTaker ??
        unless(status !== "cancelled", "ASSIGNMENT_CANCELLED") ??
        unless(now >= start && now <= end + LOGGING_GRACE_MS, "NOT_LOGGING_TIME")
      );
  }
}

/** The actions that a person has, for a screen to draw. */
export function allowedActions(assignment: AssignmentState, viewer: Viewer, now: number): AssignmentAction[] {
  return ASSIGNMENT_ACTIONS.filter((action) => obstacleTo(action, assignment, viewer, now) === null);
}
