import type { TimedWork } from "./task";

export const ossJobs: TimedWork[] = [];
