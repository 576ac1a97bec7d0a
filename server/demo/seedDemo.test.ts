import { claimCalls } from '@guard/core/api/claims';
import { demoCalls } from '@guard/core/api/demo';
import { dutyCalls } from '@guard/core/api/duty';
import { flagCalls } from '@guard/core/api/flags';
import { liveCalls } from '@guard/core/api/live';
import { periodCalls } from '@guard/core/api/periods';
import { presenceCalls } from '@guard/core/api/presence';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { Role } from '@guard/core/schemas/role';
import { DAY, HOUR, MINUTE, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/serverForTest';
import type { TestClient } from '../testing/testClient';
import { manila } from '../testing/testServer';
import { seedDemo } from './seedDemo';

async function demoAt(wallClock: string) {
  const server = await serverForTest({ demo: true, now: manila(wallClock) });
  const turns = await seedDemo(server.app, server.clock);
  const as = async (role: Role) => {
    const session = await server
      .client()
      .call(demoCalls.signIn, { body: { role } });
    return server.client(session.accessToken);
  };
  return { server, turns, as };
}

const EVERY_INCIDENT = new Set([
  'relieved',
  'phone selfie_and_pings on_post',
  'commander move on_orders',
  'commander stated on_post',
  'commander stated on_orders',
  'guard stated on_post',
  'guard stated on_orders',
]);

async function incidentsBetween(staff: TestClient, from: number, to: number) {
  const { items: shifts } = await staff.call(shiftCalls.list, {
    query: { from: toIso(from), to: toIso(to), limit: 500 },
  });
  const found = new Set<string>();
  for (const { id, relieverName, claimedBy, afterMove, status } of shifts) {
    if (relieverName) {
      found.add('relieved');
    }
    if (claimedBy || afterMove || status === 'cancelled') {
      const { items } = await staff.call(claimCalls.list, { params: { id } });
      items.forEach(each =>
        found.add(`${each.source} ${each.basis} ${each.kind}`),
      );
    }
  }
  return found;
}

test.each(['2027-01-16 00:00', '2027-03-02 14:37'])(
  'at %s the demo has a shift ready, all four states and a period to lock',
  async wallClock => {
    const { server, turns, as } = await demoAt(wallClock);

    const { shift } = await (await as('guard')).call(dutyCalls.myShift);
    expect(shift?.status).toBe('scheduled');
    expect(Date.parse(shift!.startAt)).toBeLessThanOrEqual(server.clock.now());

    const hr = await as('hr');
    const [current] = (await hr.call(periodCalls.list)).items;
    const period = current!.previousId!;
    const rows = await hr.call(timesheetCalls.table, { query: { period } });
    expect(rows.items).toHaveLength(41);
    expect(rows.items.some(row => row.deductedMin > 0)).toBe(true);
    const { startDate } = await hr.call(periodCalls.get, {
      params: { id: period },
    });
    const start = manila(`${startDate} 00:00`);
    expect(await incidentsBetween(hr, start, start + 10 * DAY)).toEqual(
      EVERY_INCIDENT,
    );
    const locked = await hr.call(periodCalls.lock, { params: { id: period } });
    expect(locked.state).toBe('locked');

    const live = await hr.call(liveCalls.get);
    const params = {
      id: live.guards.findLast(({ state }) => state === 'on_post')!.shiftId,
    };
    await server.client().call(demoCalls.askForCheck, { params });

    for (let minutes = 0; minutes < 45; minutes += 3) {
      const { guards } = await (await as('commander')).call(liveCalls.get);
      expect(new Set(guards.map(({ state }) => state))).toEqual(
        new Set(['on_post', 'outside', 'stale', 'not_clocked_in']),
      );
      await server.advance(3 * MINUTE);
      await Promise.all(turns.map(turn => turn()));
    }
    const commander = await as('commander');
    expect(
      (await commander.call(presenceCalls.checks, { params })).items,
    ).toMatchObject([{ state: 'answered' }]);
    for (const kind of ['missed_check', 'shared_device'] as const) {
      expect(
        (await commander.call(flagCalls.list, { query: { kind } })).items,
      ).toEqual([]);
    }
  },
  180_000,
);

test('the demo starts with a relief and claims of each kind, and keeps a week rostered and guards on post however long it runs', async () => {
  const { server, turns, as } = await demoAt('2027-01-17 09:10');
  const now = server.clock.now();
  expect(await incidentsBetween(await as('hr'), now, now + MINUTE)).toEqual(
    EVERY_INCIDENT,
  );

  // Past the first shifts' end, into the night, and after a laptop's long sleep.
  for (const wait of [0, 6 * HOUR, 8 * HOUR, 12 * DAY + 3 * HOUR]) {
    await server.advance(wait);
    // A round each to roster, to clock out and to clock in.
    for (let round = 0; round < 3; round++) {
      await server.advance(MINUTE);
      await Promise.all(turns.map(turn => turn()));
    }

    const commander = await as('commander');
    const { guards } = await commander.call(liveCalls.get);
    const onPost = guards.filter(({ state }) => state === 'on_post');
    expect(onPost.length).toBeGreaterThan(5);
    for (let day = 1; day < 7; day++) {
      const from = server.clock.now() + day * DAY;
      const { items } = await commander.call(shiftCalls.list, {
        query: { from: toIso(from), to: toIso(from + DAY), limit: 500 },
      });
      expect(items.length).toBeGreaterThan(30);
    }
    const { shift } = await (await as('guard')).call(dutyCalls.myShift);
    expect(Date.parse(shift!.startAt)).toBeLessThanOrEqual(server.clock.now());
  }
}, 180_000);

test('a normal server has no one-tap sign-in', async () => {
  const server = await serverForTest();
  const refusal = await server
    .client()
    .refused(demoCalls.signIn, { body: { role: 'admin' } });
  expect(refusal.status).toBe(404);
});
