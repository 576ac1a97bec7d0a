import { EARLY_CLOCK_IN_MS, PHONE_HANDOVER_MS } from '@guard/core/judge/limits';
import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { sql } from 'kysely';
import type { Db } from '../platform/db/types';
import { clockInsOf } from './events';

const LONGEST_DUTY_MS = EARLY_CLOCK_IN_MS + SHIFT_MAX_LENGTH;

const eventAt = sql.ref<number>('events.at');

/**
 * For a query of `events` with their `shifts`: the clock-ins of other guards who
 * were on duty on that phone at the time, and not about to hand it over.
 */
export const othersOnPhone = (db: Db) =>
  clockInsOf(db)
    .innerJoin('shifts as theirs', 'theirs.key', 'clockIns.shiftKey')
    .select('clockIns.id')
    .where('clockIns.deviceId', '=', sql.ref<string>('events.deviceId'))
    .where('clockIns.at', '<=', eventAt)
    .where(
      'clockIns.at',
      '>',
      sql<number>`${eventAt} - ${sql.lit(LONGEST_DUTY_MS)}`,
    )
    .where('clockIns.agencyId', '=', sql.ref<string>('events.agencyId'))
    .where('clockIns.memberId', '<>', sql.ref<string>('events.memberId'))
    .where(
      'theirs.endAt',
      '>',
      sql<number>`${eventAt} + ${sql.lit(PHONE_HANDOVER_MS)}`,
    )
    .where(eb =>
      eb('theirs.closedAt', 'is', null).or('theirs.closedAt', '>', eventAt),
    )
    .where(sql.ref('shifts.keepsFirstRules'), '=', 0);

const clockInsWithShifts = (db: Db) =>
  db
    .selectFrom('attendanceEvents as events')
    .innerJoin('shifts', 'shifts.key', 'events.shiftKey')
    .where('events.kind', '=', 'clock_in')
    .where('events.mocked', '=', 0);

/** The clock-ins that are behind a shift's `shared_device` flag. */
export const phoneSharersOf = (db: Db, shiftKey: number) =>
  clockInsWithShifts(db)
    .where('events.shiftKey', '=', shiftKey)
    .innerJoin('attendanceEvents as other', join =>
      join.on('other.id', 'in', othersOnPhone(db)),
    )
    .innerJoin('shifts as otherShift', 'otherShift.key', 'other.shiftKey')
    .innerJoin('members', 'members.id', 'other.memberId')
    .innerJoin('posts', 'posts.id', 'otherShift.postId')
    // Said again so that PostgreSQL, too, looks only at this phone's events.
    .whereRef('other.deviceId', '=', 'events.deviceId')
    .select([
      'other.id',
      'other.at',
      'other.memberId',
      'otherShift.id as shiftId',
      'members.fullName as memberName',
      'posts.name as postName',
    ]);

/** Later shifts on this shift's phone whose `shared_device` flag must now come or go. */
export async function misjudgedSharerKeys(db: Db, shiftKey: number) {
  const clockIn = await clockInsOf(db)
    .select(['agencyId', 'memberId', 'deviceId', 'at'])
    .where('shiftKey', '=', shiftKey)
    .executeTakeFirst();
  if (!clockIn) {
    return [];
  }
  const later = await clockInsWithShifts(db)
    .select('shifts.key')
    .where('events.deviceId', '=', clockIn.deviceId)
    .where('events.at', '>=', clockIn.at)
    .where('events.at', '<', clockIn.at + LONGEST_DUTY_MS)
    .where('events.agencyId', '=', clockIn.agencyId)
    .where('events.memberId', '<>', clockIn.memberId)
    .where(({ eb, exists, parens, selectFrom }) => {
      const flagged = selectFrom('flags')
        .select('flags.key')
        .whereRef('flags.shiftKey', '=', 'shifts.key')
        .where('flags.kind', '=', 'shared_device')
        .where('flags.withdrawn', '=', 0);
      return eb(
        parens(exists(othersOnPhone(db))),
        '<>',
        parens(exists(flagged)),
      );
    })
    .execute();
  return later.map(shift => shift.key);
}
