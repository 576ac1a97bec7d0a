import { HOUR, MINUTE } from '@guard/core/time/units';

/** In a shift this short, the selfies at its two ends are enough. */
const UNCHECKED_LENGTH = 4 * HOUR;
/** Between two checks, and between one and either end of the duty. */
const GAP = 15 * MINUTE;

/** Not `Math.random`, whose next values follow from its earlier ones. */
const randomFraction = () =>
  crypto.getRandomValues(new Uint32Array(1))[0]! / 2 ** 32;

/** When to ring in what is left of a shift, earliest first. Fewer if `count` do not fit. */
export function drawMoments(
  { startAt, endAt }: { startAt: number; endAt: number },
  count: number,
  now: number,
) {
  if (endAt - startAt <= UNCHECKED_LENGTH) {
    return [];
  }
  const from = Math.max(startAt, now);
  const length = Math.min(count, Math.floor((endAt - from) / GAP) - 1);
  const slack = endAt - from - (length + 1) * GAP;
  return Array.from({ length }, randomFraction)
    .sort((a, b) => a - b)
    .map((part, index) => Math.round(from + (index + 1) * GAP + part * slack));
}
