import { Client, DatabaseError, escapeIdentifier } from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/lullakin_dev";
const NO_SUCH_DATABASE = "3D000";

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runOn(databaseUrl, "select 1");
  } catch (fault) {
    if (!(fault instanceof DatabaseError) || fault.code !== NO_SUCH_DATABASE) throw fault;
    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = "postgres";
    await runOn(url.href, `create database ${escapeIdentifier(name)}`);
  }
}
