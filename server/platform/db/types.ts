import type { Kysely } from 'kysely';

/** The program's own tables are merged into this, in `records/schema/tables.ts`. */
export interface Tables {
  schemaVersions: { version: number };
  /** Facts about this database as a whole, such as its signing secret. */
  installation: { name: string; value: string };
}

/** A write job's transaction. */
export type Tx = Kysely<Tables>;

/** Something to select from: the reading side of the database, or a transaction. */
export type Db = Pick<Tx, 'selectFrom'>;

/** SQLite cannot bind a boolean. */
export type Bit = 0 | 1;
export const toBit = (value: boolean): Bit => (value ? 1 : 0);
