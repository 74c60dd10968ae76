import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase;

export function openPool(connectionString: string, size: number, logger: Logger): Pool {
  const pool = new Pool({ connectionString, max: size, connectionTimeoutMillis: 10_000, keepAlive: true });
  // An unheard "error" ends the process. A lent client reports to itself only, an idle one to the pool too.
  pool.on("connect", (client) => client.on("error", (fault) => logger.warn({ fault }, "database connection lost")));
  pool.on("error", () => undefined);
  return pool;
}

export function wrapConnection(connection: Pool | PoolClient): Database {
  return drizzle(connection, { casing: "snake_case" });
}
