import { evidenceCalls } from '@guard/core/api/evidence';
import { AUTO_CLOSE_MS, EARLY_CLOCK_IN_MS } from '@guard/core/judge/limits';
import type { AttendanceEvent } from '@guard/core/schemas/attendanceEvent';
import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { toIso } from '@guard/core/time/units';
import { sql } from 'kysely';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db } from '../platform/db/types';
import type { EventColumns } from './schema/evidenceTables';

/** Events of each shift's present guard: a reassigned shift sheds mocked ones. */
export const standingEvents = (db: Db) =>
  db
    .selectFrom('attendanceEvents as events')
    .innerJoin('shifts', join =>
      join
        .onRef('shifts.key', '=', 'events.shiftKey')
        .onRef('shifts.memberId', '=', 'events.memberId'),
    )
    .selectAll('events');

/** Clock-ins that took effect. */
export const clockInsOf = (db: Db) =>
  db
    .selectFrom('attendanceEvents as clockIns')
    .where('clockIns.kind', '=', 'clock_in')
    .where('clockIns.mocked', '=', 0);

/** Attempts, but for any that was sent again and taken. */
export const unansweredAttempts = (db: Db) =>
  db
    .selectFrom('attempts')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('attendanceEvents as events')
            .select('events.id')
            .whereRef('events.id', '=', 'attempts.id'),
        ),
      ),
    );

export const toAttendanceEvent = (
  shiftId: string,
  row: EventColumns,
): AttendanceEvent => ({
  id: row.id,
  shiftId,
  kind: row.kind,
  at: toIso(row.at),
  lat: row.lat,
  lng: row.lng,
  accuracyM: row.accuracyM,
  insideAor: row.insideAor === 1,
  mocked: row.mocked === 1,
  biometricOk: row.biometricOk === 1,
  queuedOffline: row.queuedOffline === 1,
  clockUnverified: row.clockUnverified === 1,
  deviceId: row.deviceId,
  selfiePath: evidenceCalls.selfie.path.replace(':id', row.id),
  receivedAt: toIso(row.receivedAt),
});

/** The event with this id, else the attempt. */
export async function findSelfie(db: Db, agencyId: string, id: string) {
  const from = (table: 'attendanceEvents' | 'attempts') =>
    db
      .selectFrom(table)
      .select(['memberId', 'selfiePath'])
      .where('id', '=', id)
      .where('agencyId', '=', agencyId)
      .executeTakeFirst();
  return (await from('attendanceEvents')) ?? from('attempts');
}

const SENT_COLUMNS = ['memberId', 'kind', 'at'] as const;
const afterSent = (ms: number) => sql<number>`"sent"."at" + ${sql.lit(ms)}`;

/**
 * For each clock-in among these events or attempts: the guard's started shifts
 * that it may hand over from, and the one, or null, that the guard next clocked in to.
 */
export const loadShiftsAroundClockIns = prepareForList(
  'text',
  (db, eventIds: List<string>) => {
    const events = db
      .selectFrom('attendanceEvents')
      .select(SENT_COLUMNS)
      .where('id', 'in', eventIds);
    const attempts = unansweredAttempts(db)
      .select(SENT_COLUMNS)
      .where('id', 'in', eventIds);
    const sent = db
      .selectFrom(events.unionAll(attempts).as('sent'))
      .where('sent.kind', '=', 'clock_in');
    const handedOver = sent
      .innerJoin('shifts', 'shifts.memberId', 'sent.memberId')
      .select('key')
      .where('startAt', '>=', afterSent(-AUTO_CLOSE_MS - SHIFT_MAX_LENGTH))
      .whereRef('startAt', '<', 'sent.at')
      .where('endAt', '>=', afterSent(-AUTO_CLOSE_MS))
      .where('endAt', '<=', afterSent(EARLY_CLOCK_IN_MS))
      .where('clockInAt', 'is not', null);
    return sent
      .select(eb =>
        clockInsOf(db)
          .select('shiftKey')
          .where('clockIns.memberId', '=', eb.ref('sent.memberId'))
          .where('clockIns.at', '>', eb.ref('sent.at'))
          .orderBy('clockIns.at')
          .limit(1)
          .as('key'),
      )
      .unionAll(handedOver);
  },
);
