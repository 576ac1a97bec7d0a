import type { Database } from '../../db/database';
import type { Db } from '../../db/tables';
import { giveWay } from '../../giveWay';

const lastTurns = new WeakMap<Database, Promise<unknown>>();

/**
 * Runs a pricing job once the earlier ones are done. One screen makes several
 * calls that each price, and a ping would wait behind a job from every one.
 */
export function writeInTurn<Result>(
  database: Database,
  job: (tx: Db) => Promise<Result>,
) {
  const turn = Promise.resolve(lastTurns.get(database)).then(() =>
    database.write(job),
  );
  lastTurns.set(database, turn.then(giveWay, giveWay));
  return turn;
}
