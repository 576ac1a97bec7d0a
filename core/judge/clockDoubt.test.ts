import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../time/units';
import { isClockBorneOut } from './clockDoubt';

/** A character each 6 min: a ping `.`, a doubtful one `?`, and a doubtful event sent late `E` or at once `e`. */
const stampsOf = (trail: string) =>
  [...trail].flatMap((mark, index) => {
    const at = index * 6 * MINUTE;
    const receivedAt = { E: DAY, e: at }[mark];
    return mark === ' '
      ? []
      : { at, receivedAt, clockUnverified: mark !== '.' };
  });

test.each([
  ['E....E', true],
  ['E???..', true],
  ['E????e', true],
  ['..??..  ..', true],
  ['E  ...', false],
  ['E?? ..', false],
  ['E????E', false],
  ['...??E', false],
  ['.... E', false],
])('the trail "%s" bears its times out: %s', (trail, isBorneOut) => {
  expect(isClockBorneOut(stampsOf(trail).reverse())).toBe(isBorneOut);
});
