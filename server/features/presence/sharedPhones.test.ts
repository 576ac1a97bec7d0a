import { dutyCalls } from '@guard/core/api/duty';
import { presenceCalls } from '@guard/core/api/presence';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR, MINUTE, toIso } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectSameFromScratch } from '../../derived/testing/fromScratch';
import { agencyForTest } from '../../testing/serverForTest';
import { at, shiftForTest, watchShift } from '../../testing/shiftForTest';

const deviceId = 'the-post-phone';

const isFlagged = async ({ flagLines }: ReturnType<typeof watchShift>) =>
  (await flagLines()).includes('shared_device 0');

/** A second guard clocks in at 09:00 on the phone of one who works from 06:00 to 14:00. */
async function twoOnOnePhone() {
  const first = await shiftForTest();
  const { server, agency, post } = first;
  await first.phone.clockIn({ deviceId });
  await server.advanceTo(at('09:00'));
  const guard = await agency.addGuard();
  const shift = await agency.addShift({ guard, post, endAt: at('10:00') });
  const second = watchShift(first, guard, shift);
  await second.phone.clockIn({ deviceId });
  return { ...first, second };
}

test('the later clock-in is flagged, names the other guard, and marks a line that is paid in full', async () => {
  const first = await twoOnOnePhone();
  const { second, commander, guard, shift } = first;
  await second.phone.stay(at('09:01'), at('10:00'));
  await second.phone.clockOut({ deviceId });

  expect(await second.flagLines()).toEqual(['shared_device 0']);
  expect(await isFlagged(first)).toBe(false);
  expect((await second.statement()).line).toMatchObject({
    paidMin: 60,
    marks: ['shared_phone'],
    needsReview: true,
  });
  const sharers = await commander.call(presenceCalls.phoneSharers, {
    params: second.params,
  });
  expect(sharers.items).toMatchObject([
    {
      shiftId: shift.id,
      memberName: guard.member.fullName,
      at: toIso(at('06:00')),
    },
  ]);
});

test("the flag follows changes to the other guard's shift", async () => {
  const { server, agency, second, commander, params } = await twoOnOnePhone();
  const endAt = (time: string) =>
    commander.call(shiftCalls.update, {
      params,
      body: { endAt: toIso(at(time)) },
    });

  await endAt('09:30');
  expect(await isFlagged(second)).toBe(false);
  await endAt('09:31');
  expect(await isFlagged(second)).toBe(true);
  await commander.call(dutyCalls.end, {
    params,
    body: { note: 'Went home ill', at: toIso(at('09:00')) },
  });
  expect(await isFlagged(second)).toBe(false);
  await expectSameFromScratch(server, agency);
});

test("another agency's guard shares no phone", async () => {
  const { server, phone } = await shiftForTest();
  await phone.clockIn({ deviceId });
  const agency = await server.createAgency();
  const guard = await agency.addGuard();
  const shift = await agency.addShift({ guard, post: await agency.addPost() });
  const stranger = watchShift({ server, agency }, guard, shift);

  await stranger.phone.clockIn({ deviceId });

  expect(await stranger.flagLines()).toEqual([]);
});

// In quarters of an hour, within shifts that all run for two hours.
const arbitraryDuty = fc.record({
  phone: fc.constantFrom('a', 'a', 'b'),
  clockIn: fc.nat(8),
  lasts: fc.option(fc.nat(4), { freq: 3 }),
});
const QUARTER = 15 * MINUTE;

test('whatever order the clock events arrive in, the same clock-ins are flagged', async () => {
  const world = await agencyForTest();
  const { server, agency, post } = world;
  const guards = [
    world.guard,
    await agency.addGuard(),
    await agency.addGuard(),
  ];
  let startAt = at('06:00');

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(arbitraryDuty, arbitraryDuty, arbitraryDuty),
      fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 }),
      async (duties, turns) => {
        startAt += DAY;
        await server.advanceTo(startAt + 4 * HOUR);
        const shifts = [];
        for (const guard of guards) {
          const times = { startAt, endAt: startAt + 8 * QUARTER };
          shifts.push(
            watchShift(
              world,
              guard,
              await agency.addShift({ guard, post, ...times }),
            ),
          );
        }
        for (const [turn, who] of turns.entries()) {
          const { phone, clockIn, lasts } = duties[who]!;
          const fields = { deviceId: phone, at: startAt + clockIn * QUARTER };
          if (turns.indexOf(who) === turn) {
            await shifts[who]!.phone.clockIn(fields);
          } else if (lasts !== null) {
            await shifts[who]!.phone.clockOut({
              ...fields,
              at: fields.at + lasts * QUARTER,
            });
          }
        }

        const expected = duties.map(own =>
          duties.some(
            other =>
              other !== own &&
              other.phone === own.phone &&
              other.clockIn <= own.clockIn &&
              other.clockIn + (other.lasts ?? Infinity) > own.clockIn &&
              8 - own.clockIn > 2,
          ),
        );
        expect(await Promise.all(shifts.map(isFlagged))).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 15, endOnFailure: true },
  );
  await expectSameFromScratch(server, agency);
});
