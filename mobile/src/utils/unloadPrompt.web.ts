/** Makes the browser ask before the tab is reloaded or closed. Returns a function that disables the prompt. */
export function enableUnloadPrompt(): () => void {
  const controller = new AbortController();
  addEventListener("beforeunload", (event) => event.preventDefault(), { signal: controller.signal });
  return () => controller.abort();
}
