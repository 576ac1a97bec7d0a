import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';

test('time that an override already pays cannot be rostered again', async () => {
  const { agency, hr, miss, schedule, override } = await payrollForTest();
  const { line } = await miss('01-18 06:00', '01-18 14:00');
  const next = await schedule('01-18 16:00', '01-18 20:00');
  await hr.call(timesheetCalls.overrideTimes, {
    params: { lineId: (await line()).id },
    body: {
      from: toIso(on('01-18 06:00')),
      to: toIso(on('01-18 16:00')),
      overrideReason: 'Waited for the reliever',
    },
  });
  const move = ({ id }: { id: string }, body: Record<string, string>) =>
    agency.commander.call(shiftCalls.update, { params: { id }, body });
  const earlier = { startAt: toIso(on('01-18 15:00')) };
  const refused = /already paid/;

  await expect(schedule('01-18 14:00', '01-18 16:00')).rejects.toThrow(refused);
  await expect(move(next.shift, earlier)).rejects.toThrow(refused);

  await override(await line(), null);
  expect(await move(next.shift, earlier)).toMatchObject(earlier);
});
