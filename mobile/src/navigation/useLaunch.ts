import * as Linking from "expo-linking";
import { useEffect, useState } from "react";
import { watchCredentials } from "../auth/credentials";
import { tellFailure } from "../hooks/useAction";
import { settleSignIn } from "../hooks/useSignIn";
import { appParts } from "../parts";
import { intendPath, loadIntendedPath, useIntendedPath } from "../stores/intendedPath";
import { currentSession, loadStoredSession } from "../stores/session";
import { showAddress } from "../utils/address";
import { screenPathOf } from "./linking";

async function receiveLink(url: string): Promise<void> {
  const path = screenPathOf(url);
  if (path) await intendPath(path);
  if (!currentSession()) await settleSignIn(appParts().signIn.resume(url));
}

async function launch(): Promise<void> {
  await Promise.all([loadStoredSession(), loadIntendedPath()]);
  // Not getInitialURL: when a link restarts a killed Android process, that returns the task's first intent instead.
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  if (url) await receiveLink(url);
  showAddress(useIntendedPath.getState().path ?? "/");
}

/** Restores the session and takes in the link that opened the app. True once there is something to show. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void launch()
      .catch(tellFailure)
      .then(() => setReady(true));
    // Once onboarding is over, the navigator follows links itself.
    const links = Linking.addEventListener("url", ({ url }) => {
      if (!currentSession()?.user.displayName) void receiveLink(url);
    });
    const stopWatching = watchCredentials(() => void loadStoredSession());
    return () => {
      links.remove();
      stopWatching();
    };
  }, []);
  return ready;
}
