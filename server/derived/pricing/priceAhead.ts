import type { Database } from '../../platform/db/database';
import type { Tx } from '../../platform/db/types';
import { loadBook } from '../../records/periods';
import { stalePeriods, priceSome } from './pricePeriod';

/** The next tick's flags wait for these, so they are few. */
const JOBS_PER_TICK = 8;

async function priceOldest(tx: Tx, agencyId: string) {
  const stale = await stalePeriods(tx)
    .where('agencyId', '=', agencyId)
    .limit(1)
    .executeTakeFirst();
  if (stale) {
    const book = await loadBook(tx, agencyId);
    await priceSome(tx, book, book.on(stale.startDate));
  }
}

/** Prices stale guards a few at a time, so that a reader seldom has to wait for it. */
export async function priceAhead(database: Database) {
  for (let job = 0; job < JOBS_PER_TICK; job++) {
    const oldest = await stalePeriods(database.read)
      .limit(1)
      .executeTakeFirst();
    if (!oldest) {
      return;
    }
    const { agencyId } = oldest;
    await database.writeUnhurried(tx => priceOldest(tx, agencyId), agencyId);
  }
}
