import { randomUUID } from 'node:crypto';
import { AGENCY_DEFAULTS } from '@guard/core/schemas/agency';
import { agencyChanged } from '../../derived/changes';
import { toBit, type Tx } from '../../platform/db/types';
import { recordLimits } from '../../records/agencies';
import { recordAudit } from '../../records/audit';
import { createMember } from '../../records/createMember';
import { seedHolidays } from './seedHolidays';

/** A new agency with the default settings, and its first admin. */
export async function createAgency(
  tx: Tx,
  founding: { agencyName: string; fullName: string; email: string },
  now: number,
  { compareFaces = true } = {},
) {
  const { agencyName, fullName, email } = founding;
  const agencyId = randomUUID();
  const agency = { id: agencyId, name: agencyName, ...AGENCY_DEFAULTS };
  await tx
    .insertInto('agencies')
    .values({ ...agency, compareFaces: toBit(compareFaces), createdAt: now })
    .execute();
  // The first settings also cover all earlier time.
  await recordLimits(tx, agency, 0);
  await seedHolidays(tx, agencyId);
  await agencyChanged(tx, agencyId);

  const founder = { agencyId, memberId: null };
  await recordAudit(tx, founder, {
    at: now,
    action: 'agency.created',
    subjectId: agencyId,
    subject: agencyName,
  });
  const admin = { role: 'admin', fullName, email } as const;
  return { agencyId, adminId: await createMember(tx, founder, admin, now) };
}
