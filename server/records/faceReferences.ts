// The few pictures that a guard's selfies are compared with. One of them is the
// member's reference photo, which is what the screens show.
import { randomUUID } from 'node:crypto';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables, Tx } from '../platform/db/types';

/** Beside the reference photo. Each one more also gives a stand-in another chance. */
const MAX_OTHER_REFERENCES = 3;

export type ReferenceRow = Selectable<Tables['faceReferences']>;

export const packTemplate = (template: Float32Array | null) =>
  Buffer.from(Float32Array.from(template ?? []).buffer);

export const unpackTemplate = (bytes: Buffer) =>
  new Float32Array(Uint8Array.from(bytes).buffer);

/** Newest first. */
export const loadReferences = (db: Db, memberId: string) =>
  db
    .selectFrom('faceReferences')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('key', 'desc')
    .execute();

async function remove(tx: Tx, references: ReferenceRow[]) {
  for (const { key } of references) {
    await tx.deleteFrom('faceReferences').where('key', '=', key).execute();
  }
}

/** Keeps the member's reference photo among their references, and the others few. */
async function tidy(tx: Tx, memberId: string) {
  const references = await loadReferences(tx, memberId);
  const { referencePhotoPath } = await tx
    .selectFrom('members')
    .select('referencePhotoPath')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const shown =
    references.find(each => each.photoPath === referencePhotoPath) ??
    references[0];
  await tx
    .updateTable('members')
    .set({ referencePhotoPath: shown?.photoPath ?? null })
    .where('id', '=', memberId)
    .execute();
  const others = references.filter(each => each !== shown);
  await remove(tx, others.slice(MAX_OTHER_REFERENCES));
}

export async function addReference(
  tx: Tx,
  reference: Omit<Insertable<Tables['faceReferences']>, 'id'>,
) {
  const id = randomUUID();
  await tx
    .insertInto('faceReferences')
    .values({ id, ...reference })
    .execute();
  await tidy(tx, reference.memberId);
  return id;
}

export async function dropReferences(
  tx: Tx,
  memberId: string,
  references: ReferenceRow[],
) {
  await remove(tx, references);
  await tidy(tx, memberId);
}

/** Erases an agency's templates, and lets its waiting selfies go uncompared. */
export async function forgetFaces(tx: Tx, agencyId: string) {
  await tx.deleteFrom('faceQueue').where('agencyId', '=', agencyId).execute();
  await tx
    .updateTable('faceReferences')
    .set({ template: null })
    .where('agencyId', '=', agencyId)
    .where('template', 'is not', null)
    .execute();
}
