import { toPesos } from '@guard/core/money/pesos';
import type { Adjustment } from '@guard/core/schemas/adjustment';
import { toIso } from '@guard/core/time/units';
import type { Db } from '../platform/db/types';
import { found } from '../platform/http/errors';

export const selectAdjustments = (db: Db, agencyId: string) =>
  db
    .selectFrom('adjustments')
    .innerJoin('members', 'members.id', 'adjustments.memberId')
    .selectAll('adjustments')
    .select('fullName')
    .where('adjustments.agencyId', '=', agencyId);

export const findAdjustment = async (db: Db, agencyId: string, id: string) =>
  found(
    await selectAdjustments(db, agencyId)
      .where('adjustments.id', '=', id)
      .executeTakeFirst(),
    'adjustment',
  );

export const presentAdjustment = (
  row: Awaited<ReturnType<typeof findAdjustment>>,
): Adjustment => ({
  id: row.id,
  periodId: row.periodId,
  memberId: row.memberId,
  fullName: row.fullName,
  amount: toPesos(row.amount),
  reason: row.reason,
  lineId: row.lineId,
  settlesPeriodId: row.settlesPeriodId,
  settledPay: toPesos(row.settled ?? 0),
  createdAt: toIso(row.createdAt),
  createdByName: row.createdByName,
  active: row.active === 1,
});
