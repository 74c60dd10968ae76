import { sweepUploads } from "../services/oss/photos";
import { hourly, type TimedWork } from "./task";

export const ossJobs: TimedWork[] = [hourly("sweepUploads", sweepUploads)];
