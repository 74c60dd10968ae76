import type { Session, SessionRequest } from "@lullakin/contract";
import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../../context";
import { transact } from "../../database/transaction";
import { signInRequests } from "../../models/signInRequests";
import { Refusal } from "../../utils/refusal";
import { digest } from "../../utils/secrets";
import { presentUser } from "../account/profile";
import { openSession } from "./sessions";

export function exchangeGrant(context: Context, { code, codeVerifier, redirectUri }: SessionRequest): Promise<Session> {
  return transact(context, async (tx) => {
    const [request] = await tx.db
      .delete(signInRequests)
      .where(
        and(
          eq(signInRequests.grantHash, digest(code)),
          eq(signInRequests.codeChallenge, digest(codeVerifier)),
          eq(signInRequests.redirectUri, redirectUri),
          gt(signInRequests.expiresAt, tx.now),
        ),
      )
      .returning();
    if (!request) throw new Refusal("SIGN_IN_FAILED");
    const { token, user } = await openSession(tx, request.email);
    return { token, user: presentUser(user) };
  });
}
