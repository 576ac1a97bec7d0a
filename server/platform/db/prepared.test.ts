import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { insertPings } from '../../records/pings';
import { openTestDatabase } from '../../testing/testDatabase';
import {
  prepareForList,
  prepareInsert,
  prepareUpdate,
  type List,
} from './prepared';

const SEEDED = { seed: 20270106, numRuns: 40 };

async function emptyDatabase() {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  return database;
}

test('any text is stored, replaced, updated and found as it was given', async () => {
  const { read, write } = await emptyDatabase();
  const save = prepareInsert(
    'installation',
    { name: 'text', value: 'text' },
    { key: ['name'], update: ['value'] },
  );
  const update = prepareUpdate(
    'installation',
    { name: 'text', value: 'text' },
    'name',
  );
  const find = prepareForList('text', (db, names: List<string>) =>
    db.selectFrom('installation').selectAll().where('name', 'in', names),
  );
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('NULL', '{a,b}', '"', '\\', "'); --", '\n', '12'),
  );
  const entries = fc.uniqueArray(fc.record({ name: text, value: text }), {
    selector: entry => entry.name,
  });
  await fc.assert(
    fc.asyncProperty(entries, async rows => {
      await write(tx => save(tx, rows));
      const edited = rows.filter((_, index) => index % 2);
      edited.forEach(row => (row.value = row.name));
      await write(tx => update(tx, edited));
      const found = await find(
        read,
        rows.map(row => row.name),
      );
      expect(found).toHaveLength(rows.length);
      expect(found).toEqual(expect.arrayContaining(rows));
    }),
    SEEDED,
  );
});

test('pings keep every value, and only new ones are reported', async () => {
  const { read, write } = await emptyDatabase();
  let shiftKey = 0;
  const ping = fc.record({
    at: fc.integer({ min: 0, max: 20 }).map(step => 4_102_444_799_000 + step),
    latE7: fc.integer(),
    lngE7: fc.integer(),
    accuracyCm: fc.integer(),
    marks: fc.nat(31),
    batteryPct: fc.option(fc.nat(100)),
    id: fc.uint8Array({ minLength: 16, maxLength: 16 }).map(Buffer.from),
  });
  const batch = fc.uniqueArray(ping, { selector: each => each.at });
  await fc.assert(
    fc.asyncProperty(batch, batch, async (...batches) => {
      shiftKey += 1;
      const kept = new Map();
      for (const pings of batches) {
        const rows = pings.map(each => ({ ...each, shiftKey }));
        const fresh = rows.filter(row => !kept.has(row.at));
        const inserted = await write(tx => insertPings(tx, rows));
        expect((inserted.get(shiftKey) ?? []).map(row => row.at)).toEqual(
          fresh.map(row => row.at),
        );
        fresh.forEach(row => kept.set(row.at, row));
      }
      expect(
        await read
          .selectFrom('pings')
          .selectAll()
          .where('shiftKey', '=', shiftKey)
          .orderBy('at')
          .execute(),
      ).toEqual([...kept.values()].sort((a, b) => a.at - b.at));
    }),
    SEEDED,
  );
});
