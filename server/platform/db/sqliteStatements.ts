import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { EachRow } from './prepared';

/** The library's own row objects take nearly twice as long to make. */
function rowReader(statement: Sqlite.Statement) {
  let names: string[] = [];
  function toRow(values: unknown[]) {
    const row: Record<string, unknown> = {};
    for (let column = 0; column < names.length; column++) {
      row[names[column]!] = values[column];
    }
    return row;
  }
  return (parameters: readonly unknown[]) => {
    const rows = statement.raw().all(parameters) as unknown[][];
    // A migration can add to the columns of `select *`.
    if (rows[0] && rows[0].length !== names.length) {
      names = statement.columns().map(column => column.name);
    }
    return rows.map(toRow);
  };
}

const forKysely = (statement: Sqlite.Statement): SqliteStatement => ({
  reader: statement.reader,
  all: rowReader(statement),
  iterate: parameters => statement.raw(false).iterate(parameters),
  run: parameters =>
    parameters[0] instanceof EachRow
      ? parameters[0].run(statement)
      : statement.run(parameters),
});

/** Kysely prepares every query anew, which costs more than running most of them. */
export function withStatementCache(connection: Sqlite.Database) {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: 1_000_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: text => forKysely(connection.prepare(text)),
  });
  return {
    prepare: (text: string) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}
