import { demoCalls } from '@guard/core/api/demo';
import { dutyCalls } from '@guard/core/api/duty';
import { liveCalls } from '@guard/core/api/live';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { Role } from '@guard/core/schemas/role';
import { MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/serverForTest';
import { manila } from '../testing/testServer';
import { seedDemo } from './seedDemo';

test.each(['2027-01-16 00:00', '2027-03-02 14:37'])(
  'at %s the demo has a shift ready, all four states and a period to lock',
  async wallClock => {
    const server = await serverForTest({ demo: true, now: manila(wallClock) });
    const turns = await seedDemo(server.app, server.clock);
    const as = async (role: Role) => {
      const session = await server
        .client()
        .call(demoCalls.signIn, { body: { role } });
      return server.client(session.accessToken);
    };

    const { shift } = await (await as('guard')).call(dutyCalls.myShift);
    expect(shift?.status).toBe('scheduled');
    expect(Date.parse(shift!.startAt)).toBeLessThanOrEqual(server.clock.now());

    const hr = await as('hr');
    const [current] = (await hr.call(periodCalls.list)).items;
    const period = current!.previousId!;
    const rows = await hr.call(timesheetCalls.table, { query: { period } });
    expect(rows.items).toHaveLength(41);
    expect(rows.items.some(row => row.deductedMin > 0)).toBe(true);
    const locked = await hr.call(periodCalls.lock, { params: { id: period } });
    expect(locked.state).toBe('locked');

    for (let minutes = 0; minutes < 45; minutes += 3) {
      const { guards } = await (await as('commander')).call(liveCalls.get);
      expect(new Set(guards.map(({ state }) => state))).toEqual(
        new Set(['on_post', 'outside', 'stale', 'not_clocked_in']),
      );
      await server.advance(3 * MINUTE);
      await Promise.all(turns.map(turn => turn()));
    }
  },
  180_000,
);

test('a normal server has no one-tap sign-in', async () => {
  const server = await serverForTest();
  const refusal = await server
    .client()
    .refused(demoCalls.signIn, { body: { role: 'admin' } });
  expect(refusal.status).toBe(404);
});
