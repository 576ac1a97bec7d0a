import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { figuresOf } from '@guard/core/pay/account';
import { hasLine } from '@guard/core/pay/hasLine';
import { chunksOf } from '../../platform/db/chunks';
import { toBit, type Tx } from '../../platform/db/types';
import { untickedReview } from '../../records/lineReview';
import {
  evidenceJson,
  type Evidence,
  type LineRecord,
} from '../../records/lines';
import { setOverride } from '../../records/overrides';
import { loadBook, storePeriod, type Book } from '../../records/periods';
import { markStale } from '../pricing/staleness';
import { evidenceOf } from './lineEvidence';
import { loadFindings } from './shiftFindings';

interface ShiftPlace {
  shiftId: string;
  agencyId: string;
  periodId: string;
  memberId: string;
  postId: string;
  startAt: number;
}

const updateLine = (tx: Tx, { id }: LineRecord, values: Partial<LineRecord>) =>
  tx.updateTable('timesheetLines').set(values).where('id', '=', id).execute();

const newLine = (place: ShiftPlace, evidence: Evidence) => ({
  ...place,
  ...untickedReview(evidence, 0),
  id: randomUUID(),
  standing: 1 as const,
  evidence: evidenceJson.write(evidence),
  revision: 1,
  changedSinceDecision: 0 as const,
});

/** Returns false when there was nothing to change. */
async function reviseLine(
  tx: Tx,
  line: LineRecord,
  place: ShiftPlace,
  evidence: Evidence,
  now: number,
  byUpgrade: boolean,
) {
  const text = evidenceJson.write(evidence);
  const before = evidenceJson.read(line.evidence);
  const sameDuty =
    line.memberId === place.memberId && line.startAt === place.startAt;
  if (
    line.standing &&
    sameDuty &&
    line.postId === place.postId &&
    isDeepStrictEqual(before, evidence)
  ) {
    return false;
  }
  if (
    byUpgrade &&
    isDeepStrictEqual(figuresOf(before.time), figuresOf(evidence.time))
  ) {
    // What HR decided on these figures stands.
    await updateLine(tx, line, {
      ...(!line.reviewedAt &&
        untickedReview(evidence, line.changedSinceDecision)),
      evidence: text,
    });
    return true;
  }
  if (line.override && !sameDuty) {
    await setOverride(tx, line, null, {
      at: now,
      byName: 'Roster',
      reason: 'The shift was moved, or given to another guard.',
    });
  }
  const changedSinceDecision = toBit(
    Boolean(line.changedSinceDecision || line.reviewedAt || line.override),
  );
  await updateLine(tx, line, {
    ...place,
    ...untickedReview(evidence, changedSinceDecision),
    standing: 1,
    evidence: text,
    revision: line.revision + 1,
    changedSinceDecision,
  });
  return true;
}

/** A locked line stays as it is; what the evidence now says is kept beside it. */
async function noteLateEvidence(tx: Tx, line: LineRecord, evidence: Evidence) {
  const isSame = isDeepStrictEqual(evidenceJson.read(line.evidence), evidence);
  const evidenceAfterLock = isSame ? null : evidenceJson.write(evidence);
  if (evidenceAfterLock !== line.evidenceAfterLock) {
    await updateLine(tx, line, { evidenceAfterLock });
  }
}

async function updateSome(
  tx: Tx,
  book: Book,
  shiftIds: string[],
  now: number,
  byUpgrade: boolean,
) {
  const shifts = await tx
    .selectFrom('shifts')
    .select([
      'id as shiftId',
      'agencyId',
      'memberId',
      'postId',
      'startAt',
      'status',
    ])
    .where('id', 'in', shiftIds)
    .execute();
  const lines = await tx
    .selectFrom('timesheetLines')
    .selectAll()
    .where('shiftId', 'in', shiftIds)
    .execute();
  const lineOf = new Map(lines.map(line => [line.shiftId, line]));
  const overIds = shifts
    .filter(shift => hasLine(shift.status))
    .map(shift => shift.shiftId);
  const findingsOf = await loadFindings(tx, overIds, now);

  const added = [];
  const touched: { memberId: string; startAt: number }[] = [];
  for (const { shiftId, agencyId, memberId, postId, startAt } of shifts) {
    const shift = { shiftId, agencyId, memberId, postId, startAt };
    const line = lineOf.get(shiftId);
    const findings = findingsOf.get(shiftId);
    const evidence = findings && evidenceOf(findings, now);
    const period = book.at(shift.startAt);
    if (period.lock) {
      if (line && evidence) {
        await noteLateEvidence(tx, line, evidence);
      }
    } else if (evidence) {
      await storePeriod(tx, book, period);
      const place = { ...shift, periodId: period.id };
      if (!line) {
        added.push(newLine(place, evidence));
        touched.push(shift);
      } else if (await reviseLine(tx, line, place, evidence, now, byUpgrade)) {
        touched.push(shift, line);
      }
    } else if (line?.standing) {
      await updateLine(tx, line, { standing: 0, review: 'clear' });
      touched.push(line);
    }
  }

  if (added.length > 0) {
    await tx.insertInto('timesheetLines').values(added).execute();
  }
  if (touched.length > 0) {
    const earliest = book.at(Math.min(...touched.map(each => each.startAt)));
    const memberIds = touched.map(each => each.memberId);
    await markStale(tx, book.agency.id, memberIds, earliest.startDate);
  }
}

/** Brings the lines of one agency's shifts into step with them, in the job that changed them. */
export async function updateLines(
  tx: Tx,
  agencyId: string,
  shiftIds: readonly string[],
  now: number,
  byUpgrade = false,
) {
  const book = await loadBook(tx, agencyId);
  for (const chunk of chunksOf(shiftIds)) {
    await updateSome(tx, book, chunk, now, byUpgrade);
  }
}
