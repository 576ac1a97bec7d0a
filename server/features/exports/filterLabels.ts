import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import type { Db } from '../../platform/db/types';
import { selectRows } from '../../records/timesheetRows';
import { rowsWithLines } from './batches';

/** Many clients have a "Main Gate". */
async function postName(db: Db, period: string, postId: string) {
  for await (const { lines } of rowsWithLines(db, { period, postId })) {
    const { pricing } = lines[0]!;
    return `${pricing.postName} ${pricing.client}`;
  }
  return postId;
}

async function guardName(db: Db, period: string, memberId: string) {
  const guard = await selectRows(db, { period, memberId })
    .select(['employeeNo', 'fullName'])
    .executeTakeFirst();
  return guard ? `${guard.employeeNo ?? ''} ${guard.fullName}` : memberId;
}

/** What an export is narrowed to, by the period's own names, which a lock freezes. */
export async function filterLabels(db: Db, filter: TimesheetFilter) {
  const { period, client, postId, memberId, search } = filter;
  return [
    client && `client ${client}`,
    postId && `post ${await postName(db, period, postId)}`,
    memberId && `guard ${await guardName(db, period, memberId)}`,
    search && `matching ${search}`,
  ].flatMap(label => label || []);
}
