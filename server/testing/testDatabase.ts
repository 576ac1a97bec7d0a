import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Database } from '../platform/db/database';
import { openStorage } from '../records/storage';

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

/** An empty database, opened as the server opens it. Closing it removes its files. */
export async function openTestDatabase(): Promise<Database> {
  const dataDir = await mkdtemp(join(tmpdir(), 'guard-test-'));
  const databaseUrl = postgresUrl && (await createPostgresSchema(postgresUrl));
  const database = await openStorage({ dataDir, databaseUrl });
  return {
    ...database,
    async close() {
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
