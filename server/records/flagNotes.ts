import type { FlagNote } from '@guard/core/schemas/statement';
import { toIso } from '@guard/core/time/units';
import { groupBy } from '../platform/db/groupBy';
import type { Db } from '../platform/db/types';

/** What commanders and guards have written about these shifts' flags. */
export async function loadFlagNotes(db: Db, shiftIds: string[]) {
  const flags =
    shiftIds.length > 0
      ? await db
          .selectFrom('shifts')
          .innerJoin('flags', 'flags.shiftKey', 'shifts.key')
          .select([
            'shifts.id as shiftId',
            'flags.id as flagId',
            'kind',
            'openedAt',
            'note',
            'explanation',
          ])
          .where('shifts.id', 'in', shiftIds)
          // Up to database version 2, a shift could change its guard.
          .whereRef('flags.memberId', '=', 'shifts.memberId')
          .where(eb =>
            eb('note', 'is not', null).or('explanation', 'is not', null),
          )
          .orderBy('openedAt')
          .execute()
      : [];
  const byShift = groupBy(flags, flag => flag.shiftId);
  return (shiftId: string): FlagNote[] =>
    (byShift.get(shiftId) ?? []).map(
      ({ flagId, kind, openedAt, note, explanation }) => ({
        flagId,
        kind,
        openedAt: toIso(openedAt),
        note,
        explanation,
      }),
    );
}
