import { MAIL_GROUP_DELETED, mailGroupDeleted } from "../services/account/groupDeletedMail";
import { onJob, type TimedWork } from "./task";

export const accountJobs: TimedWork[] = [onJob(MAIL_GROUP_DELETED, mailGroupDeleted)];
