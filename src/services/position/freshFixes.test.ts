import { DAY, MINUTE, SECOND } from '@guard/core/time/units';
import { createFixAger } from './freshFixes';

const NOW = Date.parse('2027-01-18T06:00:00+08:00');
const ROLLOVER = 1024 * 7 * DAY;

/** Each arrival is the fix's own time and the true time, both from `NOW`. */
function agesOf(arrivals: [number, number][], phoneAhead = 0) {
  const ageOf = createFixAger();
  return arrivals.map(([dated, arrived]) =>
    ageOf(NOW + dated, NOW + arrived + phoneAhead, NOW + arrived),
  );
}

test('a fix keeps its age, whether the phone or the satellites dated it', () => {
  const ahead = 3 * MINUTE;
  const bySatellite: [number, number] = [0, 4 * SECOND];
  const byPhone: [number, number] = [ahead + 5 * SECOND, 7 * SECOND];
  expect(agesOf([bySatellite, byPhone], ahead)).toEqual([4000, 2000]);
});

test('an old fix from the cache is dropped', () => {
  expect(agesOf([[-31 * SECOND, 0]])).toEqual([null]);
});

test('cached fixes that take turns are each used once', () => {
  const arrivals = [0, 1, 2, 3].map((n): [number, number] => [
    (n % 2) * SECOND,
    (n + 1) * SECOND,
  ]);
  expect(agesOf(arrivals)).toEqual([1000, 1000, null, null]);
});

test('a chip with the wrong date is believed from its second fix', () => {
  const arrivals = [0, 5, 10, 400].map((s): [number, number] => [
    s * SECOND - ROLLOVER,
    s * SECOND,
  ]);
  expect(agesOf(arrivals)).toEqual([null, 0, 0, 0]);
});

test('a backlog handed over at once is not taken for the present', () => {
  const arrivals = [0, 5, 10].map((s): [number, number] => [
    s * SECOND,
    10 * MINUTE + s,
  ]);
  expect(agesOf(arrivals)).toEqual([null, null, null]);
});
