import type { Database } from '../../platform/db/database';
import type { Db, Tx } from '../../platform/db/types';
import { loadBook } from '../../records/periods';
import { stalePeriods, priceSome } from './pricePeriod';

/** The next tick's flags wait for these, so they are few. */
const JOBS_PER_TICK = 8;

const oldestStalePeriod = (db: Db) =>
  stalePeriods(db).limit(1).executeTakeFirst();

async function priceOldest(tx: Tx) {
  const stale = await oldestStalePeriod(tx);
  if (stale) {
    const book = await loadBook(tx, stale.agencyId);
    await priceSome(tx, book, book.on(stale.startDate));
  }
}

/** Prices stale guards a few at a time, so that a reader seldom has to wait for it. */
export async function priceAhead(database: Database) {
  for (let job = 0; job < JOBS_PER_TICK; job++) {
    if (!(await oldestStalePeriod(database.read))) {
      return;
    }
    await database.writeUnhurried(priceOldest);
  }
}
