import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { sessions } from "../../models/sessions";
import { Refusal } from "../../utils/refusal";

const holdSession = prepared((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder("sessionId")))
    .for("key share"),
);

/** Refuses a session that has ended; otherwise makes its sign-out wait until the step is done. */
export function whileSignedIn(context: Context, sessionId: string, step: () => Promise<void>): Promise<void> {
  return transact(context, async ({ db }) => {
    const [session] = await holdSession(db).execute({ sessionId });
    if (!session) throw new Refusal("SIGNED_OUT");
    await step();
  });
}

export async function openSessionsAmong({ db }: Context, sessionIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.param(sessionIds)})`);
  return new Set(rows.map(({ id }) => id));
}
