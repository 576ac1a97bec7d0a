import { missingHolidays } from '@guard/core/pay/philippineHolidays';
import type { Holiday, HolidayYear } from '@guard/core/schemas/holiday';
import type { Db, Tables } from '../platform/db/types';
import { found } from '../platform/http/errors';

export function selectHolidays(db: Db, agencyId: string, year?: number) {
  const all = db
    .selectFrom('holidays')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .where('active', '=', 1);
  return year
    ? all
        .where('date', '>=', `${year}-01-01`)
        .where('date', '<=', `${year}-12-31`)
    : all;
}

export async function presentHolidays(
  db: Db,
  rows: Tables['holidays'][],
): Promise<Holiday[]> {
  if (rows.length === 0) {
    return [];
  }
  const limits = await db
    .selectFrom('holidayPosts')
    .selectAll()
    .where(
      'holidayId',
      'in',
      rows.map(row => row.id),
    )
    .execute();
  return rows.map(({ id, date, name, kind, active }) => ({
    id,
    date,
    name,
    kind,
    postIds: limits
      .filter(limit => limit.holidayId === id)
      .map(limit => limit.postId)
      .sort(),
    active: active === 1,
  }));
}

export async function findHoliday(db: Db, agencyId: string, id: string) {
  const rows = await selectHolidays(db, agencyId)
    .where('id', '=', id)
    .execute();
  return found((await presentHolidays(db, rows))[0], 'holiday');
}

export async function checkYear(
  db: Db,
  agencyId: string,
  year: number,
): Promise<HolidayYear> {
  const regular = await selectHolidays(db, agencyId, year)
    .where('kind', '=', 'regular')
    .execute();
  const missing = missingHolidays(regular.map(holiday => holiday.name));
  return { year, complete: missing.length === 0, missing };
}
