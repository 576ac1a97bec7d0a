import { randomUUID } from 'node:crypto';
import type { Fix } from '@guard/core/geofence/aor';
import { verdictOf } from '@guard/core/geofence/verdict';
import { pingAgeRefusal, REFUSALS } from '@guard/core/judge/admission';
import { autoCloseAt, clockInOpensAt } from '@guard/core/judge/facts';
import type { ShiftTimes } from '@guard/core/roster/repeat';
import { shiftsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import {
  type FormerTerms,
  formerTermsColumn,
  formerTermsOf,
} from '../../records/formerTerms';
import type { JudgedShift } from '../../records/judgedShifts';
import { loadRules } from '../../records/rulesInForce';

type TimedFix = Fix & { at: number };

/** Makes the cancelled shift that keeps the evidence for these terms. */
async function keep(
  tx: Tx,
  shift: JudgedShift,
  terms: FormerTerms,
  now: number,
) {
  const { startAt, endAt, postId, changedAt } = terms;
  const { id, key } = await tx
    .insertInto('shifts')
    .values({
      id: randomUUID(),
      agencyId: shift.agencyId,
      memberId: shift.memberId,
      postId,
      startAt,
      endAt,
      status: 'cancelled',
      cancelReason: REFUSALS.shift_changed,
      orderedAt: changedAt,
      createdAt: now,
    })
    .returning(['id', 'key'])
    .executeTakeFirstOrThrow();
  return { id, key, at: now };
}

/**
 * A phone with no signal goes on by a shift's former times and post. Evidence
 * that fits only those is kept on a cancelled shift that has them. Returns that
 * shift, if any, for each of `fixes`, and whether a fix fits the shift as it is.
 */
export async function placeOnFormerShifts(
  tx: Tx,
  shift: JudgedShift,
  fixes: TimedFix[],
  now: number,
) {
  const all = formerTermsOf(shift);
  // Whoever has clocked in to the shift as it is now knows of the change.
  const isUnaware = (fix: TimedFix) =>
    fix.at < (shift.clockInAt ?? Infinity) && !pingAgeRefusal(fix.at, now);
  if (all.length === 0 || !fixes.some(isUnaware)) {
    return null;
  }
  const { agencyId } = shift;
  const rulesAt = await loadRules(
    tx,
    [shift, ...all].map(({ postId }) => ({ agencyId, postId })),
  );
  function isInside({ postId }: { postId: string }, fix: TimedFix) {
    const { aor, accuracyLimitM } = rulesAt({ agencyId, postId }, fix.at);
    return verdictOf(fix, aor, accuracyLimitM) === 'inside';
  }
  const isDuring = (terms: ShiftTimes, { at }: TimedFix) =>
    at >= clockInOpensAt(terms) && at <= terms.endAt;
  const fitting = (fix: TimedFix) =>
    all.filter(terms => isDuring(terms, fix) && isInside(terms, fix));
  function keptOn(fix: TimedFix) {
    const open = all.filter(terms =>
      isDuring({ ...terms, endAt: autoCloseAt(terms) }, fix),
    );
    const terms = [...open, ...fitting(fix)].findLast(each => each.keptOn);
    return terms && isUnaware(fix)
      ? { ...terms.keptOn!, isInside: isInside(terms, fix) }
      : undefined;
  }
  const fitsNow = (fix: TimedFix) =>
    fix.at >= shift.startAt &&
    fix.at <= shift.endAt &&
    (all.every(({ postId }) => postId === shift.postId) ||
      isInside(shift, fix));

  const made = [];
  for (const fix of fixes.filter(each => isUnaware(each) && !fitsNow(each))) {
    const candidates = fitting(fix);
    const terms = candidates.at(-1);
    if (terms && !candidates.some(each => each.keptOn)) {
      terms.keptOn = await keep(tx, shift, terms, now);
      made.push({ ...terms.keptOn, memberId: shift.memberId });
    }
  }
  if (made.length > 0) {
    await tx
      .updateTable('shifts')
      .set(formerTermsColumn(all))
      .where('key', '=', shift.key)
      .execute();
    await shiftsChanged(tx, [shift, ...made], now);
  }
  return { keptOn, fitsNow };
}
