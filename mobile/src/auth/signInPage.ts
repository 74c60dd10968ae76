import { APP_SCHEME } from "@lullakin/contract";
import type { AuthRequest, AuthRequestPromptOptions } from "expo-auth-session";

const BROWSER_OPTIONS: AuthRequestPromptOptions = {
  // Android closes a browser tab that is not in Recents as soon as the user switches to their mail.
  showInRecents: true,
  // The page needs none of Safari's cookies, and iOS shows a consent alert before it shares them.
  preferEphemeralSession: true,
};

export function returnAddress(): string {
  return `${APP_SCHEME}://auth`;
}

/** Resolves to the address that the page sent the person back to, or null if they closed it. */
export async function visitSignInPage(authRequest: AuthRequest): Promise<string | null> {
  const result = await authRequest.promptAsync({}, BROWSER_OPTIONS);
  return "url" in result ? result.url : null;
}

/** On a phone, leaving the page ends visitSignInPage and never restarts the app. */
export function steppedBack(): boolean {
  return false;
}
