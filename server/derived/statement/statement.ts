import { figuresOf, segmentsOf, verifiedSpans } from '@guard/core/pay/account';
import { paidSpans } from '@guard/core/pay/paidTime';
import type { Period } from '@guard/core/periods/periodBook';
import type { OverrideStep } from '@guard/core/schemas/override';
import type { Statement } from '@guard/core/schemas/statement';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { Database } from '../../platform/db/database';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import {
  presentAdjustment,
  selectAdjustments,
} from '../../records/adjustments';
import { evidenceJson, overrideOf } from '../../records/lines';
import { loadBook, presentPeriod } from '../../records/periods';
import {
  presentDeductions,
  presentLine,
  presentSpan,
  selectLateLines,
  selectPricedLines,
} from '../../records/pricedLines';
import { findShift } from '../../records/shifts';
import { afterLockOf } from '../../records/afterLock';
import { loadFlagNotes } from '../../records/flagNotes';
import { currentClaims, runningEvidence } from '../lines/lineEvidence';
import { pricedPeriod } from '../pricing/pricePeriod';

async function loadOverrideSteps(
  db: Db,
  caller: Caller,
  lineId: string,
): Promise<OverrideStep[]> {
  const steps = await db
    .selectFrom('overrideSteps')
    .select([
      'id',
      'at',
      'byName',
      'kind',
      'fromMin',
      'toMin',
      'reason',
      'fromAt',
      'toAt',
    ])
    .where('lineId', '=', lineId)
    // Up to database version 2, a shift could change its guard.
    .$if(caller.role === 'guard', own =>
      own.where('memberId', '=', caller.memberId),
    )
    .orderBy('key')
    .execute();
  return steps.map(({ at, fromAt, toAt, ...step }) => ({
    ...step,
    at: toIso(at),
    from: toIsoOrNull(fromAt),
    to: toIsoOrNull(toAt),
  }));
}

async function loadAdjustments(
  db: Db,
  period: Period,
  memberId: string,
  lineId: string,
) {
  const rows = await selectAdjustments(db, period.agencyId)
    .where('adjustments.active', '=', 1)
    .where(eb =>
      eb('lineId', '=', lineId).or(
        eb
          .and({ settlesPeriodId: period.id, memberId })
          .and('lineId', 'is', null),
      ),
    )
    .orderBy('key')
    .execute();
  return rows.map(presentAdjustment);
}

/** A shift with a line is explained by that line, so a locked one reads as it was paid. */
export async function statementOf(
  database: Database,
  caller: Caller,
  shiftId: string,
  now: number,
): Promise<Statement> {
  const db = database.read;
  const shift = await findShift(db, caller, shiftId);
  const { memberId, memberName: fullName, postId, postName, status } = shift;
  const book = await loadBook(db, caller.agencyId);
  const period = book.at(shift.startAt);
  await pricedPeriod(database, caller.agencyId, period.id, [memberId]);
  const record = await selectPricedLines(db, period.id)
    .where('shiftId', '=', shiftId)
    .executeTakeFirst();
  const afterLock = await afterLockOf(db, period, shiftId);
  const late =
    afterLock &&
    (await selectLateLines(db, period.id)
      .where('shiftId', '=', shiftId)
      .executeTakeFirst());
  const lineId = record?.id ?? afterLock?.lineId;
  const line = record ? presentLine(record) : null;
  const evidence = record
    ? evidenceJson.read(record.evidence)
    : await runningEvidence(db, shiftId, now);
  const { time } = evidence;
  const override = record ? overrideOf(record) : null;
  return {
    shiftId,
    memberId,
    fullName,
    postId,
    postName,
    status,
    ...(line && {
      fullName: line.fullName,
      postName: line.postName,
      status: line.status,
    }),
    startAt: toIso(time.startAt),
    endAt: toIso(time.endAt),
    clockInAt: toIsoOrNull(evidence.clockInAt),
    clockOutAt: toIsoOrNull(evidence.clockOutAt),
    period: presentPeriod(book, period),
    ...figuresOf(time),
    segments: segmentsOf(time).map(presentSpan),
    deductions: presentDeductions(time, override),
    marks: evidence.marks,
    refusedAttempts: evidence.refusedAttempts,
    strayPings: evidence.strayPings,
    notes: (await loadFlagNotes(db, [shiftId]))(shiftId),
    endNote: evidence.endNote,
    line,
    lateLine: late ? presentLine(late) : null,
    paid: (record ? paidSpans(time, override) : verifiedSpans(time)).map(
      presentSpan,
    ),
    overrides: lineId ? await loadOverrideSteps(db, caller, lineId) : [],
    claims: await currentClaims(db, shiftId, now),
    adjustments: lineId
      ? await loadAdjustments(db, period, memberId, lineId)
      : [],
    afterLock,
  };
}
