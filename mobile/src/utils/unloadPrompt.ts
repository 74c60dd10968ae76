/** A phone gives an app no way to intercept being closed. */
export function enableUnloadPrompt(): () => void {
  return () => undefined;
}
