import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openSqlite } from '../../../server/records/storage';

/** An earlier release's database, opened by today's server. */
export async function openDump(dumpFile: string) {
  const folder = await mkdtemp(join(tmpdir(), 'guard-test-'));
  const file = join(folder, 'released.sqlite');
  new Sqlite(file)
    .exec('pragma foreign_keys = off')
    .exec(`begin; ${await readFile(dumpFile, 'utf8')} commit`)
    .close();
  return {
    database: await openSqlite(file),
    remove: () => rm(folder, { recursive: true }),
  };
}
