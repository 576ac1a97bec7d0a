import type { Period } from '@guard/core/periods/periodBook';
import { chunksOf } from '../../db/chunks';
import type { Database } from '../../db/database';
import type { Db } from '../../db/tables';
import { giveWay } from '../../giveWay';
import { fetchPage } from '../../http/paging';
import { type Book, findPeriod } from '../../periods/periodAccess';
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
export async function unsettledPeriods(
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
async function advanceSweep(tx: Db, period: Period, cursor: string) {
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

async function nextStaleGuards(tx: Db, period: Period) {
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
export async function settleSome(tx: Db, book: Book, period: Period) {
  const [oldest] = await unsettledPeriods(tx, book, period);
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
  return (await unsettledPeriods(tx, book, period)).length === 0;
}

/**
 * Finds a period and brings its pricing up to date: for everyone, or for just
 * these guards. Every read of lines or rows comes through here first.
 */
export async function settledPeriod(
  database: Database,
  agencyId: string,
  periodId: string,
  memberIds?: string[],
) {
  const current = await findPeriod(database.read, agencyId, periodId);
  const inJob = <Result>(
    job: (tx: Db, book: Book, period: Period) => Promise<Result>,
  ) =>
    database.writeUnhurried(async tx => {
      const { book, period } = await findPeriod(tx, agencyId, periodId);
      return job(tx, book, period);
    });
  const due = await unsettledPeriods(
    database.read,
    current.book,
    current.period,
    memberIds,
  );

  if (!memberIds) {
    for (let settled = due.length === 0; !settled; await giveWay()) {
      settled = await inJob(settleSome);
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
