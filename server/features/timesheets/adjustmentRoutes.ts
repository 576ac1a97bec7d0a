import { randomUUID } from 'node:crypto';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { parsePesos } from '@guard/core/money/pesos';
import { settlingPart } from '@guard/core/pay/settlingPart';
import { payAdjusted } from '../../derived/changes';
import { priceNow } from '../../derived/current';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, refusal } from '../../platform/http/errors';
import { fetchPage, mapPage } from '../../platform/http/paging';
import {
  findAdjustment,
  presentAdjustment,
  selectAdjustments,
} from '../../records/adjustments';
import { detailsOf, recordAudit } from '../../records/audit';
import { linesIn } from '../../records/currentLines';
import { differenceOf } from '../../records/differences';
import { findMember, nameOf } from '../../records/members';
import {
  assertOpen,
  type Book,
  findPeriod,
  periodName,
  storePeriod,
} from '../../records/periods';
import type { Api } from '../api';
import { memberInView } from './access';

/** Against a locked line, an adjustment settles as much as its guard is owed just then. */
async function settlementBy(
  tx: Tx,
  book: Book,
  { lineId, memberId }: { lineId?: string; memberId: string },
  amount: number,
) {
  if (!lineId) {
    return {};
  }
  const line = found(
    await linesIn(tx, 'timesheetLines')
      .where('id', '=', lineId)
      .where('agencyId', '=', book.agency.id)
      .executeTakeFirst(),
    'timesheet line',
    'lineId',
  );
  if (line.memberId !== memberId) {
    throw refusal('invalid', "That line is another guard's.", 'lineId');
  }
  const period = book.at(line.startAt);
  if (!period.lock) {
    return {};
  }
  await priceNow(tx, book, period, [memberId]);
  const owed = await differenceOf(tx, period.id, memberId);
  const settled = settlingPart(amount, owed.amount - owed.settled);
  return settled === 0 ? {} : { settlesPeriodId: period.id, settled };
}

/** Follows the write in the same job, which a locked period then undoes. */
async function conclude(tx: Tx, caller: Caller, id: string, now: number) {
  const adjustment = presentAdjustment(
    await findAdjustment(tx, caller.agencyId, id),
  );
  const {
    periodId,
    settlesPeriodId,
    memberId,
    fullName,
    amount,
    reason,
    active,
  } = adjustment;
  const { book, period } = await findPeriod(tx, caller.agencyId, periodId);
  assertOpen(period);
  await payAdjusted(
    tx,
    [period, book.withId(settlesPeriodId ?? periodId)!],
    [memberId],
  );
  await recordAudit(tx, caller, {
    at: now,
    action: active ? 'adjustment.created' : 'adjustment.removed',
    subjectId: id,
    subject: `${fullName}, ${periodName(period)}`,
    details: detailsOf({ amount, reason }),
  });
  return adjustment;
}

export function registerAdjustmentRoutes({
  route,
  act,
  database: { read },
}: Api) {
  route(timesheetCalls.adjustments, async ({ caller, query }) => {
    const { period } = await findPeriod(read, caller.agencyId, query.period);
    const memberId = memberInView(caller, query.memberId);
    const all = selectAdjustments(read, caller.agencyId)
      .where('periodId', '=', period.id)
      .where('adjustments.active', '=', 1);
    const page = await fetchPage(
      memberId ? all.where('memberId', '=', memberId) : all,
      query,
      { by: { key: 'integer' } },
    );
    return mapPage(page, presentAdjustment);
  });

  act(timesheetCalls.adjust, async (tx, { caller, body, now }) => {
    const { agencyId } = caller;
    const { book, period } = await findPeriod(tx, agencyId, body.periodId);
    await findMember(tx, agencyId, body.memberId);
    const amount = parsePesos(body.amount)!;
    const settlement = await settlementBy(tx, book, body, amount);
    await storePeriod(tx, book, period);
    const id = randomUUID();
    await tx
      .insertInto('adjustments')
      .values({
        ...body,
        ...settlement,
        id,
        agencyId,
        amount,
        createdAt: now,
        createdByName: await nameOf(tx, caller.memberId),
        active: 1,
      })
      .execute();
    return conclude(tx, caller, id, now);
  });

  act(
    timesheetCalls.removeAdjustment,
    async (tx, { caller, params: { id }, now }) => {
      const before = await findAdjustment(tx, caller.agencyId, id);
      if (!before.active) {
        return presentAdjustment(before);
      }
      await tx
        .updateTable('adjustments')
        .set({ active: 0 })
        .where('id', '=', id)
        .execute();
      return conclude(tx, caller, id, now);
    },
  );
}
