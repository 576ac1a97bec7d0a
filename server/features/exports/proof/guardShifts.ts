import type { DateRange } from '@guard/core/periods/payCalendar';
import type { Statement } from '@guard/core/schemas/statement';
import { addDays, dateAt } from '@guard/core/time/calendar';
import { pricedPeriod, statementOf } from '../../../derived/current';
import type { Caller } from '../../../platform/http/caller';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { Book } from '../../../records/periods';
import type { MembersTable } from '../../../records/schema/tables';
import type { Api } from '../../api';
import { shiftBatches, type ShiftEntry } from '../batches';

export type Guard = Pick<
  MembersTable,
  'id' | 'fullName' | 'employeeNo' | 'referencePhotoPath'
>;

/** Whose records are read, and for whom. */
export interface Source {
  api: Api;
  caller: Caller;
  book: Book;
  guard: Guard;
}

const periodsBetween = (book: Book, { startDate, endDate }: DateRange) =>
  book.stored.filter(
    period => period.startDate <= endDate && period.endDate >= startDate,
  );

/** Nothing in these dates can change any more. */
export const isLockedBetween = (book: Book, dates: DateRange) =>
  book.on(dates.endDate).lock !== null &&
  periodsBetween(book, dates).every(period => period.lock);

function startsBetween(startAt: number, zone: string, dates: DateRange) {
  const date = dateAt(startAt, zone);
  return date >= dates.startDate && date <= dates.endDate;
}

/** The guard's lines, a batch for each period. */
export async function entriesBetween(
  { api: { database }, book, guard }: Source,
  dates: DateRange,
) {
  const batches: ShiftEntry[][] = [];
  for (const { id } of periodsBetween(book, dates)) {
    const { period } = await pricedPeriod(database, book.agency.id, id, [
      guard.id,
    ]);
    const filter = { period: id, memberId: guard.id };
    for await (const shifts of shiftBatches(database.read, period, filter)) {
      batches.push(
        shifts.filter(({ line, zone }) =>
          startsBetween(line.time.startAt, zone, dates),
        ),
      );
    }
  }
  return batches;
}

/** The guard's shifts that have a line or are under way, oldest first. */
export async function statementsBetween(
  { api: { database, clock }, caller, book, guard }: Source,
  dates: DateRange,
) {
  const shifts = await database.read
    .selectFrom('shifts')
    .select(['id', 'startAt'])
    .where('memberId', '=', guard.id)
    // Wide enough for any time zone.
    .where('startAt', '>=', Date.parse(addDays(dates.startDate, -1)))
    .where('startAt', '<', Date.parse(addDays(dates.endDate, 2)))
    .where('status', '<>', 'scheduled')
    .orderBy('startAt')
    .orderBy('key')
    .execute();
  const statements: Statement[] = [];
  for (const { id, startAt } of shifts) {
    if (startsBetween(startAt, book.at(startAt).timezone, dates)) {
      statements.push(await statementOf(database, caller, id, clock.now()));
      await giveWay();
    }
  }
  return statements.filter(
    ({ line, lateLine, status }) => line || lateLine || status === 'active',
  );
}
