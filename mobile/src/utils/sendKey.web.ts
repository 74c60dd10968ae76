/** Enter sends at a desk, where Shift+Enter starts a new line. A touch keyboard has no such pair. */
export function isSendKey({ nativeEvent: { key, shiftKey, isComposing } }: { nativeEvent: KeyboardEvent }): boolean {
  return key === "Enter" && !shiftKey && !isComposing && !matchMedia("(pointer: coarse)").matches;
}
