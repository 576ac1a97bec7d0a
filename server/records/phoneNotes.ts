import { groupBy } from '../platform/db/groupBy';
import { selectIn } from '../platform/db/selectIn';
import type { Db } from '../platform/db/types';

/** By shift, in no order. */
export const loadPhoneNotes = async (db: Db, shiftKeys: number[]) =>
  groupBy(
    await selectIn(shiftKeys, keys =>
      db.selectFrom('phoneNotes').selectAll().where('shiftKey', 'in', keys),
    ),
    note => note.shiftKey,
  );
