import type { Session } from "@lullakin/contract";

export type SignInOutcome = Session | "cancelled";

export interface SignInService {
  start(): Promise<SignInOutcome>;
  /** Finishes a sign-in that outlived the app. Null if the address that opened the app is not its return. */
  resume(openedUrl: string): Promise<SignInOutcome | null>;
}
