import { useEffect, useState } from "react";

/** The present, in milliseconds, for text and rules that change as time passes. */
export function useNow(stepMs: number = 15_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), stepMs);
    return () => clearInterval(timer);
  }, [stepMs]);
  return now;
}
