import { PAGE_SIZE, recordId, type Paged } from "@lullakin/contract";
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

/** A place in a list that is ordered by a time, then by id. */
export interface Position {
  at: Date;
  id: string;
}

const BAD_CURSOR = "cursor must be the nextCursor of an earlier page";

export const cursorField = z
  .string(BAD_CURSOR)
  .refine((cursor) => /^\d{1,13}_[^_]+$/.test(cursor) && recordId.safeParse(cursor.split("_")[1]).success, BAD_CURSOR)
  .transform((cursor): Position => ({ at: new Date(parseInt(cursor)), id: cursor.slice(cursor.indexOf("_") + 1) }))
  .optional();

export const pageQuerySchema = z.object({ cursor: cursorField });

/** One row more than a page, which tells whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export function cutPage<Row extends { id: string }>(
  fetched: Row[],
  timeOf: (row: Row) => Date,
): Paged & { rows: Row[] } {
  const rows = fetched.slice(0, PAGE_SIZE);
  const last = fetched.length > PAGE_SIZE ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? `${timeOf(last).getTime()}_${last.id}` : null };
}

/** Matches the rows older than the cursor. `getCursorValues` supplies the placeholders' values. */
export function buildCursorCondition({ createdAt, id }: { createdAt: PgColumn; id: PgColumn }): SQL {
  return sql`(${createdAt}, ${id}) < (${sql.placeholder("cursorAt")}, ${sql.placeholder("cursorId")})`;
}

export function getCursorValues(cursor: Position | undefined): { cursorAt: Date | "infinity"; cursorId: string } {
  return { cursorAt: cursor?.at ?? "infinity", cursorId: cursor?.id ?? "00000000-0000-0000-0000-000000000000" };
}
