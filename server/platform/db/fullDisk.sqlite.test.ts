import { evidenceCalls } from '@guard/core/api/evidence';
import { HOUR, MINUTE } from '@guard/core/time/units';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dumpTables } from '../../testing/dumpTables';
import { createSharedStorage } from '../../testing/sharedStorage';
import { at, dutyForTest, shiftForTest } from '../../testing/shiftForTest';

const quiet = { write() {} };

test('a full disk gives a 503 and keeps nothing, and uploads resume with no restart', async () => {
  const storage = await createSharedStorage();
  const { server, guard, phone, params, flagLines } = await dutyForTest({
    ...(await storage.serverOptions()),
    log: quiet,
  });
  // SQLite reports its page limit exactly as it does a full disk.
  const limitPages = (count: number) =>
    server.database.write(tx =>
      sql`pragma max_page_count = ${sql.lit(count)}`.execute(tx),
    );
  server.clock.set(at('06:00') + 7 * HOUR);
  const pings = phone.pings(at('06:00') + MINUTE, server.clock.now());
  const before = await dumpTables(server.database);

  await limitPages(1);
  expect(
    await guard.refused(evidenceCalls.sendPings, { body: { pings } }),
  ).toMatchObject({ status: 503, code: 'unavailable' });
  expect(await dumpTables(server.database)).toEqual(before);
  await guard.call(evidenceCalls.trail, { params });

  await limitPages(1_000_000);
  expect((await phone.send(pings)).accepted).toBe(pings.length);
  expect(await flagLines()).toEqual([]);
});

test('a selfie that cannot be stored gives a 503, and no event', async () => {
  const { photos } = await (await createSharedStorage()).serverOptions();
  const noSpace = Object.assign(new Error('no space left on device'), {
    code: 'ENOSPC',
  });
  let isFull = true;
  const { guard, phone, status } = await shiftForTest({
    photos: {
      ...photos,
      save: jpeg => (isFull ? Promise.reject(noSpace) : photos.save(jpeg)),
    },
    log: quiet,
  });
  const body = phone.event('clock_in');
  expect((await guard.refused(evidenceCalls.sendEvent, { body })).status).toBe(
    503,
  );
  expect(await status()).toBe('scheduled');

  isFull = false;
  await phone.sendEvent(body);
  expect(await status()).toBe('active');
});
