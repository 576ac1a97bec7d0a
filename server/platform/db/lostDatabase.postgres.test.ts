import { evidenceCalls } from '@guard/core/api/evidence';
import { healthCalls } from '@guard/core/api/health';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../records/storage';
import { startPostgres } from '../../testing/postgresServer';
import { at, dutyForTest } from '../../testing/shiftForTest';
import { isOutage } from './outage';

test('a lost database gives a 503, and the server recovers with no restart', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const database = await openPostgres(postgres.url);
  const { server, guard, phone, params } = await dutyForTest({
    database,
    log: { write() {} },
  });
  await phone.stay(at('06:01'), at('06:05'));
  server.clock.set(at('06:06'));
  const body = { pings: [phone.ping(at('06:06'))] };

  const cutShort = database.write(async tx => {
    await postgres.crash();
    await sql`select 1`.execute(tx);
  });
  await expect(cutShort).rejects.toSatisfy(isOutage);
  expect((await guard.refused(evidenceCalls.sendPings, { body })).status).toBe(
    503,
  );
  expect((await guard.refused(healthCalls.health)).status).toBe(503);

  await postgres.start();
  expect((await guard.call(evidenceCalls.sendPings, { body })).accepted).toBe(
    1,
  );
  expect(
    (await guard.call(evidenceCalls.trail, { params })).points,
  ).toHaveLength(7);
  await guard.call(healthCalls.health);
});
