import { evidenceCalls } from '@guard/core/api/evidence';
import { healthCalls } from '@guard/core/api/health';
import { expect, test, vi } from 'vitest';
import { dumpTables } from '../../testing/dumpTables';
import { shiftForTest } from '../../testing/shiftForTest';

const quiet = { log: { write() {} } };
const DISK_FULL = { status: 503, code: 'disk_full' };

test('a full disk shows before any write has failed', async () => {
  const { server, guard } = await shiftForTest(quiet);
  vi.spyOn(server.app.api.photos, 'freeBytes').mockResolvedValueOnce(4096);
  expect(await guard.refused(healthCalls.health)).toMatchObject(DISK_FULL);
  await guard.call(healthCalls.health);
});

test('a selfie that finds no room gives a 503 and no event, and health says so until there is room', async () => {
  const { server, guard, phone, status } = await shiftForTest(quiet);
  const before = await dumpTables(server.database);
  const save = vi
    .spyOn(server.app.api.photos, 'save')
    .mockRejectedValue(Object.assign(new Error(), { code: 'EDQUOT' }));
  const body = phone.event('clock_in');
  expect((await guard.refused(evidenceCalls.sendEvent, { body })).status).toBe(
    503,
  );
  expect(await guard.refused(healthCalls.health)).toMatchObject(DISK_FULL);
  expect(await guard.refused(healthCalls.health)).toMatchObject(DISK_FULL);

  save.mockReset();
  await guard.call(healthCalls.health);
  await guard.call(healthCalls.health);
  expect(save).toHaveBeenCalledOnce();
  expect(await dumpTables(server.database)).toEqual(before);
  await phone.sendEvent(body);
  expect(await status()).toBe('active');
});
