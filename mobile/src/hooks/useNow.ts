import { useEffect, useState } from "react";
import { subscribeToForeground } from "../utils/foreground";

/** The present, in milliseconds, for text and rules that change as time passes. */
export function useNow(stepMs: number = 15_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, stepMs);
    // Timers are suspended in the background, so the value can be hours old on return.
    const unsubscribeForeground = subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeForeground();
    };
  }, [stepMs]);
  return now;
}
