import { index, pgTable, text } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";

/** One row for each try that counts against a limit. The key is a digest, so no address is kept. */
export const attempts = pgTable("attempts", { key: text().notNull(), at: instantColumn().notNull() }, (table) => [
  index().on(table.key, table.at),
]);
