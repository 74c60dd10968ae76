import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Position } from "../../utils/paging";

/** The condition of a prepared page; `pageStart` fills it in. */
export function olderThanCursor({ createdAt, id }: { createdAt: PgColumn; id: PgColumn }): SQL {
  return sql`(${createdAt}, ${id}) < (${sql.placeholder("cursorAt")}, ${sql.placeholder("cursorId")})`;
}

export function pageStart(cursor: Position | undefined): { cursorAt: Date | "infinity"; cursorId: string } {
  return { cursorAt: cursor?.at ?? "infinity", cursorId: cursor?.id ?? "00000000-0000-0000-0000-000000000000" };
}
