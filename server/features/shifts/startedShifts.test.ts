import { agencyCalls } from '@guard/core/api/agency';
import { dutyCalls } from '@guard/core/api/duty';
import { periodCalls } from '@guard/core/api/periods';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, HOUR, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';
import { at, dutyForTest, shiftForTest } from '../../testing/shiftForTest';
import type { TestMember } from '../../testing/testAgency';
import { testPhone } from '../../testing/testPhone';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF,
} from '../../testing/workingAgency';

const iso = (time: string) => toIso(at(time));

async function timesheetOf(hr: TestMember) {
  const [period] = (
    await hr.call(periodCalls.list, { query: { date: '2027-01-18' } })
  ).items;
  return (
    await hr.call(timesheetCalls.table, { query: { period: period!.id } })
  ).items;
}

test('back-to-back shifts are both rostered, and pay 960 minutes with out and in at 14:00:00', async () => {
  const { server, agency, hr, guard, post, phone } = await dutyForTest();
  const evening = testPhone(
    server,
    guard,
    await agency.addShift({ guard, post, startAt: at('14:00') }),
  );
  await phone.stay(at('06:01'), at('14:00'));
  await phone.clockOut();
  await evening.clockIn();
  await evening.stay(at('14:01'), at('22:00'));
  await evening.clockOut();
  expect(await timesheetOf(hr)).toMatchObject([{ verifiedMin: 960 }]);
});

test('once the guard has clocked in, only the end can move, and not before the clock-in', async () => {
  const { server, agency, commander, shift, phone, params } =
    await shiftForTest();
  await server.advanceTo(at('09:00'));
  await phone.clockIn();
  const changes = {
    startAt: iso('09:00'),
    postId: (await agency.addPost()).id,
    endAt: iso('08:00'),
  };
  for (const [field, value] of Object.entries(changes)) {
    expect(
      await commander.refused(shiftCalls.update, {
        params,
        body: { [field]: value },
      }),
    ).toMatchObject({ status: 422, field });
  }
  expect((await commander.refused(shiftCalls.cancel, { params })).code).toBe(
    'shift_started',
  );
  const wholeForm = { ...shift, endAt: iso('10:00') };
  expect(
    await commander.call(shiftCalls.update, { params, body: wholeForm }),
  ).toMatchObject({ status: 'active', endAt: iso('10:00') });
});

test('a late reliever: moving the end later reopens an auto-closed shift', async () => {
  const { server, commander, hr, phone, params, status } = await dutyForTest();
  await phone.stay(at('06:01'), at('14:59'));
  await server.advanceTo(at('15:05'));
  expect(await status()).toBe('completed');

  await commander.call(shiftCalls.update, {
    params,
    body: { endAt: iso('16:00') },
  });
  expect(await status()).toBe('active');
  await phone.stay(at('15:06'), at('16:00'));
  await phone.clockOut();
  expect(await timesheetOf(hr)).toMatchObject([{ verifiedMin: 600 }]);
});

test('a missed shift is cancelled only with a reason, and then has no line', async () => {
  const { server, commander, hr, params } = await shiftForTest();
  await server.advanceTo(at('15:00'));
  expect(await timesheetOf(hr)).toHaveLength(1);
  expect(
    (
      await commander.refused(shiftCalls.cancel, {
        params,
        body: { reason: ' ' },
      })
    ).field,
  ).toBe('reason');
  expect(
    await commander.call(shiftCalls.cancel, {
      params,
      body: { reason: 'Wrong day' },
    }),
  ).toMatchObject({ status: 'cancelled', cancelReason: 'Wrong day' });
  expect(await timesheetOf(hr)).toEqual([]);
});

test('no shift is added to, moved in or out of, or cancelled in a locked period', async () => {
  const agency = await createWorkingAgency(
    await serverForTest({ now: JUST_AFTER_CUT_OFF }),
  );
  const { admin, guard, post, finished, scheduled, period } = agency;
  const missed = await agency.addShift({
    guard,
    post,
    startAt: JUST_AFTER_CUT_OFF - 3 * DAY,
  });
  await admin.call(periodCalls.lock, { params: { id: period.id } });
  const before = await admin.call(shiftCalls.list);
  const inDays = (days: number) => ({
    startAt: toIso(JUST_AFTER_CUT_OFF + days * DAY),
    endAt: toIso(JUST_AFTER_CUT_OFF + days * DAY + HOUR),
  });
  const inLocked = { ...scheduled, ...inDays(-5) };

  const refusals = [
    await admin.refused(shiftCalls.create, { body: inLocked }),
    await admin.refused(shiftCalls.createRepeated, {
      body: { ...inLocked, repeat: { weekdays: [1], until: '2027-01-31' } },
    }),
    await admin.refused(shiftCalls.update, {
      params: scheduled,
      body: inLocked,
    }),
    await admin.refused(shiftCalls.update, { params: missed, body: inDays(5) }),
    await admin.refused(shiftCalls.update, {
      params: finished,
      body: { endAt: toIso(Date.parse(finished.endAt) + HOUR) },
    }),
    await admin.refused(shiftCalls.cancel, {
      params: missed,
      body: { reason: 'Wrong day' },
    }),
  ];
  expect(refusals).toMatchObject(
    Array(6).fill({ status: 422, message: expect.stringContaining('locked') }),
  );
  expect(await admin.call(shiftCalls.list)).toEqual(before);
});

test("a guard's roster version rises with their own shifts and posts, and with the settings", async () => {
  const { server, agency, commander, guard, post, params } =
    await shiftForTest();
  const colleague = await agency.addGuard();
  const versions = () =>
    Promise.all(
      [guard, colleague].map(
        async each => (await each.call(dutyCalls.myShift)).rosterVersion,
      ),
    );
  async function raisedBy(change: () => Promise<unknown>) {
    const before = await versions();
    await change();
    return (await versions()).map(
      (version, index) => version !== before[index],
    );
  }
  const startAt = server.clock.now() + DAY;

  expect(
    await raisedBy(() => agency.addShift({ guard, post, startAt })),
  ).toEqual([true, false]);
  expect(
    await raisedBy(() =>
      commander.call(postCalls.update, {
        params: { id: post.id },
        body: { radiusM: 50 },
      }),
    ),
  ).toEqual([true, false]);
  expect(
    await raisedBy(() =>
      commander.call(shiftCalls.update, {
        params,
        body: { memberId: colleague.id },
      }),
    ),
  ).toEqual([true, true]);
  expect(
    await raisedBy(async () =>
      commander.call(shiftCalls.cancel, {
        params: { id: (await colleague.call(dutyCalls.myShift)).shift!.id },
      }),
    ),
  ).toEqual([false, true]);
  expect(
    await raisedBy(() =>
      agency.admin.call(agencyCalls.update, { body: { pingIntervalSec: 30 } }),
    ),
  ).toEqual([true, true]);
});
