import type { Period } from '@guard/core/periods/periodBook';
import type { Database } from '../../platform/db/database';
import type { Db, Tx } from '../../platform/db/types';
import { fetchPage } from '../../platform/http/paging';
import { type Book, findPeriod } from '../../records/periods';
import { priceDifferences } from './priceDifferences';
import { priceGuards } from './priceGuards';

/** Few enough that pings never wait long for the writer. */
export const GUARDS_PER_JOB = 15;

/** Oldest first, and of every agency. */
export const stalePeriods = (db: Db, memberIds?: string[]) =>
  db
    .selectFrom('payPeriods')
    .select(['id', 'agencyId', 'startDate', 'sweepCursor'])

    .where(({ eb, exists, selectFrom }) => {
      const stale = selectFrom('staleTimesheets')
        .select('memberId')
        .whereRef('periodId', '=', 'payPeriods.id');
      return eb('sweepCursor', 'is not', null).or(
        exists(memberIds ? stale.where('memberId', 'in', memberIds) : stale),
      );
    })
    .orderBy('startDate');

/** The period, if its pricing is stale, after any open one that it depends on. */
const stalePeriodsUpTo = (db: Db, period: Period, memberIds?: string[]) =>
  stalePeriods(db, memberIds)
    .where('agencyId', '=', period.agencyId)
    .where('startDate', '<=', period.startDate)
    .where(eb => eb('lock', 'is', null).or('id', '=', period.id))
    .execute();

/** An open period's lines and rows, or a locked one's differences. */
async function price(tx: Tx, book: Book, period: Period, memberIds: string[]) {
  await (period.lock ? priceDifferences : priceGuards)(
    tx,
    book,
    period,
    memberIds,
  );
  await tx
    .deleteFrom('staleTimesheets')
    .where('periodId', '=', period.id)
    .where('memberId', 'in', memberIds)
    .execute();
}

/** Brings a few guards' pricing up to date within a job. */
export async function priceNow(
  tx: Tx,
  book: Book,
  period: Period,
  memberIds: string[],
) {
  for (const { startDate } of await stalePeriodsUpTo(tx, period, memberIds)) {
    await price(tx, book, book.on(startDate), [...new Set(memberIds)]);
  }
}

/** The next few guards of a period that is being priced afresh for everyone. */
async function advanceSweep(tx: Tx, period: Period, cursor: string) {
  const { items, nextCursor } = await fetchPage(
    tx
      .selectFrom('members')
      .select('id')
      .where('agencyId', '=', period.agencyId),
    { cursor, limit: GUARDS_PER_JOB },
    { by: { sortName: 'text', id: 'text' } },
  );
  await tx
    .updateTable('payPeriods')
    .set({ sweepCursor: nextCursor })
    .where('id', '=', period.id)
    .execute();
  return items.map(member => member.id);
}

async function nextStaleGuards(tx: Tx, period: Period) {
  const stale = await tx
    .selectFrom('staleTimesheets')
    .select('memberId')
    .where('periodId', '=', period.id)
    .orderBy('memberId')
    .limit(GUARDS_PER_JOB)
    .execute();
  return stale.map(each => each.memberId);
}

/** Does one job's worth of pricing, and says whether the period is now up to date. */
export async function priceSome(tx: Tx, book: Book, period: Period) {
  const [oldest] = await stalePeriodsUpTo(tx, period);
  if (!oldest) {
    return true;
  }
  const due = book.on(oldest.startDate);
  const memberIds =
    oldest.sweepCursor === null
      ? await nextStaleGuards(tx, due)
      : await advanceSweep(tx, due, oldest.sweepCursor);
  if (memberIds.length > 0) {
    await price(tx, book, due, memberIds);
  }
  return (await stalePeriodsUpTo(tx, period)).length === 0;
}

/**
 * Finds a period and brings its pricing up to date: for everyone, or for just
 * these guards. Every read of lines or rows comes through here first.
 */
export async function pricedPeriod(
  database: Database,
  agencyId: string,
  periodId: string,
  memberIds?: string[],
) {
  const current = await findPeriod(database.read, agencyId, periodId);
  const inJob = <Result>(
    job: (tx: Tx, book: Book, period: Period) => Promise<Result>,
  ) =>
    database.writeUnhurried(async tx => {
      const { book, period } = await findPeriod(tx, agencyId, periodId);
      return job(tx, book, period);
    }, agencyId);
  const due = await stalePeriodsUpTo(database.read, current.period, memberIds);

  let isPriced = due.length === 0;
  if (memberIds && !isPriced) {
    await inJob((...job) => priceNow(...job, memberIds));
  }
  while (!memberIds && !isPriced) {
    isPriced = await inJob(priceSome);
  }
  return current;
}

/** Within a job that relies on the period's figures. After `pricedPeriod`, little is left to do. */
export async function finishPricing(tx: Tx, book: Book, period: Period) {
  while (!(await priceSome(tx, book, period))) {}
}
