import { captureException, init } from "@sentry/react-native";
import { Platform } from "react-native";
import { expo } from "../../app.json";
import { dropForeignFrames, listedFieldsOf } from "./report";

export type MechanismType = "render" | "onerror" | "onunhandledrejection";
export type Reporter = (error: unknown, mechanismType: MechanismType) => void;

// These catch a phone's unhandled errors and normalize frames. The other defaults collect URLs and console output.
const KEPT_INTEGRATIONS = ["ReactNativeErrorHandlers", "Dedupe", "RewriteFrames"];

/** Initializes Sentry, and returns a function that reports an error which the app has caught. */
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
  return (error, mechanismType) => captureException(error, { mechanism: { type: mechanismType, handled: false } });
}
