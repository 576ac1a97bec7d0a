import { memberCalls } from '@guard/core/api/members';
import { patternCalls } from '@guard/core/api/patterns';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { wallClockAt } from '@guard/core/time/calendar';
import { HOUR, toIso } from '@guard/core/time/units';
import { expect, test, vi } from 'vitest';
import { dumpTables } from '../../testing/dumpTables';
import { agencyForTest } from '../../testing/serverForTest';
import { testPhone } from '../../testing/testPhone';
import { manila } from '../../testing/testServer';

const DAY_HOURS = { startTime: '06:00', endTime: '18:00' };
const NIGHT_HOURS = { startTime: '18:00', endTime: '06:00' };
/** The clock starts on the Monday before. */
const MONDAY = '2027-01-25';

/** Ana works days and rests on Sunday; Ben works nights and rests on Saturday. */
async function detachment() {
  const world = await agencyForTest();
  const { server, agency, commander, post } = world;
  const ana = await agency.addGuard({ fullName: 'Ana', restDay: 7 });
  const ben = await agency.addGuard({ fullName: 'Ben', restDay: 6 });

  /** Every pattern is previewed first, which must save nothing and foretell the answer. */
  async function run(call, body) {
    const before = await dumpTables(server.database);
    const preview = await commander.call(call, {
      body: { ...body, dryRun: true },
    });
    expect(await dumpTables(server.database)).toEqual(before);
    expect(await commander.call(call, { body })).toEqual(preview);
    return preview;
  }
  const teams = [
    { ...DAY_HOURS, memberIds: [ana.id] },
    { ...NIGHT_HOURS, memberIds: [ben.id] },
  ];
  const series = (from: string) => ({
    postId: post.id,
    memberId: ana.id,
    from: toIso(manila(`${from} 06:00`)),
  });
  async function shiftsOf({ id }: { id: string }) {
    const query = { memberId: id, limit: 500 };
    const { items } = await commander.call(shiftCalls.list, { query });
    return items.filter(shift => shift.status !== 'cancelled');
  }
  return {
    ...world,
    ana,
    ben,
    shiftsOf,
    startsOf: async (guard: { id: string }) =>
      (await shiftsOf(guard)).map(({ startAt }) =>
        wallClockAt(Date.parse(startAt), 'Asia/Manila').slice(5),
      ),
    fill: (fields = {}) =>
      run(patternCalls.fillWeek, {
        postId: post.id,
        from: MONDAY,
        teams,
        ...fields,
      }),
    copy: (until: string, fields = {}) =>
      run(patternCalls.copyWeeks, { from: MONDAY, weeks: 1, until, ...fields }),
    change: (from: string, change: object, fields = {}) =>
      run(patternCalls.changeFollowing, { ...series(from), change, ...fields }),
    cancel: (from: string, fields = {}) =>
      run(patternCalls.cancelFollowing, { ...series(from), ...fields }),
  };
}

const skipsOf = ({ skips }) =>
  skips.map(skip => `${skip.memberName} ${skip.code} ${skip.count}`).sort();

test('a week is filled around rest days, once, and warns of past dates and long duties', async () => {
  const { fill, startsOf, ana } = await detachment();
  expect(await fill()).toMatchObject({ saved: 12, past: 0, longDuties: [] });
  expect(await startsOf(ana)).toEqual(
    [25, 26, 27, 28, 29, 30].map(day => `01-${day} 06:00`),
  );
  expect(await fill()).toMatchObject({ saved: 0, unchanged: 12 });
  expect(await fill({ skipRestDays: false })).toMatchObject({ saved: 2 });
  expect(await fill({ from: '2026-01-25' })).toMatchObject({ past: 12 });
  expect(
    await fill({ teams: [{ ...NIGHT_HOURS, memberIds: [ana.id] }] }),
  ).toMatchObject({ longDuties: [{ memberName: 'Ana' }] });
});

test('a copy swaps day and night every so many weeks, and keeps rest days', async () => {
  const { fill, copy, startsOf, ana, ben } = await detachment();
  await fill();
  expect(await copy('2027-02-22', { swapEveryWeeks: 2 })).toMatchObject({
    saved: 38,
    skipped: 0,
  });
  const onMondays = async guard =>
    (await startsOf(guard))
      .filter(start => /^02-(01|08|15|22)/.test(start))
      .map(start => start.slice(6));
  expect(await onMondays(ana)).toEqual(['06:00', '18:00', '18:00', '06:00']);
  expect(await onMondays(ben)).toEqual(['18:00', '06:00', '06:00', '18:00']);
  expect((await startsOf(ana)).join()).not.toMatch(/02-(07|14|21)/);

  await copy('2027-03-07', { from: '2027-02-08', weeks: 2 });
  expect(await startsOf(ana)).toContain('03-01 18:00');
});

test('a copy leaves out clashes, leavers and cancelled copies, and says so', async () => {
  const { fill, copy, shiftsOf, agency, commander, hr, ana, ben } =
    await detachment();
  await fill();
  await copy('2027-02-07');
  const onLeave = (await shiftsOf(ana)).at(-1)!;
  await commander.call(shiftCalls.cancel, { params: onLeave, body: {} });
  const bank = await agency.addPost({ name: 'Bank' });
  await agency.addShift({
    guard: ana,
    post: bank,
    startAt: manila('2027-02-09 12:00'),
  });
  const outcome = await copy('2027-02-14');
  expect(outcome).toMatchObject({ saved: 11, unchanged: 11, skipped: 2 });
  expect(skipsOf(outcome)).toEqual([
    'Ana shift_cancelled 1',
    'Ana shift_clash 1',
  ]);
  expect(outcome.skips[1].message).toContain("Ana's shift at Bank");

  await fill({ from: '2027-01-04' });
  await hr.call(memberCalls.deactivate, { params: { id: ben.id } });
  const late = await copy('2027-01-24', { from: '2027-01-04' });
  expect(late).toMatchObject({ saved: 6, past: 0 });
  expect(late.skips).toMatchObject([{ memberName: 'Ben', code: 'inactive' }]);
});

test('a copy follows the plan, not the extensions and reliefs of the day', async () => {
  const { server, agency, commander, post, copy, shiftsOf, ana, ben } =
    await detachment();
  const shift = await agency.addShift({ guard: ana, post });
  const params = { id: shift.id };
  await testPhone(server, ana, shift).clockIn();
  await server.advance(HOUR);
  const endAt = toIso(Date.parse(shift.endAt) + HOUR);
  await commander.call(shiftCalls.update, { params, body: { endAt } });
  await commander.call(shiftCalls.relieve, {
    params,
    body: { memberId: ben.id, reason: 'Sick' },
  });
  expect(await copy('2027-01-31', { from: '2027-01-18' })).toMatchObject({
    saved: 1,
  });
  const copied = (await shiftsOf(ana)).at(-1)!;
  expect(Date.parse(copied.endAt) - Date.parse(copied.startAt)).toBe(8 * HOUR);
});

test('a copy that is cut off, and sent again twice at once, makes only what is missing', async () => {
  const { server, commander, fill, startsOf, ana, ben } = await detachment();
  await fill();
  const body = { from: MONDAY, weeks: 1, until: '2027-04-11' } as const;
  const { writeUnhurried } = server.database;
  vi.spyOn(server.database, 'writeUnhurried')
    .mockImplementationOnce(writeUnhurried)
    .mockRejectedValueOnce(new Error('Cut off'));
  const key = { headers: { 'Idempotency-Key': 'one copy' } };
  const send = () => commander.send(patternCalls.copyWeeks, { body }, key);
  expect((await send()).statusCode).toBe(500);
  expect(await startsOf(ana)).toHaveLength(6 + 32);

  const [first, second] = await Promise.all([send(), send()]);
  expect([first.statusCode, second.body]).toEqual([200, first.body]);
  for (const guard of [ana, ben]) {
    const starts = await startsOf(guard);
    expect([starts.length, new Set(starts).size]).toEqual([66, 66]);
  }
});

test('a copy past the limit is refused before anything is saved', async () => {
  const { agency, commander, post, ana, shiftsOf } = await detachment();
  const memberIds = [ana.id];
  while (memberIds.length < 35) {
    memberIds.push((await agency.addGuard()).id);
  }
  const teams = [1, 3, 5, 7].map(hour => ({
    startTime: `0${hour}:00`,
    endTime: `0${hour + 1}:00`,
    memberIds,
  }));
  await commander.call(patternCalls.fillWeek, {
    body: { postId: post.id, from: MONDAY, teams, skipRestDays: false },
  });
  expect(
    await commander.refused(patternCalls.copyWeeks, {
      body: { from: MONDAY, weeks: 1, until: '2028-01-30' },
    }),
  ).toMatchObject({ code: 'too_many_shifts' });
  expect(await shiftsOf(ana)).toHaveLength(28);
});

test('following shifts move into each other’s old time, later or earlier', async () => {
  const { fill, copy, change, startsOf, ana } = await detachment();
  await fill();
  await copy('2027-02-01', { swapEveryWeeks: 1 });
  const late = { startTime: '19:00', endTime: '07:00' };
  const move = (hours, to) => change('2027-01-27', { hours: to }, { hours });
  expect(await move(DAY_HOURS, late)).toMatchObject({ saved: 4, skipped: 0 });
  expect((await startsOf(ana)).map(start => start.slice(6, 8)).join()).toBe(
    '06,06,19,19,19,19,18',
  );
  expect(await move(DAY_HOURS, late)).toMatchObject({ saved: 0 });
  expect(await move(late, DAY_HOURS)).toMatchObject({ saved: 4, skipped: 0 });
});

test('following shifts go to another guard as new ones, but for those begun or clashing', async () => {
  const { agency, guard, post, fill, change, shiftsOf, startsOf, ana } =
    await detachment();
  await fill({ from: '2027-01-18' });
  await agency.addShift({ guard, post, startAt: manila('2027-01-20 12:00') });
  const oldIds = (await shiftsOf(ana)).map(shift => shift.id);
  const give = () => change('2027-01-18', { memberId: guard.id });

  expect(skipsOf(await give())).toEqual([
    'Ana shift_clash 1',
    'Ana shift_started 1',
  ]);
  expect(await give()).toMatchObject({ saved: 0 });
  expect(await startsOf(ana)).toEqual(['01-18 06:00', '01-20 06:00']);
  const given = await shiftsOf(guard);
  expect(given.filter(({ id }) => !oldIds.includes(id))).toHaveLength(5);
});

test('cancelling following shifts leaves those locked, paid or under way', async () => {
  const { hr, fill, cancel, startsOf, ana } = await detachment();
  await fill({ from: '2027-01-15', skipRestDays: false });
  const periodOn = async (date: string) =>
    (await hr.call(periodCalls.list, { query: { date } })).items[0]!.id;
  await hr.call(periodCalls.lock, {
    params: { id: await periodOn('2027-01-15') },
  });
  const { items: lines } = await hr.call(timesheetCalls.lines, {
    query: { period: await periodOn('2027-01-16'), memberId: ana.id },
  });
  await hr.call(timesheetCalls.override, {
    params: { lineId: lines[0]!.id },
    body: { overrideMin: 720, overrideReason: 'Logbook' },
  });

  const outcome = await cancel('2027-01-15', {
    reason: 'Wrong dates',
    until: '2027-01-20',
  });
  expect(outcome).toMatchObject({ saved: 3, past: 1 });
  expect(skipsOf(outcome)).toEqual([
    'Ana period_locked 1',
    'Ana shift_overridden 1',
    'Ana shift_started 1',
  ]);
  expect((await startsOf(ana)).at(-1)).toBe('01-21 06:00');
  expect(skipsOf(await fill({ from: '2027-01-04' }))).toEqual([
    'Ana period_locked 6',
    'Ben period_locked 6',
  ]);
});

test('two guards at two posts swap the same hours in one call, all or nothing', async () => {
  const { agency, commander, post, shiftsOf, ana, ben } = await detachment();
  const bank = await agency.addPost();
  const add = (guard, at, start: string) =>
    agency.addShift({ guard, post: at, startAt: manila(`2027-01-${start}`) });
  const swap = (one, other) => ({
    params: { id: one.id },
    body: { withShiftId: other.id },
  });
  const refusedFor = async (one, other) =>
    (await commander.refused(shiftCalls.swap, swap(one, other))).code;
  const anas = await add(ana, post, '20 06:00');
  const bens = await add(ben, bank, '20 06:00');

  expect(await refusedFor(anas, await add(ben, bank, '21 06:00'))).toBe(
    'shift_clash',
  );
  expect(await refusedFor(anas, await add(ben, bank, '18 05:00'))).toBe(
    'shift_started',
  );
  expect(await shiftsOf(ana)).toEqual([anas]);

  const { items } = await commander.call(shiftCalls.swap, swap(anas, bens));
  expect(items).toMatchObject([
    { memberId: ben.id, postId: post.id, startAt: anas.startAt },
    { memberId: ana.id, postId: bank.id, endAt: bens.endAt },
  ]);
  expect(await refusedFor(anas, bens)).toBe('shift_cancelled');
  expect(await shiftsOf(ana)).toEqual([items[1]]);
});
