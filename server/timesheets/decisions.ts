import { isDeepStrictEqual } from 'node:util';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import { wallClockAt } from '@guard/core/time/calendar';
import { detailsOf, recordAudit } from '../audit/recordAudit';
import type { Caller } from '../auth/callers';
import type { Db } from '../db/tables';
import { findOpenLines, nameOf, type OpenLine } from './access';
import { untickedReview } from './lines/evidence';
import { setOverride } from './lines/setOverride';
import { evidenceJson, overrideOf, type StoredOverride } from './lines/stored';
import { markStale } from './pricing/staleness';

/** Opens lines for HR's decisions, each of which is recorded with who and when. */
export async function decideOn(
  tx: Db,
  caller: Caller,
  now: number,
  by: 'id' | 'shiftId',
  ids: readonly string[],
) {
  const { lines, fromDate, timezone } = await findOpenLines(
    tx,
    caller.agencyId,
    by,
    ids,
  );
  const byName = await nameOf(tx, caller.memberId);
  await markStale(
    tx,
    caller.agencyId,
    lines.map(line => line.memberId),
    fromDate,
  );

  const audit = (line: OpenLine, action: AuditAction, details: AuditDetail[]) =>
    recordAudit(tx, caller, {
      at: now,
      action,
      subjectId: line.id,
      subject: `${line.fullName}, ${wallClockAt(line.startAt, timezone)}`,
      details,
    });

  async function setReviewed(line: OpenLine, reviewed: boolean) {
    if (line.review !== (reviewed ? 'unreviewed' : 'reviewed')) {
      return;
    }
    await tx
      .updateTable('timesheetLines')
      .set(
        reviewed
          ? { review: 'reviewed', reviewedAt: now, reviewedByName: byName }
          : untickedReview(
              evidenceJson.read(line.evidence),
              line.changedSinceDecision,
            ),
      )
      .where('id', '=', line.id)
      .execute();
    await audit(line, 'line.reviewed', detailsOf({ reviewed }));
  }

  async function override(
    line: OpenLine,
    wanted: StoredOverride | null,
    body: { overrideReason?: string | null; markReviewed?: boolean },
  ) {
    // A request sent again, because its reply was lost, adds no second step.
    if (!isDeepStrictEqual(wanted, overrideOf(line))) {
      const reason = body.overrideReason || null;
      const { fromMin, toMin } = await setOverride(tx, line, wanted, {
        at: now,
        byName,
        reason,
      });
      await audit(line, wanted ? 'line.overridden' : 'line.override_cleared', [
        { field: 'paidMin', from: fromMin, to: toMin },
        ...detailsOf({ reason: reason ?? undefined }),
      ]);
    }
    if (body.markReviewed) {
      await setReviewed(line, true);
    }
  }

  return { lines, setReviewed, override };
}
