import { randomUUID } from 'node:crypto';
import { parseRate } from '@guard/core/money/rates';
import type { NewMember } from '@guard/core/schemas/member';
import type { Tx } from '../platform/db/types';
import { detailsOf, recordAudit, type Actor } from './audit';
import { claimIdentity } from './memberIdentity';
import { FROM_THE_START, savePayTerms } from './payTerms';

export async function createMember(
  tx: Tx,
  actor: Actor,
  member: NewMember,
  now: number,
) {
  const { role, fullName, employeeNo, hourlyRate, restDay } = member;
  const { email = null, mobile = null } = member;
  const ids = { id: randomUUID(), agencyId: actor.agencyId };
  const identity = await claimIdentity(tx, {
    ...ids,
    fullName,
    email,
    mobile,
    employeeNo: employeeNo ?? null,
  });
  await tx
    .insertInto('members')
    .values({ ...ids, ...identity, role, active: 1, createdAt: now })
    .execute();
  await savePayTerms(tx, ids.id, FROM_THE_START, {
    hourlyRate: hourlyRate ? parseRate(hourlyRate)! : undefined,
    restDay: restDay ?? undefined,
  });
  await recordAudit(tx, actor, {
    at: now,
    action: 'member.created',
    subjectId: ids.id,
    subject: fullName,
    details: detailsOf({
      role,
      email,
      mobile,
      employeeNo,
      hourlyRate,
      restDay,
    }).filter(({ to }) => to !== null),
  });
  return ids.id;
}
