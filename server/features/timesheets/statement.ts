import { figuresOf, segmentsOf, verifiedSpans } from '@guard/core/pay/account';
import { paidSpans } from '@guard/core/pay/paidTime';
import type { OverrideStep } from '@guard/core/schemas/override';
import type { Statement } from '@guard/core/schemas/statement';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import {
  afterLockOf,
  rereadLines,
  runningEvidence,
} from '../../derived/current';
import type { Database } from '../../platform/db/database';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found } from '../../platform/http/errors';
import { evidenceJson, overrideOf } from '../../records/lines';
import { loadBook, presentPeriod } from '../../records/periods';
import {
  presentDeductions,
  presentLine,
  presentSpan,
} from '../../records/pricedLines';
import { loadFlagNotes } from './flagNotes';

async function findShift(db: Db, caller: Caller, shiftId: string) {
  const shift = await db
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .innerJoin('posts', 'posts.id', 'shifts.postId')
    .select([
      'memberId',
      'fullName',
      'postId',
      'posts.name as postName',
      'status',
    ])
    .where('shifts.id', '=', shiftId)
    .where('shifts.agencyId', '=', caller.agencyId)
    .$if(caller.role === 'guard', own =>
      own.where('memberId', '=', caller.memberId),
    )
    .executeTakeFirst();
  return found(shift, 'shift');
}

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
    // The shift may once have been another guard's.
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

/** A shift with a line is explained by that line, so a locked one reads as it was paid. */
export async function statementOf(
  database: Database,
  caller: Caller,
  shiftId: string,
  now: number,
): Promise<Statement> {
  const db = database.read;
  const shift = await findShift(db, caller, shiftId);
  const standing = await db
    .selectFrom('timesheetLines')
    .selectAll()
    .where('shiftId', '=', shiftId)
    .where('standing', '=', 1)
    .execute();
  const [record] = await rereadLines(database, standing);
  const line = record ? presentLine(record) : null;
  const evidence = record
    ? evidenceJson.read(record.evidence)
    : await runningEvidence(db, shiftId, now);
  const { time } = evidence;
  const override = record ? overrideOf(record) : null;
  const book = await loadBook(db, caller.agencyId);
  const period = book.at(time.startAt);
  return {
    shiftId,
    ...shift,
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
    paid: (record ? paidSpans(time, override) : verifiedSpans(time)).map(
      presentSpan,
    ),
    overrides: record ? await loadOverrideSteps(db, caller, record.id) : [],
    afterLock: record ? await afterLockOf(db, period, record) : null,
  };
}
