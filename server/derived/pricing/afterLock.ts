import { toPesos } from '@guard/core/money/pesos';
import { dayPartsIn } from '@guard/core/pay/dayParts';
import { payFor } from '@guard/core/pay/money';
import { paidMinutes } from '@guard/core/pay/paidTime';
import type { Period } from '@guard/core/periods/periodBook';
import type { AfterLock } from '@guard/core/schemas/statement';
import type { Db } from '../../platform/db/types';
import {
  evidenceJson,
  overrideOf,
  pricingJson,
  type LineRecord,
} from '../../records/lines';
import { selectPricedLines } from '../../records/pricedLines';
import { priceLines } from './priceLines';

async function settledFor(db: Db, lineId: string) {
  const { amount } = await db
    .selectFrom('adjustments')
    .select(({ fn }) => fn.sum<number | null>('amount').as('amount'))
    .where('lineId', '=', lineId)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
  return amount ?? 0;
}

/**
 * What a line's late evidence would have done to its guard's total pay, at the
 * locked rates and holidays. A guard's lines are taken in order, so that their
 * differences add up even where one pushes the next into overtime.
 */
export async function afterLockOf(
  db: Db,
  period: Period,
  line: LineRecord,
): Promise<AfterLock | null> {
  if (line.evidenceAfterLock === null) {
    return null;
  }
  const records = await selectPricedLines(db, period.id)
    .where('line.memberId', '=', line.memberId)
    .orderBy('startAt')
    .execute();
  const lines = records.map(record => ({
    ...pricingJson.read(record.pricing),
    override: overrideOf(record),
    locked: evidenceJson.read(record.evidence).time,
    late:
      record.evidenceAfterLock &&
      evidenceJson.read(record.evidenceAfterLock).time,
  }));
  const dayParts = dayPartsIn(period.timezone);
  const payWithLateEvidenceBefore = (instant: number) => {
    const chosen = lines.map(each => ({
      ...each,
      time:
        each.late && each.locked.startAt < instant ? each.late : each.locked,
    }));
    return payFor(priceLines(chosen, lines[0]?.workDayBefore ?? null, dayParts))
      .totalPay;
  };
  const difference =
    payWithLateEvidenceBefore(line.startAt + 1) -
    payWithLateEvidenceBefore(line.startAt);
  const settled = await settledFor(db, line.id);
  const late = evidenceJson.read(line.evidenceAfterLock).time;
  const paidMin = paidMinutes(late, overrideOf(line));
  return {
    verifiedMin: late.verifiedMin,
    paidMin,
    differenceMin:
      paidMin -
      paidMinutes(evidenceJson.read(line.evidence).time, overrideOf(line)),
    differencePay: toPesos(difference),
    settledPay: toPesos(settled),
    unsettledPay: toPesos(difference - settled),
  };
}
