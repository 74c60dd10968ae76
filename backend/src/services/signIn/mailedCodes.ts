import { randomInt } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lullakin/contract";
import { and, eq, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { transact } from "../../database/transaction";
import { composeLetter } from "../../mail/letter";
import { signInRequests, type SignInRequestRow } from "../../models/signInRequests";
import { digest, randomToken } from "../../utils/secrets";
import { latestBar, lockTally, refundTries, type Limits } from "../attempts";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const GRANT_LIFETIME_MS = 5 * MINUTE_MS;
const WRONG_CODES: Limits = [{ tries: 5, withinMs: CODE_LIFETIME_MS, pauseMs: CODE_LIFETIME_MS }];
const MAILBOX_SENDS: Limits = [
  { tries: 5, withinMs: 10 * MINUTE_MS },
  { tries: 20, withinMs: DAY_MS },
];
const NETWORK_SENDS: Limits = [{ tries: 100, withinMs: HOUR_MS }];

export type SignInIntent = Pick<SignInRequestRow, "email" | "redirectUri" | "codeChallenge" | "state">;

export type Setback =
  | { reason: "tooManySends" | "tooManyTries"; until: Date }
  | { reason: "wrongCode"; triesLeft: number }
  | { reason: "mailFailed" | "codeExpired" };

// The ticket is stored only as a digest, so a copy of the database cannot be searched for the six digits.
function hashCode(ticket: string, code: string): string {
  return digest(`${ticket}:${code}`);
}

export async function findSignInRequest(db: Database, ticket: string): Promise<SignInRequestRow | undefined> {
  const [request] = await db
    .select()
    .from(signInRequests)
    .where(and(eq(signInRequests.ticketHash, digest(ticket)), isNull(signInRequests.grantHash)))
    .for("update");
  return request;
}

/** Mails a code for this ticket in place of any earlier one. It never looks at whether the account exists. */
export async function mailCode(
  context: Context,
  ticket: string,
  intent: SignInIntent,
  network: string,
): Promise<Setback | null> {
  const mailboxSubject = `code sent to ${intent.email}`;
  const networkSubject = `code sent from ${network}`;
  const counted = await transact(context, async (tx): Promise<Setback | Date> => {
    const wrong = await lockTally(tx, `wrong code for ${intent.email}`, WRONG_CODES);
    if (wrong.barredUntil) return { reason: "tooManyTries", until: wrong.barredUntil };
    const sends = [
      await lockTally(tx, mailboxSubject, MAILBOX_SENDS),
      await lockTally(tx, networkSubject, NETWORK_SENDS),
    ];
    const until = latestBar(sends);
    if (until) return { reason: "tooManySends", until };
    for (const tally of sends) await tally.add();
    return tx.now;
  });
  if ("reason" in counted) return counted;

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await context.mailer.send(
      composeLetter({
        to: intent.email,
        subject: `${code} is your Lullakin sign-in code`,
        lead: "Type this code on the Lullakin sign-in page:",
        highlight: code,
        footnote: "It works once, for ten minutes. Never pass it on. If you did not ask for it, ignore this email.",
      }),
    );
  } catch (fault) {
    context.logger.warn({ fault }, "sign-in mail failed");
    await refundTries(context, [mailboxSubject, networkSubject], counted);
    return { reason: "mailFailed" };
  }
  const fresh = { mailedCodeHash: hashCode(ticket, code), expiresAt: new Date(counted.getTime() + CODE_LIFETIME_MS) };
  await context.db
    .insert(signInRequests)
    .values({ ...intent, ...fresh, ticketHash: digest(ticket) })
    .onConflictDoUpdate({ target: signInRequests.ticketHash, set: fresh });
  return null;
}

/** Trades the right code for the one-time grant that the app exchanges for a session. */
export function redeemCode(context: Context, ticket: string, code: string): Promise<Setback | { grant: string }> {
  return transact(context, async (tx) => {
    const request = await findSignInRequest(tx.db, ticket);
    if (!request) return { reason: "codeExpired" };
    const wrong = await lockTally(tx, `wrong code for ${request.email}`, WRONG_CODES);
    if (wrong.barredUntil) return { reason: "tooManyTries", until: wrong.barredUntil };
    if (request.expiresAt <= tx.now) return { reason: "codeExpired" };
    if (request.mailedCodeHash !== hashCode(ticket, code)) {
      const { barredUntil, triesLeft } = await wrong.add();
      return barredUntil ? { reason: "tooManyTries", until: barredUntil } : { reason: "wrongCode", triesLeft };
    }
    const grant = randomToken();
    await tx.db
      .update(signInRequests)
      .set({ grantHash: digest(grant), expiresAt: new Date(tx.now.getTime() + GRANT_LIFETIME_MS) })
      .where(eq(signInRequests.ticketHash, request.ticketHash));
    return { grant };
  });
}

export async function sweepSignInRequests({ db, clock }: Context): Promise<void> {
  // An hour's grace lets a page that was left open still offer a new code.
  await db.delete(signInRequests).where(lte(signInRequests.expiresAt, new Date(clock.now().getTime() - HOUR_MS)));
}
