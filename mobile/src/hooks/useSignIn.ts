import { useState } from "react";
import { wasUnreachable } from "../api/failure";
import type { SignInOutcome } from "../auth/SignInService";
import { appParts } from "../parts";
import { keepSession, useSessionStore } from "../stores/session";

/** Ends a sign-in with a session, or with a notice for Welcome. */
export async function settleSignIn(attempt: Promise<SignInOutcome | null>): Promise<void> {
  try {
    const outcome = await attempt;
    if (outcome === "cancelled") useSessionStore.setState({ notice: outcome });
    else if (outcome) await keepSession(outcome);
  } catch (fault) {
    useSessionStore.setState({ notice: wasUnreachable(fault) ? "unreachable" : "failed" });
  }
}

export function useSignIn(): { busy: boolean; start: () => Promise<void> } {
  const [busy, setBusy] = useState(false);
  async function start(): Promise<void> {
    setBusy(true);
    useSessionStore.setState({ notice: null });
    await settleSignIn(appParts().signIn.start());
    setBusy(false);
  }
  return { busy, start };
}
