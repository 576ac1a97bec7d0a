import { DAY } from '@guard/core/time/units';
import type { Db } from '../../platform/db/types';
import type { FaceReading } from '../../platform/faces/reading';
import type { Selfie } from '../../records/schema/faceTables';
import { closestTo } from './faceResult';

/** Far above a match, since it names a person and is tried on many. */
const MIN_SIMILARITY = 0.6;
const COLLEAGUES_WITHIN = 14 * DAY;

/** The guard of the same post whom a stand-in looks like, if there is one. */
export async function findLookAlike(
  db: Db,
  { shiftKey, at }: Selfie,
  reading: FaceReading,
) {
  const colleagues = db
    .selectFrom('shifts as own')
    .innerJoin('shifts as other', join =>
      join
        .onRef('other.agencyId', '=', 'own.agencyId')
        .onRef('other.postId', '=', 'own.postId'),
    )
    .select('other.memberId')
    .where('own.key', '=', shiftKey)
    .where('other.startAt', '>', at - COLLEAGUES_WITHIN)
    .where('other.startAt', '<', at + COLLEAGUES_WITHIN);
  const references = await db
    .selectFrom('faceReferences')
    .select(['memberId', 'template'])
    .where('memberId', 'in', colleagues)
    .where('provisional', '=', 0)
    .execute();
  const closest = closestTo(reading, references);
  return closest && closest.similarity >= MIN_SIMILARITY
    ? closest.memberId
    : null;
}
