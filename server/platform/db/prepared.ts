// Statements whose text is the same for any number of rows, so that each is
// built and planned once. Building one costs more than running it for a ping.
import {
  CompiledQuery,
  PostgresIntrospector,
  sql,
  type Compilable,
  type Insertable,
  type RawBuilder,
  type Selectable,
} from 'kysely';
import type { Db, Tables, Tx } from './types';

type ColumnType = 'smallint' | 'integer' | 'bigint' | 'text' | 'bytea';
type ColumnTypes<Row> = { [Name in keyof Row]: ColumnType };

/**
 * As the one parameter of an SQLite statement, runs it once for each row. A
 * query for each row would cost a backlog a fifth more CPU time.
 */
export class EachRow<Row> {
  written: Row[] = [];

  constructor(private readonly rows: readonly Row[]) {}

  run(statement: { run(row: Row): { changes: number } }) {
    this.written = this.rows.filter(row => statement.run(row).changes > 0);
    return { changes: this.written.length, lastInsertRowid: 0 };
  }
}

/** The name under which PostgreSQL keeps each of these statements, by its text. */
export const statementNames = new Map<string, string>();

const isPostgres = (db: Tx) => db.introspection instanceof PostgresIntrospector;

function named(text: string) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `prepared_${statementNames.size}`);
  }
  return text;
}

export type List<Value> = RawBuilder<Value>;

const LIST = Symbol('list');

/** A query with `in list`, for any number of values. */
export function prepareForList<
  Value extends string | number,
  Row,
  Source extends Db = Db,
>(type: ColumnType, build: (db: Source, list: List<Value>) => Compilable<Row>) {
  const compiled = new Map<boolean, CompiledQuery<Row>>();

  function compile(db: Source, postgres: boolean) {
    // The inner select hides the length, so PostgreSQL keeps one plan for all.
    const list = postgres
      ? sql<Value>`(select unnest((select ${LIST}::${sql.raw(type)}[])))`
      : sql<Value>`(select value from json_each(${LIST}))`;
    const query = build(db, list).compile();
    named(query.sql);
    compiled.set(postgres, query);
    return query;
  }

  return async (source: Source, values: readonly Value[]): Promise<Row[]> => {
    // What `build` makes from a select-only source is a select.
    const db = source as Source & Tx;
    if (values.length === 0) {
      return [];
    }
    const postgres = isPostgres(db);
    const query = compiled.get(postgres) ?? compile(db, postgres);
    const list = postgres ? values : JSON.stringify(values);
    const parameters = query.parameters.map(each =>
      each === LIST ? list : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

const quoted = (names: readonly string[]) =>
  names.map(name => `"${name}"`).join(', ');

const byColumn = <Row>(rows: readonly Row[], columns: (keyof Row)[]) =>
  columns.map(name => rows.map(row => row[name]));

/**
 * Inserts any number of rows. One whose `key` is taken changes the `update`
 * columns of the row that has it, or else is passed over. Returns the keys of
 * the rows that were written.
 */
export function prepareInsert<
  Table extends keyof Tables,
  Column extends keyof Selectable<Tables[Table]> & string,
  Key extends Column,
>(
  table: Table,
  types: Record<Column, ColumnType> &
    NoInfer<ColumnTypes<Insertable<Tables[Table]>>>,
  { key, update }: { key?: Key[]; update?: NoInfer<Column>[] } = {},
) {
  type Row = Pick<Selectable<Tables[Table]>, Column>;
  const columns = Object.keys(types) as Column[];
  const changes = update?.map(name => `"${name}" = excluded."${name}"`);
  const remedy = changes ? `update set ${changes.join(', ')}` : 'nothing';
  const onConflict = key ? `on conflict (${quoted(key)}) do ${remedy}` : '';
  const textWith = (source: string) =>
    `insert into "${table}" (${quoted(columns)}) ${source} ${onConflict}`;
  const onSqlite = textWith(`values (${columns.map(name => `@${name}`)})`);
  const lists = columns.map(
    (name, at) => `unnest($${at + 1}::${types[name]}[])`,
  );
  const returning = key ? `returning ${quoted(key)}` : '';
  const onPostgres = named(`${textWith(`select ${lists}`)} ${returning}`);

  return async (tx: Tx, rows: readonly Row[]): Promise<Pick<Row, Key>[]> => {
    if (rows.length === 0) {
      return [];
    }
    if (isPostgres(tx)) {
      const query = CompiledQuery.raw(onPostgres, byColumn(rows, columns));
      return (await tx.executeQuery<Pick<Row, Key>>(query)).rows;
    }
    const eachRow = new EachRow(rows);
    await tx.executeQuery(CompiledQuery.raw(onSqlite, [eachRow]));
    return eachRow.written;
  };
}

/** Gives any number of rows, each found by its `key` column, their own values of the others. */
export function prepareUpdate<
  Table extends keyof Tables,
  Column extends keyof Selectable<Tables[Table]> & string,
>(table: Table, types: Record<Column, ColumnType>, key: NoInfer<Column>) {
  type Row = Pick<Selectable<Tables[Table]>, Column>;
  const columns = Object.keys(types) as Column[];
  function textWith(valueOf: (name: Column) => string, source = '') {
    const changes = columns
      .filter(name => name !== key)
      .map(name => `"${name}" = ${valueOf(name)}`);
    return `update "${table}" set ${changes} ${source}
      where "${table}"."${key}" = ${valueOf(key)}`;
  }
  const onSqlite = textWith(name => `@${name}`);
  const lists = columns.map(
    (name, at) => `unnest((select $${at + 1}::${types[name]}[])) as "${name}"`,
  );
  const onPostgres = named(
    textWith(name => `given."${name}"`, `from (select ${lists}) as given`),
  );

  return async (tx: Tx, rows: readonly Row[]) => {
    if (rows.length > 0) {
      await tx.executeQuery(
        isPostgres(tx)
          ? CompiledQuery.raw(onPostgres, byColumn(rows, columns))
          : CompiledQuery.raw(onSqlite, [new EachRow(rows)]),
      );
    }
  };
}
