import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toPesos } from './pesos';
import { dailyRateOf, isLikelyRate, parseRate, toRate } from './rates';

test.each([
  ['86.88', '86.88'],
  ['90', '90.00'],
  ['86.87500', '86.875'],
  ['₱695/day', '86.875'],
  [' PHP 1,000.01 / Day ', '125.00125'],
])('%s is %s an hour', (typed, rate) => {
  expect(toRate(parseRate(typed)!)).toBe(rate);
});

test.each(['86.123456', '695.00001/day', '/day', '86,88', '695/week'])(
  '"%s" is refused rather than rounded or guessed',
  typed => {
    expect(parseRate(typed)).toBeNull();
  },
);

test('any daily wage comes back whole from its hourly rate', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 80_000_000 }), centavos => {
      const wage = toPesos(centavos);
      expect(dailyRateOf(toRate(parseRate(`${wage}/day`)!))).toBe(wage);
    }),
    { seed: 1 },
  );
});

test('a likely wage is unlikely on the wrong basis', () => {
  for (const wage of ['300', '695', '2000']) {
    expect(isLikelyRate(`${wage}/day`)).toBe(true);
    expect(isLikelyRate(wage)).toBe(false);
    expect(isLikelyRate(`${Number(wage) / 8}/day`)).toBe(false);
  }
});
