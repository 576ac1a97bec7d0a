import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import {
  missingSignInName,
  NEEDS_EMPLOYEE_NO,
  type MemberChange,
} from '@guard/core/schemas/member';
import { membersChanged, shiftsChanged } from '../../derived/changes';
import { toBit, type Tx } from '../../platform/db/types';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit, type Actor } from '../../records/audit';
import { revokeInvite } from '../../records/links';
import { claimIdentity } from '../../records/memberIdentity';
import { membersOf, type MemberRow } from '../../records/members';
import { endSessionsOf } from '../../records/sessions';
import { markCancelled } from '../../records/shifts';
import { addSteps } from './payTerms';
import { secureIfPromoted } from './promotion';
import { loadRosterEffect } from './rosterEffect';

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

/** Only a guard's phone can send pings and clock out. */
async function assertOffDuty(tx: Tx, member: MemberRow, now: number) {
  if (
    member.role === 'guard' &&
    (await loadRosterEffect(tx, member, now)).active
  ) {
    throw refusal(
      'on_duty',
      'This guard is on duty. Change their role once the duty has ended.',
      'role',
    );
  }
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
    mobile = before.mobile,
    employeeNo = before.employeeNo,
  } = change;
  const active = toBit(change.active ?? before.active === 1);
  const named = { role, fullName, email, mobile, employeeNo };
  const after = { ...before, ...named, active };
  const { id } = after;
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
  const missing = missingSignInName(after);
  if (missing) {
    throw refusal('invalid', missing.message, missing.field);
  }
  if (isActiveAs('admin', before) && !isActiveAs('admin', after)) {
    await assertAnotherAdmin(tx, before);
  }
  if (role !== before.role) {
    await assertOffDuty(tx, before, now);
  }
  await tx
    .updateTable('members')
    .set({ ...(await claimIdentity(tx, after)), role, active })
    .where('id', '=', id)
    .execute();

  const details = detailsOf(named, before);
  if (details.length > 0) {
    await audit('member.changed', details);
    await membersChanged(tx, after.agencyId, [id]);
  }
  await addSteps({ tx, actor, member: after, now }, change);

  if (active !== before.active) {
    await audit(active ? 'member.reactivated' : 'member.deactivated');
    await endSessionsOf(tx, id);
  }
  // An invite that HR made for a guard must not open a promoted account.
  if (!active || role !== before.role) {
    await revokeInvite(tx, id);
  }
  await secureIfPromoted(tx, before, role);
  if (isActiveAs('guard', before) && !isActiveAs('guard', after)) {
    const reason = active
      ? 'The member is no longer a guard.'
      : 'The guard was deactivated.';
    const { future } = await loadRosterEffect(tx, before, now);
    await markCancelled(tx, actor, future, reason, now);
    await shiftsChanged(tx, future, now);
  }
}
