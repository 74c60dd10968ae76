import { customType, timestamp, type PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

/** Has no default on purpose: time comes from the clock that the server is handed. */
export function instantColumn(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => "bytea" });
