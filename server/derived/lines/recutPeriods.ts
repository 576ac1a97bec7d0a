import { changeCycle, cycleOf } from '@guard/core/periods/payCalendar';
import type { Tx } from '../../platform/db/types';
import {
  calendarJson,
  isInUse,
  loadBook,
  storePeriod,
  type Book,
} from '../../records/periods';
import { markAllStale } from '../pricing/staleness';

/** The last day of the latest period in use. Later ones are forgotten, to be cut anew. */
async function keepPeriodsInUse(tx: Tx, book: Book) {
  for (const { id, endDate, lock } of book.stored.toReversed()) {
    if (lock || (await isInUse(tx, id))) {
      return endDate;
    }
    for (const table of [
      'timesheetRows',
      'lineCauses',
      'staleTimesheets',
    ] as const) {
      await tx.deleteFrom(table).where('periodId', '=', id).execute();
    }
    await tx.deleteFrom('payPeriods').where('id', '=', id).execute();
  }
  return null;
}

/** In another time zone, a shift near a cut-off can start on the other side of it. */
async function moveLinesToTheirPeriods(tx: Tx, book: Book) {
  for (const { id, startDate } of [...book.storedOpen]) {
    const period = book.on(startDate);
    const [before, after] = [book.before(period), book.after(period)];
    // Zones differ by up to 26 h, and a bridging period can be one day long.
    const near = [book.before(before), before, after, book.after(after)];
    for (const home of near.filter(({ lock }) => !lock)) {
      const { numUpdatedRows } = await tx
        .updateTable('timesheetLines')
        .set({ periodId: home.id })
        .where('periodId', '=', id)
        .where('startAt', '>=', home.startAt)
        .where('startAt', '<', home.endAt)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) {
        await storePeriod(tx, book, home);
      }
    }
  }
}

/** Cuts the open periods by the present settings of the agency. */
export async function recutPeriods(tx: Tx, agencyId: string) {
  const book = await loadBook(tx, agencyId);
  const { timezone } = book.agency;
  const earlier = await tx
    .selectFrom('payCalendars')
    .select('timezone')
    .where('agencyId', '=', agencyId)
    .executeTakeFirst();
  if (earlier?.timezone !== timezone) {
    await moveLinesToTheirPeriods(tx, book);
    await markAllStale(tx, book.storedOpen);
  }

  let { calendar } = book;
  const cycle = cycleOf(book.agency);
  if (cycle !== (calendar.changes.at(-1)?.cycle ?? calendar.first)) {
    calendar = changeCycle(calendar, cycle, await keepPeriodsInUse(tx, book));
  }
  const values = { calendar: calendarJson.write(calendar), timezone };
  await tx
    .insertInto('payCalendars')
    .values({ agencyId, ...values })
    .onConflict(conflict => conflict.column('agencyId').doUpdateSet(values))
    .execute();
}
