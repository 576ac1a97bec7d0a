import { evidenceCalls } from '@guard/core/api/evidence';
import { healthCalls } from '@guard/core/api/health';
import { HOUR, MINUTE } from '@guard/core/time/units';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dumpTables } from '../../testing/dumpTables';
import { createSharedStorage } from '../../testing/sharedStorage';
import { at, dutyForTest } from '../../testing/shiftForTest';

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
  expect((await guard.refused(healthCalls.health)).code).toBe('disk_full');
  expect(await dumpTables(server.database)).toEqual(before);
  await guard.call(evidenceCalls.trail, { params });

  await limitPages(1_000_000);
  await guard.call(healthCalls.health);
  expect((await phone.send(pings)).accepted).toBe(pings.length);
  expect(await flagLines()).toEqual([]);
});
