import type { Assessment } from '../judge/assessShift';
import { roundToMinutes } from '../judge/minutes';
import type { Mark, ReviewReason } from '../schemas/line';
import { type Span, subtractSpans, totalMs } from '../time/spans';
import { figuresOf } from './account';
import type { JudgedTime } from './judgedTime';

export const LONG_UNCONFIRMED_MIN = 30;
/** A clock-out this long after the end is more than a handover. */
export const STAYED_PAST_END_MIN = 15;

/** Verified time in which the guard was probably away or owed an answer, or the pings too sparse. A stand-in puts all of it in doubt. */
export function doubtedMinutes(
  { flags, verified }: Assessment,
  sparseGaps: readonly Span[],
  showsSomeoneElse: boolean,
) {
  const away = flags
    .filter(({ kind }) => kind === 'probably_away' || kind === 'missed_check')
    .map(flag => ({ from: flag.openedAt, to: flag.closedAt ?? Infinity }));
  const undoubted = showsSomeoneElse
    ? []
    : subtractSpans(verified, [...away, ...sparseGaps]);
  return roundToMinutes(totalMs(verified) - totalMs(undoubted));
}

interface ReviewFacts {
  time: JudgedTime;
  marks: readonly Mark[];
  doubtedMin: number;
  explained: boolean;
  breachShrank: boolean;
  /** The evidence changed after HR had ticked the line off or overridden it. */
  changedSinceDecision: boolean;
  minutesPastEnd: number;
  /** What its undecided claims would add. */
  claimedMin: number;
  hasDecidedClaims: boolean;
  /** It and another line would pay the same time. */
  overlaps: boolean;
}

/** All that is out of the ordinary on a line, answered or not, and how many minutes hang on it. */
export function reviewOf(facts: ReviewFacts) {
  const figures = figuresOf(facts.time);
  const longUnconfirmed = figures.unconfirmedMin >= LONG_UNCONFIRMED_MIN;
  const tests: [ReviewReason, boolean][] = [
    ['claimed', facts.claimedMin > 0 || facts.hasDecidedClaims],
    ['overlap', facts.overlaps],
    ['missed', figures.absentMin > 0],
    ['late', figures.lateMin > 0],
    ['cut_short', figures.leftEarlyMin > 0],
    ['deducted', figures.deductedMin > 0],
    ['long_unconfirmed', longUnconfirmed],
    ['marked', facts.marks.length > 0],
    ['explained', facts.explained],
    ['breach_shrank', facts.breachShrank],
    ['evidence_changed', facts.changedSinceDecision],
  ];
  return {
    reasons: tests.filter(([, holds]) => holds).map(([reason]) => reason),
    stakeMin: Math.max(
      facts.claimedMin,
      figures.scheduledMin -
        figures.verifiedMin +
        Math.max(
          longUnconfirmed ? figures.unconfirmedMin : 0,
          facts.doubtedMin,
        ) +
        (facts.marks.includes('stayed_past_end') ? facts.minutesPastEnd : 0),
    ),
  };
}
