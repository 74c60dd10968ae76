import type { SignInService } from "./auth/SignInService";
import type { BillingService } from "./billing/BillingService";
import type { PushService } from "./notifications/PushService";

/** What an entry point hands in before the app first draws. */
export interface AppParts {
  serverUrl: string;
  signIn: SignInService;
  push?: PushService;
  billing?: BillingService;
}

let installed: AppParts | undefined;

export function installParts(parts: AppParts): void {
  installed = parts;
}

export function appParts(): AppParts {
  if (!installed) throw new Error("The entry point must call installParts first");
  return installed;
}
