import { DAY_MS, HOUR_MS, MINUTE_MS, type ErrorDetails } from "@lullakin/contract";
import type { Context } from "../../context";
import { transact, type Transaction } from "../../database/transaction";
import { Refusal } from "../../utils/refusal";
import { lockAccount } from "../access";
import { getRetryAfterSeconds, latestBar, lockTally, type Limits } from "../attempts";

const ACCOUNT_FAILURES: Limits = [
  { tries: 5, withinMs: 10 * MINUTE_MS, pauseMs: 10 * MINUTE_MS },
  { tries: 20, withinMs: DAY_MS },
];
const NETWORK_FAILURES: Limits = [{ tries: 100, withinMs: HOUR_MS }];

export interface Joiner {
  userId: string;
  network: string;
}

export type CodeFailure = "CODE_NOT_FOUND" | "CODE_EXPIRED";

function describeLock(until: Date, now: Date): ErrorDetails {
  return { lockedUntil: until.toISOString(), retryAfterSeconds: getRetryAfterSeconds(until, now) };
}

/** Judges one try at a code, unless the joiner is locked out, and counts it if it fails. */
export async function underLockout<Result extends object>(
  context: Context,
  { userId, network }: Joiner,
  tryCode: (tx: Transaction) => Promise<Result | CodeFailure>,
): Promise<Result> {
  const outcome = await transact(context, async (tx) => {
    await lockAccount(tx, userId);
    const byAccount = await lockTally(tx, `wrong invite by ${userId}`, ACCOUNT_FAILURES);
    const byNetwork = await lockTally(tx, `wrong invite from ${network}`, NETWORK_FAILURES);
    const lockedUntil = latestBar([byAccount, byNetwork]);
    if (lockedUntil) throw new Refusal("JOIN_LOCKED", describeLock(lockedUntil, context.clock.now()));

    const result = await tryCode(tx);
    if (typeof result !== "string") return result;
    const tallies = [await byAccount.add(), await byNetwork.add()];
    const locksUntil = latestBar(tallies);
    const triesLeft = Math.min(...tallies.map((tally) => tally.triesLeft));
    // Returned and not thrown, because a rollback would undo the count.
    return new Refusal(result, locksUntil ? { triesLeft: 0, ...describeLock(locksUntil, tx.now) } : { triesLeft });
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
