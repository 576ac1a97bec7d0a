import { roundToMinutes } from '../judge/minutes';
import type { Deduction, Figures } from '../schemas/line';
import { NO_REASON, type SilenceReason } from '../schemas/phoneNote';
import type { SegmentKind } from '../schemas/statement';
import { totalMs, type Span, subtractSpans } from '../time/spans';
import type { JudgedTime, LostSpan } from './judgedTime';

interface Segment extends Span {
  kind: SegmentKind;
}

type Shortfall = Span &
  SilenceReason &
  Pick<Deduction, 'kind' | 'minutes' | 'sharedMin' | 'flagId'>;

const scheduleEnd = (time: JudgedTime) => time.scheduledUntil ?? time.endAt;

export const scheduledMinutes = (time: JudgedTime) =>
  roundToMinutes(scheduleEnd(time) - time.startAt);

/** Splits whole minutes in proportion to lengths, so that the parts add up. */
function apportion(minutes: number, lengths: readonly number[]) {
  const total = lengths.reduce((sum, length) => sum + length, 0);
  let passed = 0;
  let given = 0;
  return lengths.map(length => {
    passed += length;
    const share = total ? Math.round((minutes * passed) / total) - given : 0;
    given += share;
    return share;
  });
}

/** The scheduled time that is neither verified nor under a flag. */
function edgesOf(time: JudgedTime) {
  const { startAt, knownUntil, window, excused } = time;
  const edges = [
    { kind: 'absent', from: startAt, to: window ? startAt : knownUntil },
    { kind: 'late', from: startAt, to: window?.from ?? startAt },
    { kind: 'left_early', from: window?.to ?? knownUntil, to: knownUntil },
    { kind: 'remaining', from: knownUntil, to: scheduleEnd(time) },
  ] as const;
  return [
    ...edges
      .filter(edge => edge.from < edge.to)
      .flatMap(edge =>
        subtractSpans([edge], excused).map(span => ({ ...edge, ...span })),
      ),
    ...excused.map(span => ({ kind: 'excused' as const, ...span })),
  ];
}

function edgesWithMinutes(time: JudgedTime) {
  const edges = edgesOf(time);
  const shares = apportion(
    scheduledMinutes(time) - time.verifiedMin - time.deductedMin,
    edges.map(edge => totalMs([edge])),
  );
  return edges.map(({ kind, from, to }, index) => ({
    kind,
    from,
    to,
    minutes: shares[index] ?? 0,
  }));
}

/** Time under both a breach and a stale flag counts once, as the breach's. */
const ownTime = (span: LostSpan, lost: readonly LostSpan[]) =>
  subtractSpans(
    [span],
    lost.filter(other => span.kind === 'stale' && other.kind === 'breach'),
  );

const byStart = (a: Span, b: Span) => a.from - b.from;

export function figuresOf(time: JudgedTime): Figures {
  const edges = edgesWithMinutes(time);
  const minutesOf = (kind: SegmentKind) =>
    edges.reduce(
      (sum, edge) => (edge.kind === kind ? sum + edge.minutes : sum),
      0,
    );
  return {
    scheduledMin: scheduledMinutes(time),
    lateMin: minutesOf('late'),
    leftEarlyMin: minutesOf('left_early'),
    absentMin: minutesOf('absent'),
    excusedMin: minutesOf('excused'),
    deductedMin: time.deductedMin,
    verifiedMin: time.verifiedMin,
    remainingMin: minutesOf('remaining'),
    unconfirmedMin: time.unconfirmedMin,
  };
}

/** Each stretch that cost the guard time, in order. */
export function shortfallsOf(time: JudgedTime): Shortfall[] {
  const edges = edgesWithMinutes(time).flatMap(({ kind, from, to, minutes }) =>
    kind === 'remaining' || minutes === 0
      ? []
      : [{ kind, from, to, minutes, sharedMin: 0, flagId: null, ...NO_REASON }],
  );
  const ownLengths = time.lost.map(span => totalMs(ownTime(span, time.lost)));
  const shares = apportion(time.deductedMin, ownLengths);
  const flagged = time.lost.map((span, index) => ({
    ...span,
    minutes: shares[index] ?? 0,
    sharedMin: roundToMinutes(totalMs([span]) - (ownLengths[index] ?? 0)),
  }));
  return [...edges, ...flagged].sort(byStart);
}

export const verifiedSpans = ({ window, lost, excused }: JudgedTime) =>
  subtractSpans(window ? [window] : [], [...lost, ...excused]);

/** The schedule from start to end, with no gap and no overlap. */
export function segmentsOf(time: JudgedTime): Segment[] {
  const verified = verifiedSpans(time);
  const as = (kind: SegmentKind, spans: Span[]) =>
    spans.map(span => ({ ...span, kind }));
  return [
    ...edgesOf(time),
    ...time.lost.flatMap(span => as(span.kind, ownTime(span, time.lost))),
    ...as('unconfirmed', time.unconfirmed),
    ...as('verified', subtractSpans(verified, time.unconfirmed)),
  ].sort(byStart);
}
