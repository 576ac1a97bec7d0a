import { assessShift } from '../judge/assessShift';
import type { ShiftFacts } from '../judge/facts';
import type { JudgedPing } from '../judge/judgedPing';
import { PROMPT_UPLOAD_MS } from '../judge/limits';
import {
  clipSpans,
  mergeSpans,
  type Span,
  subtractSpans,
  totalMs,
} from '../time/spans';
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

function afterClockIn(
  facts: ShiftFacts,
  fixes: readonly JudgedPing[],
  verified: readonly Span[],
) {
  const { clockInAt, endAt, endedAt } = facts;
  if (clockInAt === null) {
    return [];
  }
  const clockOutAt = facts.clockOutAt ?? fixes.at(-1)?.at ?? clockInAt;
  const spans = subtractSpans(
    verifiedAs(facts, fixes, { clockInAt, clockOutAt }),
    verified,
  );
  // A phone takes a ping or two to hear of an order, and a change of guard takes a while.
  const usualMs =
    endedAt === null ? STAYED_PAST_END_MIN * MINUTE : PROMPT_UPLOAD_MS;
  const beyond = clipSpans(spans, {
    from: Math.min(endAt, endedAt ?? endAt),
    to: Infinity,
  });
  return totalMs(beyond) > usualMs ? spans : subtractSpans(spans, beyond);
}

/**
 * The phone's own claim: time on post that it recorded and that does not count,
 * because an event is missing or was refused, or because the roster changed.
 */
export function recordedSpans(
  facts: ShiftFacts,
  pings: readonly JudgedPing[],
  refusedOnPost: readonly { at: number }[],
  verified: readonly Span[],
) {
  const isCut =
    facts.endedAt !== null || facts.formerly || refusedOnPost.length > 0;
  const fixes = [
    ...refusedOnPost.map(({ at }): JudgedPing => ({ at, verdict: 'inside' })),
    ...pings,
  ].sort((a, b) => a.at - b.at);
  return mergeSpans([
    ...beforeClockIn(facts, fixes),
    ...(isCut ? afterClockIn(facts, fixes, verified) : []),
  ]);
}
