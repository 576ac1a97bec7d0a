import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayPesos, parsePesos, toPesos } from './pesos';

test.each([
  ['₱1,086.50', 108650],
  [' PHP 86.88 ', 8688],
  ['P100', 10000],
  ['1 086.5', 108650],
  ['86.8800', 8688],
  ['-₱250', -25000],
  ['₱-0.05', -5],
])('%s is %i centavos', (typed, centavos) => {
  expect(parsePesos(typed)).toBe(centavos);
});

test.each(['86,88', '1.086,50', '86.885', '', 'abc', '1e3', '--5'])(
  '"%s" is refused rather than guessed',
  typed => {
    expect(parsePesos(typed)).toBeNull();
  },
);

test('any amount survives being shown and typed back', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2e9, max: 2e9 }), centavos => {
      expect(parsePesos(displayPesos(toPesos(centavos)))).toBe(centavos);
    }),
    { seed: 1 },
  );
});
