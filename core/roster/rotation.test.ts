import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesFrom } from '../time/calendar';
import { swapDayAndNight, type Turn } from './rotation';

const WEEK = datesFrom('2027-01-18', 7);
const turnsOf = (memberId: string, hours: string, dates = WEEK): Turn[] =>
  dates.map(date => ({
    memberId,
    date,
    startTime: `${hours.slice(0, 2)}:00`,
    endTime: `${hours.slice(3)}:00`,
  }));
const team = (size: number, hours: string) =>
  Array.from({ length: size }, (_, n) =>
    turnsOf(`${hours} ${n}`, hours),
  ).flat();
const manning = (turns: readonly Turn[]) =>
  turns.map(turn => turn.date + turn.startTime + turn.endTime).sort();

test('a swap keeps the post’s manning, and in time everyone of both teams has swapped', () => {
  const size = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(size, size, fc.nat(2), (days, nights, evenings) => {
      const turns = [
        ...team(days, '06-14'),
        ...team(nights, '22-06'),
        ...team(evenings, '14-22'),
      ];
      const moved = new Set<string>();
      for (let round = 0; round < 6; round++) {
        const swapped = swapDayAndNight(turns, round);
        expect(manning(swapped)).toEqual(manning(turns));
        swapped
          .filter((turn, index) => turn.startTime !== turns[index]!.startTime)
          .forEach(turn => moved.add(turn.memberId));
      }
      expect(moved.size).toBe(days + nights);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a reliever still covers the rest days after a swap', () => {
  const turns = [
    ...turnsOf('day', '06-18', WEEK.slice(1)),
    ...turnsOf('night', '18-06', WEEK.slice(0, 6)),
    ...turnsOf('reliever', '06-18', WEEK.slice(0, 1)),
    ...turnsOf('reliever', '18-06', WEEK.slice(6)),
  ];
  const swapped = swapDayAndNight(turns, 0);
  expect(swapped[0]).toMatchObject({ memberId: 'day', startTime: '18:00' });
  expect(manning(swapped)).toEqual(manning(turns));
});

test('a post with no night shift stays as it is', () => {
  const turns = [...team(2, '08-17'), ...team(1, '06-06')];
  expect(swapDayAndNight(turns, 0)).toEqual(turns);
});
