import type { Context } from "@lullakin/backend/src/context";
import { users } from "@lullakin/backend/src/models/users";
import type { Group } from "@lullakin/contract";
import { PERSONAS, type Persona } from "../../personas";
import { signInAs } from "./testLogins";

type Caller = <Answer>(path: string, body?: object, method?: string) => Promise<Answer>;

async function callerFor(context: Context, serverUrl: string, persona: Persona): Promise<Caller> {
  const { token } = await signInAs(context, persona);
  async function call<Answer>(path: string, body: object = {}, method: string = "POST"): Promise<Answer> {
    const headers = { Authorization: `Bearer ${token}` };
    const answer = await fetch(`${serverUrl}/api${path}`, { method, headers, body: JSON.stringify(body) });
    if (!answer.ok) throw new Error(`The sample family's ${path} was refused: ${await answer.text()}`);
    return (await answer.json()) as Answer;
  }
  await call("/me", { displayName: PERSONAS[persona].name }, "PATCH");
  return call;
}

/** Fills an empty database through the API, as the app would. */
export async function addSampleFamily(context: Context, serverUrl: string): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  const nora = await callerFor(context, serverUrl, "nora");
  const mia = await callerFor(context, serverUrl, "mia");
  const theo = await callerFor(context, serverUrl, "theo");

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { group } = await nora<{ group: Group }>("/groups", { name: "Maple Street", requireApproval: false, timeZone });
  for (const sitter of [mia, theo]) await sitter("/groups/join", { code: group.inviteCode, role: "babysitter" });
  await nora(`/groups/${group.id}`, { requireApproval: true }, "PATCH");
  await nora(`/groups/${group.id}/children`, { name: "Ella" });
  await nora(`/groups/${group.id}/children`, { name: "Leo", allergies: "Peanuts" });
}
