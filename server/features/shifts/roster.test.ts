import { shiftCalls } from '@guard/core/api/shifts';
import { toIso } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { manila } from '../../testing/testServer';

/** Day and time in January 2027; the 18th is a Monday. */
const at = (dayAndTime: string) => toIso(manila(`2027-01-${dayAndTime}`));

async function roster() {
  const world = await agencyForTest();
  const { commander, guard, post } = world;
  const shift = (start: string, end: string) => ({
    postId: post.id,
    memberId: guard.id,
    startAt: at(start),
    endAt: at(end),
  });
  return {
    ...world,
    shift,
    add: (start: string, end: string) =>
      commander.call(shiftCalls.create, { body: shift(start, end) }),
    starts: async (query = {}) =>
      (await commander.call(shiftCalls.list, { query })).items.map(
        item => item.startAt,
      ),
  };
}

test('a shift lasts from 1 to 24 hours', async () => {
  const { commander, shift, add } = await roster();
  const { id } = await add('19 06:00', '19 07:00');
  await add('20 06:00', '21 06:00');
  for (const end of ['22 06:59', '23 06:01', '22 06:00', '22 05:00']) {
    expect(
      (
        await commander.refused(shiftCalls.create, {
          body: shift('22 06:00', end),
        })
      ).field,
    ).toBe('endAt');
  }
  expect(
    (
      await commander.refused(shiftCalls.update, {
        params: { id },
        body: { startAt: at('19 06:01') },
      })
    ).field,
  ).toBe('endAt');
});

test('only an active guard of this agency can be rostered, at one of its posts', async () => {
  const { server, commander, hr, shift } = await roster();
  const other = await server.createAgency();
  const statusWith = async (fields: object) =>
    (
      await commander.refused(shiftCalls.create, {
        body: { ...shift('19 06:00', '19 14:00'), ...fields },
      })
    ).status;
  expect(await statusWith({ memberId: hr.id })).toBe(422);
  expect(await statusWith({ memberId: (await other.addGuard()).id })).toBe(404);
  expect(await statusWith({ postId: (await other.addPost()).id })).toBe(404);
});

describe('clashes', () => {
  test('the check and the refusal both name the other shift', async () => {
    const { commander, guard, post, shift, add } = await roster();
    const night = await add('19 18:00', '20 18:00');
    const body = shift('20 17:59', '20 22:00');
    expect((await commander.call(shiftCalls.clashes, { body })).items).toEqual([
      night,
    ]);
    expect(
      (
        await commander.call(shiftCalls.clashes, {
          body: { ...body, exceptShiftId: night.id },
        })
      ).items,
    ).toEqual([]);
    expect(await commander.refused(shiftCalls.create, { body })).toMatchObject({
      status: 422,
      message: `This overlaps ${guard.member.fullName}'s shift at ${post.name}, Tue 19 Jan 18:00 to Wed 20 Jan 18:00.`,
    });
  });

  test('two commanders save overlapping shifts for one guard at once, and exactly one succeeds', async () => {
    const { agency, commander, shift, starts } = await roster();
    const second = await agency.addMember('commander');
    const replies = await Promise.all([
      commander.send(shiftCalls.create, {
        body: shift('19 06:00', '19 14:00'),
      }),
      second.send(shiftCalls.create, { body: shift('19 13:00', '19 21:00') }),
    ]);
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([201, 422]);
    expect(await starts()).toHaveLength(1);
  });

  test('moving and reassigning are checked too, and a cancelled shift frees its time', async () => {
    const { agency, commander, guard, post, add } = await roster();
    const morning = await add('19 06:00', '19 14:00');
    const evening = await add('19 14:00', '19 22:00');
    const theirs = await agency.addShift({
      guard: await agency.addGuard(),
      post,
      startAt: Date.parse(evening.startAt),
    });
    const extend = {
      params: { id: morning.id },
      body: { endAt: at('19 14:01') },
    };
    const reassign = {
      params: { id: theirs.id },
      body: { memberId: guard.id },
    };
    expect((await commander.refused(shiftCalls.update, extend)).code).toBe(
      'shift_clash',
    );
    expect((await commander.refused(shiftCalls.update, reassign)).code).toBe(
      'shift_clash',
    );

    await commander.call(shiftCalls.cancel, { params: { id: evening.id } });
    expect((await commander.call(shiftCalls.update, reassign)).memberName).toBe(
      guard.member.fullName,
    );
    expect(
      (
        await commander.refused(shiftCalls.update, {
          params: { id: evening.id },
          body: { endAt: at('19 21:00') },
        })
      ).code,
    ).toBe('shift_cancelled');
  });
});

describe('a repeated shift', () => {
  const repeat = { weekdays: [1, 3], until: '2027-01-27' };

  test("falls on the chosen weekdays of the agency's calendar, the last date included", async () => {
    const { commander, shift } = await roster();
    const { items } = await commander.call(shiftCalls.createRepeated, {
      body: { ...shift('19 07:00', '20 01:00'), repeat },
    });
    expect(items.map(item => [item.startAt, item.endAt])).toEqual([
      [at('20 07:00'), at('21 01:00')],
      [at('25 07:00'), at('26 01:00')],
      [at('27 07:00'), at('28 01:00')],
    ]);
  });

  test('is saved whole or not at all', async () => {
    const { commander, shift, add, starts } = await roster();
    await add('21 10:00', '21 12:00');
    const inTheWay = await add('27 10:00', '27 12:00');
    const body = { ...shift('20 07:00', '20 19:00'), repeat };
    expect((await commander.call(shiftCalls.clashes, { body })).items).toEqual([
      inTheWay,
    ]);
    expect(
      (await commander.refused(shiftCalls.createRepeated, { body })).code,
    ).toBe('shift_clash');
    expect(await starts()).toHaveLength(2);
  });

  test.each(['2027-01-18', '2027-01-19', '2028-01-21'])(
    'cannot run until %s',
    async until => {
      const { commander, shift } = await roster();
      const body = {
        ...shift('19 07:00', '19 19:00'),
        repeat: { ...repeat, until },
      };
      expect(
        await commander.refused(shiftCalls.createRepeated, { body }),
      ).toMatchObject({ status: 422, field: 'repeat.until' });
    },
  );
});

test('the list gives the shifts that overlap a range, by post or by guard', async () => {
  const { agency, commander, guard, post, add, starts } = await roster();
  await add('19 12:00', '19 18:00');
  await add('19 18:00', '20 06:00');
  await add('21 00:00', '21 08:00');
  const elsewhere = await agency.addShift({
    guard: await agency.addGuard(),
    post: await agency.addPost(),
    startAt: Date.parse(at('20 09:00')),
  });
  const the20th = { from: at('20 00:00'), to: at('21 00:00') };

  expect(await starts(the20th)).toEqual([at('19 18:00'), elsewhere.startAt]);
  expect(await starts({ ...the20th, postId: post.id })).toEqual([
    at('19 18:00'),
  ]);
  const { nextCursor } = await commander.call(shiftCalls.list, {
    query: { memberId: guard.id, limit: 2 },
  });
  expect(await starts({ memberId: guard.id, cursor: nextCursor })).toEqual([
    at('21 00:00'),
  ]);
  const tooLong = { from: at('01 00:00'), to: '2029-01-01T00:00:00Z' };
  expect(
    (await commander.refused(shiftCalls.list, { query: tooLong })).field,
  ).toBe('to');
});
