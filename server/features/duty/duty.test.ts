import { dutyCalls } from '@guard/core/api/duty';
import { DAY, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { at, dutyForTest } from '../../testing/shiftForTest';

test('a guard is given their active shift, the week ahead and the day behind', async () => {
  const { agency, guard, post, shift } = await dutyForTest(
    {},
    { breachGraceSec: 90 },
  );
  const otherPost = await agency.addPost();
  const onDay = (days: number) =>
    agency.addShift({
      guard,
      post: otherPost,
      startAt: at('06:00') + days * DAY,
    });
  const [, yesterday, inAWeek] = [
    await onDay(-3),
    await onDay(-1),
    await onDay(7),
    await onDay(8),
  ];

  const mine = await guard.call(dutyCalls.myShift);
  expect(mine).toMatchObject({
    shift: { id: shift.id, status: 'active', breachGraceSec: 90 },
    post: { id: post.id, radiusM: 100 },
    upcoming: [{ id: inAWeek.id, breachGraceSec: null }],
    recent: [{ id: yesterday.id, status: 'missed' }],
    serverTime: toIso(at('06:00')),
  });
  expect(mine.posts).toHaveLength(2);
});

test('off duty the next shift is given, however far off', async () => {
  const { agency, guard, post } = await agencyForTest();
  expect(await guard.call(dutyCalls.myShift)).toMatchObject({
    shift: null,
    post: null,
    upcoming: [],
  });
  const { id } = await agency.addShift({
    guard,
    post,
    startAt: at('06:00') + 30 * DAY,
  });
  expect(await guard.call(dutyCalls.myShift)).toMatchObject({
    shift: { id },
    post: { id: post.id },
  });
});

test('a duty ended at an earlier time is paid to then, and the phone is told', async () => {
  const { guard, commander, params, phone, flags, statement } =
    await dutyForTest();
  await phone.stay(at('06:01'), at('09:00'));
  const { rosterVersion } = await guard.call(dutyCalls.myShift);
  const body = { note: 'Taken ill', at: toIso(at('08:30')) };
  expect(await commander.call(dutyCalls.end, { params, body })).toMatchObject({
    status: 'completed',
    closedAt: body.at,
    closedBy: 'commander',
  });
  expect(await statement()).toMatchObject({
    verifiedMin: 150,
    endNote: 'Taken ill',
  });
  expect(await flags()).toEqual([]);

  const receipt = await phone.send([phone.ping(at('09:00:30'))]);
  expect(receipt.rejected).toMatchObject([{ code: 'after_close' }]);
  expect(receipt.rosterVersion).not.toBe(rosterVersion);
  expect(
    await commander.refused(dutyCalls.end, { params, body }),
  ).toMatchObject({ code: 'not_active' });
});

test.each([
  [{ note: '  ' }, 'note'],
  [{ note: 'Sent home', at: toIso(at('05:59')) }, 'at'],
  [{ note: 'Sent home', at: toIso(at('06:02')) }, 'at'],
])('ending a duty with %o is refused', async (body, field) => {
  const { commander, params, status } = await dutyForTest();
  expect(
    await commander.refused(dutyCalls.end, { params, body }),
  ).toMatchObject({ status: 422, field });
  expect(await status()).toBe('active');
});

test.each(['09:00', '06:20'])(
  'a guard moved at %s starts at the other post just then, or stays if that fails',
  async now => {
    const { agency, guard, commander, params, phone, status } =
      await dutyForTest();
    const { id: postId } = await agency.addPost();
    await phone.stay(at('06:01'), at(now));
    const moveUntil = (time: string) => ({
      params,
      body: {
        note: 'Needed at the bank',
        moveTo: { postId, endAt: toIso(at(time)) },
      },
    });
    expect(
      await commander.refused(dutyCalls.end, moveUntil('07:10')),
    ).toMatchObject({ status: 422 });
    expect(await status()).toBe('active');

    expect(
      await commander.call(dutyCalls.end, moveUntil('14:00')),
    ).toMatchObject({
      closedAt: toIso(at(now)),
      endedHow: 'moved',
    });
    expect((await guard.call(dutyCalls.myShift)).shift).toMatchObject({
      postId,
      startAt: toIso(at(now)),
    });
  },
);
