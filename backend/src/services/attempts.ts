import { DAY_MS, SECOND_MS } from "@lullakin/contract";
import { and, desc, eq, gt, inArray, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Transaction } from "../database/transaction";
import { attempts } from "../models/attempts";
import { digest } from "../utils/secrets";

const LONGEST_WINDOW_MS = DAY_MS;

interface Limit {
  tries: number;
  withinMs: number;
  /** Bars for this long from the last try. Without it, the bar lifts as the oldest try leaves the window. */
  pauseMs?: number;
}

export type Limits = [Limit, ...Limit[]];

export interface Tally {
  /** When the limits allow another try; null if they do now. */
  barredUntil: Date | null;
  /** The minimum over all limits. */
  triesLeft: number;
  /** Counts a try made now, and returns the tally after it. */
  add(): Promise<Tally>;
}

function liftsAt(newestFirst: number[], { tries, withinMs, pauseMs }: Limit): number {
  const [newest] = newestFirst;
  const oldest = newestFirst[tries - 1];
  if (newest === undefined || oldest === undefined || newest - oldest >= withinMs) return 0;
  return pauseMs === undefined ? oldest + withinMs : newest + pauseMs;
}

function buildTally(tx: Transaction, key: string, limits: Limits, newestFirst: number[]): Tally {
  const now = tx.now.getTime();
  const lifts = Math.max(...limits.map((limit) => liftsAt(newestFirst, limit)));
  const triesLeftPerLimit = limits.map(
    ({ tries, withinMs }) => tries - newestFirst.filter((at) => now - at < withinMs).length,
  );
  return {
    barredUntil: lifts > now ? new Date(lifts) : null,
    triesLeft: Math.min(...triesLeftPerLimit),
    async add() {
      await tx.db.insert(attempts).values({ key, at: tx.now });
      return buildTally(tx, key, limits, [now, ...newestFirst]);
    },
  };
}

/** Reads a subject's recent tries under a lock, so the count is exact across requests and servers. */
export async function lockTally(tx: Transaction, subject: string, limits: Limits): Promise<Tally> {
  const key = digest(subject);
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  const rows = await tx.db
    .select({ at: attempts.at })
    .from(attempts)
    .where(and(eq(attempts.key, key), gt(attempts.at, new Date(tx.now.getTime() - LONGEST_WINDOW_MS))))
    .orderBy(desc(attempts.at));
  return buildTally(
    tx,
    key,
    limits,
    rows.map(({ at }) => at.getTime()),
  );
}

export function latestBar(tallies: Tally[]): Date | null {
  const lifts = Math.max(...tallies.map(({ barredUntil }) => barredUntil?.getTime() ?? 0));
  return lifts > 0 ? new Date(lifts) : null;
}

export function getRetryAfterSeconds(until: Date, now: Date): number {
  return Math.ceil((until.getTime() - now.getTime()) / SECOND_MS);
}

/** Takes back tries that failed through no fault of the person. */
export async function refundTries({ db }: Context, subjects: string[], at: Date): Promise<void> {
  await db.delete(attempts).where(and(inArray(attempts.key, subjects.map(digest)), eq(attempts.at, at)));
}

export async function sweepAttempts({ db, clock }: Context): Promise<void> {
  await db.delete(attempts).where(lte(attempts.at, new Date(clock.now().getTime() - LONGEST_WINDOW_MS)));
}
