import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { run } from "graphile-worker";
import type { Pool } from "pg";
import type { Context } from "../context";
import { openPool } from "../database/connection";
import { JOB_CONCURRENCY, jobRunnerOptions } from "./runner";

const RESTART_DELAY_MS = 2000;

async function runUntilStopped(context: Context, pool: Pool, signal: AbortSignal): Promise<void> {
  const runner = await run(jobRunnerOptions(context, pool));
  if (!signal.aborted) await Promise.race([runner.promise, once(signal, "abort")]);
  if (signal.aborted) await runner.stop();
}

/** Runs the job queue until `signal` aborts. Restarts the runner, which stops if it cannot record a job's result. */
export async function runJobs(context: Context, signal: AbortSignal): Promise<void> {
  const { settings, logger } = context;
  const pool = openPool({ connectionString: settings.databaseUrl, max: JOB_CONCURRENCY }, logger);
  while (!signal.aborted) {
    try {
      await runUntilStopped(context, pool, signal);
    } catch (error) {
      logger.warn({ fault: error }, "job runner failed and will be restarted");
      await sleep(RESTART_DELAY_MS);
    }
  }
  await pool.end();
}
