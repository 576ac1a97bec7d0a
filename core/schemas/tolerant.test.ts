import { expect, test } from 'vitest';
import { z } from 'zod';
import { tolerant } from './tolerant';

const kind = z.enum(['known']);
const strict = z
  .object({ kind, marks: z.array(kind), cause: kind.nullable() })
  .and(z.object({ minutes: z.int() }));
const reply = {
  kind: 'new',
  marks: ['known', 'new'],
  cause: 'new',
  minutes: 5,
};

test('values that are not listed pass unchanged, and the schema itself stays strict', () => {
  expect(tolerant(strict).parse(reply)).toBe(reply);
  expect(strict.safeParse(reply).success).toBe(false);
});

test.each([
  { kind: undefined },
  { kind: 3 },
  { marks: 'new' },
  { minutes: '5' },
])('a wrong shape is refused: %o', change => {
  expect(tolerant(strict).safeParse({ ...reply, ...change }).success).toBe(
    false,
  );
});
