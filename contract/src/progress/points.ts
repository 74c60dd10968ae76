export const POINTS = {
  sitting: 10,
  careLog: 2,
  /** For all the entries of one assignment. */
  careLogCap: 10,
  post: 1,
  /** For one person's posts in one of the group's days. */
  postCap: 3,
  perLevel: 50,
} as const;

export function levelOf(points: number): number {
  return Math.floor(points / POINTS.perLevel) + 1;
}
