import type { TimedWork } from "./task";

export const inboxJobs: TimedWork[] = [];
