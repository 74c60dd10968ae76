import type { Stack } from "./stack";

/** Inserts the posts "Day 1" to "Day <postCount>", each that many days old. */
export function insertDailyPosts(stack: Stack, groupId: string, authorId: string, postCount: number) {
  return stack.query(
    `insert into posts (group_id, author_id, body, created_at)
     select $1, $2, 'Day ' || day, now() - day * interval '1 day' from generate_series(1, $3::int) day`,
    [groupId, authorId, postCount],
  );
}
