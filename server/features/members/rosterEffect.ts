import type { Db } from '../../platform/db/types';
import type { MemberRow } from '../../records/members';
import { futureShiftsOf, shiftsOf } from '../../records/shifts';

/** The shifts that are touched when a member stops being an active guard. */
export async function loadRosterEffect(
  db: Db,
  { id, agencyId }: MemberRow,
  now: number,
) {
  const own = shiftsOf(db, agencyId).where('shifts.memberId', '=', id);
  return {
    future: await futureShiftsOf(db, agencyId, id, now),
    active: await own.where('shifts.status', '=', 'active').executeTakeFirst(),
    // It stays on the roster: the guard may be working it with no signal.
    started: await own
      .where('shifts.status', '=', 'scheduled')
      .where('shifts.startAt', '<=', now)
      .where('shifts.endedAt', 'is', null)
      .orderBy('shifts.startAt', 'desc')
      .executeTakeFirst(),
  };
}
