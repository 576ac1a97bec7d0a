import type { Tx } from '../../platform/db/types';

// A write only notes whose pay it may have changed. The pricing itself is done
// a few guards at a time by the timer, or by whoever reads or locks the period first.

/** Later periods are included, because a work day can run on into them. */
export async function markStale(
  tx: Tx,
  agencyId: string,
  memberIds: readonly string[],
  fromDate = '',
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
        .where('payPeriods.startDate', '>=', fromDate)
        .where('lock', 'is', null)
        .where('members.id', 'in', members),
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
  for (const { id } of periods) {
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
