import { judgeShift, type Judgement } from '@guard/core/judge/judgeShift';
import { SILENCE_MS } from '@guard/core/judge/limits';
import type { JudgedShift } from '../../records/judgedShifts';
import type { Folded } from '../../records/judgingState';

/**
 * Judges a shift whose phone may be in mid-upload. The flags that only its unsent
 * evidence is behind are held back, for no longer than any silence goes unflagged.
 * No minute waits: lines are worked out from the evidence alone.
 */
export function judgeAwaitingBacklog(
  { queuedUntil, backlogBeganAt }: JudgedShift,
  { facts, trail }: Folded,
  now: number,
): Judgement {
  const judgement = judgeShift(facts, trail, now);
  if (queuedUntil === null || backlogBeganAt === null) {
    return judgement;
  }
  const heardUntil = facts.clockOutAt ?? trail.last?.at ?? Infinity;
  const givenUpAt = backlogBeganAt + SILENCE_MS;
  if (
    heardUntil >= queuedUntil ||
    Math.abs(now - backlogBeganAt) >= SILENCE_MS
  ) {
    return judgement;
  }
  return {
    ...judgement,
    flags: judgement.flags.filter(
      ({ kind, openedAt }) =>
        kind !== 'missed_clock_out' &&
        (kind !== 'stale_location' || openedAt < heardUntil),
    ),
    nextDeadline: Math.min(judgement.nextDeadline ?? Infinity, givenUpAt),
  };
}
