// Saving thousands of guards in one job would hold pings up. So one job accepts
// the import and queues its steps, which nothing can then refuse: `claimIdentity`
// keeps their names free.
import type { Database } from '../../../platform/db/database';
import type { Db, Tx } from '../../../platform/db/types';
import { saveStep } from './saveStep';
import { stepJson } from './step';

const STEPS_PER_TICK = 20;

export const queueSteps = (tx: Tx, agencyId: string, steps: string[]) =>
  tx
    .insertInto('importSteps')
    .values(steps.map(step => ({ agencyId, step })))
    .execute();

export const firstStepOf = (db: Db, agencyId?: string) =>
  db
    .selectFrom('importSteps')
    .selectAll()
    .$if(!!agencyId, own => own.where('agencyId', '=', agencyId!))
    .orderBy('key')
    .limit(1)
    .executeTakeFirst();

/** False once there is none left, of this agency or of any. */
async function saveNextStep(database: Database, agencyId?: string) {
  const next = await firstStepOf(database.read, agencyId);
  if (next) {
    await database.writeUnhurried(async tx => {
      // Another server may have got there first.
      const taken = await tx
        .deleteFrom('importSteps')
        .where(eb => eb.and({ key: next.key, agencyId: next.agencyId }))
        .returning('step')
        .executeTakeFirst();
      if (taken) {
        await saveStep(tx, stepJson.read(taken.step));
      }
    }, next.agencyId);
  }
  return next !== undefined;
}

export async function finishImport(database: Database, agencyId: string) {
  while (await saveNextStep(database, agencyId)) {}
}

/** For an import whose request was cut off. */
export async function resumeImports(database: Database) {
  for (let left = STEPS_PER_TICK; left > 0; left--) {
    if (!(await saveNextStep(database))) {
      return;
    }
  }
}
