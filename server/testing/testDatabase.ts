import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { IN_MEMORY } from '../platform/db/sqlite';
import { openPostgres, openSqlite } from '../records/storage';

/** Set when the suite runs on PostgreSQL. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** The address of a new, empty schema: much quicker to make than a database. */
export async function createPostgresSchema(serverUrl: string) {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create schema ${schema}`);
  await client.end();
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return url.href;
}

export const openTestDatabase = async () =>
  postgresUrl
    ? openPostgres(await createPostgresSchema(postgresUrl))
    : openSqlite(IN_MEMORY);
