import { randomUUID } from 'node:crypto';
import { displayPesos, toPesos } from '@guard/core/money/pesos';
import type { Period } from '@guard/core/periods/periodBook';
import {
  DIFFERENCE_CAUSES,
  type Settlement,
} from '@guard/core/schemas/difference';
import { type Insertable, sql } from 'kysely';
import { differencesSettled } from '../../derived/changes';
import { finishPricing, pricedPeriod } from '../../derived/current';
import type { Database } from '../../platform/db/database';
import { type Db, type Tables, toBit, type Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, refusal } from '../../platform/http/errors';
import {
  fetchPage,
  mapPage,
  type PageRequest,
} from '../../platform/http/paging';
import { giveWay } from '../../platform/scheduling/giveWay';
import { detailsOf, recordAudit } from '../../records/audit';
import { presentDifference, unsettledIn } from '../../records/differences';
import { nameOf } from '../../records/members';
import {
  assertOpen,
  findPeriod,
  loadBook,
  periodName,
  presentPeriod,
  storePeriod,
} from '../../records/periods';
import { BY_NAME } from '../../records/timesheetRows';

const OWED = sql<number>`"amount" - "settled"`;

/** A period's undecided claims. After the lock they are on the lines' copies. */
export async function countUndecided(db: Db, { id, lock }: Period) {
  const lines = lock
    ? db.selectFrom('lateLines as line').where('standing', '=', 1)
    : db
        .selectFrom('timesheetLines as line')
        .where('review', '=', 'unreviewed')
        .where('claimedMin', '>', 0);
  const { count, ...claimed } = await lines
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('count'),
      fn
        .countAll<number>()
        .filterWhere('claimedMin', '>', 0)
        .as('claimedLines'),
      fn.coalesce(fn.sum<number>('claimedMin'), lit(0)).as('claimedMin'),
    ])
    .where('periodId', '=', id)
    .executeTakeFirstOrThrow();
  return { ...claimed, linesChangedAfterLock: lock ? count : 0 };
}

async function sumUnsettled(db: Db, periodId: string, memberIds?: string[]) {
  const { guards, sum } = await unsettledIn(db, periodId, memberIds)
    .select(({ fn }) => [
      fn.countAll<number>().as('guards'),
      fn.sum<number | null>(OWED).as('sum'),
    ])
    .executeTakeFirstOrThrow();
  return { guards, unsettledPay: toPesos(sum ?? 0) };
}

export async function unsettledPeriods(database: Database, agencyId: string) {
  const { stored } = await loadBook(database.read, agencyId);
  const items = [];
  for (const { id } of stored.filter(each => each.lock)) {
    const { book, period } = await pricedPeriod(database, agencyId, id);
    const { guards, unsettledPay } = await sumUnsettled(database.read, id);
    const { claimedLines } = await countUndecided(database.read, period);
    if (guards + claimedLines > 0) {
      items.push({
        period: presentPeriod(book, period),
        guards,
        unsettledPay,
        claimedLines,
      });
    }
    await giveWay();
  }
  return items;
}

export async function listDifferences(
  db: Db,
  period: Period,
  { memberId, ...request }: PageRequest & { memberId?: string },
) {
  const all = unsettledIn(db, period.id)
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('differences')
    .select(['fullName', 'employeeNo']);
  const page = await fetchPage(
    memberId ? all.where('memberId', '=', memberId) : all,
    request,
    { by: BY_NAME },
  );
  return mapPage(page, row => ({
    memberId: row.memberId,
    fullName: row.fullName,
    employeeNo: row.employeeNo,
    ...presentDifference(row),
    causes: DIFFERENCE_CAUSES.filter(cause =>
      row.causes.split(',').includes(cause),
    ),
  }));
}

type SharedColumns = Omit<
  Insertable<Tables['adjustments']>,
  'id' | 'memberId' | 'amount' | 'settled'
> & { settlesPeriodId: string };

/** One for each guard who is owed, in one statement, since pings wait for the whole agency's. */
function addSettlingAdjustments(
  tx: Tx,
  shared: SharedColumns,
  memberIds?: string[],
) {
  // SQLite makes no UUIDs, so each id is the start of a new one and the rest of the guard's.
  const start = randomUUID().slice(0, 14);
  const row = {
    ...shared,
    id: sql`${start} || substr("memberId", ${sql.lit(start.length + 1)})`,
    memberId: sql.ref('memberId'),
    amount: OWED,
    settled: OWED,
  };
  const columns = Object.keys(row) as (keyof typeof row)[];
  return tx
    .insertInto('adjustments')
    .columns(columns)
    .expression(
      unsettledIn(tx, shared.settlesPeriodId, memberIds).select(
        columns.map(name => sql`${row[name]}`.as(name)),
      ),
    )
    .execute();
}

/** Pays what is unsettled just now, so a second officer or a second try finds nothing left. */
export async function settle(
  tx: Tx,
  caller: Caller,
  lockedId: string,
  { periodId, reason, memberIds, unsettledPay }: Settlement,
  now: number,
) {
  const { agencyId } = caller;
  const { book, period: locked } = await findPeriod(tx, agencyId, lockedId);
  const paying = found(book.withId(periodId), 'pay period', 'periodId');
  if (!locked.lock) {
    throw refusal(
      'period_open',
      'Only a locked period has differences to settle.',
    );
  }
  assertOpen(paying);
  await finishPricing(tx, book, locked);
  const { guards, unsettledPay: settledPay } = await sumUnsettled(
    tx,
    locked.id,
    memberIds,
  );
  if (guards === 0) {
    return { guards, settledPay };
  }
  if (unsettledPay !== undefined && unsettledPay !== settledPay) {
    throw refusal(
      'changed',
      `The sum to settle has changed from ${displayPesos(unsettledPay)} to ${displayPesos(settledPay)}. Look at it again.`,
    );
  }

  await storePeriod(tx, book, paying);
  const common = {
    agencyId,
    periodId,
    settlesPeriodId: locked.id,
    reason,
    createdAt: now,
    createdByName: await nameOf(tx, caller.memberId),
    active: toBit(true),
  };
  await addSettlingAdjustments(tx, common, memberIds);
  await differencesSettled(tx, { locked, paying }, memberIds);
  await recordAudit(tx, caller, {
    at: now,
    action: 'period.settled',
    subjectId: locked.id,
    subject: periodName(locked),
    details: detailsOf({ guards, amount: settledPay, reason }),
  });
  return { guards, settledPay };
}
