import { OAUTH_CLIENT_ID } from "@lullakin/contract";
import { AuthRequest } from "expo-auth-session";
import { postSession } from "../api/account";
import { reachServer } from "../api/http";
import { appParts } from "../parts";
import { deviceKey, keysUnder, readStored, writeStored } from "../stores/storage";
import { returnAddress, steppedBack, visitSignInPage } from "./signInPage";
import type { SignInOutcome, SignInService } from "./SignInService";

// Stored, because the system may close the app while the person reads their mail.
function verifierKey(state: string): string {
  return deviceKey(`signIn/${state}`);
}

async function exchange(returnedUrl: string): Promise<SignInOutcome> {
  const query = new URL(returnedUrl).searchParams;
  const code = query.get("code");
  if (!code) return "cancelled";
  const codeVerifier = (await readStored<string>(verifierKey(query.get("state") ?? ""))) ?? "";
  const session = await postSession({ code, codeVerifier, redirectUri: returnAddress() });
  await Promise.all((await keysUnder(verifierKey(""))).map((key) => writeStored(key, null)));
  return session;
}

let latest: { url: string; outcome: Promise<SignInOutcome> } | undefined;

/** Android reports the return twice, as the browser's result and as a link, and a grant works once. */
function exchangeOnce(url: string): Promise<SignInOutcome> {
  if (latest?.url !== url) latest = { url, outcome: exchange(url) };
  return latest.outcome;
}

export const mailSignIn: SignInService = {
  async start() {
    await reachServer();
    const authRequest = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri: returnAddress() });
    await authRequest.makeAuthUrlAsync({ authorizationEndpoint: `${appParts().serverUrl}/api/auth/authorize` });
    await writeStored(verifierKey(authRequest.state), authRequest.codeVerifier);
    const returnedUrl = await visitSignInPage(authRequest);
    return returnedUrl ? exchangeOnce(returnedUrl) : "cancelled";
  },

  async resume(openedUrl) {
    if (openedUrl.startsWith(`${returnAddress()}?`)) return exchangeOnce(openedUrl);
    return steppedBack() && (await keysUnder(verifierKey(""))).length > 0 ? "cancelled" : null;
  },
};
