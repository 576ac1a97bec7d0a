import { periodCalls } from '@guard/core/api/periods';
import type { Period } from '@guard/core/periods/periodBook';
import { pricedPeriod } from '../../derived/current';
import { refusal } from '../../platform/http/errors';
import { wholePage, type PageRequest } from '../../platform/http/paging';
import {
  findPeriod,
  loadBook,
  presentPeriod,
  type Book,
} from '../../records/periods';
import type { Api } from '../api';
import { checkLock, lockPeriod } from './lock';

/** From the current period back to the first that holds anything. */
function listPeriods(book: Book, { cursor, limit }: PageRequest, now: number) {
  const first = cursor ? book.withId(cursor) : book.at(now);
  if (!first) {
    throw refusal('invalid', 'That cursor is not from this list.', 'cursor');
  }
  const oldest = book.stored[0]?.startDate ?? first.startDate;
  const items = [];
  let period: Period | null = first;
  while (period && items.length < limit) {
    items.push(presentPeriod(book, period));
    period = period.startDate > oldest ? book.before(period) : null;
  }
  return { items, nextCursor: period?.id ?? null };
}

export function registerPeriodRoutes({ route, database, clock }: Api) {
  async function periodWithId(agencyId: string, id: string) {
    const { book, period } = await findPeriod(database.read, agencyId, id);
    return presentPeriod(book, period);
  }

  route(periodCalls.list, async ({ caller, query }) => {
    const book = await loadBook(database.read, caller.agencyId);
    return query.date
      ? wholePage([presentPeriod(book, book.on(query.date))])
      : listPeriods(book, query, clock.now());
  });

  route(periodCalls.get, ({ caller, params }) =>
    periodWithId(caller.agencyId, params.id),
  );

  route(periodCalls.lockCheck, async ({ caller, params }) => {
    const { book, period } = await pricedPeriod(
      database,
      caller.agencyId,
      params.id,
    );
    return checkLock(database.read, book, period, clock.now());
  });

  route(periodCalls.lock, async ({ caller, params }) => {
    await lockPeriod(database, caller, params.id, clock.now());
    return periodWithId(caller.agencyId, params.id);
  });
}
