import type { Tx } from '../../../platform/db/types';
import { counter } from './columns';

/** What is locked by now goes on being judged by the rules that it was paid by. */
export async function keepFirstRules(tx: Tx) {
  await tx.schema
    .alterTable('shifts')
    .addColumn('keepsFirstRules', 'integer', counter)
    .execute();
  await tx
    .updateTable('shifts')
    .set({ keepsFirstRules: 1 })
    .where(
      'id',
      'in',
      tx
        .selectFrom('timesheetLines')
        .innerJoin('payPeriods', 'payPeriods.id', 'timesheetLines.periodId')
        .select('shiftId')
        .where('lock', 'is not', null)
        .where('standing', '=', 1),
    )
    .execute();
}
