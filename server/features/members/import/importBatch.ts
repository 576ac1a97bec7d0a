import { randomUUID } from 'node:crypto';
import { parseRate } from '@guard/core/money/rates';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import { membersChanged, payTermsChanged } from '../../../derived/changes';
import { chunksOf } from '../../../platform/db/chunks';
import type { Tx } from '../../../platform/db/types';
import {
  auditRow,
  detailsOf,
  insertAuditRows,
  type Actor,
} from '../../../records/audit';
import { identityColumns } from '../../../records/memberIdentity';
import {
  saveMemberRows,
  saveRateRows,
  saveRestDayRows,
} from '../../../records/memberRows';
import { FROM_THE_START } from '../../../records/payTerms';
import type { Match } from './matchGuards';

type RowsOf<Save extends (tx: Tx, rows: never) => unknown> =
  Parameters<Save>[1] extends readonly (infer Row)[] ? Row[] : never;

/** Gathers every row beforehand, so that the write job has only to store them. */
export function createImportBatch(actor: Actor, today: string, now: number) {
  const { agencyId } = actor;
  const members: RowsOf<typeof saveMemberRows> = [];
  const rates: RowsOf<typeof saveRateRows> = [];
  const restDays: RowsOf<typeof saveRestDayRows> = [];
  const entries: RowsOf<typeof insertAuditRows> = [];
  const renamedIds: string[] = [];
  const repricedIds: string[] = [];

  /** Returns what it changes. */
  function add({ listed, stored }: Match) {
    const { fullName, mobile, email, hourlyRate, restDay } = listed;
    const id = stored?.id ?? randomUUID();
    const after = {
      employeeNo: stored?.employeeNo ?? listed.employeeNo,
      fullName: fullName ?? stored!.fullName,
      mobile: mobile ?? stored?.mobile ?? null,
      email: email ?? stored?.email ?? null,
    };
    const names = detailsOf({ fullName, mobile, email }, stored);
    const terms = detailsOf({ hourlyRate, restDay }, stored);
    const audit = (action: AuditAction, details: AuditDetail[]) =>
      entries.push(
        auditRow(actor, {
          at: now,
          action,
          subjectId: id,
          subject: after.fullName,
          details,
        }),
      );

    if (names.length > 0) {
      members.push({
        id,
        agencyId,
        role: 'guard',
        active: 1,
        createdAt: now,
        ...identityColumns(after),
      });
    }
    const effectiveFrom = stored ? today : FROM_THE_START;
    if (hourlyRate && hourlyRate !== stored?.hourlyRate) {
      rates.push({
        memberId: id,
        effectiveFrom,
        hourlyRate: parseRate(hourlyRate)!,
      });
    }
    if (restDay && restDay !== stored?.restDay) {
      restDays.push({ memberId: id, effectiveFrom, restDay });
    }

    if (!stored) {
      const details = [...detailsOf({ mobile, email }), ...terms];
      const { employeeNo } = after;
      audit('member.created', [
        ...detailsOf({ role: 'guard', employeeNo }),
        ...details,
      ]);
      return details;
    }
    if (names.length > 0) {
      renamedIds.push(id);
      audit('member.changed', names);
    }
    if (terms.length > 0) {
      terms.push({ field: 'effectiveFrom', to: today });
      repricedIds.push(id);
      audit('member.rate_changed', terms);
    }
    return [...names, ...terms];
  }

  async function save(tx: Tx) {
    // Uniqueness is checked row by row, and two guards may be swapping numbers.
    for (const ids of chunksOf(renamedIds)) {
      await tx
        .updateTable('members')
        .set({ email: null, mobile: null })
        .where('id', 'in', ids)
        .execute();
    }
    await saveMemberRows(tx, members);
    await saveRateRows(tx, rates);
    await saveRestDayRows(tx, restDays);
    await insertAuditRows(tx, entries);
    await membersChanged(tx, agencyId, renamedIds);
    await payTermsChanged(tx, agencyId, repricedIds, today);
  }

  return { add, save };
}
