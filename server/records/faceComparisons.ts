import type { Insertable } from 'kysely';
import { groupBy } from '../platform/db/groupBy';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db, Tables, Tx } from '../platform/db/types';
import type { Selfie } from './schema/faceTables';

const mismatchesOf = prepareForList('bigint', (db, shiftKeys: List<number>) =>
  db
    .selectFrom('faceComparisons')
    .select(['shiftKey', 'at', 'result', 'isGuard'])
    .where('shiftKey', 'in', shiftKeys)
    .where('result', '<>', 'same')
    .orderBy('at'),
);
export type FaceMismatch = Awaited<ReturnType<typeof mismatchesOf>>[number];

/** Each shift's selfies that did not pass, whatever staff have made of them since. */
export const loadFaceMismatches = async (db: Db, shiftKeys: number[]) =>
  groupBy(await mismatchesOf(db, shiftKeys), row => row.shiftKey);

export const findComparison = (db: Db, eventId: string) =>
  db
    .selectFrom('faceComparisons')
    .selectAll()
    .where('eventId', '=', eventId)
    .executeTakeFirst();

export async function storeComparison(
  tx: Tx,
  { eventId, agencyId, memberId, shiftKey, kind, at }: Selfie,
  outcome: Omit<Insertable<Tables['faceComparisons']>, keyof Selfie>,
) {
  const columns = { agencyId, memberId, shiftKey, kind, at, ...outcome };
  await tx
    .insertInto('faceComparisons')
    .values({ eventId, ...columns })
    .onConflict(conflict => conflict.column('eventId').doUpdateSet(columns))
    .execute();
}
