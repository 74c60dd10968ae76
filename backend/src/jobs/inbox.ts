import { MAIL_UNREAD } from "../services/inbox/notify";
import { mailUnread } from "../services/inbox/unreadMail";
import { onJob, type TimedWork } from "./task";

export const inboxJobs: TimedWork[] = [onJob(MAIL_UNREAD, mailUnread)];
