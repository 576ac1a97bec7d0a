import {
  CompiledQuery,
  PostgresDialect,
  sql,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type { Connections } from './database';
import { postgresDdl } from './ddl';
import { DatabaseOutage, UnconfirmedCommit } from './outage';
import { prepareForList, statementNames, type List } from './prepared';

const { INT8, NUMERIC } = pg.types.builtins;

/** Instants and sums fit a JavaScript number, as they do from SQLite. */
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** Connection, resource, shutdown and disk faults; a standby; a stalled transaction. */
const OUTAGE_STATE = /^(08|53|57|58|25006|25P03)/;

function classify(error: unknown, statement: string): never {
  const queryAtFault =
    error instanceof pg.DatabaseError && !OUTAGE_STATE.test(error.code ?? '');
  const Outage = statement === 'commit' ? UnconfirmedCommit : DatabaseOutage;
  throw queryAtFault ? error : new Outage(error);
}

function pooled(connectionString: string, max: number) {
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5_000,
    // A server that freezes while it holds a write lock must not stop the others.
    idle_in_transaction_session_timeout: 15_000,
    query_timeout: 60_000,
  });
  // A lost connection also fails its query, and the pool then replaces it.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  async function connect() {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseOutage(error);
    });
    let broken = false;
    const query = (text: string, values: unknown[]) =>
      client
        .query({ name: statementNames.get(text), text, values })
        .catch((error: unknown) => classify(error, text))
        .catch((error: unknown) => {
          broken ||= error instanceof DatabaseOutage;
          throw error;
        });
    return {
      query,
      release: () => client.release(broken),
    } as unknown as PostgresPoolClient;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}

/** Agencies that one server writes for at once, besides its jobs for several or for all. */
const AGENCY_WRITERS = 6;

/** A unique index was tripped, or two jobs each waited at one for the other. */
const COLLISION_STATE = /^(23505|40P01)$/;

const DATABASE_KEY = `hashtext('guard-attendance ' || current_schema())`;

const beginWith = (...locks: string[]) =>
  CompiledQuery.raw(['begin', ...locks].join('; select '));

const SHARED_LOCK = `pg_advisory_xact_lock_shared(${DATABASE_KEY})`;

const lockOf = (agencyId: string) =>
  `pg_advisory_xact_lock(${DATABASE_KEY}, hashtext(${pg.escapeLiteral(agencyId)}))`;

const tryLocks = prepareForList('text', (db, agencyIds: List<string>) =>
  db
    .selectFrom(sql<{ id: string }>`${agencyIds}`.as<'wanted'>(sql`wanted(id)`))
    .select('id')
    .where(
      sql<boolean>`pg_try_advisory_xact_lock(${sql.raw(DATABASE_KEY)}, hashtext(id))`,
    ),
);

export const connectPostgres = (url: string): Connections => ({
  reader: pooled(url, 8),
  writer: pooled(url, AGENCY_WRITERS + 2),
  begin: beginWith(`pg_advisory_xact_lock(${DATABASE_KEY})`),
  agencyLocks: {
    maxWriters: AGENCY_WRITERS,
    begin: agencyId =>
      agencyId
        ? beginWith(SHARED_LOCK, lockOf(agencyId))
        : beginWith(SHARED_LOCK),
    tryLock: async (tx, agencyIds) =>
      (await tryLocks(tx, agencyIds)).map(row => row.id),
    isCollision: error =>
      error instanceof pg.DatabaseError &&
      COLLISION_STATE.test(error.code ?? ''),
  },
  ddl: postgresDdl,
});
