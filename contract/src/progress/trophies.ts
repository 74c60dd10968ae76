import { z } from "zod";
import type { Instant } from "../fields";

export const TROPHY_METRICS = ["assignmentsDone", "logsAdded", "postsMade"] as const;
export type TrophyMetric = (typeof TROPHY_METRICS)[number];

/** Codes are stored, so a released one is never renamed. */
export const TROPHIES = [
  { code: "firstSitting", title: "First sitting", metric: "assignmentsDone", threshold: 1 },
  { code: "tenSittings", title: "Ten sittings", metric: "assignmentsDone", threshold: 10 },
  { code: "fiftySittings", title: "Family rock", metric: "assignmentsDone", threshold: 50 },
  { code: "firstLog", title: "First entry", metric: "logsAdded", threshold: 1 },
  { code: "twentyFiveLogs", title: "Watchful eye", metric: "logsAdded", threshold: 25 },
  { code: "hundredLogs", title: "Keeper of the log", metric: "logsAdded", threshold: 100 },
  { code: "firstPost", title: "First post", metric: "postsMade", threshold: 1 },
  { code: "tenPosts", title: "Storyteller", metric: "postsMade", threshold: 10 },
  { code: "fiftyPosts", title: "Family historian", metric: "postsMade", threshold: 50 },
] as const satisfies readonly { code: string; title: string; metric: TrophyMetric; threshold: number }[];

export type Trophy = (typeof TROPHIES)[number];
export type TrophyCode = Trophy["code"];

export type MyTrophy = Trophy & {
  /** Null while it is locked. */
  earnedAt: Instant | null;
  /** Earned, and not yet shown on any of the person's devices. */
  isNew: boolean;
};

/** One person's standing in one group. */
export interface Progress {
  points: number;
  level: number;
  counts: Record<TrophyMetric, number>;
  trophies: MyTrophy[];
}

export const seenTrophySchema = z.object({
  code: z.enum(
    TROPHIES.map(({ code }) => code),
    "code must be the code of a trophy",
  ),
});
