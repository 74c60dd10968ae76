import { setTimeout as pause } from "node:timers/promises";

/** Repeats a check until it passes: for what arrives over a socket. */
export async function eventually(check: () => unknown, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (failure) {
      if (performance.now() > deadline) throw failure;
      await pause(20);
    }
  }
}
