import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from 'better-sqlite3';
import { photosIn } from '../../platform/storage/dataDir';
import { publishDurably } from '../../platform/storage/durableFiles';
import { PHOTO_COLUMNS } from '../../records/keptPhotos';
import { withSqliteFile } from './sqliteFile';

/** An earlier release's database lacks the later tables. */
function namedPhotos(connection: Database) {
  const tables = connection
    .prepare('select name from sqlite_schema')
    .pluck()
    .all();
  const selects = PHOTO_COLUMNS.filter(([table]) => tables.includes(table)).map(
    ([table, column]) =>
      `select "${column}" from "${table}" where "${column}" is not null`,
  );
  return connection
    .prepare<[], string>(selects.join(' union '))
    .pluck()
    .iterate();
}

/** Copies the photos that a snapshot names. They never change, so one that is there is skipped. */
export const copyPhotos = (snapshot: string, fromDir: string, toDir: string) =>
  withSqliteFile(snapshot, async connection => {
    const photos = { copied: 0, missing: [] as string[] };
    for (const path of namedPhotos(connection)) {
      const from = join(photosIn(fromDir), path);
      const to = join(photosIn(toDir), path);
      if (existsSync(to)) {
        continue;
      }
      if (existsSync(from)) {
        await publishDurably(to, draft => copyFile(from, draft));
        photos.copied += 1;
      } else {
        photos.missing.push(from);
      }
    }
    return photos;
  });
export type CopiedPhotos = Awaited<ReturnType<typeof copyPhotos>>;
