import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { notFound } from '../../platform/http/errors';
import { assertOpen, loadBook } from '../../records/periods';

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

/** The lines that HR is about to change: all of them found, and none locked. */
export async function findOpenLines(
  tx: Tx,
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
  lines.forEach(line => assertOpen(book.at(line.startAt)));
  const firstPeriod = book.at(Math.min(...lines.map(line => line.startAt)));
  return { lines, firstPeriod, timezone: book.agency.timezone };
}
export type OpenLine = Awaited<
  ReturnType<typeof findOpenLines>
>['lines'][number];
