import { randomUUID } from 'node:crypto';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { parsePesos, toPesos } from '@guard/core/money/pesos';
import type { Adjustment } from '@guard/core/schemas/adjustment';
import { toIso } from '@guard/core/time/units';
import { payDecided } from '../../derived/changes';
import type { Db, Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, refusal } from '../../platform/http/errors';
import { fetchPage, mapPage } from '../../platform/http/paging';
import { detailsOf, recordAudit } from '../../records/audit';
import { findMember, nameOf } from '../../records/members';
import {
  assertOpen,
  findPeriod,
  periodName,
  storePeriod,
} from '../../records/periods';
import type { Api } from '../api';
import { memberInView } from './access';

const selectAdjustments = (db: Db, agencyId: string) =>
  db
    .selectFrom('adjustments')
    .innerJoin('members', 'members.id', 'adjustments.memberId')
    .selectAll('adjustments')
    .select('fullName')
    .where('adjustments.agencyId', '=', agencyId);

const findAdjustment = async (db: Db, agencyId: string, id: string) =>
  found(
    await selectAdjustments(db, agencyId)
      .where('adjustments.id', '=', id)
      .executeTakeFirst(),
    'adjustment',
  );

const present = (
  row: Awaited<ReturnType<typeof findAdjustment>>,
): Adjustment => ({
  id: row.id,
  periodId: row.periodId,
  memberId: row.memberId,
  fullName: row.fullName,
  amount: toPesos(row.amount),
  reason: row.reason,
  lineId: row.lineId,
  createdAt: toIso(row.createdAt),
  createdByName: row.createdByName,
  active: row.active === 1,
});

async function assertLineIsTheirs(
  tx: Tx,
  agencyId: string,
  lineId: string,
  memberId: string,
) {
  const line = await tx
    .selectFrom('timesheetLines')
    .select('memberId')
    .where('id', '=', lineId)
    .where('agencyId', '=', agencyId)
    .executeTakeFirst();
  if (found(line, 'timesheet line', 'lineId').memberId !== memberId) {
    throw refusal('invalid', "That line is another guard's.", 'lineId');
  }
}

export function registerAdjustmentRoutes({ route, database, clock }: Api) {
  /** Follows the write in the same job, which a locked period then undoes. */
  async function conclude(tx: Tx, caller: Caller, id: string) {
    const adjustment = present(await findAdjustment(tx, caller.agencyId, id));
    const { period } = await findPeriod(
      tx,
      caller.agencyId,
      adjustment.periodId,
    );
    const { memberId, fullName, amount, reason, active } = adjustment;
    assertOpen(period);
    await payDecided(tx, period, [memberId]);
    await recordAudit(tx, caller, {
      at: clock.now(),
      action: active ? 'adjustment.created' : 'adjustment.removed',
      subjectId: id,
      subject: `${fullName}, ${periodName(period)}`,
      details: detailsOf({ amount, reason }),
    });
    return adjustment;
  }

  route(timesheetCalls.adjustments, async ({ caller, query }) => {
    const { period } = await findPeriod(
      database.read,
      caller.agencyId,
      query.period,
    );
    const memberId = memberInView(caller, query.memberId);
    const all = selectAdjustments(database.read, caller.agencyId)
      .where('periodId', '=', period.id)
      .where('adjustments.active', '=', 1);
    const page = await fetchPage(
      memberId ? all.where('memberId', '=', memberId) : all,
      query,
      {
        by: { key: 'integer' },
      },
    );
    return mapPage(page, present);
  });

  route(timesheetCalls.adjust, ({ caller, body }) =>
    database.write(async tx => {
      const { agencyId } = caller;
      const { book, period } = await findPeriod(tx, agencyId, body.periodId);
      await findMember(tx, agencyId, body.memberId);
      if (body.lineId) {
        await assertLineIsTheirs(tx, agencyId, body.lineId, body.memberId);
      }
      await storePeriod(tx, book, period);
      const id = randomUUID();
      await tx
        .insertInto('adjustments')
        .values({
          ...body,
          id,
          agencyId,
          amount: parsePesos(body.amount)!,
          createdAt: clock.now(),
          createdByName: await nameOf(tx, caller.memberId),
          active: 1,
        })
        .execute();
      return conclude(tx, caller, id);
    }),
  );

  route(timesheetCalls.removeAdjustment, ({ caller, params: { id } }) =>
    database.write(async tx => {
      const before = await findAdjustment(tx, caller.agencyId, id);
      if (!before.active) {
        return present(before);
      }
      await tx
        .updateTable('adjustments')
        .set({ active: 0 })
        .where('id', '=', id)
        .execute();
      return conclude(tx, caller, id);
    }),
  );
}
