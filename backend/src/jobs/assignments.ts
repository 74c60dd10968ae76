import type { TimedWork } from "./task";

export const assignmentJobs: TimedWork[] = [];
