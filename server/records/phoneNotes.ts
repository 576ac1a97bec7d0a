import { groupBy } from '../platform/db/groupBy';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db } from '../platform/db/types';

const notesOf = prepareForList('bigint', (db, keys: List<number>) =>
  db.selectFrom('phoneNotes').selectAll().where('shiftKey', 'in', keys),
);

/** By shift, in no order. */
export const loadPhoneNotes = async (db: Db, shiftKeys: number[]) =>
  groupBy(await notesOf(db, shiftKeys), note => note.shiftKey);
