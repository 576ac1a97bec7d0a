import { flagCalls } from '@guard/core/api/flags';
import { liveCalls } from '@guard/core/api/live';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR, SECOND, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import type { Database } from '../../platform/db/database';
import { createManualClock } from '../../platform/scheduling/clock';
import { agencyForTest, serverForTest } from '../../testing/serverForTest';
import { at, dutyForTest } from '../../testing/shiftForTest';
import { signInAs } from '../../testing/testAgency';
import { OUTSIDE, testPhone } from '../../testing/testPhone';

/** Another server on the same database, which stays open when it closes. */
const secondServer = (database: Database, now: number) =>
  serverForTest({
    database: { ...database, close: async () => {} },
    clock: createManualClock(now),
  });

test('after days of downtime, one tick reaches the same flags and minutes', async () => {
  const results = [];
  for (const stepMs of [HOUR / 4, 3 * DAY]) {
    const { server, phone, flagLines, statement } = await dutyForTest();
    await phone.stay(at('06:01'), at('13:00'));
    await phone.stay(at('13:01'), at('13:03'), OUTSIDE);
    while (server.clock.now() < at('16:00')) {
      await server.advance(stepMs);
    }
    results.push([await flagLines(), (await statement()).line?.verifiedMin]);
  }
  const expected = [
    ['aor_breach 7140', 'stale_location 7020', 'missed_clock_out 0'],
    421,
  ];
  expect(results).toEqual([expected, expected]);
});

test('one tick does all that is due, though it takes several jobs', async () => {
  const { server, commander, guard, post } = await agencyForTest();
  for (const days of [0, 70, 140]) {
    const startAt = at('10:00') + days * DAY;
    await commander.call(shiftCalls.createRepeated, {
      body: {
        memberId: guard.id,
        postId: post.id,
        startAt: toIso(startAt),
        endAt: toIso(startAt + HOUR),
        repeat: {
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          until: toIso(startAt + 69 * DAY).slice(0, 10),
        },
      },
    });
  }
  await server.advance(211 * DAY);
  expect(await commander.call(flagCalls.summary)).toMatchObject({
    openCount: 210,
  });
});

test('two servers raise a flag once, and the one whose clock lags does not undo it', async () => {
  const { server, guard, commander, shift, phone, flags } = await dutyForTest();
  await phone.stay(at('06:01'), at('06:03'), OUTSIDE);
  const other = await secondServer(server.database, at('06:03'));
  const { cursor } = await commander.call(liveCalls.get);
  await Promise.all([server.advance(SECOND), other.advance(SECOND)]);
  const raised = await flags();
  expect(raised).toMatchObject([{ kind: 'aor_breach', withdrawn: false }]);

  other.clock.set(at('06:03'));
  const viaOther = testPhone(other, await signInAs(other.app, guard.id), shift);
  await viaOther.send([viaOther.ping(at('06:02:30'), OUTSIDE)]);
  expect(await flags()).toEqual(raised);

  await viaOther.stay(at('06:04'), at('06:04'));
  expect(
    await commander.call(liveCalls.get, { query: { since: cursor } }),
  ).toMatchObject({
    full: false,
    guards: [{ state: 'on_post' }],
  });
});

test('a state written by another release is rebuilt from the evidence', async () => {
  const { server, phone, flags, live } = await dutyForTest();
  await phone.stay(at('06:01'), at('06:05'), OUTSIDE);
  const seen = async () => {
    const guard = await live();
    return [
      await flags(),
      guard?.state,
      guard?.lastPing?.id,
      guard?.position?.at,
    ];
  };
  const before = await seen();
  await server.database.write(tx =>
    tx.updateTable('judgings').set({ version: 0, state: '{}' }).execute(),
  );

  const restarted = await secondServer(server.database, server.clock.now());
  await restarted.advance(0);
  expect(await seen()).toEqual(before);
});
