import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";
import type { Pool } from "pg";
import { wrapConnection } from "./connection";

/** Brings the tables and the job queue up to date. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('lullakin migrations'))");
    await migrate(wrapConnection(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection is what frees the lock.
    client.release(true);
  }
}
