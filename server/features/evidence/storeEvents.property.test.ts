import { randomUUID } from 'node:crypto';
import { MINUTE } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { at } from '../../testing/shiftForTest';
import { INSIDE, OUTSIDE, testPhone } from '../../testing/testPhone';
import { storeEvents, type StagedEvent } from './storeEvents';

const seldom = fc.integer({ min: 0, max: 5 }).map(lot => lot === 3);
/** As a rule an event's own, but at times one that others have too. */
const atTimes = (shared: string) =>
  seldom.map(isShared => (isShared ? shared : randomUUID()));

const withoutFlagIds = (row: object) =>
  JSON.stringify(row).replace(/flagId[^,]*/g, '');

test('events stored together end as they would one by one', async () => {
  const { server, agency, post } = await agencyForTest();
  const duties = [];
  while (duties.length < 8) {
    const guard = await agency.addMember('guard');
    for (const startAt of [at('06:00'), at('14:00')]) {
      const shift = await agency.addShift({ guard, post, startAt });
      duties.push({ guard, startAt, phone: testPhone(server, guard, shift) });
    }
  }
  await server.advanceTo(at('21:00'));

  const anyEvent = fc
    .record({
      duty: fc.nat(duties.length - 1),
      kind: fc.constantFrom('clock_in', 'clock_in', 'clock_out', 'presence'),
      minute: fc.integer({ min: -10, max: 400 }),
      id: atTimes(randomUUID()),
      deviceId: atTimes('the phone of the post'),
      path: atTimes('an old selfie'),
      mocked: seldom,
      isOutside: seldom,
      queuedOffline: fc.boolean(),
    })
    .map(({ duty, kind, minute, path, isOutside, ...fields }) => {
      const { guard, startAt, phone } = duties[duty];
      return {
        caller: { agencyId: agency.id, memberId: guard.id },
        selfie: { path, async ensureOnDisk() {} },
        upload: phone.event(kind, {
          ...fields,
          ...(isOutside ? OUTSIDE : INSIDE),
          at: startAt + minute * MINUTE,
        }),
      } as StagedEvent;
    });

  /** All that these jobs would leave. It is then undone. */
  async function tryJobs(jobs: StagedEvent[][]) {
    const left: unknown[] = [];
    const undone = server.database.write(async tx => {
      for (const events of jobs) {
        left.push(...(await storeEvents(tx, events, at('21:00'))));
      }
      for (const query of [
        tx.selectFrom('shifts').selectAll(),
        tx.selectFrom('attendanceEvents').selectAll(),
        tx.selectFrom('attempts').selectAll(),
        tx
          .selectFrom('flags')
          .select(['shiftKey', 'kind', 'openedAt', 'closedAt'])
          .where('withdrawn', '=', 0),
        tx
          .selectFrom('timesheetLines')
          .select(['shiftId', 'evidence'])
          .where('standing', '=', 1),
      ]) {
        left.push((await query.execute()).map(withoutFlagIds).sort());
      }
      throw new Error('Undo');
    });
    await expect(undone).rejects.toThrow('Undo');
    return left;
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyEvent, { minLength: 12, maxLength: 16 }),
      async events => {
        expect(await tryJobs([events])).toEqual(
          await tryJobs(events.map(event => [event])),
        );
      },
    ),
    { seed: 20270110, numRuns: 15, endOnFailure: true },
  );
});
