import { EARLY_CLOCK_IN_MS, PHONE_HANDOVER_MS } from '@guard/core/judge/limits';
import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { sql } from 'kysely';
import { prepareForList, type List } from '../platform/db/prepared';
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

/** Later shifts on these shifts' phones whose `shared_device` flag must now come or go. */
export const loadMisjudgedSharers = prepareForList(
  'bigint',
  (db, shiftKeys: List<number>) =>
    clockInsWithShifts(db)
      .innerJoin(
        'attendanceEvents as first',
        'first.deviceId',
        'events.deviceId',
      )
      .select('shifts.key')
      .where('first.shiftKey', 'in', shiftKeys)
      .where('first.kind', '=', 'clock_in')
      .where('first.mocked', '=', 0)
      .whereRef('events.at', '>=', 'first.at')
      .where('events.at', '<', eb =>
        eb('first.at', '+', eb.lit(LONGEST_DUTY_MS)),
      )
      .whereRef('events.agencyId', '=', 'first.agencyId')
      .whereRef('events.memberId', '<>', 'first.memberId')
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
      }),
);
