import { agencyCalls } from '@guard/core/api/agency';
import { auditCalls } from '@guard/core/api/audit';
import { dutyCalls } from '@guard/core/api/duty';
import { evidenceCalls } from '@guard/core/api/evidence';
import { presenceCalls } from '@guard/core/api/presence';
import { DAY, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { expectSameFromScratch } from '../../derived/testing/fromScratch';
import { at, dutyForTest, shiftForTest } from '../../testing/shiftForTest';
import { OUTSIDE } from '../../testing/testPhone';

/** On post since 06:00. It is now 07:00. */
async function onPost() {
  const world = await dutyForTest();
  const { server, phone, commander, params } = world;
  const stayUntil = (time: string) => phone.stay(server.clock.now(), at(time));
  await stayUntil('07:00');
  return {
    ...world,
    stayUntil,
    checks: async () =>
      (await commander.call(presenceCalls.checks, { params })).items,
  };
}

test('an unanswered check is flagged after 10 minutes, until the next answer, and costs nothing', async () => {
  const { server, agency, phone, stayUntil, flags, flagLines, statement } =
    await onPost();
  await phone.showCheck();
  await stayUntil('07:10');
  expect(await flagLines()).toEqual([]);
  await server.advance(SECOND);
  expect(await flags()).toMatchObject([
    { kind: 'missed_check', openedAt: toIso(at('07:10')), closedAt: null },
  ]);

  await stayUntil('07:30');
  await phone.answerCheck();
  await stayUntil('14:00');
  await phone.clockOut();

  expect(await flagLines()).toEqual(['missed_check 1200']);
  expect((await statement()).line).toMatchObject({
    paidMin: 480,
    marks: ['missed_check'],
    needsReview: true,
  });
  await expectSameFromScratch(server, agency);
});

test.each([
  ['outside the AOR', OUTSIDE, []],
  ['with no position', { lat: 0, lng: 0, accuracyM: 0 }, []],
  ['with a mocked one', { mocked: true }, ['mock_location']],
])('an answer counts in its last instant, %s', async (_, fix, kinds) => {
  const { phone, stayUntil, flags, checks, live } = await onPost();
  await phone.showCheck();
  await stayUntil('07:10');
  await phone.answerCheck(fix);
  expect(await live()).toMatchObject({ state: 'on_post' });
  await stayUntil('07:30');

  expect((await flags()).map(flag => flag.kind)).toEqual(kinds);
  expect(await checks()).toMatchObject([{ state: 'answered', askedAt: null }]);
});

test('an answer is no part of the trail, and ends no silence', async () => {
  const { server, phone, flagLines, commander, params } = await onPost();
  await server.advanceTo(at('07:08'));
  await phone.answerCheck();
  await server.advanceTo(at('07:11'));

  expect(await flagLines()).toEqual(['stale_location lasting']);
  const query = { from: toIso(at('07:01')) };
  expect(
    (await commander.call(evidenceCalls.trail, { params, query })).points,
  ).toEqual([]);
});

test('an answer that waited for signal withdraws its own flag, and no other', async () => {
  const { phone, stayUntil, flags } = await onPost();
  await phone.showCheck();
  await stayUntil('08:00');
  await phone.showCheck();
  await stayUntil('09:00');
  const [first, second] = await flags();

  await phone.answerCheck({ at: at('07:02'), queuedOffline: true });

  expect(await flags()).toMatchObject([
    { id: first!.id, withdrawn: true },
    second!,
  ]);
});

test('a check is not missed once the shift has closed, and a missed one ends at the close', async () => {
  const { phone, stayUntil, server, flagLines, checks } = await onPost();
  await phone.showCheck();
  await stayUntil('08:00');
  await phone.showCheck();
  await stayUntil('08:10');
  await phone.clockOut();
  await server.advanceTo(at('09:00'));

  expect(await flagLines()).toEqual(['missed_check 3600']);
  expect(await checks()).toMatchObject([
    { state: 'missed' },
    { state: 'lapsed' },
  ]);
});

test('an answer needs the biometric and an open shift, and a refused one makes no claim', async () => {
  const { server, guard, phone, statement } = await shiftForTest();
  const refusalOf = async (fields: Parameters<typeof phone.event>[1]) =>
    (
      await guard.refused(evidenceCalls.sendEvent, {
        body: phone.event('presence', fields),
      })
    ).code;
  await server.advanceTo(at('15:00'));
  for (const time of ['07:00', '07:05', '07:10']) {
    expect(await refusalOf({ at: at(time), queuedOffline: true })).toBe(
      'not_clocked_in',
    );
  }
  expect((await statement()).line).toMatchObject({ claimedMin: 0 });

  await phone.clockIn({ at: at('08:00') });
  await phone.clockOut({ at: at('09:00') });
  expect(await refusalOf({ at: at('07:59') })).toBe('not_clocked_in');
  expect(await refusalOf({ at: at('09:01') })).toBe('shift_over');
  expect(await refusalOf({ at: at('08:30'), biometricOk: false })).toBe(
    'no_biometric',
  );
  expect(await phone.answerCheck({ at: at('08:30') })).toMatchObject({
    kind: 'presence',
  });
});

test('a check whose answer is too old to be taken is not held against the guard', async () => {
  const { server, phone, flagLines } = await onPost();
  await phone.clockOut();
  await server.advance(DAY);

  expect((await phone.showCheck(at('06:30'))).rejected).toMatchObject([
    { code: 'too_old' },
  ]);
  expect(await flagLines()).toEqual([]);
});

test('a shift holds only so many checks', async () => {
  const { guard, phone } = await onPost();
  const notes = phone
    .pings(at('06:01'), at('07:00'))
    .map(ping => ({ ...ping, kind: 'check_shown' }));

  const { accepted, rejected } = await guard.call(evidenceCalls.sendNotes, {
    body: { notes },
  });

  expect(accepted).toBe(50);
  expect(rejected[0]).toMatchObject({ code: 'too_many_checks' });
});

test('commanders who ask at once, or again, get one check and see it shown and answered', async () => {
  const { server, guard, commander, admin, phone, params, checks } =
    await onPost();
  const ask = (member = commander) =>
    member.call(presenceCalls.ask, { params });
  const onPhone = () => guard.call(dutyCalls.myShift);
  const before = await onPhone();

  const [one, other] = await Promise.all([ask(), ask(admin)]);
  await server.advance(5 * MINUTE);
  expect(one).toMatchObject({
    state: 'asked',
    askedAt: toIso(at('07:00')),
    shownAt: null,
  });
  expect([other, await ask()]).toEqual([one, one]);
  expect(await onPhone()).toMatchObject({
    rosterVersion: before.rosterVersion + 1,
    shift: { checkAskedAt: one.askedAt },
  });

  await phone.showCheck();
  expect(await ask()).toEqual({
    ...one,
    state: 'shown',
    shownAt: toIso(at('07:05')),
  });
  expect((await onPhone()).shift).toMatchObject({ checkAskedAt: null });

  await phone.answerCheck();
  await ask();
  expect(await checks()).toMatchObject([
    { state: 'answered' },
    { state: 'asked' },
  ]);
  const { items } = await admin.call(auditCalls.list, {
    query: { subjectId: params.id },
  });
  expect(
    items.filter(({ action }) => action === 'shift.check_asked'),
  ).toHaveLength(2);
});

test('a check that the phone never showed is never missed, and nobody off duty is asked', async () => {
  const { commander, phone, params, stayUntil, checks, flagLines } =
    await onPost();
  await commander.call(presenceCalls.ask, { params });
  await stayUntil('08:00');
  await phone.clockOut();

  expect(await flagLines()).toEqual([]);
  expect(await checks()).toMatchObject([{ state: 'lapsed', shownAt: null }]);
  expect(await commander.refused(presenceCalls.ask, { params })).toMatchObject({
    code: 'not_active',
  });
});

test('the admin sets 0 to 4 checks a shift', async () => {
  const { admin, guard } = await shiftForTest();
  for (const presenceChecks of [-1, 5, 1.5]) {
    expect(
      await admin.refused(agencyCalls.update, { body: { presenceChecks } }),
    ).toMatchObject({ field: 'presenceChecks' });
  }
  await admin.call(agencyCalls.update, { body: { presenceChecks: 4 } });
  expect((await guard.call(dutyCalls.myShift)).agency.presenceChecks).toBe(4);
});
