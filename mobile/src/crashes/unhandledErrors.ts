import { loadReporter } from "./reporting";

/** Sentry installs React Native's global error handlers when it loads. */
export function watchUnhandledErrors(): void {
  void loadReporter();
}
