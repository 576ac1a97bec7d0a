import { spansOf } from '@guard/core/pay/claims';
import {
  overlapOf,
  paidElsewhere,
  type ShiftShare,
  takenBy,
} from '@guard/core/pay/otherShifts';
import { intersectSpans } from '@guard/core/time/spans';
import { groupBy } from '../../platform/db/groupBy';
import type { Db } from '../../platform/db/types';
import { type Evidence, evidenceJson } from '../../records/lines';
import {
  placedShifts,
  shareOf,
  SHIFT_REACH,
  type ShiftWithLine,
  withLines,
} from '../../records/nearbyShifts';

/** A shift with the evidence that its line should have; null for no line. */
export interface Draft extends ShiftWithLine {
  evidence: Evidence | null;
}

export const asStored = (shift: ShiftWithLine): Draft => ({
  ...shift,
  evidence: shift.line?.standing
    ? evidenceJson.read(shift.line.evidence)
    : null,
});

const isNear = (a: Draft, b: Draft) =>
  Math.abs(a.startAt - b.startAt) < SHIFT_REACH;

/** Only an override or a claim reaches beyond its own shift, and most shifts have neither. */
export const reachingOf = (shifts: ReturnType<typeof placedShifts>) =>
  shifts.where(({ exists, selectFrom }) =>
    exists(
      selectFrom('timesheetLines as line')
        .leftJoin('lateLines as late', 'late.id', 'line.id')
        .select('line.id')
        .whereRef('line.shiftId', '=', 'shifts.id')
        .where(eb =>
          eb('line.override', 'is not', null)
            .or('line.claimedMin', 'is not', null)
            .or('late.id', 'is not', null),
        ),
    ),
  );

async function loadNeighbours(db: Db, drafts: Draft[]) {
  const starts = drafts.map(draft => draft.startAt);
  const around = (memberIds: string[], reach: number) =>
    placedShifts(db)
      .where('memberId', 'in', memberIds)
      .where('startAt', '>', Math.min(...starts) - reach)
      .where('startAt', '<', Math.max(...starts) + reach);
  const reaching = await reachingOf(
    around(
      drafts.map(draft => draft.memberId),
      SHIFT_REACH,
    ),
  ).execute();
  const memberIds = [
    ...reaching,
    ...drafts.filter(
      ({ evidence }) => evidence?.claims.length || evidence?.overlaps,
    ),
  ].map(shift => shift.memberId);
  // The neighbours are bound by their own neighbours in turn.
  return memberIds.length === 0
    ? []
    : withLines(
        db,
        around([...new Set(memberIds)], 2 * SHIFT_REACH).where(
          'id',
          'not in',
          drafts.map(draft => draft.id),
        ),
      );
}

function boundBy(
  draft: Draft,
  evidence: Evidence,
  shares: Map<Draft, ShiftShare>,
): Evidence {
  const own = shares.get(draft)!;
  const neighbours = [...shares.keys()].filter(
    other => other !== draft && isNear(other, draft),
  );
  const others = neighbours.map(other => shares.get(other)!);
  // Pings that fit both a shift and its former times are claimed once.
  const recorded = neighbours.flatMap(other =>
    draft.status === 'cancelled' && other.status !== 'cancelled'
      ? (other.evidence?.claims.filter(claim => claim.source === 'phone') ?? [])
      : [],
  );
  return {
    ...evidence,
    time: { ...evidence.time, paidElsewhere: paidElsewhere(own, others) },
    heldElsewhere: intersectSpans(spansOf(evidence.claims), [
      ...takenBy(others),
      ...spansOf(recorded),
    ]),
    overlaps:
      overlapOf(
        own.earned,
        others.flatMap(other => other.earned),
      ).length > 0,
  };
}

/** These drafts and those of nearby shifts, each bound by its guard's other shifts. */
export async function withNeighbours(db: Db, drafts: Draft[]) {
  const neighbours = groupBy(
    await loadNeighbours(db, drafts),
    shift => shift.memberId,
  );
  return [...groupBy(drafts, draft => draft.memberId)].flatMap(
    ([memberId, own]) => {
      const all = [...own, ...(neighbours.get(memberId) ?? []).map(asStored)];
      const shares = new Map(
        all.map(draft => [draft, shareOf(draft, draft.evidence?.time)]),
      );
      return all
        .filter(draft => own.some(changed => isNear(changed, draft)))
        .map(draft => ({
          ...draft,
          evidence: draft.evidence && boundBy(draft, draft.evidence, shares),
        }));
    },
  );
}
