import fc from 'fast-check';
import { MINUTE, SECOND } from '../../time/units';
import { roundToMinutes } from '../../judge/minutes';
import type { JudgedTime, LostSpan } from '../judgedTime';
import type { Override } from '../paidTime';
import {
  totalMs,
  mergeSpans,
  type Span,
  subtractSpans,
} from '../../time/spans';

/** "01-11 18:00" or "01-11 18:00:20", in Manila in 2027. */
export const manila = (wallClock: string) =>
  Date.parse(`2027-${wallClock.replace(' ', 'T')}+08:00`);

export const span = (from: string, to: string): Span => ({
  from: manila(from),
  to: manila(to),
});

export const lostTo = (kind: LostSpan['kind'], time: Span): LostSpan => ({
  ...time,
  kind,
  flagId: `${kind}-${time.from}`,
});

export function judged(
  schedule: Span,
  window: Span | null = schedule,
  lost: LostSpan[] = [],
  unconfirmed: Span[] = [],
): JudgedTime {
  const present = window ? [window] : [];
  const verifiedMin = roundToMinutes(totalMs(subtractSpans(present, lost)));
  return {
    startAt: schedule.from,
    endAt: schedule.to,
    knownUntil: schedule.to,
    window,
    lost,
    excused: [],
    paidElsewhere: [],
    unconfirmed: subtractSpans(unconfirmed, lost),
    verifiedMin,
    deductedMin: roundToMinutes(totalMs(present)) - verifiedMin,
    unconfirmedMin: roundToMinutes(totalMs(subtractSpans(unconfirmed, lost))),
  };
}

const spanWithin = ({ from, to }: Span) =>
  fc
    .tuple(fc.nat((to - from) / SECOND), fc.nat((to - from) / SECOND))
    .map(([a, b]) => ({
      from: from + Math.min(a, b) * SECOND,
      to: from + Math.max(a, b) * SECOND,
    }));

export const spansWithin = (window: Span) =>
  fc.array(spanWithin(window), { maxLength: 2 }).map(mergeSpans);

export const anyJudgedTime = (schedule: Span) =>
  fc
    .oneof(fc.constant(schedule), spanWithin(schedule), fc.constant(null))
    .chain(window =>
      window
        ? fc
            .tuple(
              spansWithin(window),
              spansWithin(window),
              spansWithin(window),
            )
            .map(([breaches, silences, unconfirmed]) =>
              judged(
                schedule,
                window,
                [
                  ...breaches.map(time => lostTo('breach', time)),
                  ...silences.map(time => lostTo('stale', time)),
                ],
                unconfirmed,
              ),
            )
        : fc.constant(judged(schedule, null)),
    );

export const anyOverride = (schedule: Span): fc.Arbitrary<Override | null> =>
  fc.oneof(
    fc.constant(null),
    fc.nat(1440).map(minutes => ({ kind: 'minutes' as const, minutes })),
    spanWithin({ from: schedule.from - 60 * MINUTE, to: schedule.to }).map(
      time => ({ kind: 'times' as const, ...time }),
    ),
    spansWithin(schedule).map(spans => ({ kind: 'flags' as const, spans })),
  );
