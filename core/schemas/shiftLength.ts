import { HOUR } from '../time/units';

export const SHIFT_MIN_LENGTH = HOUR;
export const SHIFT_MAX_LENGTH = 24 * HOUR;

/** What is wrong with a shift's times, as a sentence, or null. */
export function shiftLengthProblem(startAt: number, endAt: number) {
  if (endAt <= startAt) {
    return 'A shift must end after it starts.';
  }
  const length = endAt - startAt;
  return length < SHIFT_MIN_LENGTH || length > SHIFT_MAX_LENGTH
    ? 'A shift must last between 1 and 24 hours.'
    : null;
}
