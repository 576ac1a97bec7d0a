import { sql, type Expression } from 'kysely';

/** The few parts of a table's definition that the two databases spell differently. */
export interface Ddl {
  /** The type of an integer primary key that numbers itself. */
  serial: Expression<unknown>;
  /** Text that sorts by code point, whatever the database's locale. */
  sortedText: Expression<unknown>;
  /** For `modifyEnd`: keeps rows in their primary key, where that is possible. */
  clustered: Expression<unknown>;
  /** Statements after which a table's rows can be neither changed nor deleted. */
  appendOnly(table: string): string[];
}

export const sqliteDdl: Ddl = {
  serial: sql`integer`,
  sortedText: sql`text`,
  clustered: sql`without rowid`,
  appendOnly: table =>
    ['update', 'delete'].map(
      verb =>
        `create trigger "${table}_no_${verb}" before ${verb} on "${table}"
         begin select raise(abort, '${table} is append-only'); end`,
    ),
};

export const postgresDdl: Ddl = {
  serial: sql`bigserial`,
  sortedText: sql`text collate "C"`,
  clustered: sql``,
  appendOnly: table => [
    `create or replace function refuse_change() returns trigger language plpgsql
     as $$ begin raise exception '% is append-only', tg_table_name; end $$`,
    `create trigger append_only before update or delete or truncate on "${table}"
     execute function refuse_change()`,
  ],
};
