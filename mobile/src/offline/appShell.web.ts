/** Has the browser keep the app's own files, so that it starts offline. */
export function keepAppShell(): void {
  // Plain-http pages get no service worker. A download that fails is tried again at the next start.
  navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
}
