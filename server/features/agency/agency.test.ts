import { agencyCalls } from '@guard/core/api/agency';
import { HOUR } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';

test('a setting that is left out keeps its value', async () => {
  const { admin, guard } = await agencyForTest();
  const before = await guard.call(agencyCalls.get);
  await admin.call(agencyCalls.update, {
    body: { pingIntervalSec: ' 30 ', cutOff: '10_25' },
  });
  await admin.call(agencyCalls.update, { body: {} });
  expect(await guard.call(agencyCalls.get)).toEqual({
    ...before,
    pingIntervalSec: 30,
    cutOff: '10_25',
  });
});

test.each([
  ['pingIntervalSec', 14],
  ['pingIntervalSec', 301],
  ['pingIntervalSec', 60.5],
  ['breachGraceSec', -1],
  ['breachGraceSec', null],
  ['breachGraceSec', ''],
  ['accuracyLimitM', 0],
  ['timezone', 'Manila'],
  ['timezone', 'constructor'],
  ['payPeriod', 'monthly'],
  ['name', '  '],
])('%s cannot be %j', async (field, value) => {
  const { admin } = await agencyForTest();
  expect(
    await admin.refused(agencyCalls.update, { body: { [field]: value } }),
  ).toMatchObject({ status: 422, field });
});

test('a time zone is stored under its proper spelling', async () => {
  const { admin } = await agencyForTest();
  const agency = await admin.call(agencyCalls.update, {
    body: { timezone: ' asia/dubai ' },
  });
  expect(agency.timezone).toBe('Asia/Dubai');
});

test('earlier limits are kept, with the time each took effect', async () => {
  const { server, admin } = await agencyForTest();
  await server.advance(HOUR);
  await admin.call(agencyCalls.update, { body: { accuracyLimitM: 20 } });
  await admin.call(agencyCalls.update, { body: { breachGraceSec: 300 } });
  const history = await server.database.read
    .selectFrom('agencyLimits')
    .select(['effectiveAt', 'accuracyLimitM', 'breachGraceSec'])
    .orderBy('effectiveAt')
    .execute();
  expect(history).toEqual([
    { effectiveAt: 0, accuracyLimitM: 50, breachGraceSec: 120 },
    {
      effectiveAt: server.clock.now(),
      accuracyLimitM: 20,
      breachGraceSec: 300,
    },
  ]);
});
