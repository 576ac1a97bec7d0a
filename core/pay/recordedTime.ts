import { assessShift } from '../judge/assessShift';
import type { ShiftFacts } from '../judge/facts';
import type { JudgedPing } from '../judge/judgedPing';
import { PROMPT_UPLOAD_MS } from '../judge/limits';
import { mergeSpans, subtractSpans, totalMs } from '../time/spans';
import { MINUTE } from '../time/units';
import { STAYED_PAST_END_MIN } from './review';

/** The time that would be verified, had the shift been open over just these fixes. */
const verifiedAs = (
  facts: ShiftFacts,
  fixes: readonly JudgedPing[],
  open: Pick<ShiftFacts, 'clockInAt' | 'clockOutAt'>,
) =>
  assessShift(
    { ...facts, ...facts.formerly, ...open, endedAt: null },
    fixes,
    Infinity,
  ).verified;

function beforeClockIn(facts: ShiftFacts, fixes: readonly JudgedPing[]) {
  const early = fixes.filter(fix => fix.at < (facts.clockInAt ?? Infinity));
  const first = early.find(fix => fix.verdict === 'inside');
  return first
    ? verifiedAs(facts, early, {
        clockInAt: first.at,
        clockOutAt: facts.clockInAt ?? early.at(-1)!.at,
      })
    : [];
}

function cutOffByRoster(facts: ShiftFacts, fixes: readonly JudgedPing[]) {
  const { startAt, endAt, clockInAt, endedAt, formerly } = facts;
  if (clockInAt === null || (endedAt === null && !formerly)) {
    return [];
  }
  const clockOutAt = facts.clockOutAt ?? fixes.at(-1)?.at ?? clockInAt;
  const spans = subtractSpans(
    verifiedAs(facts, fixes, { clockInAt, clockOutAt }),
    [{ from: startAt, to: Math.min(endAt, endedAt ?? endAt) }],
  );
  // A phone takes a ping or two to hear of an order, and a handover takes a while.
  const usualMs =
    endedAt === null ? STAYED_PAST_END_MIN * MINUTE : PROMPT_UPLOAD_MS;
  return totalMs(spans) > usualMs ? spans : [];
}

/**
 * The phone's own claim: time on post that it recorded and that does not count,
 * for want of a clock-in or because the roster changed. `fixes` are in time order.
 */
export const recordedSpans = (
  facts: ShiftFacts,
  fixes: readonly JudgedPing[],
) =>
  mergeSpans([...beforeClockIn(facts, fixes), ...cutOffByRoster(facts, fixes)]);
