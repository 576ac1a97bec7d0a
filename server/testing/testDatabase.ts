import { randomUUID } from 'node:crypto';
import { existsSync, statfsSync } from 'node:fs';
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

const RAM_DISK = '/dev/shm';
const BLOCKS_IN_A_GB = 2 ** 18;

/** A sync costs nothing on Linux's RAM disk, but a container's is too small. */
const scratchDir =
  existsSync(RAM_DISK) && statfsSync(RAM_DISK).bavail > BLOCKS_IN_A_GB
    ? RAM_DISK
    : tmpdir();

/** An empty database, opened as the server opens it. Closing it removes its files. */
export async function openTestDatabase(): Promise<Database> {
  const dataDir = await mkdtemp(join(scratchDir, 'guard-test-'));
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
