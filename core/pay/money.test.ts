import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toPesos } from '../money/pesos';
import { parseRate } from '../money/rates';
import {
  addBuckets,
  type Bucket,
  bucketNumber,
  BUCKETS,
  dayTypeOf,
  MULTIPLIER_SCALE,
  multiplierOf,
} from './buckets';
import { type DayType } from '../schemas/holiday';
import { dayPartsIn } from './dayParts';
import { payFor, shareOutPay } from './money';
import { sortMinutes } from './sortMinutes';
import { PUBLISHED_EXAMPLES } from './testing/publishedExamples';
import { span } from './testing/times';

const bucketsOf = (segments: (Bucket & { hours: number })[]) =>
  addBuckets(segments.map(each => ({ [bucketNumber(each)]: each.hours * 60 })));

test.each(PUBLISHED_EXAMPLES)('published example $name is $pesos', example => {
  const hourlyRate = parseRate(example.hourlyRate)!;
  const total = (segments: typeof example.segments) =>
    payFor([{ hourlyRate, buckets: bucketsOf(segments) }]).totalPay;
  const byDay = example.segments.map(each => ({ ...each, night: false }));
  const figure =
    total(example.segments) - (example.nightPremiumOnly ? total(byDay) : 0);
  expect(toPesos(figure)).toBe(example.pesos);
});

test.each(PUBLISHED_EXAMPLES.filter(example => example.shift))(
  'the $shift shift of $name sorts into its published hours',
  ({ shift, segments }) => {
    const [from, to] = shift!.split('-');
    const time = span(`01-11 ${from}`, `01-12 ${to}`);
    const sorted = sortMinutes(
      {
        startAt: time.from,
        endAt: time.to,
        paid: [time],
        restDay: null,
        dayTypeOn: () => segments[0].dayType,
      },
      null,
      dayPartsIn('Asia/Manila'),
    );
    expect(sorted.buckets).toEqual(bucketsOf(segments));
  },
);

test.each<[DayType, boolean, number[]]>([
  ['ordinary', false, [1, 1.1, 1.25, 1.375]],
  ['ordinary', true, [1.3, 1.43, 1.69, 1.859]],
  ['special', false, [1.3, 1.43, 1.69, 1.859]],
  ['special', true, [1.5, 1.65, 1.95, 2.145]],
  ['double_special', false, [1.5, 1.65, 1.95, 2.145]],
  ['double_special', true, [1.95, 2.145, 2.535, 2.7885]],
  ['regular_holiday', false, [2, 2.2, 2.6, 2.86]],
  ['regular_holiday', true, [2.6, 2.86, 3.38, 3.718]],
  ['double_holiday', false, [3, 3.3, 3.9, 4.29]],
  ['double_holiday', true, [3.9, 4.29, 5.07, 5.577]],
])('multipliers for %s, rest day %s', (dayType, restDay, multipliers) => {
  const row = BUCKETS.filter(
    bucket => bucket.dayType === dayType && bucket.restDay === restDay,
  );
  expect(row.map(each => multiplierOf(each) / MULTIPLIER_SCALE)).toEqual(
    multipliers,
  );
});

test('a bucket is stored under its place in the list', () => {
  expect(BUCKETS.map(bucketNumber)).toEqual([...BUCKETS.keys()]);
});

test('holidays on one date combine, and a regular one outranks special days', () => {
  expect(dayTypeOf([])).toBe('ordinary');
  expect(dayTypeOf(['special', 'special'])).toBe('double_special');
  expect(dayTypeOf(['special', 'special', 'regular'])).toBe('regular_holiday');
  expect(dayTypeOf(['regular', 'special', 'regular'])).toBe('double_holiday');
});

test.each([
  [470, '86.88', '680.56'],
  [480, '695/day', '695.00'],
])('%i min at %s is %s', (minutes, rate, pesos) => {
  const line = { hourlyRate: parseRate(rate)!, buckets: { 0: minutes } };
  expect(toPesos(payFor([line]).grossPay)).toBe(pesos);
});

test('lines are summed before the one rounding', () => {
  const line = { hourlyRate: 2_750_000, buckets: { 0: 15 } };
  expect(payFor([line]).grossPay).toBe(688);
  expect(payFor([line, line]).grossPay).toBe(1375);
});

test('sums past the reach of binary fractions stay exact', () => {
  const line = { hourlyRate: 9_999_999_000, buckets: { 39: 1439 } };
  // 16 × 99,999.99 × 1,439 ÷ 60 × 5.577 = 214,008,058.599192
  expect(payFor(Array(16).fill(line)).totalPay).toBe(21_400_805_860);
});

test("the lines' shares add up to the guard's pay, and none is negative", () => {
  const anyLine = fc.record({
    hourlyRate: fc.integer({ min: 1, max: 50_000_000 }),
    buckets: fc.dictionary(fc.nat(39).map(String), fc.nat(480), { maxKeys: 3 }),
  });
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 20 }), lines => {
      const shares = shareOutPay(lines);
      for (const figure of ['grossPay', 'premiumPay', 'totalPay'] as const) {
        const amounts = shares.map(share => share[figure]);
        expect(amounts.reduce((a, b) => a + b, 0)).toBe(payFor(lines)[figure]);
        expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
      }
      shares.forEach((share, index) => {
        const alone = payFor([lines[index]]);
        expect(Math.abs(share.grossPay - alone.grossPay)).toBeLessThan(2);
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
