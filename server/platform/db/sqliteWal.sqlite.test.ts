import {
  copyFileSync,
  readFileSync,
  statSync,
  symlinkSync,
  utimesSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openSqlite } from '../../records/storage';
import {
  createSharedStorage,
  folderForTest,
} from '../../testing/sharedStorage';
import { databaseFileIn } from '../storage/dataDir';
import { manageWal } from './sqliteWal';

const WAL_PAGES = 50;
const PAGE_BYTES = 4096;

async function logForTest() {
  const file = join(await folderForTest(), 'log.sqlite');
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  const log = manageWal(connection, WAL_PAGES);
  onTestFinished(async () => {
    connection.close();
    await log.afterClose();
  });
  connection.exec('create table filler (bytes blob)');

  function addPage() {
    connection.exec(`insert into filler values (randomblob(${PAGE_BYTES}))`);
    return log.sync();
  }
  /** What would be left if the log were lost. */
  function rowsWithoutLog() {
    copyFileSync(file, `${file}.copy`);
    const copy = new Sqlite(`${file}.copy`);
    const count = copy.prepare('select count(*) from filler').pluck().get();
    copy.close();
    return count;
  }
  const pagesInLog = () =>
    (connection.pragma('wal_checkpoint(noop)') as { log: number }[])[0]!.log;
  return { file, addPage, rowsWithoutLog, pagesInLog };
}

/** Stands in for the disk. */
async function spyOnSync() {
  const handle = await open(import.meta.filename);
  await handle.close();
  const spy = vi.spyOn(Object.getPrototypeOf(handle), 'datasync');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('a write is not acknowledged until its sync has finished', async () => {
  const database = await (await createSharedStorage()).open();
  const steps: string[] = [];
  (await spyOnSync()).mockImplementationOnce(async () => {
    await new Promise(resolve => setTimeout(resolve, 20));
    steps.push('synced');
  });
  await database.write(tx =>
    tx.insertInto('installation').values({ name: 'a', value: '' }).execute(),
  );
  steps.push('acknowledged');
  expect(steps).toEqual(['synced', 'acknowledged']);
});

test('a database that is a link to another disk can be written', async () => {
  const link = join(await folderForTest(), 'link.sqlite');
  symlinkSync(join(await folderForTest(), 'real.sqlite'), link);
  const database = await openSqlite(link);
  onTestFinished(() => database.close());
  await expect(database.write(async () => 'kept')).resolves.toBe('kept');
});

test('the log starts over though writes never pause', async () => {
  const { addPage, pagesInLog, rowsWithoutLog } = await logForTest();
  let rows = 0;
  for (let restarts = 0; restarts < 3; rows++) {
    const before = pagesInLog();
    await addPage();
    restarts += Number(pagesInLog() < before);
  }
  expect(rowsWithoutLog()).toBe(rows - 1);
});

test('a long reader holds the log back, but no write', async () => {
  const { file, addPage, pagesInLog } = await logForTest();
  await addPage();
  const backup = new Sqlite(file, { readonly: true });
  backup.exec('begin; select count(*) from filler');
  while (pagesInLog() < 10 * WAL_PAGES) {
    await addPage();
  }
  backup.close();
  const longest = pagesInLog();
  while (pagesInLog() >= longest) {
    await addPage();
  }
  expect(pagesInLog()).toBeLessThan(WAL_PAGES);
});

test('a start writes the WAL again, in case a failed sync left it off the disk', async () => {
  const storage = await createSharedStorage();
  await storage.open();
  const wal = `${databaseFileIn(storage.dataDir)}-wal`;
  const before = readFileSync(wal);
  utimesSync(wal, 0, 0);
  const writtenWhenSynced: boolean[] = [];
  (await spyOnSync()).mockImplementation(async () => {
    writtenWhenSynced.push(statSync(wal).mtimeMs > 0);
  });
  await storage.open();
  expect(writtenWhenSynced).toEqual([true]);
  expect(readFileSync(wal).equals(before)).toBe(true);
});

test.each([
  { code: 'SQLITE_FULL', exits: [] },
  { code: 'SQLITE_IOERR_FSYNC', exits: [[1]] },
])(
  'a checkpoint that meets $code fails no committed write',
  async ({ code, exits }) => {
    const { addPage, pagesInLog } = await logForTest();
    onTestFinished(() => void vi.restoreAllMocks());
    const exit = vi.spyOn(process, 'exit').mockReturnValue();
    const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    vi.spyOn(Worker.prototype, 'postMessage').mockImplementationOnce(
      function () {
        setImmediate(() => this.emit('message', { code }));
      },
    );
    for (let before = 0; pagesInLog() >= before; await addPage()) {
      before = pagesInLog();
    }
    expect(log.mock.calls[0][0]).toContain(code);
    expect(exit.mock.calls).toEqual(exits);
  },
);
