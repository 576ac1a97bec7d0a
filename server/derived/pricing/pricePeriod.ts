import type { Period } from '@guard/core/periods/periodBook';
import { chunksOf } from '../../platform/db/chunks';
import type { Database } from '../../platform/db/database';
import { groupBy } from '../../platform/db/groupBy';
import type { Db, Tx } from '../../platform/db/types';
import { fetchPage } from '../../platform/http/paging';
import type { LineRecord } from '../../records/lines';
import { findPeriod, type Book } from '../../records/periods';
import { selectPricedLines, type PricedLine } from '../../records/pricedLines';
import { priceGuards } from './priceGuards';

/** Few enough that pings never wait long for the writer. */
export const GUARDS_PER_JOB = 15;

/** Oldest first, and of every agency. */
export const openStalePeriods = (db: Db, memberIds?: string[]) =>
  db
    .selectFrom('payPeriods')
    .select(['id', 'agencyId', 'startDate', 'sweepCursor'])
    .where('lock', 'is', null)
    .where(({ eb, exists, selectFrom }) => {
      const stale = selectFrom('staleTimesheets')
        .select('memberId')
        .whereRef('periodId', '=', 'payPeriods.id');
      return eb('sweepCursor', 'is not', null).or(
        exists(memberIds ? stale.where('memberId', 'in', memberIds) : stale),
      );
    })
    .orderBy('startDate');

/** The open periods with stale pricing that `period` depends on, oldest first. */
async function stalePeriodsUpTo(
  db: Db,
  book: Book,
  period: Period,
  memberIds?: string[],
) {
  if (period.lock) {
    return [];
  }
  return openStalePeriods(db, memberIds)
    .where('agencyId', '=', book.agency.id)
    .where('startDate', '<=', period.startDate)
    .execute();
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
  const [oldest] = await stalePeriodsUpTo(tx, book, period);
  if (!oldest) {
    return true;
  }
  const due = book.on(oldest.startDate);
  const memberIds =
    oldest.sweepCursor === null
      ? await nextStaleGuards(tx, due)
      : await advanceSweep(tx, due, oldest.sweepCursor);
  if (memberIds.length > 0) {
    await priceGuards(tx, book, due, memberIds);
  }
  return (await stalePeriodsUpTo(tx, book, period)).length === 0;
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
    });
  const due = await stalePeriodsUpTo(
    database.read,
    current.book,
    current.period,
    memberIds,
  );

  if (!memberIds) {
    let isPriced = due.length === 0;
    while (!isPriced) {
      isPriced = await inJob(priceSome);
    }
    return current;
  }
  for (const { id } of due) {
    for (const chunk of chunksOf(memberIds, GUARDS_PER_JOB)) {
      await inJob(async (tx, book) => {
        const stillOpen = book.storedOpen.find(period => period.id === id);
        if (stillOpen) {
          await priceGuards(tx, book, book.on(stillOpen.startDate), chunk);
        }
      });
    }
  }
  return current;
}

/** These lines as they now stand, priced. */
export async function rereadLines(
  database: Database,
  lines: readonly LineRecord[],
) {
  const current: PricedLine[] = [];
  for (const [periodId, group] of groupBy(lines, line => line.periodId)) {
    const memberIds = [...new Set(group.map(line => line.memberId))];
    await pricedPeriod(database, group[0]!.agencyId, periodId, memberIds);
    const priced = await selectPricedLines(database.read, periodId)
      // Without the guards, SQLite would look through the whole period.
      .where('line.memberId', 'in', memberIds)
      .where(
        'line.id',
        'in',
        group.map(line => line.id),
      )
      .execute();
    current.push(...priced);
  }
  return current;
}
