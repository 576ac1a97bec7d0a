import type { Database } from './database';
import type { Db } from './types';

type Fact = 'signingSecret' | 'purpose';

async function readFact(db: Db, name: Fact) {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

/** The stored value; the first server to ask stores `proposed`. */
export const initFact = (database: Database, name: Fact, proposed: string) =>
  database.write(async tx => {
    await tx
      .insertInto('installation')
      .values({ name, value: proposed })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return (await readFact(tx, name))!;
  });
