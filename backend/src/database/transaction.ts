import type { PoolClient } from "pg";
import type { Context } from "../context";
import { wrapConnection, type Database } from "./connection";

export interface Transaction {
  context: Context;
  /** Use only this inside the transaction: waiting for a second connection can exhaust the pool. */
  db: Database;
  now: Date;
  afterCommit(effect: () => void): void;
}

// One wrapper per connection keeps prepared statements usable inside transactions.
const wrappers = new WeakMap<PoolClient, Database>();

export async function transact<Result>(context: Context, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  const client = await context.pool.connect();
  const db = wrappers.get(client) ?? wrapConnection(client);
  wrappers.set(client, db);
  const effects: (() => void)[] = [];
  const tx: Transaction = { context, db, now: context.clock.now(), afterCommit: (effect) => effects.push(effect) };
  let result: Result;
  try {
    [, result] = await Promise.all([client.query("begin"), work(tx)]);
    await client.query("commit");
  } catch (fault) {
    await client.query("rollback").then(
      () => client.release(),
      () => client.release(true),
    );
    throw fault;
  }
  client.release();
  for (const effect of effects) effect();
  return result;
}
