import { isDeepStrictEqual } from 'node:util';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import { wallClockAt } from '@guard/core/time/calendar';
import { payDecided } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { detailsOf, recordAudit } from '../../records/audit';
import { untickedReview } from '../../records/lineReview';
import {
  evidenceJson,
  overrideOf,
  type StoredOverride,
} from '../../records/lines';
import { nameOf } from '../../records/members';
import { setOverride } from '../../records/overrides';
import { findOpenLines, type OpenLine } from './access';

/** Opens lines for HR's decisions, each of which is recorded with who and when. */
export async function decideOn(
  tx: Tx,
  caller: Caller,
  now: number,
  by: 'id' | 'shiftId',
  ids: readonly string[],
) {
  const { lines, firstPeriod, timezone } = await findOpenLines(
    tx,
    caller.agencyId,
    by,
    ids,
  );
  const byName = await nameOf(tx, caller.memberId);
  await payDecided(
    tx,
    firstPeriod,
    lines.map(line => line.memberId),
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
