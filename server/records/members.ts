import type { Member } from '@guard/core/schemas/member';
import { dateAt } from '@guard/core/time/calendar';
import { toIsoOrNull } from '@guard/core/time/units';
import type { Selectable } from 'kysely';
import type { Db } from '../platform/db/types';
import { found } from '../platform/http/errors';
import { loadAgency } from './agencies';
import { loadPayTerms, presentTerms, termsOn } from './payTerms';
import type { MembersTable } from './schema/tables';

export type MemberRow = Selectable<MembersTable>;

export const membersOf = (db: Db, agencyId: string) =>
  db.selectFrom('members').selectAll().where('agencyId', '=', agencyId);

export const findMember = async (db: Db, agencyId: string, id: string) =>
  found(
    await membersOf(db, agencyId).where('id', '=', id).executeTakeFirst(),
    'member',
  );

export const withoutPay = (row: MemberRow): Member => ({
  id: row.id,
  agencyId: row.agencyId,
  authUserId: row.id,
  role: row.role,
  fullName: row.fullName,
  email: row.email,
  mobile: row.mobile,
  employeeNo: row.employeeNo,
  referencePhotoPath: row.referencePhotoPath,
  active: row.active === 1,
  hasPassword: row.passwordHash !== null,
  privacyAcknowledgedAt: toIsoOrNull(row.privacyAcknowledgedAt),
  privacyNoticeVersion: row.privacyNoticeVersion,
});

export const todayAt = async (db: Db, agencyId: string, now: number) =>
  dateAt(now, (await loadAgency(db, agencyId)).timezone);

/** Members of one agency, with the rate and rest day in force today. */
export async function withPay(db: Db, rows: MemberRow[], now: number) {
  if (!rows[0]) {
    return [];
  }
  const today = await todayAt(db, rows[0].agencyId, now);
  const histories = await loadPayTerms(
    db,
    rows.map(row => row.id),
  );
  return rows.map((row): Member => ({
    ...withoutPay(row),
    ...presentTerms(termsOn(histories.get(row.id), today)),
  }));
}

/** The whole record, for the member themselves or for whoever has just changed it. */
export async function loadFullMember(db: Db, id: string, now: number) {
  const rows = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', id)
    .execute();
  return found((await withPay(db, rows, now))[0], 'member');
}

export async function nameOf(db: Db, memberId: string) {
  const { fullName } = await db
    .selectFrom('members')
    .select('fullName')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return fullName;
}
