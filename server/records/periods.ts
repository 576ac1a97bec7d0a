import { cycleOf } from '@guard/core/periods/payCalendar';
import { openPeriodBook, type Period } from '@guard/core/periods/periodBook';
import { CUT_OFFS, storedRestDayRule } from '@guard/core/schemas/agency';
import type { PayPeriod } from '@guard/core/schemas/period';
import { toIsoOrNull } from '@guard/core/time/units';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import type { Db, Tx } from '../platform/db/types';
import { found, refusal } from '../platform/http/errors';

const cycleSchema = z.enum([...CUT_OFFS, 'weekly']);

export const calendarJson = columnFormat(
  z.object({
    first: cycleSchema,
    changes: z.array(z.object({ from: z.string(), cycle: cycleSchema })),
  }),
);

export const lockJson = columnFormat(
  z.object({
    at: z.number(),
    byName: z.string(),
    agencyName: z.string(),
    timezone: z.string(),
    restDayRule: storedRestDayRule,
    startAt: z.number(),
    endAt: z.number(),
  }),
);

/** An agency's periods as they stand. Load it inside the job that relies on it. */
export async function loadBook(db: Db, agencyId: string) {
  const agency = await db
    .selectFrom('agencies')
    .leftJoin('payCalendars', 'payCalendars.agencyId', 'agencies.id')
    .select([
      'id',
      'name',
      'agencies.timezone',
      'payPeriod',
      'cutOff',
      'restDayRule',
      'lateToleranceMin',
      'calendar',
    ])
    .where('id', '=', agencyId)
    .executeTakeFirstOrThrow();
  const stored = await db
    .selectFrom('payPeriods')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .orderBy('startDate')
    .execute();
  const calendar = agency.calendar
    ? calendarJson.read(agency.calendar)
    : { first: cycleOf(agency), changes: [] };
  const locks = stored.flatMap(({ startDate, lock }) =>
    lock ? [[startDate, lockJson.read(lock)] as const] : [],
  );
  return {
    ...openPeriodBook(agency, calendar, new Map(locks)),
    agency,
    calendar,
    /** Those that hold something, oldest first. */
    stored,
    storedOpen: stored.filter(period => period.lock === null),
  };
}
export type Book = Awaited<ReturnType<typeof loadBook>>;

export async function findPeriod(db: Db, agencyId: string, periodId: string) {
  const book = await loadBook(db, agencyId);
  return { book, period: found(book.withId(periodId), 'pay period') };
}

export function assertOpen({ lock, startDate, endDate }: Period) {
  if (lock) {
    throw refusal(
      'period_locked',
      `The pay period ${startDate} to ${endDate} is locked. Settle any difference with an adjustment in an open period.`,
    );
  }
}

/** Refuses a change to shifts that start at these instants, if any is in a locked period. */
export async function assertPeriodsOpen(
  db: Db,
  agencyId: string,
  startAts: readonly number[],
) {
  const book = await loadBook(db, agencyId);
  startAts.map(book.at).forEach(assertOpen);
}

/** It has a line or an adjustment. */
export async function isInUse(db: Db, periodId: string) {
  const line = await db
    .selectFrom('timesheetLines')
    .select('id')
    .where('periodId', '=', periodId)
    .where('standing', '=', 1)
    .limit(1)
    .executeTakeFirst();
  const adjustment = await db
    .selectFrom('adjustments')
    .select('id')
    .where('periodId', '=', periodId)
    .limit(1)
    .executeTakeFirst();
  return Boolean(line ?? adjustment);
}

/** Stores a period that is about to hold something, and notes that in `book`. */
export async function storePeriod(
  tx: Tx,
  book: Book,
  { id, agencyId, startDate, endDate }: Period,
) {
  if (!book.stored.some(period => period.id === id)) {
    const row = {
      id,
      agencyId,
      startDate,
      endDate,
      lock: null,
      sweepCursor: null,
    };
    await tx.insertInto('payPeriods').values(row).execute();
    for (const list of [book.stored, book.storedOpen]) {
      list.push(row);
      list.sort((a, b) => a.startDate.localeCompare(b.startDate));
    }
  }
}

export const presentPeriod = (book: Book, period: Period): PayPeriod => ({
  id: period.id,
  agencyId: period.agencyId,
  startDate: period.startDate,
  endDate: period.endDate,
  state: period.lock ? 'locked' : 'open',
  timezone: period.timezone,
  lockedAt: toIsoOrNull(period.lock?.at ?? null),
  lockedByName: period.lock?.byName ?? null,
  previousId: book.before(period).id,
  nextId: book.after(period).id,
});

export const periodName = ({ startDate, endDate }: Period) =>
  `${startDate} to ${endDate}`;
