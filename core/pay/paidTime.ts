import { roundToMinutes } from '../judge/minutes';
import {
  clipSpans,
  mergeSpans,
  type Span,
  subtractSpans,
  totalMs,
} from '../time/spans';
import { MINUTE } from '../time/units';
import { verifiedSpans } from './account';
import type { JudgedTime } from './judgedTime';

export type Override =
  | { kind: 'minutes'; minutes: number }
  | { kind: 'times'; from: number; to: number }
  /** The time that the flags covered when HR gave them back. */
  | { kind: 'flags'; spans: Span[] };

/** The first `length` milliseconds of the spans, taken in the order given. */
function take(spans: readonly Span[], length: number): Span[] {
  const taken: Span[] = [];
  let left = length;
  for (const { from, to } of spans) {
    const part = Math.min(left, to - from);
    left -= part;
    if (part > 0) {
      taken.push({ from, to: from + part });
    }
  }
  return taken;
}

/**
 * Makes `earned` exactly `minutes` long. More fills the lost time, then the
 * rest of the schedule, then runs on past its end; less comes off the end.
 */
function lay(time: JudgedTime, earned: Span[], minutes: number) {
  const extra = minutes * MINUTE - totalMs(earned);
  if (extra <= 0) {
    return take(earned, minutes * MINUTE);
  }
  const schedule = { from: time.startAt, to: time.endAt };
  const room = [
    ...subtractSpans(time.lost, earned),
    ...subtractSpans([schedule], [...earned, ...time.lost]),
    { from: time.endAt, to: time.endAt + extra },
  ];
  return mergeSpans([...earned, ...take(room, extra)]);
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
      const length = roundToMinutes(totalMs([override])) * MINUTE;
      return mergeSpans([{ from: override.from, to: override.from + length }]);
    }
    case 'flags': {
      const givenBack = override.spans.flatMap(span =>
        clipSpans(time.lost, span),
      );
      const earned = mergeSpans([...verified, ...givenBack]);
      return lay(time, earned, roundToMinutes(totalMs(earned)));
    }
  }
}

export const paidMinutes = (time: JudgedTime, override: Override | null) =>
  roundToMinutes(totalMs(paidSpans(time, override)));

export const isGivenBack = (span: Span, override: Override | null) =>
  override?.kind === 'flags' &&
  subtractSpans([span], override.spans).length === 0;
