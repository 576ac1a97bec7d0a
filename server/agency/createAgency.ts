import { randomUUID } from 'node:crypto';
import { AGENCY_DEFAULTS } from '@guard/core/schemas/agency';
import { recordAudit } from '../audit/recordAudit';
import type { Db } from '../db/tables';
import { seedHolidays } from '../holidays/seedHolidays';
import { createMember } from '../members/createMember';
import { agencyChanged } from '../timesheets/payInputs';
import { recordLimits } from './queries';

/** A new agency with the default settings, and its first admin. */
export async function createAgency(
  tx: Db,
  founding: { agencyName: string; fullName: string; email: string },
  now: number,
) {
  const { agencyName, fullName, email } = founding;
  const agencyId = randomUUID();
  const agency = { id: agencyId, name: agencyName, ...AGENCY_DEFAULTS };
  await tx
    .insertInto('agencies')
    .values({ ...agency, createdAt: now })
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
