import type { Tx } from '../../../platform/db/types';

/** Totals, sorting and filters then read a period's rows from the index alone. */
export async function indexRowSums(tx: Tx) {
  const order = ['periodId', 'scope', 'scopeKey', 'sortName', 'memberId'];
  await tx.schema.dropIndex(['timesheetRows', ...order].join('_')).execute();
  await tx.schema
    .createIndex('timesheetRows_sums')
    .on('timesheetRows')
    .columns([
      ...order,
      'scopeName',
      'sortEmployeeNo',
      'lines',
      'unreviewedLines',
      'scheduledMin',
      'verifiedMin',
      'deductedMin',
      'paidMin',
      'grossPay',
      'premiumPay',
      'totalPay',
      'adjustments',
    ])
    .execute();
}
