import { reportCrash } from "./reporting";

function handleError(event: ErrorEvent): void {
  // ResizeObserver warnings and cross-origin errors have no `error`, so their report would be empty.
  if (event.error) reportCrash(event.error, "onerror");
}

function handleRejection(event: PromiseRejectionEvent): void {
  reportCrash(event.reason, "onunhandledrejection");
}

/** Uses the browser's own events, so that Sentry is downloaded only after the first error. */
export function watchUnhandledErrors(): void {
  addEventListener("error", handleError);
  addEventListener("unhandledrejection", handleRejection);
}
