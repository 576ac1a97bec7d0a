import { parsePesos, toPesos } from '@guard/core/money/pesos';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import {
  NEEDS_EMPLOYEE_NO,
  NEEDS_RATE,
  type MemberChange,
} from '@guard/core/schemas/member';
import {
  memberChanged,
  payTermsChanged,
  shiftsChanged,
} from '../../derived/changes';
import { toBit, type Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit, type Actor } from '../../records/audit';
import { revokeInvite } from '../../records/links';
import { claimIdentity } from '../../records/memberIdentity';
import { membersOf, todayAt, type MemberRow } from '../../records/members';
import {
  FROM_THE_START,
  loadPayTerms,
  savePayTerms,
  termsOn,
  type Step,
} from '../../records/payTerms';
import { endSessionsOf } from '../../records/sessions';
import { futureShiftsOf, markCancelled } from '../../records/shifts';

const isActiveAs = (role: string, member: MemberRow) =>
  member.role === role && member.active === 1;

async function assertAnotherAdmin(tx: Tx, member: MemberRow) {
  const other = await membersOf(tx, member.agencyId)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('id', '!=', member.id)
    .executeTakeFirst();
  if (!other) {
    throw refusal(
      'last_admin',
      'This is the only admin. Make someone else an admin first.',
    );
  }
}

/** Saves a new rate or rest day, and returns what changed. */
async function changePayTerms(
  tx: Tx,
  member: MemberRow,
  change: MemberChange,
  now: number,
) {
  const date =
    change.effectiveFrom ?? (await todayAt(tx, member.agencyId, now));
  const history = (await loadPayTerms(tx, [member.id])).get(member.id);
  const { hourlyRate, restDay } = termsOn(history, date);
  const typedRate = change.hourlyRate ?? undefined;
  if (member.role === 'guard' && hourlyRate === null && !typedRate) {
    throw refusal('invalid', NEEDS_RATE, 'hourlyRate');
  }

  const before = {
    hourlyRate: hourlyRate === null ? null : toPesos(hourlyRate),
    restDay,
  };
  const details: AuditDetail[] = [];
  async function save(field: keyof typeof before, from: string, step: Step) {
    const to = change[field];
    const changed = detailsOf({ [field]: to }, before);
    // Terms that are given a date hold from it, though they are already in force.
    const isMeant = changed.length > 0 || change.effectiveFrom;
    if (isMeant && (await savePayTerms(tx, member.id, from, step))) {
      details.push(changed[0] ?? { field, to: to ?? null });
    }
  }
  if (typedRate) {
    await save('hourlyRate', hourlyRate === null ? FROM_THE_START : date, {
      hourlyRate: parsePesos(typedRate)!,
    });
  }
  await save('restDay', date, { restDay: change.restDay });
  return details.length > 0
    ? [...details, { field: 'effectiveFrom', to: date }]
    : [];
}

export async function changeMember(
  tx: Tx,
  actor: Actor,
  before: MemberRow,
  change: MemberChange,
  now: number,
) {
  const {
    role = before.role,
    fullName = before.fullName,
    email = before.email,
    employeeNo = before.employeeNo,
  } = change;
  const active = toBit(change.active ?? before.active === 1);
  const after = { ...before, role, fullName, email, employeeNo, active };
  const { id, agencyId } = after;
  const audit = (action: AuditAction, details?: AuditDetail[]) =>
    recordAudit(tx, actor, {
      at: now,
      action,
      subjectId: id,
      subject: fullName,
      details,
    });

  if (role === 'guard' && !employeeNo) {
    throw refusal('invalid', NEEDS_EMPLOYEE_NO, 'employeeNo');
  }
  if (isActiveAs('admin', before) && !isActiveAs('admin', after)) {
    await assertAnotherAdmin(tx, before);
  }
  await tx
    .updateTable('members')
    .set({ ...(await claimIdentity(tx, after)), role, active })
    .where('id', '=', id)
    .execute();

  const details = detailsOf({ role, fullName, email, employeeNo }, before);
  if (details.length > 0) {
    await audit('member.changed', details);
    await memberChanged(tx, after);
  }
  const payDetails = await changePayTerms(tx, after, change, now);
  if (payDetails.length > 0) {
    await audit('member.rate_changed', payDetails);
    await payTermsChanged(tx, after);
  }

  if (active !== before.active) {
    await audit(active ? 'member.reactivated' : 'member.deactivated');
    await endSessionsOf(tx, id);
  }
  // An invite that HR made for a guard must not open a promoted account.
  if (!active || role !== before.role) {
    await revokeInvite(tx, id);
  }
  if (isActiveAs('guard', before) && !isActiveAs('guard', after)) {
    const reason = active
      ? 'The member is no longer a guard.'
      : 'The guard was deactivated.';
    const future = await futureShiftsOf(tx, agencyId, id, now);
    await markCancelled(tx, actor, future, reason, now);
    await shiftsChanged(tx, future, now);
  }
}
