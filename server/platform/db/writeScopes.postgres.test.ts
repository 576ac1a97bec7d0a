import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { holdLock } from '../../testing/holdLock';
import { createSharedStorage } from '../../testing/sharedStorage';
import type { Tx } from './types';
import { writeTogether } from './writeTogether';

async function twoServers() {
  const { open } = await createSharedStorage();
  return [await open(), await open()];
}

const insert = (tx: Tx, name: string) =>
  tx.insertInto('installation').values({ name, value: '' }).execute();

test('no two jobs have one agency at once, and one that names none has them all', async () => {
  const servers = await twoServers();
  // More than a server has connections for.
  const agencies = [...'abcdefghij'];
  const inUse = new Set<string>();
  let sideBySide = 0;
  async function use(tx: Tx, wanted: string[]) {
    expect(wanted.filter(id => inUse.has(id))).toEqual([]);
    sideBySide += Math.sign(inUse.size);
    wanted.forEach(id => inUse.add(id));
    await sql`select pg_sleep(0.001)`.execute(tx);
    wanted.forEach(id => inUse.delete(id));
    return wanted;
  }

  const clients = servers.flatMap(({ write, writeUnhurried }) => {
    const together = writeTogether(write, use, {
      maxSize: 8,
      agencyOf: id => id,
    });
    return agencies.map(async (_, client) => {
      for (let turn = 0; turn < 12; turn++) {
        const id = agencies[(client * 3 + turn * 7) % agencies.length];
        expect(await together(id)).toBe(id);
        await (turn === client
          ? write(tx => use(tx, agencies))
          : [write, writeUnhurried][turn % 2](tx => use(tx, [id]), id));
      }
    });
  });
  await Promise.all(clients);
  expect(sideBySide).toBeGreaterThan(0);
});

test('of two agencies that take the same unique values in opposite order, one is refused by its own check', async () => {
  const servers = await twoServers();
  let halfway = 0;
  async function take(tx: Tx, [first, second]: string) {
    if (await tx.selectFrom('installation').selectAll().executeTakeFirst()) {
      return 'taken';
    }
    await insert(tx, first);
    halfway += 1;
    await expect.poll(() => halfway, { timeout: 10_000 }).toBe(2);
    await insert(tx, second);
    return 'saved';
  }
  const answers = await Promise.all([
    servers[0].write(tx => take(tx, 'xy'), 'a'),
    servers[1].write(tx => take(tx, 'yx'), 'b'),
  ]);
  expect(answers.sort()).toEqual(['saved', 'taken']);
});

test("an agency's jobs share a commit, and its loss is told", async () => {
  const [database, other] = await twoServers();
  let rollbacks = 0;
  database.onRollback(() => rollbacks++);
  const loseConnection = (tx: Tx) =>
    sql`select pg_terminate_backend(pg_backend_pid())`.execute(tx);
  const release = await holdLock(other, 'a');
  const results = Promise.allSettled([
    database.write(async () => {}, 'a'),
    database.write(loseConnection, 'a'),
  ]);
  await database.write(tx => insert(tx, 'kept'), 'b');
  await release();
  expect((await results).map(each => each.status)).toEqual([
    'rejected',
    'rejected',
  ]);
  expect(rollbacks).toBe(1);
  await database.write(tx => insert(tx, 'later'), 'a');
});
