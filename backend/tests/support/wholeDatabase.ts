import type { World } from "./world";

/** The tables, in any schema, that hold this text in any column, as text or as bytes. */
export async function tablesHolding(world: World, text: string) {
  const tables = await world.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const holders = [];
  for (const { name } of tables) {
    const matches = await world.query(
      `select from ${name} as entry where strpos(lower(entry::text), lower($1)) > 0 or strpos(entry::text, $2) > 0`,
      [text, Buffer.from(text).toString("hex")],
    );
    if (matches.length > 0) holders.push(name);
  }
  return holders;
}
