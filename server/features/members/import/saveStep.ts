import { randomUUID } from 'node:crypto';
import { parseRate } from '@guard/core/money/rates';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import { SIGN_IN_FIELDS } from '@guard/core/schemas/member';
import { membersChanged, payTermsChanged } from '../../../derived/changes';
import type { Tx } from '../../../platform/db/types';
import { auditRow, detailsOf, insertAuditRows } from '../../../records/audit';
import { identityColumns } from '../../../records/memberIdentity';
import {
  saveMemberRows,
  saveRateRows,
  saveRestDayRows,
} from '../../../records/memberRows';
import { FROM_THE_START } from '../../../records/payTerms';
import { detailsOfChange, type Step } from './step';

export async function saveStep(tx: Tx, { actor, today, now, changes }: Step) {
  const { agencyId } = actor;
  const members = [];
  const rates = [];
  const restDays = [];
  const entries: ReturnType<typeof auditRow>[] = [];
  const renamedIds = [];
  const repricedIds = [];

  for (const change of changes) {
    const { listed, stored } = change;
    const { names, terms } = detailsOfChange(change, today);
    const id = stored?.id ?? randomUUID();
    const employeeNo = stored?.employeeNo ?? listed.employeeNo;
    const fullName = listed.fullName ?? stored!.fullName!;
    const audit = (action: AuditAction, details: AuditDetail[]) =>
      entries.push(
        auditRow(actor, {
          at: now,
          action,
          subjectId: id,
          subject: fullName,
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
        ...identityColumns({
          employeeNo,
          fullName,
          mobile: listed.mobile ?? stored?.mobile ?? null,
          email: listed.email ?? stored?.email ?? null,
        }),
      } as const);
    }
    const { hourlyRate, restDay } = listed;
    const dated = {
      memberId: id,
      effectiveFrom: stored ? today : FROM_THE_START,
    };
    if (hourlyRate && hourlyRate !== stored?.hourlyRate) {
      rates.push({ ...dated, hourlyRate: parseRate(hourlyRate)! });
    }
    if (restDay && restDay !== stored?.restDay) {
      restDays.push({ ...dated, restDay });
    }

    if (!stored) {
      const standing = detailsOf({ role: 'guard', employeeNo });
      audit('member.created', [...standing, ...names, ...terms]);
      continue;
    }
    if (names.length > 0) {
      renamedIds.push(id);
      audit('member.changed', names);
    }
    if (terms.length > 0) {
      repricedIds.push(id);
      audit('member.rate_changed', terms);
    }
  }

  // Two guards may be swapping numbers, and the other's turn may be still to come.
  for (const field of SIGN_IN_FIELDS) {
    const names = members.flatMap(member => member[field] ?? []);
    if (names.length > 0) {
      await tx
        .updateTable('members')
        .set(field, null)
        .where('agencyId', '=', agencyId)
        .where(field, 'in', names)
        .execute();
    }
  }
  await saveMemberRows(tx, members);
  await saveRateRows(tx, rates);
  await saveRestDayRows(tx, restDays);
  await insertAuditRows(tx, entries);
  await membersChanged(tx, agencyId, renamedIds);
  await payTermsChanged(tx, agencyId, repricedIds, today);
}
