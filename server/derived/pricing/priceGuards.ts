import { dayPartsIn } from '@guard/core/pay/dayParts';
import type { Period } from '@guard/core/periods/periodBook';
import { chunksOf } from '../../platform/db/chunks';
import type { Tx } from '../../platform/db/types';
import type { Book } from '../../records/periods';
import {
  loadCarriedWorkDays,
  preparePricing,
  savePricing,
  selectLines,
} from './periodLines';
import { saveCauses, withCauses } from './priceCauses';
import { sumRows } from './sumRows';

async function loadAdjustments(tx: Tx, periodId: string, memberIds: string[]) {
  const sums = await tx
    .selectFrom('adjustments')
    .select(({ fn }) => ['memberId', fn.sum<number>('amount').as('amount')])
    .where('periodId', '=', periodId)
    .where('memberId', 'in', memberIds)
    .where('active', '=', 1)
    .groupBy('memberId')
    .execute();
  return new Map(sums.map(sum => [sum.memberId, sum.amount]));
}

/** Prices these guards' lines in an open period afresh, and rebuilds their causes and rows. */
export async function priceGuards(
  tx: Tx,
  book: Book,
  period: Period,
  memberIds: string[],
) {
  const guards = await tx
    .selectFrom('members')
    .select(['id', 'fullName', 'employeeNo'])
    .where('id', 'in', memberIds)
    .execute();
  const price = await preparePricing(
    tx,
    period,
    await selectLines(tx, [period.id], memberIds).selectAll().execute(),
  );
  const carried = await loadCarriedWorkDays(tx, book, period, memberIds);
  const adjustments = await loadAdjustments(tx, period.id, memberIds);
  const dayParts = dayPartsIn(period.timezone);
  const linesOf = guards.map(({ id }) =>
    withCauses(price(id, carried.get(id)), book.agency, dayParts),
  );
  const rows = guards.flatMap((guard, index) =>
    sumRows(period.id, guard, linesOf[index]!, adjustments.get(guard.id)),
  );
  await savePricing(tx, 'timesheetLines', linesOf.flat());
  await saveCauses(tx, period.id, memberIds, linesOf.flat());
  await tx
    .deleteFrom('timesheetRows')
    .where('periodId', '=', period.id)
    .where('memberId', 'in', memberIds)
    .execute();
  for (const chunk of chunksOf(rows)) {
    await tx.insertInto('timesheetRows').values(chunk).execute();
  }
}
