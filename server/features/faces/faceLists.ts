import type { FaceComparison, FaceReference } from '@guard/core/schemas/face';
import { toIso } from '@guard/core/time/units';
import type { InferResult } from 'kysely';
import type { Db } from '../../platform/db/types';

export async function listComparisons(db: Db, shiftKey: number) {
  // Asked first: a selfie that is saved in between is then in both, not in neither.
  const waiting = await db
    .selectFrom('faceQueue')
    .select(['eventId', 'kind', 'at'])
    .where('shiftKey', '=', shiftKey)
    .execute();
  const compared = await db
    .selectFrom('faceComparisons')
    .leftJoin('faceReferences', 'faceReferences.id', 'referenceId')
    .leftJoin('members', 'members.id', 'resemblesId')
    .selectAll('faceComparisons')
    .select(['provisional', 'members.fullName as resemblesName'])
    .where('shiftKey', '=', shiftKey)
    .execute();

  type Row = (typeof waiting)[number] & Partial<(typeof compared)[number]>;
  const rows = new Map<string, Row>(
    [...waiting, ...compared].map(row => [row.eventId, row]),
  );
  return [...rows.values()]
    .sort((a, b) => a.at - b.at)
    .map((row): FaceComparison => ({
      eventId: row.eventId,
      kind: row.kind,
      at: toIso(row.at),
      result: row.result ?? null,
      provisional: row.provisional === 1,
      resembles: row.resemblesId
        ? { memberId: row.resemblesId, fullName: row.resemblesName! }
        : null,
      decision: row.decidedByName
        ? { isGuard: row.isGuard === 1, byName: row.decidedByName }
        : null,
    }));
}

export const referencesOf = (db: Db, agencyId: string) =>
  db
    .selectFrom('faceReferences as reference')
    .innerJoin('members', 'members.id', 'reference.memberId')
    .select(eb => [
      'reference.id',
      'reference.memberId',
      'reference.eventId',
      'provisional',
      'fullName',
      'employeeNo',
      eb.fn<number | null>('length', ['template']).as('templateBytes'),
      eb
        .selectFrom('faceComparisons as selfie')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('selfie.memberId', '=', 'reference.memberId')
        .where('selfie.result', '=', 'someone_else')
        .whereRef('selfie.referenceId', '=', 'reference.id')
        .as('mismatches'),
    ])
    .where('reference.agencyId', '=', agencyId);

export const toFaceReference = (
  row: InferResult<ReturnType<typeof referencesOf>>[number],
): FaceReference => ({
  id: row.id,
  memberId: row.memberId,
  fullName: row.fullName,
  employeeNo: row.employeeNo,
  eventId: row.eventId,
  provisional: row.provisional === 1,
  unusable: row.templateBytes === 0,
  mismatches: row.mismatches ?? 0,
});
