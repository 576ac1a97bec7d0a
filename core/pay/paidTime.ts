import { MINUTE } from '../time/units';
import { type JudgedTime, toMinutes, verifiedSpans } from './account';
import { intersect, lengthOf, merge, type Span, subtract, take } from './spans';

export type Override =
  | { kind: 'minutes'; minutes: number }
  | { kind: 'times'; from: number; to: number }
  /** The time that the flags covered when HR gave them back. */
  | { kind: 'flags'; spans: Span[] };

/**
 * Makes `earned` exactly `minutes` long. More fills the lost time, then the
 * rest of the schedule, then runs on past its end; less comes off the end.
 */
function lay(time: JudgedTime, earned: Span[], minutes: number) {
  const extra = minutes * MINUTE - lengthOf(earned);
  if (extra <= 0) {
    return take(earned, minutes * MINUTE);
  }
  const schedule = { from: time.startAt, to: time.endAt };
  const room = [
    ...subtract(time.lost, earned),
    ...subtract([schedule], [...earned, ...time.lost]),
    { from: time.endAt, to: time.endAt + extra },
  ];
  return merge([...earned, ...take(room, extra)]);
}

/** The very time that is paid. Its length is always whole minutes. */
export function paidSpans(time: JudgedTime, override: Override | null): Span[] {
  const verified = verifiedSpans(time);
  switch (override?.kind) {
    case undefined:
      return lay(time, verified, time.verifiedMin);
    case 'minutes':
      return lay(time, verified, override.minutes);
    case 'times': {
      const length = toMinutes(lengthOf([override])) * MINUTE;
      return merge([{ from: override.from, to: override.from + length }]);
    }
    case 'flags': {
      const givenBack = intersect(time.lost, override.spans);
      const earned = merge([...verified, ...givenBack]);
      return lay(time, earned, toMinutes(lengthOf(earned)));
    }
  }
}

export const paidMinutes = (time: JudgedTime, override: Override | null) =>
  toMinutes(lengthOf(paidSpans(time, override)));

export const isGivenBack = (span: Span, override: Override | null) =>
  override?.kind === 'flags' && subtract([span], override.spans).length === 0;
