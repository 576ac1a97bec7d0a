import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isAnswered } from '@guard/core/pay/causes';
import { paidMinutes } from '@guard/core/pay/paidTime';
import type { Period } from '@guard/core/periods/periodBook';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import type { Cause } from '@guard/core/schemas/cause';
import { seenLinesSchema } from '@guard/core/schemas/override';
import { wallClockAt } from '@guard/core/time/calendar';
import { z } from 'zod';
import { linesDecided } from '../../derived/changes';
import { priceNow } from '../../derived/current';
import { groupBy } from '../../platform/db/groupBy';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { notFound, refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import {
  linesIn,
  loadCurrentLines,
  loadLinesOfShifts,
  saveLine,
} from '../../records/currentLines';
import { inReview, untickedReview } from '../../records/lineReview';
import {
  contentOf,
  decisionsJson,
  type LineContent,
  type LineRecord,
  overrideJson,
  type StoredOverride,
} from '../../records/lines';
import { membersOf, nameOf } from '../../records/members';
import { loadBook } from '../../records/periods';
import { presentLine } from '../../records/pricedLines';

/** A line as it stands within one job of decisions. */
export interface OpenLine {
  record: LineRecord;
  period: Period;
  fullName: string;
}

export function changedRefusal({ record, fullName }: OpenLine) {
  const { time, override } = contentOf(record);
  return refusal(
    'changed',
    `This line of ${fullName} has changed. It now has ${time.verifiedMin} min verified and ${paidMinutes(time, override)} min paid. Look at it again.`,
  );
}

/** Opens lines for HR's decisions, each of which is recorded with who and when. */
export async function decideOn(
  tx: Tx,
  caller: Caller,
  now: number,
  by: 'id' | 'shiftId',
  ids: readonly string[],
) {
  const records = await loadCurrentLines(tx, all =>
    all.where(`line.${by}`, 'in', ids).where('agencyId', '=', caller.agencyId),
  );
  if (records.filter(record => record.standing).length < new Set(ids).size) {
    throw notFound('timesheet line');
  }
  const book = await loadBook(tx, caller.agencyId);
  const byName = await nameOf(tx, caller.memberId);
  const lines: OpenLine[] = [];
  for (const record of records.sort((a, b) => a.startAt - b.startAt)) {
    lines.push({
      record,
      period: book.at(record.startAt),
      fullName: await nameOf(tx, record.memberId),
    });
  }

  const audit = (
    { record, fullName }: OpenLine,
    action: AuditAction,
    details: AuditDetail[],
  ) =>
    recordAudit(tx, caller, {
      at: now,
      action,
      subjectId: record.id,
      subject: `${fullName}, ${wallClockAt(record.startAt, book.agency.timezone)}`,
      details,
    });

  async function save(line: OpenLine, values: Partial<LineRecord>) {
    line.record = await saveLine(tx, line.period, line.record, values);
  }

  /** A line with an undecided claim stays listed. Putting one back reopens the causes that HR had left. */
  async function setReviewed(line: OpenLine, reviewed: boolean) {
    const { review, claimedMin, answered } = line.record;
    if (reviewed && review === 'unreviewed' && !claimedMin) {
      await save(line, {
        review: 'reviewed',
        reviewedAt: now,
        reviewedByName: byName,
      });
    } else if (!reviewed && (review === 'reviewed' || answered)) {
      const reopened = { ...line.record, answered: null };
      await save(line, {
        answered: null,
        ...untickedReview(reopened, book.agency),
      });
    } else {
      return;
    }
    await audit(line, 'line.reviewed', detailsOf({ reviewed }));
  }

  /** Answers one cause with no change of pay. */
  async function leave(line: OpenLine, cause: Cause) {
    const { answered, revision } = line.record;
    await save(line, {
      answered: answered ? `${answered},${cause}` : cause,
      revision: revision + 1,
    });
    await audit(line, 'line.reviewed', detailsOf({ cause }));
  }

  async function recordStep(
    line: OpenLine,
    before: LineContent,
    override: StoredOverride | null,
    reason: string | null,
  ) {
    const [fromMin, toMin] = [
      paidMinutes(before.time, before.override),
      paidMinutes(before.time, override),
    ];
    const times = override?.kind === 'times' ? override : null;
    await tx
      .insertInto('overrideSteps')
      .values({
        id: randomUUID(),
        lineId: line.record.id,
        memberId: line.record.memberId,
        at: now,
        byName,
        reason,
        kind: override?.kind ?? 'cleared',
        fromMin,
        toMin,
        fromAt: times?.from ?? null,
        toAt: times?.to ?? null,
      })
      .execute();
    await audit(line, override ? 'line.overridden' : 'line.override_cleared', [
      { field: 'paidMin', from: fromMin, to: toMin },
      ...detailsOf({ reason: reason ?? undefined }),
    ]);
  }

  /** Sets a line's override, or the decisions on its claims. Taking one back returns it to review. */
  async function change(
    line: OpenLine,
    wanted: Partial<Pick<LineContent, 'override' | 'decisions'>>,
    reason: string | null,
  ) {
    const { record } = line;
    const before = contentOf(record);
    const after = { ...before, ...wanted };
    const decided = {
      override: after.override && overrideJson.write(after.override),
      decisions:
        after.decisions.length > 0
          ? decisionsJson.write(after.decisions)
          : null,
    };
    const review = untickedReview({ ...record, ...decided }, book.agency);
    const staysTicked =
      record.review === 'reviewed' && after.override && !review.claimedMin;
    await save(line, {
      ...decided,
      revision: record.revision + 1,
      ...(staysTicked
        ? { claimedMin: review.claimedMin, stakeMin: review.stakeMin }
        : review),
    });
    if (!isDeepStrictEqual(after.override, before.override)) {
      await recordStep(line, before, after.override, reason);
    }
  }

  /**
   * Works out all that follows, and returns every line, priced. A `decided` one
   * is ticked off if no cause on it is left open, unless `tick` says otherwise.
   */
  async function conclude(decided: OpenLine[] = [], tick?: boolean) {
    await linesDecided(tx, book, records);
    const reload = () =>
      loadLinesOfShifts(
        tx,
        records.map(record => record.shiftId),
      );
    const current = await reload();
    for (const line of decided) {
      line.record = current.get(line.record.shiftId)!;
      if (tick ?? isAnswered(inReview(line.record, book.agency))) {
        await setReviewed(line, true);
      }
    }
    for (const [period, group] of groupBy(lines, line =>
      book.on(line.period.startDate),
    )) {
      await priceNow(
        tx,
        book,
        period,
        group.map(line => line.record.memberId),
      );
    }
    const priced = await reload();
    const guards = await membersOf(tx, caller.agencyId)
      .where(
        'id',
        'in',
        records.map(record => record.memberId),
      )
      .execute();
    return records.map(({ shiftId, memberId }) => {
      const { fullName, employeeNo } = guards.find(
        guard => guard.id === memberId,
      )!;
      const record = priced.get(shiftId)!;
      return presentLine({
        ...record,
        pricing: record.pricing!,
        fullName,
        employeeNo,
      });
    });
  }

  return {
    lines,
    signature: { at: now, byName },
    inReview: (line: OpenLine) => inReview(line.record, book.agency),
    audit,
    change,
    leave,
    setReviewed,
    conclude,
  };
}
export type Deciding = Awaited<ReturnType<typeof decideOn>>;

/** Parts lines into those that are as HR saw them, and the ids of those that have changed. */
export async function asSeen(
  tx: Tx,
  lines: OpenLine[],
  seen: z.output<typeof seenLinesSchema> = [],
) {
  const changed: OpenLine[] = [];
  for (const line of lines) {
    const { id, revision, claimedMin } = line.record;
    const saw = { revision, ...seen.find(each => each.id === id) };
    const locked =
      line.period.lock &&
      (await linesIn(tx, 'timesheetLines')
        .where('id', '=', id)
        .where('standing', '=', 1)
        .executeTakeFirst());
    const sawLocked =
      saw.revision === locked?.revision &&
      (saw.claimedMin ?? claimedMin) === claimedMin;
    if (saw.revision !== revision && !sawLocked) {
      changed.push(line);
    }
  }
  return {
    unchanged: lines.filter(line => !changed.includes(line)),
    changedIds: changed.map(line => line.record.id),
  };
}
