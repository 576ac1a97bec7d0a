import type { Caller } from '../auth/callers';
import type { Db } from '../db/tables';
import { notFound } from '../http/errors';
import { assertOpen, loadBook } from '../periods/periodAccess';

/** Whose records a request is about. A guard's are always their own. */
export function memberInView(caller: Caller, memberId: string | undefined) {
  if (caller.role !== 'guard') {
    return memberId;
  }
  if (memberId && memberId !== caller.memberId) {
    throw notFound('guard');
  }
  return caller.memberId;
}

export async function nameOf(db: Db, memberId: string) {
  const { fullName } = await db
    .selectFrom('members')
    .select('fullName')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return fullName;
}

/** The lines that HR is about to change: all of them found, and none locked. */
export async function findOpenLines(
  tx: Db,
  agencyId: string,
  by: 'id' | 'shiftId',
  ids: readonly string[],
) {
  const wanted = [...new Set(ids)];
  const lines = await tx
    .selectFrom('timesheetLines')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('members')
        .select('fullName')
        .whereRef('members.id', '=', 'memberId')
        .$asScalar()
        .as('fullName'),
    )
    .where(by, 'in', wanted)
    .where('agencyId', '=', agencyId)
    .where('standing', '=', 1)
    .execute();
  if (lines.length < wanted.length) {
    throw notFound('timesheet line');
  }
  const book = await loadBook(tx, agencyId);
  const periods = lines.map(line => book.at(line.startAt));
  periods.forEach(assertOpen);
  const [fromDate] = periods.map(period => period.startDate).sort();
  return { lines, fromDate, timezone: book.agency.timezone };
}
export type OpenLine = Awaited<
  ReturnType<typeof findOpenLines>
>['lines'][number];
