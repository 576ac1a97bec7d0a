import type { Api } from '../../api';
import type { Db } from '../../db/tables';
import { giveWay } from '../../giveWay';
import { loadBook } from '../../periods/periodAccess';
import { openStalePeriods, settleSome } from './settle';

/** The next tick's flags wait for these, so they are few. */
const JOBS_PER_TICK = 8;

const oldestStalePeriod = (db: Db) =>
  openStalePeriods(db).limit(1).executeTakeFirst();

async function priceSome(tx: Db) {
  const stale = await oldestStalePeriod(tx);
  if (stale) {
    const book = await loadBook(tx, stale.agencyId);
    await settleSome(tx, book, book.on(stale.startDate));
  }
}

/** Prices stale guards a few at a time, so that a reader seldom has to wait for it. */
export function registerPricingTimer({ onTick, database }: Api) {
  onTick(async () => {
    for (let job = 0; job < JOBS_PER_TICK; job++) {
      if (!(await oldestStalePeriod(database.read))) {
        return;
      }
      await database.writeUnhurried(priceSome);
      await giveWay();
    }
  });
}
