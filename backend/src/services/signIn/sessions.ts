import { DAY_MS, HOUR_MS, type Role } from "@lullakin/contract";
import { eq, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, prepared } from "../../database/statements";
import type { Transaction } from "../../database/transaction";
import { memberships } from "../../models/memberships";
import { sessions } from "../../models/sessions";
import { users, type UserRow } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { digest, randomToken } from "../../utils/secrets";
import { sessionRoom } from "../broadcast";

const IDLE_LIMIT_MS = 90 * DAY_MS;
// Noting every use would turn each read into a write.
const USE_NOTED_EVERY_MS = HOUR_MS;

export interface Caller {
  sessionId: string;
  user: UserRow;
  /** The role in each group where the membership is active, by group id. */
  roles: Record<string, Role>;
}

const selectSession = prepared((db) =>
  db
    .select({
      sessionId: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
      user: users,
      roles: sql<Caller["roles"]>`(select coalesce(json_object_agg(${memberships.groupId}, ${memberships.role}), '{}')
        from ${memberships} where ${memberships.userId} = ${users.id} and ${memberships.status} = 'active')`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash"))),
);

export async function identifyCaller({ db, clock }: Context, token: string | undefined): Promise<Caller> {
  const [session] = token ? await selectSession(db).execute({ tokenHash: digest(token) }) : [];
  if (!session) throw new Refusal("SIGNED_OUT");
  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= IDLE_LIMIT_MS) throw new Refusal("SIGNED_OUT");
  if (idleMs >= USE_NOTED_EVERY_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.sessionId));
  }
  return session;
}

/** Signs in whoever has proved that they hold this mailbox, making their account the first time. */
export async function openSession({ db, now }: Transaction, email: string): Promise<{ token: string; user: UserRow }> {
  const user = onlyRow(
    await db
      .insert(users)
      .values({ authSubject: email, createdAt: now })
      .onConflictDoUpdate({ target: users.authSubject, set: { authSubject: email } })
      .returning(),
  );
  const token = randomToken();
  await db.insert(sessions).values({ tokenHash: digest(token), userId: user.id, lastUsedAt: now });
  return { token, user };
}

export async function closeSession({ db, io }: Context, { sessionId }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  io.in(sessionRoom(sessionId)).disconnectSockets(true);
}

export async function sweepSessions({ db, clock }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, new Date(clock.now().getTime() - IDLE_LIMIT_MS)));
}
