import { chunksOf } from '../../../platform/db/chunks';
import { groupBy } from '../../../platform/db/groupBy';
import type { Tx } from '../../../platform/db/types';

const noteIn = (details: string) =>
  (JSON.parse(details) as { field: string; to: unknown }[]).find(
    detail => detail.field === 'note',
  )?.to;

/** A flag held only its latest note, but the audit trail has every one. */
export async function addFlagNotes(tx: Tx) {
  await tx.schema.alterTable('flags').addColumn('notes', 'text').execute();
  const noted = await tx
    .selectFrom('flags')
    .select('id')
    .where('note', 'is not', null)
    .execute();

  for (const ids of chunksOf(noted.map(flag => flag.id))) {
    const entries = await tx
      .selectFrom('auditEntries')
      .innerJoin('members', 'members.id', 'actorId')
      .select(['subjectId', 'at', 'fullName', 'details'])
      .where('subjectId', 'in', ids)
      .orderBy('key')
      .execute();
    for (const [id, history] of groupBy(entries, entry => entry.subjectId)) {
      const notes = history
        .map(({ at, fullName, details }) => ({
          at,
          byName: fullName,
          text: noteIn(details),
        }))
        .filter(note => note.text);
      await tx
        .updateTable('flags')
        .set({ notes: JSON.stringify([1, notes]) })
        .where('id', '=', id)
        .execute();
    }
  }
}
