import type { Database } from '../../db/database';
import type { Db } from '../../db/tables';
import { giveWay } from '../../giveWay';
import { takeTurns } from '../../takeTurns';

const lines = new WeakMap<Database, ReturnType<typeof takeTurns>>();

/**
 * Runs a pricing job once the earlier ones are done. One screen makes several
 * calls that each price, and a ping would wait behind a job from every one.
 */
export function writeInTurn<Result>(
  database: Database,
  job: (tx: Db) => Promise<Result>,
) {
  const inTurn = lines.get(database) ?? takeTurns();
  lines.set(database, inTurn);
  return inTurn(() => database.write(job).finally(giveWay));
}
