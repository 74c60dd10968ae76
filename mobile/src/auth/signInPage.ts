import { APP_SCHEME } from "@lullakin/contract";
import type { AuthRequest } from "expo-auth-session";

export function returnAddress(): string {
  return `${APP_SCHEME}://auth`;
}

/** Resolves to the address that the page sent the person back to, or null if they closed it. */
export async function visitSignInPage(authRequest: AuthRequest): Promise<string | null> {
  // Android closes a browser tab that is not in Recents as soon as the person switches to their mail.
  const result = await authRequest.promptAsync({}, { showInRecents: true });
  return "url" in result ? result.url : null;
}

/** On a phone, leaving the page ends visitSignInPage and never restarts the app. */
export function steppedBack(): boolean {
  return false;
}
