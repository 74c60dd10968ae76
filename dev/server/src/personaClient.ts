import { randomUUID } from "node:crypto";
import type { Context } from "@lullakin/backend/src/context";
import { sendMessage } from "@lullakin/backend/src/services/chat/send";
import { identifyCaller } from "@lullakin/backend/src/services/signIn/sessions";
import { PERSONAS, type Persona } from "../../personas";
import { signInAs } from "./testLogins";

export interface PersonaClient {
  request: <Body>(method: "POST" | "PATCH", path: string, body?: object) => Promise<Body>;
  sendMessage: (threadId: string, body: string) => Promise<string>;
}

/** Signs `persona` in and sets its display name. */
export async function createPersonaClient(
  context: Context,
  serverUrl: string,
  persona: Persona,
): Promise<PersonaClient> {
  const { token } = await signInAs(context, persona);

  async function request<Body>(method: string, path: string, body: object = {}): Promise<Body> {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(`${serverUrl}/api${path}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Body;
  }

  await request("PATCH", "/me", { displayName: PERSONAS[persona].name });
  return {
    request,
    // Messages have no HTTP route, so this calls the service behind the socket event.
    sendMessage: async (threadId, body) =>
      sendMessage(context, await identifyCaller(context, token), { threadId, body, clientId: randomUUID() }),
  };
}
