import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { figuresOf } from '@guard/core/pay/account';
import { claimedMinutes } from '@guard/core/pay/claims';
import { hasLine } from '@guard/core/pay/hasLine';
import type { Period } from '@guard/core/periods/periodBook';
import { subtractSpans } from '@guard/core/time/spans';
import { chunksOf } from '../../platform/db/chunks';
import { selectIn } from '../../platform/db/selectIn';
import { toBit, type Tx } from '../../platform/db/types';
import { saveLine } from '../../records/currentLines';
import { formerTermsOf } from '../../records/formerTerms';
import type { JudgedShift } from '../../records/judgedShifts';
import { untickedReview } from '../../records/lineReview';
import {
  contentOf,
  type Evidence,
  evidenceJson,
  type LineRecord,
} from '../../records/lines';
import {
  placedShifts,
  SHIFT_REACH,
  withLines,
} from '../../records/nearbyShifts';
import { type Book, loadBook, storePeriod } from '../../records/periods';
import { markLinesStale } from '../pricing/staleness';
import { evidenceOf } from './lineEvidence';
import { asStored, type Draft, reachingOf, withNeighbours } from './neighbours';
import { loadFindings } from './shiftFindings';

const placeOf = (
  { id, agencyId, memberId, postId, startAt }: Draft,
  period: Period,
) => ({
  shiftId: id,
  agencyId,
  memberId,
  postId,
  startAt,
  periodId: period.id,
});

function newLine(
  book: Book,
  draft: Draft,
  period: Period,
  evidence: Evidence,
): LineRecord {
  const line = {
    ...placeOf(draft, period),
    id: randomUUID(),
    standing: 1,
    evidence: evidenceJson.write(evidence),
    override: null,
    decisions: null,
    answered: null,
    pricing: null,
    revision: 1,
    changedSinceDecision: 0,
  } as const;
  return { ...line, ...untickedReview(line, book.agency) };
}

/** What people say of a shift, as against what was measured. */
const WORDS = ['triage', 'claims', 'heldElsewhere'];

/** What must change for the line to match its draft, if anything. */
function changesTo(
  book: Book,
  line: LineRecord,
  draft: Draft,
  period: Period,
  keepsReview: boolean,
): Partial<LineRecord> | null {
  if (!draft.evidence) {
    // A locked line that a late clock-in has reopened waits for the close.
    const waits = period.lock && draft.status !== 'cancelled';
    return line.standing && !waits
      ? { standing: 0, review: 'clear', claimedMin: null }
      : null;
  }
  const evidence = evidenceJson.write(draft.evidence);
  const isSamePlace = line.standing && line.postId === draft.postId;
  if (isSamePlace && line.evidence === evidence) {
    return null;
  }
  const [before, after] = [contentOf(line), contentOf({ ...line, evidence })];
  const differsOnlyIn = (parts: string[]) =>
    isSamePlace &&
    (Object.keys(after) as (keyof Evidence)[]).every(
      part =>
        parts.includes(part) || isDeepStrictEqual(before[part], after[part]),
    );
  if (differsOnlyIn(period.lock ? ['triage'] : [])) {
    return null;
  }

  const revision = line.revision + 1;
  const listedAgain = (values: Partial<LineRecord>) => ({
    ...values,
    ...untickedReview({ ...line, ...values }, book.agency),
  });
  const withTickKept = (values: Partial<LineRecord>) =>
    line.reviewedAt ? values : listedAgain(values);
  if (
    keepsReview &&
    claimedMinutes(after) === 0 &&
    isDeepStrictEqual(
      [figuresOf(before.time), before.overlaps],
      [figuresOf(after.time), after.overlaps],
    )
  ) {
    // What HR decided on these figures stands.
    return withTickKept({ evidence });
  }
  if (differsOnlyIn(WORDS)) {
    const asksNothingNew =
      differsOnlyIn(['triage']) &&
      subtractSpans(before.triage.upheld, after.triage.upheld).length === 0;
    return (asksNothingNew ? withTickKept : listedAgain)({
      evidence,
      revision,
    });
  }
  return listedAgain({
    ...placeOf(draft, period),
    standing: 1,
    evidence,
    revision,
    answered: null,
    changedSinceDecision: toBit(
      Boolean(line.changedSinceDecision || line.reviewedAt || line.override),
    ),
  });
}

async function saveDrafts(
  tx: Tx,
  book: Book,
  drafts: Draft[],
  keepsReview = false,
) {
  const added: LineRecord[] = [];
  const touched: { memberId: string; startAt: number }[] = [];
  for (const draft of await withNeighbours(tx, drafts)) {
    const { line, evidence } = draft;
    const period = book.at(draft.startAt);
    if (evidence) {
      await storePeriod(tx, book, period);
    }
    const changes = line && changesTo(book, line, draft, period, keepsReview);
    if (changes) {
      await saveLine(tx, period, line, changes);
      touched.push(draft, line);
    } else if (evidence && !line) {
      const made = newLine(book, draft, period, evidence);
      // After the lock only its copy counts.
      added.push(
        period.lock
          ? { ...(await saveLine(tx, period, made, made)), standing: 0 }
          : made,
      );
      touched.push(draft);
    }
  }
  if (added.length > 0) {
    await tx.insertInto('timesheetLines').values(added).execute();
  }
  await markLinesStale(tx, book, touched);
}

/** Brings the lines of one agency's shifts into step with them, in the job that changed them. */
export async function updateLines(
  tx: Tx,
  agencyId: string,
  shiftIds: readonly string[],
  now: number,
  keepsReview = false,
) {
  const book = await loadBook(tx, agencyId);
  for (const ids of chunksOf(shiftIds)) {
    const shifts = await withLines(tx, placedShifts(tx).where('id', 'in', ids));
    const over = shifts.filter(
      ({ status }) => hasLine(status) || status === 'cancelled',
    );
    const findingsOf = await loadFindings(
      tx,
      over.map(shift => shift.id),
      now,
    );
    const drafts = shifts.map(shift => {
      const findings = findingsOf.get(shift.id);
      const evidence = findings ? evidenceOf(findings, now) : null;
      const isPaid = shift.line?.standing && shift.line.override;
      const counts = hasLine(shift.status) || isPaid || evidence?.claims.length;
      return { ...shift, evidence: counts ? evidence : null };
    });
    await saveDrafts(tx, book, drafts, keepsReview);
  }
}

/** After HR's decision on these lines, which leaves their own evidence as it is. */
export async function updateNeighbours(tx: Tx, book: Book, shiftIds: string[]) {
  const shifts = await withLines(
    tx,
    placedShifts(tx).where('id', 'in', shiftIds),
  );
  await saveDrafts(tx, book, shifts.map(asStored));
}

/** A shift with no line yet still holds time, or has given it up, that its guard has claimed. */
export async function updateClaimsAround(tx: Tx, shifts: JudgedShift[]) {
  const earliest = Math.min(
    ...shifts
      .flatMap(shift => [shift, ...formerTermsOf(shift)])
      .map(terms => terms.startAt),
  );
  const claimed = await selectIn(
    shifts.map(shift => shift.memberId),
    memberIds =>
      reachingOf(
        placedShifts(tx)
          .where('memberId', 'in', memberIds)
          .where('startAt', '>', earliest - SHIFT_REACH),
      ),
  );
  for (const some of chunksOf(claimed)) {
    await updateNeighbours(
      tx,
      await loadBook(tx, some[0]!.agencyId),
      some.map(shift => shift.id),
    );
  }
}
