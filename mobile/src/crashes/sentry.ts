import { captureException, init } from "@sentry/react-native";
import { Platform } from "react-native";
import { expo } from "../../app.json";
import { dropForeignFrames, listedFieldsOf } from "./report";

export type Reporter = (fault: unknown) => void;

// Those that catch unhandled errors and tidy their frames. The rest gather addresses, console text and the like.
const KEPT_INTEGRATIONS = ["ReactNativeErrorHandlers", "GlobalHandlers", "Dedupe", "RewriteFrames"];

/** Starts reporting unhandled errors, and returns the way to report a screen that crashed. */
export function connectSentry(dsn: string): Reporter {
  init({
    dsn,
    release: `${expo.slug}@${expo.version}`,
    dist: Platform.OS,
    // The native SDKs send crashes, sessions and breadcrumbs of their own, which never pass through beforeSend.
    enableNative: false,
    sendClientReports: false,
    integrations: (defaults) => [
      { name: "DropForeignFrames", processEvent: dropForeignFrames },
      ...defaults.filter(({ name }) => KEPT_INTEGRATIONS.includes(name)),
    ],
    beforeSend: listedFieldsOf,
  });
  return (fault) => captureException(fault, { mechanism: { type: "render", handled: false } });
}
