import { expireIfUntaken, expiryJob, reminderJob, remindIfDue } from "../services/assignments/timers";
import { onJob, type TimedWork } from "./task";

export const assignmentJobs: TimedWork[] = [onJob(expiryJob, expireIfUntaken), onJob(reminderJob, remindIfDue)];
