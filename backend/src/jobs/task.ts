import type { Context } from "../context";
import type { JobKind } from "../services/schedule";

export interface TimedWork {
  name: string;
  /** A crontab pattern, for work that repeats by itself. */
  repeats?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

export function onJob<Payload>(
  { name }: JobKind<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): TimedWork {
  return { name, run };
}

export function hourly(name: string, run: (context: Context) => Promise<void>): TimedWork {
  return { name, repeats: "17 * * * *", run };
}
