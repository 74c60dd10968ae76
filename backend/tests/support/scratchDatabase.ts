import { randomBytes } from "node:crypto";
import { Client } from "pg";

// Never DATABASE_URL: tests only make and drop databases of their own, on a server named for the purpose.
const serverUrl = process.env.TEST_DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/postgres";

export async function executeSql(connectionString: string, statement: string) {
  const client = new Client({ connectionString });
  await client.connect().catch((cause) => {
    throw new Error("Cannot reach PostgreSQL. Start it, or set TEST_DATABASE_URL to a server's address.", { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function makeScratchDatabase() {
  const name = `lullakin_test_${randomBytes(8).toString("hex")}`;
  await executeSql(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => executeSql(serverUrl, `drop database ${name} with (force)`) };
}
