import { Logger, parseCronItems, type RunnerOptions } from "graphile-worker";
import type { Pool } from "pg";
import type { Context } from "../context";
import { unlockStaleJobs } from "../services/schedule";
import { accountJobs } from "./account";
import { assignmentJobs } from "./assignments";
import { inboxJobs } from "./inbox";
import { ossJobs } from "./oss";
import { signInJobs } from "./signIn";
import type { TimedWork } from "./task";

export const JOB_CONCURRENCY = 4;

const allWork: TimedWork[] = [
  ...accountJobs,
  ...assignmentJobs,
  ...inboxJobs,
  ...ossJobs,
  ...signInJobs,
  { name: "unlockStaleJobs", repeats: "* * * * *", run: unlockStaleJobs },
];

async function attempt(context: Context, work: TimedWork, payload: unknown): Promise<void> {
  try {
    await work.run(context, payload);
  } catch (fault) {
    context.logger.warn({ job: work.name, fault }, "job failed and will be retried");
    // The queue stores the message, and the original may quote an address or family text.
    throw new Error("See the server log");
  }
}

export function jobRunnerOptions(context: Context, pgPool: Pool): RunnerOptions {
  return {
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    preset: {
      worker: {
        useNodeTime: true,
        // Without batching, a failure to record a job's result is an unhandled rejection that ends the process.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
        // Every inserted job would trigger a fetch, although almost all are due minutes or days later.
        localQueue: { size: JOB_CONCURRENCY, refetchDelay: { durationMs: 1000, maxAbortThreshold: Infinity } },
      },
    },
    logger: new Logger(() => (level, _message, meta) => {
      if (String(level) === "error") context.logger.warn({ fault: meta?.error }, "job queue fault");
    }),
    taskList: Object.fromEntries(allWork.map((work) => [work.name, (payload) => attempt(context, work, payload)])),
    parsedCronItems: parseCronItems(
      allWork.flatMap(({ name, repeats }) => (repeats ? [{ task: name, match: repeats }] : [])),
    ),
  };
}
