import { minutesIn } from '../judge/minutes';
import { mergeSpans, type Span, subtractSpans, totalMs } from '../time/spans';
import { MINUTE } from '../time/units';
import { verifiedSpans } from './account';
import type { JudgedTime } from './judgedTime';

export type Override =
  | { kind: 'minutes'; minutes: number }
  | { kind: 'times'; from: number; to: number }
  | Grant;

/** Flags given back or claims accepted, on top of whatever is verified, now or later. */
interface Grant {
  kind: 'flags' | 'claims';
  spans: Span[];
  /** Verified time that HR had taken off before. */
  withheld?: Span[];
}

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

/** The time that a line would pay if it stood alone, before any rounding. */
export function earnedSpans(
  time: JudgedTime,
  override: Override | null,
): Span[] {
  const verified = verifiedSpans(time);
  switch (override?.kind) {
    case undefined:
      return verified;
    case 'minutes':
      return lay(time, verified, override.minutes);
    case 'times': {
      const length = minutesIn([override]) * MINUTE;
      return mergeSpans([{ from: override.from, to: override.from + length }]);
    }
    case 'flags':
    case 'claims':
      return mergeSpans([
        ...subtractSpans(verified, override.withheld ?? []),
        ...override.spans,
      ]);
  }
}

/** The very time that is paid. Its length is always whole minutes. */
export function paidSpans(time: JudgedTime, override: Override | null): Span[] {
  const earned = subtractSpans(earnedSpans(time, override), time.paidElsewhere);
  return lay(time, earned, minutesIn(earned));
}

/** The time that rests on HR's word. */
export const grantedSpans = (time: JudgedTime, override: Override | null) =>
  !override
    ? []
    : 'spans' in override
      ? override.spans
      : earnedSpans(time, override);

/** An override that pays `spans` as well as all that this one does. */
export function withGrant(
  time: JudgedTime,
  override: Override | null,
  kind: Grant['kind'],
  spans: Span[],
): Grant {
  const withheld = subtractSpans(
    verifiedSpans(time),
    earnedSpans(time, override),
  );
  return {
    kind: override?.kind === 'claims' ? 'claims' : kind,
    spans: mergeSpans([...grantedSpans(time, override), ...spans]),
    ...(withheld.length > 0 && { withheld }),
  };
}

export const paidMinutes = (time: JudgedTime, override: Override | null) =>
  minutesIn(paidSpans(time, override));

export const isGivenBack = (span: Span, override: Override | null) =>
  !!override &&
  'spans' in override &&
  subtractSpans([span], override.spans).length === 0;
