import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { claimPurpose } from '../../records/purpose';
import { createSharedStorage } from '../../testing/sharedStorage';
import { openTestDatabase } from '../../testing/testDatabase';
import type { Database } from './database';
import type { Tx } from './types';
import { writeTogether } from './writeTogether';

const insert = (tx: Tx, name: string) =>
  tx.insertInto('installation').values({ name, value: '' }).execute();

const namesIn = async ({ read }: Database) =>
  (
    await read
      .selectFrom('installation')
      .select('name')
      .orderBy('name')
      .execute()
  ).map(row => row.name);

async function emptyDatabase() {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  return database;
}

describe('the reading side', () => {
  test('sees no row before its commit, and none that is rolled back', async () => {
    const database = await emptyDatabase();
    await database.write(tx => insert(tx, 'kept'));
    let seenDuring: string[] = [];
    const undone = database.write(async tx => {
      await insert(tx, 'undone');
      seenDuring = await namesIn(database);
      throw new Error('refused');
    });
    await expect(undone).rejects.toThrow('refused');
    expect(seenDuring).toEqual(['kept']);
    expect(await namesIn(database)).toEqual(['kept']);
  });

  test('cannot write, even when passed off as a transaction', async () => {
    const database = await emptyDatabase();
    await database.write(tx => insert(tx, 'kept'));
    const read = database.read as Tx;
    for (const write of [
      async () => insert(read, 'added'),
      async () => read.updateTable('installation').set({ name: '' }).execute(),
      async () => read.schema.dropTable('installation').execute(),
      async () => sql`delete from installation`.execute(read),
    ]) {
      await expect(write()).rejects.toThrow('only selects');
    }
    expect(await namesIn(database)).toEqual(['kept']);
  });
});

describe('writes that wait together', () => {
  test('share a commit, which readers neither wait for nor see early', async () => {
    const database = await (await createSharedStorage()).open();
    await namesIn(database);
    // A busy machine may cut one commit short, but not every one.
    const seenDuring = await Promise.all(
      [...'abcdefghij'].map(name =>
        database.write(async tx => {
          await insert(tx, name);
          return namesIn(database);
        }),
      ),
    );
    expect(seenDuring[0]).toEqual([]);
    expect(new Set(seenDuring.map(names => names.length)).size).toBeLessThan(
      10,
    );
    expect(await namesIn(database)).toHaveLength(10);
  });

  test('are not spoiled by one that fails, wherever it stands', async () => {
    const database = await emptyDatabase();
    const failing = (name: string, fault: (tx: Tx) => Promise<unknown>) =>
      database.write(async tx => {
        await insert(tx, name);
        await fault(tx);
      });
    const results = await Promise.allSettled([
      failing('first', () => Promise.reject(new Error('refused'))),
      database.write(tx => insert(tx, 'a')),
      failing('duplicate', tx => insert(tx, 'a')),
      failing('refused', () => Promise.reject(new Error('refused'))),
      database.write(tx => insert(tx, 'b')),
      failing('last', tx => sql`not sql`.execute(tx)),
    ]);
    expect(results.map(result => result.status === 'fulfilled')).toEqual([
      false,
      true,
      false,
      false,
      true,
      false,
    ]);
    expect(await namesIn(database)).toEqual(['a', 'b']);
  });

  test('can go into one job, up to a size, and are retried alone if it fails', async () => {
    const database = await emptyDatabase();
    const batches: string[] = [];
    const save = writeTogether(
      database.write,
      async (tx, names: string[]) => {
        batches.push(names.join(''));
        for (const name of names) {
          await insert(tx, name);
        }
        return names.map(name => name.toUpperCase());
      },
      { maxSize: 3 },
    );
    const results = await Promise.all(
      [...'abcdae'].map(name => save(name).catch(() => 'failed')),
    );
    expect(results).toEqual(['A', 'B', 'C', 'D', 'failed', 'E']);
    expect(batches).toEqual(['abc', 'dae', 'd', 'a', 'e']);
  });
});

test('long jobs let short ones by, and are not starved by them', async () => {
  const database = await emptyDatabase();
  await setImmediate();
  const order: string[] = [];
  const note = (name: string) => async () => void order.push(name);
  const first = database.writeUnhurried(note('long 1'));
  const second = database.writeUnhurried(note('long 2'));
  let isDone = false;
  void second.then(() => (isDone = true));
  while (!isDone) {
    await database.write(note('short'));
  }
  await first;
  expect(order[0]).toBe('short');
  expect(order.filter(name => name !== 'short')).toEqual(['long 1', 'long 2']);
  expect(order.indexOf('long 2') - order.indexOf('long 1')).toBeGreaterThan(1);
});

test('a database newer than the program is refused', async () => {
  const storage = await createSharedStorage();
  const database = await storage.open();
  await database.write(tx =>
    tx.insertInto('schemaVersions').values({ version: 99 }).execute(),
  );
  await expect(storage.open()).rejects.toThrow(
    'version 99, newer than this program',
  );
});

test.each([
  ['real', 'demo', 'holds real data'],
  ['demo', 'real', 'sample data'],
] as const)(
  'a %s database never becomes a %s one',
  async (first, second, message) => {
    const database = await emptyDatabase();
    await claimPurpose(database, first);
    await claimPurpose(database, first);
    await expect(claimPurpose(database, second)).rejects.toThrow(message);
  },
);
