import { randomUUID } from 'node:crypto';
import { agencyCalls } from '@guard/core/api/agency';
import { claimCalls } from '@guard/core/api/claims';
import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { parsePesos } from '@guard/core/money/pesos';
import type { Answer, Cause } from '@guard/core/schemas/cause';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { badDay, reason } from '../../testing/badDay';
import { on, payrollForTest } from '../../testing/payrollForTest';
import { at } from '../../testing/shiftForTest';

async function review() {
  const world = await payrollForTest();
  const { hr, commander } = world;
  const period = world.period.id;
  const linesOf = async (cause: Cause) =>
    (await hr.call(timesheetCalls.review, { query: { period, cause } })).items;
  const summary = (filter = {}) =>
    hr.call(timesheetCalls.causes, { query: { period, ...filter } });
  return {
    ...world,
    linesOf,
    summary,
    groups: async (filter = {}) =>
      (await summary(filter)).items.map(
        ({ cause, lines, minutes }) => `${cause} ${lines} ${minutes}`,
      ),
    answer: async (cause: Cause, answer: Answer, seen?: { id: string }[]) =>
      hr.call(timesheetCalls.answerCause, {
        body: { cause, answer, reason, lines: seen ?? (await linesOf(cause)) },
      }),
    handle: ({ flagId }: { flagId: string | null }, body: object) =>
      commander.call(flagCalls.update, { params: { id: flagId! }, body }),
  };
}

const STANDS = { state: 'resolved', outcome: 'stands' };

/** One shift with a meal outside and a dead battery. */
async function twoCauses() {
  const world = await review();
  const worked = await world.work('01-18 06:00', '01-18 14:00', {
    outside: ['01-18 10:00', '01-18 10:20'],
    silent: ['01-18 12:00', '01-18 13:00'],
  });
  const note = (time: string, kind: string, batteryPct: number) => ({
    id: randomUUID(),
    shiftId: worked.shift.id,
    at: toIso(at(time)),
    kind,
    batteryPct,
  });
  await world.guard.call(evidenceCalls.sendNotes, {
    body: {
      notes: [
        note('12:01', 'battery_saver', 2),
        note('13:00', 'app_restarted', 30),
      ],
    },
  });
  const [breach, silence] = (await worked.line()).deductions;
  return { ...world, ...worked, breach, silence };
}

test("a group's answer touches its own cause alone, and the last one ticks the line off", async () => {
  const { groups, answer, line, hr, period } = await twoCauses();
  expect(await groups()).toEqual(['battery_died 1 60', 'breach 1 20']);
  expect(
    await hr.call(periodCalls.lockCheck, { params: period }),
  ).toMatchObject({ undecidedPay: '115.84', doubtedPay: '0.00' });

  await answer('breach', 'pay');
  expect(await line()).toMatchObject({ paidMin: 420, needsReview: true });
  expect(await groups()).toEqual(['battery_died 1 60']);
  await answer('battery_died', 'leave');
  expect(await line()).toMatchObject({
    paidMin: 420,
    causes: [],
    reviewedByName: hr.member.fullName,
  });

  const putBack = async () =>
    hr.call(timesheetCalls.setReviewed, {
      body: { lines: [await line()], reviewed: false },
    });
  await putBack();
  await answer('battery_died', 'pay');
  await putBack();
  expect(await groups()).toEqual(['second_look 1 480']);
});

test('a line that a colleague or a commander has answered meanwhile is left alone', async () => {
  const { linesOf, answer, handle, line, silence } = await twoCauses();
  const seen = await linesOf('breach');
  await answer('breach', 'leave');
  const changed = { changedIds: [seen[0].id], items: [{ paidMin: 400 }] };
  expect(await answer('breach', 'pay', seen)).toMatchObject(changed);

  const seenAgain = await linesOf('battery_died');
  await handle(silence, STANDS);
  expect(await answer('battery_died', 'pay', seenAgain)).toMatchObject(changed);
  expect((await line()).needsReview).toBe(false);
});

test("a commander's answer takes a deduction off the list until it is reopened or disputed", async () => {
  const world = await twoCauses();
  const { groups, handle, answer, breach, silence, guard } = world;
  await handle(breach, STANDS);
  await answer('battery_died', 'pay');
  await handle(silence, STANDS);
  expect(await groups()).toEqual([]);

  await handle(breach, { state: 'open' });
  expect(await groups()).toEqual(['breach 1 20']);
  await handle(breach, STANDS);
  await guard.call(flagCalls.explain, {
    params: { id: breach.flagId! },
    body: { explanation: 'I was sent for water' },
  });
  expect(await groups()).toContain('explained 1 20');

  await world.lock();
  await handle(silence, { state: 'open' });
  expect((await world.statement()).afterLock).toBeNull();
});

test("a group's pesos are what its answer adds, with the overtime that it moves", async () => {
  const { agency, commander, miss, work, summary, groups, answer, rows } =
    await review();
  const post = await agency.addPost({ client: 'Banks' });
  const missed = [await miss('01-18 08:00', '01-18 16:00', { post })];
  await work('01-19 05:00', '01-19 13:00', { clockIn: '01-19 05:17' });
  missed.push(await miss('01-20 18:00', '01-21 06:00', { post }));
  await commander.call(claimCalls.createForShifts, {
    body: {
      shiftIds: missed.map(({ shift }) => shift.id),
      kind: 'on_post',
      reason,
    },
  });
  expect(await groups({ client: ' BANKS' })).toEqual([
    'commander_claim 2 1200',
  ]);
  expect(await groups({ client: 'Nobody' })).toEqual([]);

  const total = async () => parsePesos((await rows())[0].totalPay)!;
  for (const cause of ['commander_claim', 'late'] as const) {
    const [before, [group]] = [await total(), (await summary()).items];
    await answer(cause, 'pay');
    expect((await total()) - before).toBe(parsePesos(group.pay));
  }
  expect(await rows()).toMatchObject([{ paidMin: 1680, unreviewedLines: 0 }]);
});

test('a new tolerance sorts the open lines again, and leaves the locked ones', async () => {
  const { admin, work, groups, rows, lock } = await review();
  const tolerate = (lateToleranceMin: number) =>
    admin.call(agencyCalls.update, { body: { lateToleranceMin } });
  const { line } = await work('01-18 06:00', '01-18 08:00', {
    clockIn: '01-18 06:07',
    clockOut: '01-18 07:57',
  });
  expect(await line()).toMatchObject({ paidMin: 110, needsReview: false });

  await tolerate(9);
  expect(await groups()).toEqual(['late 1 10']);
  expect(await rows()).toMatchObject([{ unreviewedLines: 1 }]);
  await lock();
  const locked = await line();
  await tolerate(10);
  expect(await line()).toEqual(locked);
});

test('a shift worked offline on a doubtful clock, and a no-show who was relieved, are not listed', async () => {
  const day = await badDay();
  const { server, agency, commander, phone } = day;
  const absent = await day.schedule('01-18 06:00', '01-18 14:00', {
    guard: await agency.addGuard(),
  });
  await server.advanceTo(at('06:30'));
  await commander.call(shiftCalls.relieve, {
    params: absent.shift,
    body: { memberId: (await agency.addGuard()).id, reason },
  });
  await server.advanceTo(at('16:00'));
  const queued = { queuedOffline: true, clockUnverified: true };
  await phone.clockIn({ ...queued, at: at('06:00') });
  await phone.send(phone.pings(at('06:01'), at('13:59')));
  await phone.clockOut({ ...queued, at: at('14:00') });

  expect([await day.line(), await absent.line()]).toMatchObject([
    { marks: ['offline', 'doubtful_clock'], needsReview: false },
    { marks: ['relieved'], paidMin: 0, needsReview: false },
  ]);
});

test('the period that is due is the oldest unlocked one, then one to settle, then the current one', async () => {
  const { server, hr, guard, work, lock } = await review();
  const due = async () => (await hr.call(periodCalls.due)).startDate;
  await work('01-18 06:00', '01-18 08:00');
  await server.advanceTo(on('03-02 08:00'));
  expect(await due()).toBe('2027-01-16');
  await lock();
  expect(await due()).toBe('2027-03-01');
  await hr.call(memberCalls.update, {
    params: guard,
    body: { hourlyRate: '100', effectiveFrom: '2027-01-01' },
  });
  expect(await due()).toBe('2027-01-16');
});
