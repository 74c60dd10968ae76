import { SECOND_MS } from "@lullakin/contract";
import type { RateLimiterRes } from "rate-limiter-flexible";
import type { Context } from "../context";
import { Refusal } from "../utils/refusal";

/** Counts one HTTP call or socket event against the account. */
export async function spendAllowance({ accountLimiter }: Context, userId: string): Promise<void> {
  await accountLimiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
    throw new Refusal("RATE_LIMITED", { retryAfterSeconds: Math.ceil(msBeforeNext / SECOND_MS) });
  });
}
