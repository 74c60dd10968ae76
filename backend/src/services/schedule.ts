import { MINUTE_MS } from "@lullakin/contract";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { prepared } from "../database/statements";
import type { Transaction } from "../database/transaction";

/** Names a kind of durable job and, through its type, the payload that it carries. */
export interface JobKind<Payload> {
  name: string;
  payload?: Payload;
}

interface Timing {
  runAt: Date;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

const addJob = prepared((db) =>
  db.select({ id: sql`id` }).from(
    sql`graphile_worker.add_job(${sql.placeholder("name")}, ${sql.placeholder("payload")}::json,
      run_at => ${sql.placeholder("runAt")}, job_key => ${sql.placeholder("key")})`,
  ),
);

/** Queues a job that exists only if the transaction commits. A job may run twice, so it must check its own state. */
export async function scheduleJob<Payload>(
  { db }: Transaction,
  { name }: JobKind<Payload>,
  payload: Payload,
  { runAt, key }: Timing,
): Promise<void> {
  await addJob(db).execute({ name, payload: JSON.stringify(payload), runAt, key: key ?? null });
}

/** Queues one job per payload in a single statement, each due at once. */
export async function enqueueJobs<Payload>(
  { db, now }: Transaction,
  { name }: JobKind<Payload>,
  payloads: Payload[],
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${name}, payload, run_at => ${now})
    from json_array_elements(${JSON.stringify(payloads)}) as payload`);
}

export async function cancelJob({ db }: Transaction, key: string): Promise<void> {
  await db.execute(sql`select graphile_worker.remove_job(${key})`);
}

const JOB_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Unlocks the jobs of workers that exceeded JOB_LOCK_TIMEOUT_MS. graphile-worker's own timeout is 4 hours. */
export async function unlockStaleJobs({ db, clock }: Context): Promise<void> {
  const lockedBefore = new Date(clock.now().getTime() - JOB_LOCK_TIMEOUT_MS);
  await db.execute(sql`select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < ${lockedBefore} having count(*) > 0`);
}
