import type { Context } from "@lullakin/backend/src/context";
import { transact } from "@lullakin/backend/src/database/transaction";
import { presentUser } from "@lullakin/backend/src/services/account/profile";
import { openSession } from "@lullakin/backend/src/services/signIn/sessions";
import type { Session } from "@lullakin/contract";
import type { Persona } from "../../personas";

export async function signInAs(context: Context, persona: Persona): Promise<Session> {
  const { token, user } = await transact(context, (tx) => openSession(tx, `${persona}@example.org`));
  return { token, user: presentUser(user) };
}
