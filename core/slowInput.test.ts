import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASTE_MAX_LENGTH, readPositions } from './coordinates/readPositions';
import { parsePesos } from './money/pesos';
import { parseRate } from './money/rates';
import { instantSchema } from './schemas/fields';
import { PHOTO_MAX_BASE64_LENGTH, photoBase64Schema } from './schemas/photo';
import { typedWholeNumber } from './schemas/typedWholeNumber';
import { searchWords } from './text/search';
import { watchNormalizing } from './text/testing/watchNormalizing';
import { parseTimeOfDay } from './time/parseTimeOfDay';

const piece = fc.constantFrom(
  ...[' ', '\n', '1', '0', '.', ',', '-', ':', '°', "'", '[', ']', '(', '₱'],
  ...['lat', 'p', '1.1,', 'geo:', '!3d', '?q=', '\u0301\u0316', '\u0344\uff9e'],
);

/** A long run of one thing that ends badly is what makes a pattern go back and forth. */
const longRun = fc
  .tuple(piece, fc.array(piece, { minLength: 1, maxLength: 2 }))
  .map(
    ([start, run]) => `${start.padEnd(PASTE_MAX_LENGTH - 2, run.join(''))} ~`,
  );

test('the readers refuse long runs, and normalise no long run of marks', () => {
  const longestMarkRun = watchNormalizing();
  const wholeNumber = typedWholeNumber(0, 9, 'No.');
  fc.assert(
    fc.property(longRun, text => {
      expect(parsePesos(text)).toBeNull();
      expect(parseRate(text)).toBeNull();
      expect(parseTimeOfDay(text)).toBeNull();
      expect(instantSchema.safeParse(text).success).toBe(false);
      expect(wholeNumber.safeParse(text).success).toBe(false);
      expect(searchWords(text).at(-1)).toBe('~');
      expect('fault' in readPositions(text) || text.includes('geo:')).toBe(
        true,
      );
    }),
    {
      seed: 20270116,
      examples: [['a'.padEnd(PASTE_MAX_LENGTH - 2, '\u0301\u0316') + ' ~']],
    },
  );
  expect(longestMarkRun()).toBe(0);
});

// At this size a quadratic pattern would run for hours.
test.each(['\n', '\r\n', ' ', '=', 'A', 'A\n'])(
  'a full-size photo of %j that ends badly is refused',
  run => {
    const text = `${'/9j/'.padEnd(PHOTO_MAX_BASE64_LENGTH - 1, run)}~`;
    expect(photoBase64Schema.safeParse(text).success).toBe(false);
  },
);
