import { claimCalls } from '@guard/core/api/claims';
import { flagCalls } from '@guard/core/api/flags';
import { periodCalls } from '@guard/core/api/periods';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, toIso } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { type BadDay, badDay, iso, reason } from '../../testing/badDay';
import { on } from '../../testing/payrollForTest';
import { at } from '../../testing/shiftForTest';
import { OUTSIDE } from '../../testing/testPhone';

describe('a shift that is worked with no signal is paid in full once its claims are accepted', () => {
  test.each<[string, (day: BadDay) => Promise<unknown>, number]>([
    [
      'cancelled',
      day =>
        day.commander.call(shiftCalls.cancel, { params: day.params, body: {} }),
      480,
    ],
    [
      'given to another guard',
      async day => day.change({ memberId: (await day.agency.addGuard()).id }),
      450,
    ],
    [
      'moved to the evening',
      day => day.change({ startAt: iso('15:00'), endAt: iso('20:00') }),
      480,
    ],
    [
      'moved by four hours',
      day => day.change({ startAt: iso('10:00'), endAt: iso('18:00') }),
      480,
    ],
    [
      'moved earlier',
      day => day.change({ startAt: iso('02:00'), endAt: iso('10:00') }),
      240,
    ],
    [
      'moved to another post',
      async day =>
        day.change({
          postId: (await day.agency.addPost({ center: OUTSIDE })).id,
        }),
      480,
    ],
  ])('%s meanwhile', async (_, meanwhile, claimedMin) => {
    const day = await badDay();
    await day.server.advanceTo(at('06:30'));
    await meanwhile(day);
    expect((await day.uploadOffline(at('23:00'))).rejected).toEqual([]);

    const lines = await day.lines();
    expect(lines.reduce((sum, line) => sum + line.claimedMin, 0)).toBe(
      claimedMin,
    );
    expect(lines.filter(line => line.lateMin + line.absentMin > 0)).toEqual([]);
    expect(
      (await day.guard.call(flagCalls.list)).items.filter(
        flag => !flag.withdrawn,
      ),
    ).toEqual([]);
    await day.decide(true, ...lines);
    expect(await day.rows({ memberId: day.guard.id })).toMatchObject([
      { paidMin: 480, totalPay: '695.04' },
    ]);
  });
});

test('a clock-in that is too old, or outside an AOR since redrawn, becomes a claim', async () => {
  const [old, redrawn] = [await badDay(), await badDay()];
  await old.uploadOffline(at('06:01') + DAY);
  const post = await redrawn.agency.addPost();
  const { phone, line } = await redrawn.schedule('01-18 15:00', '01-18 23:00', {
    post,
  });
  await redrawn.server.advanceTo(at('12:00'));
  await redrawn.admin.call(postCalls.update, {
    params: post,
    body: { center: OUTSIDE },
  });
  await redrawn.server.advanceTo(at('23:30'));
  await expect(
    phone.clockIn({ at: at('15:00'), queuedOffline: true }),
  ).rejects.toThrow(/outside_aor/);
  await phone.send(phone.pings(at('15:01'), at('23:00')));
  const claimed = {
    status: 'missed',
    paidMin: 0,
    claimedMin: 480,
    claims: [{ source: 'phone', basis: 'selfie_and_pings' }],
  };
  expect([await old.line(), await line()]).toMatchObject([claimed, claimed]);
});

test('pings alone make a claim of what they would have verified, and what they add later is undecided', async () => {
  const day = await badDay();
  const { phone } = day;
  await day.server.advanceTo(at('15:00'));
  await phone.send([
    ...phone.pings(at('07:00'), at('09:59')),
    ...phone.pings(at('10:00'), at('10:09'), OUTSIDE),
    ...phone.pings(at('10:10'), at('12:00')),
  ]);
  expect(await day.line()).toMatchObject({
    claimedMin: 290,
    claims: [{ basis: 'pings_alone' }],
  });
  await day.decide(true, await day.line());
  await phone.send(phone.pings(at('12:01'), at('14:00')));
  expect(await day.line()).toMatchObject({
    paidMin: 290,
    claimedMin: 120,
    needsReview: true,
  });
});

test('a commander vouches while the shift runs, and each claimed minute is paid once', async () => {
  const day = await badDay();
  await day.server.advanceTo(at('06:20'));
  const made = await day.claim('06:00', '12:00');
  expect(await day.claim('06:00', '12:00')).toEqual(made);
  expect(await day.claim('07:00', '09:00', day.guard)).toMatchObject({
    source: 'guard',
    backed: true,
  });
  expect(await day.claim('10:00', '15:00', day.guard)).toMatchObject({
    backed: false,
  });
  expect(await day.live()).toMatchObject({
    state: 'not_clocked_in',
    vouchedFor: [{ to: iso('12:00'), reason }],
  });

  await day.server.advanceTo(at('15:00'));
  expect(await day.line()).toMatchObject({
    paidMin: 0,
    claimedMin: 540,
    needsReview: true,
  });
  expect((await day.decide(true, await day.line())).items).toMatchObject([
    {
      paidMin: 540,
      verifiedMin: 0,
      claimedMin: 0,
      overrideKind: 'claims',
      needsReview: false,
    },
  ]);
  await day.uploadOffline();
  expect(await day.line()).toMatchObject({ paidMin: 540, verifiedMin: 480 });
  expect(
    await day.commander.refused(claimCalls.withdraw, { params: made }),
  ).toMatchObject({ code: 'claim_decided' });
});

test('a decision can be taken back, and leaves what HR had set before', async () => {
  const day = await badDay();
  await day.server.advanceTo(at('15:00'));
  await day.override(await day.line(), 120);
  await day.claim('07:00', '10:00');
  const after = async (accept: boolean | null) =>
    (await day.decide(accept, await day.line())).items[0];
  expect(await after(false)).toMatchObject({
    paidMin: 120,
    claimedMin: 0,
    claims: [{ state: 'declined' }],
  });
  expect(await after(null)).toMatchObject({
    claimedMin: 120,
    needsReview: true,
  });
  expect(await after(true)).toMatchObject({ paidMin: 240 });
  expect(await after(null)).toMatchObject({ paidMin: 120, claimedMin: 120 });
});

test("a withdrawn claim takes a cancelled shift's line with it", async () => {
  const day = await badDay();
  await day.commander.call(shiftCalls.cancel, { params: day.params, body: {} });
  const made = await day.claim('06:00', '07:00', day.guard);
  expect(await day.lines()).toMatchObject([
    { status: 'cancelled', scheduledMin: 0, claimedMin: 60 },
  ]);
  await day.guard.call(claimCalls.withdrawOwn, { params: made });
  expect(await day.rows()).toEqual([]);
});

test('a claim adds nothing once a new shift holds its time', async () => {
  const { agency, commander, guard, post, ...day } = await badDay();
  await commander.call(shiftCalls.cancel, { params: day.params, body: {} });
  await day.claim('06:00', '07:00', guard);
  await agency.addShift({ guard, post });
  expect(await day.line()).toMatchObject({ claimedMin: 0, causes: [] });
});

test("no override or claim pays another shift's time, but a missed one that pays nothing gives way", async () => {
  const day = await badDay();
  const next = await day.miss('01-18 14:00', '01-18 22:00');
  await day.override(await next.line(), 480);
  await expect(day.override(await day.line(), 720)).rejects.toThrow(
    /another of this guard/,
  );
  await expect(day.claim('06:00', '18:00')).rejects.toThrow(
    /another of this guard/,
  );
  await day.override(await next.line(), null);
  await day.hr.call(timesheetCalls.override, {
    params: { lineId: (await day.line()).id },
    body: { overrideMin: 720, overrideReason: reason, markReviewed: true },
  });
  await expect(day.override(await next.line(), 480)).rejects.toThrow(
    /another of this guard/,
  );

  await next.phone.clockIn({ at: at('14:00') });
  await next.phone.send(next.phone.pings(at('14:01'), at('21:59')));
  await next.phone.clockOut({ at: at('22:00') });
  expect(await day.lines()).toMatchObject([
    { paidMin: 720, needsReview: true },
    {
      verifiedMin: 480,
      paidMin: 240,
      paidElsewhereMin: 240,
      needsReview: true,
    },
  ]);
  await day.override(await day.line(), null);
  expect(await day.lines()).toMatchObject([
    { paidMin: 0, needsReview: true },
    { paidMin: 480 },
  ]);
});

test('a decision on figures or words that have since changed is refused', async () => {
  const day = await badDay();
  const { server, hr, guard, phone, period } = day;
  await phone.clockIn();
  await phone.stay(at('06:01'), at('12:00'));
  await server.advanceTo(at('14:00'));
  await phone.clockOut();
  await day.claim('12:00', '13:00');
  const seen = await day.line();
  const flagId = seen.deductions[0].flagId!;
  await guard.call(flagCalls.explain, {
    params: { id: flagId },
    body: { explanation: 'I went home' },
  });

  const { id, revision, totalPay } = seen;
  const changed = { status: 422, code: 'changed' };
  expect(
    await hr.refused(timesheetCalls.override, {
      params: { lineId: id },
      body: { overrideMin: 465, overrideReason: reason, revision },
    }),
  ).toMatchObject(changed);
  expect(
    await hr.refused(timesheetCalls.giveBack, {
      body: {
        flagIds: [flagId],
        overrideReason: reason,
        lines: [{ id, revision }],
      },
    }),
  ).toMatchObject(changed);
  expect(await day.decide(true, seen)).toMatchObject({
    changedIds: [id],
    items: [{ paidMin: 360, claimedMin: 60 }],
  });

  await phone.send(phone.pings(at('12:01'), at('13:59')));
  await server.advanceTo(on('02-01 00:00'));
  expect(
    await hr.refused(periodCalls.lock, { params: period, body: { totalPay } }),
  ).toMatchObject({
    ...changed,
    message: expect.stringContaining('₱521.28 to ₱695.04'),
  });
});

test('a claim gives way to a new shift, and comes back when that is moved', async () => {
  const day = await badDay();
  await day.commander.call(shiftCalls.cancel, { params: day.params, body: {} });
  await day.claim('06:00', '10:00');
  const { shift } = await day.schedule('01-18 08:00', '01-18 16:00');
  expect(await day.line()).toMatchObject({ claimedMin: 120 });
  await day.commander.call(shiftCalls.update, {
    params: shift,
    body: {
      startAt: toIso(on('01-28 08:00')),
      endAt: toIso(on('01-28 16:00')),
    },
  });
  expect(await day.line()).toMatchObject({ claimedMin: 240 });
});
