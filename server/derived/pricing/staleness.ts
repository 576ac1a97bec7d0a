import type { SelectQueryBuilder } from 'kysely';
import type { Tx } from '../../platform/db/types';
import type { Book } from '../../records/periods';

// A write only notes whose pay it may have changed. The pricing itself is done
// a few guards at a time by the timer, or by whoever reads or locks the period first.

/** Later periods are included, as a work day can run on into them. With no date, the open ones. */
export async function markStale(
  tx: Tx,
  agencyId: string,
  memberIds: readonly string[],
  fromDate?: string,
) {
  const members = [...new Set(memberIds)];
  if (members.length === 0) {
    return;
  }
  await tx
    .insertInto('staleTimesheets')
    .columns(['periodId', 'memberId'])
    .expression(
      tx
        .selectFrom(['payPeriods', 'members'])
        .select(['payPeriods.id as periodId', 'members.id as memberId'])
        .where('payPeriods.agencyId', '=', agencyId)
        .where(({ eb, exists, selectFrom }) =>
          (fromDate === undefined
            ? eb('lock', 'is', null)
            : eb('payPeriods.endDate', '>=', fromDate)
          ).or(
            exists(
              selectFrom('differences')
                .select('runsOn')
                .whereRef('periodId', '=', 'payPeriods.id')
                .whereRef('memberId', '=', 'members.id')
                .where('runsOn', '=', 1),
            ),
          ),
        )
        .where('members.id', 'in', members),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function markLinesStale(
  tx: Tx,
  book: Book,
  lines: readonly { memberId: string; startAt: number }[],
) {
  if (lines.length > 0) {
    const earliest = book.at(Math.min(...lines.map(line => line.startAt)));
    await markStale(
      tx,
      book.agency.id,
      lines.map(line => line.memberId),
      earliest.startDate,
    );
  }
}

/** Only this period, for a change that alters no paid time and so cannot run on. */
export const markRowsStale = <Source, Table extends keyof Source>(
  tx: Tx,
  periodId: string,
  guards: SelectQueryBuilder<Source, Table, { memberId: string }>,
) =>
  tx
    .insertInto('staleTimesheets')
    .columns(['memberId', 'periodId'])
    .expression(guards.select(eb => eb.val(periodId).as('payingId')))
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** The few differences that rest on more than their period's rows tell. */
export async function markLateStale(tx: Tx, agencyId: string) {
  const periods = tx
    .selectFrom('payPeriods')
    .select('id')
    .where('agencyId', '=', agencyId);
  await tx
    .insertInto('staleTimesheets')
    .columns(['periodId', 'memberId'])
    .expression(
      tx
        .selectFrom('lateLines')
        .select(['periodId', 'memberId'])
        .where('periodId', 'in', periods)
        .union(
          tx
            .selectFrom('differences')
            .select(['periodId', 'memberId'])
            .where('periodId', 'in', periods)
            .where('runsOn', '=', 1),
        ),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** A guard whose line there has no row yet is stale already. */
export async function markStaleAtPosts(
  tx: Tx,
  periods: readonly { id: string }[],
  postIds: readonly string[],
) {
  for (const { id } of postIds.length > 0 ? periods : []) {
    await tx
      .insertInto('staleTimesheets')
      .columns(['periodId', 'memberId'])
      .expression(
        tx
          .selectFrom('timesheetRows')
          .select(['periodId', 'memberId'])
          .where('periodId', '=', id)
          .where('scope', '=', 'post')
          .where('scopeKey', 'in', postIds),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Costs the same whatever the number of guards. */
export async function markAllStale(tx: Tx, periods: readonly { id: string }[]) {
  for (const { id } of periods) {
    await tx
      .updateTable('payPeriods')
      .set({ sweepCursor: '' })
      .where('id', '=', id)
      .execute();
  }
}
