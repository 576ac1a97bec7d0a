import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayMobile, parseMobile } from './mobile';

test('a number is the same with any prefix and any separators', () => {
  const prefix = fc.constantFrom('', '0', '63', '+63', '0063', '+63 (0)');
  const gap = fc.constantFrom(
    '',
    '',
    ' ',
    '-',
    '.',
    '(',
    ')',
    '–',
    '\u00A0',
    '\u202A',
  );
  const gaps = fc.array(gap, { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(
      prefix,
      fc.stringMatching(/^9\d{9}$/),
      gaps,
      (start, digits, between) => {
        const typed =
          start + [...digits].map((digit, at) => between[at] + digit).join('');
        expect(parseMobile(typed)).toBe(`+63${digits}`);
        expect(parseMobile(displayMobile(`+63${digits}`))).toBe(`+63${digits}`);
      },
    ),
    { seed: 20270118 },
  );
});

test.each([
  ['0895 000 0101', '+638950000101'],
  ['+971 50 000 0101', '+971500000101'],
  ['0917 000 010', null],
  ['+63 917 000 01011', null],
  ['+9170000101', null],
  ['(02) 8000 0101', null],
  ['9.17E+09', null],
  ['09170000101/09170000102', null],
])('%s is %s', (typed, stored) => expect(parseMobile(typed)).toBe(stored));
