import { DatabaseError } from "pg";
import type { Database } from "./connection";

let statementCount = 0;

/** Builds a query once per connection and has PostgreSQL keep its plan. Use it on every busy path. */
export function prepared<Statement>(
  build: (db: Database) => { prepare(name: string): Statement },
): (db: Database) => Statement {
  const name = `lullakin_${++statementCount}`;
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement;
  };
}

/** Like `prepared`, for a query whose table is a parameter. */
export function preparePerTable<Table extends object, Statement>(
  build: (db: Database, table: Table) => { prepare(name: string): Statement },
): (db: Database, table: Table) => Statement {
  const statementsByTable = new Map<Table, (db: Database) => Statement>();
  return (db, table) => {
    const getStatement = statementsByTable.get(table) ?? prepared((connection) => build(connection, table));
    statementsByTable.set(table, getStatement);
    return getStatement(db);
  };
}

/** The row of a statement that cannot come back empty, such as a plain insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}

export function brokeConstraint(fault: unknown, constraint: string): boolean {
  return fault instanceof Error && fault.cause instanceof DatabaseError && fault.cause.constraint === constraint;
}
