import { periodCalls } from '@guard/core/api/periods';
import type { Period } from '@guard/core/periods/periodBook';
import { pricedPeriod } from '../../derived/current';
import type { Database } from '../../platform/db/database';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { type PageRequest, wholePage } from '../../platform/http/paging';
import {
  type Book,
  findPeriod,
  isInUse,
  loadBook,
  presentPeriod,
} from '../../records/periods';
import type { Api } from '../api';
import { listDifferences, settle, unsettledPeriods } from './differences';
import { checkLock, lockPeriod, prepareLock } from './lock';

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

async function periodWithId(db: Db, agencyId: string, id: string) {
  const { book, period } = await findPeriod(db, agencyId, id);
  return presentPeriod(book, period);
}

async function duePeriod(database: Database, agencyId: string, now: number) {
  const book = await loadBook(database.read, agencyId);
  for (const { id, startDate } of book.storedOpen) {
    const period = book.on(startDate);
    if (period.endAt <= now && (await isInUse(database.read, id))) {
      return presentPeriod(book, period);
    }
  }
  const [unsettled] = await unsettledPeriods(database, agencyId);
  return unsettled?.period ?? presentPeriod(book, book.at(now));
}

export function registerPeriodRoutes({ route, act, database, clock }: Api) {
  const { read } = database;
  const priced = ({
    caller,
    params,
  }: {
    caller: Caller;
    params: { id: string };
  }) => pricedPeriod(database, caller.agencyId, params.id);

  route(periodCalls.list, async ({ caller, query }) => {
    const book = await loadBook(read, caller.agencyId);
    return query.date
      ? wholePage([presentPeriod(book, book.on(query.date))])
      : listPeriods(book, query, clock.now());
  });

  route(periodCalls.due, ({ caller }) =>
    duePeriod(database, caller.agencyId, clock.now()),
  );

  route(periodCalls.get, ({ caller, params }) =>
    periodWithId(read, caller.agencyId, params.id),
  );

  route(periodCalls.lockCheck, async input => {
    const { book, period } = await priced(input);
    return checkLock(read, book, period, clock.now());
  });

  act(
    periodCalls.lock,
    async (tx, { caller, params, body, now }) => {
      await lockPeriod(tx, caller, params.id, body, now);
      return periodWithId(tx, caller.agencyId, params.id);
    },
    ({ caller, params }) =>
      prepareLock(database, caller.agencyId, params.id, clock.now()),
  );

  route(periodCalls.unsettled, async ({ caller }) =>
    wholePage(await unsettledPeriods(database, caller.agencyId)),
  );

  route(periodCalls.differences, async input =>
    listDifferences(read, (await priced(input)).period, input.query),
  );

  act(
    periodCalls.settle,
    (tx, { caller, params, body, now }) =>
      settle(tx, caller, params.id, body, now),
    priced,
  );
}
