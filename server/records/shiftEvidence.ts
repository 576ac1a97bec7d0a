import { ROSTER_REFUSALS } from '@guard/core/judge/admission';
import type { ShiftFacts } from '@guard/core/judge/facts';
import { AUTO_CLOSE_MS, EARLY_CLOCK_IN_MS } from '@guard/core/judge/limits';
import { isClockEvent } from '@guard/core/schemas/attendanceEvent';
import { sql } from 'kysely';
import { groupBy } from '../platform/db/groupBy';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db } from '../platform/db/types';
import { clockInsOf, standingEvents } from './events';
import { loadFaceMismatches } from './faceComparisons';
import { factsOfChanges } from './formerTerms';
import type { JudgedShift } from './judgedShifts';
import { loadPingMarks } from './pings';
import { othersOnPhone } from './sharedPhones';

type RosteredShift = Pick<
  JudgedShift,
  | 'key'
  | 'startAt'
  | 'endAt'
  | 'endedAt'
  | 'status'
  | 'postId'
  | 'orderedAt'
  | 'formerTerms'
  | 'movedByName'
>;

/** The guard's first clock-in to a later shift, while this one could still be open. */
const nextClockInIn = (db: Db, table: 'attendanceEvents' | 'attempts') =>
  db
    .selectFrom(`${table as 'attempts'} as next`)
    .select(({ fn }) => fn.min('next.at').as('at'))
    .where('next.memberId', '=', sql.ref<string>('shifts.memberId'))
    .where('next.kind', '=', 'clock_in')
    .where(
      'next.at',
      '>=',
      sql<number>`"shifts"."endAt" - ${sql.lit(EARLY_CLOCK_IN_MS)}`,
    )
    .where(
      'next.at',
      '<=',
      sql<number>`"shifts"."endAt" + ${sql.lit(AUTO_CLOSE_MS)}`,
    )
    .where('next.shiftKey', '<>', sql.ref<number>('shifts.key'))
    .where('next.insideAor', '=', 1)
    // The phone hands over, not knowing that its clock-in will be refused.
    .$if(table === 'attempts', attempts =>
      attempts.where('next.code', 'in', [...ROSTER_REFUSALS, 'too_old']),
    );

const loadEvents = prepareForList('bigint', (db, keys: List<number>) =>
  standingEvents(db)
    .select(eb =>
      clockInsOf(db)
        .select('clockIns.deviceId')
        .where('clockIns.memberId', '=', eb.ref('events.memberId'))
        .where('clockIns.at', '<', eb.ref('events.at'))
        .orderBy('clockIns.at', 'desc')
        .limit(1)
        .as('previousDeviceId'),
    )
    .select([
      nextClockInIn(db, 'attendanceEvents').as('nextClockInAt'),
      nextClockInIn(db, 'attempts').as('nextAttemptAt'),
      othersOnPhone(db).limit(1).as('sharedWithEventId'),
    ])
    .where('events.shiftKey', 'in', keys)
    .orderBy('events.at'),
);

type LoadedEvent = Awaited<ReturnType<typeof loadEvents>>[number];

const loadShownChecks = prepareForList('bigint', (db, keys: List<number>) =>
  db
    .selectFrom('phoneNotes')
    .select(['shiftKey', 'at'])
    .where('shiftKey', 'in', keys)
    .where('kind', '=', 'check_shown')
    .orderBy('at'),
);

function factsOfChecks(
  clockInAt: number,
  events: LoadedEvent[],
  shown: { at: number }[],
) {
  // Before the clock-in, no answer would be taken.
  const shownAt = shown.map(({ at }) => at).filter(at => at >= clockInAt);
  const answeredAt = events
    .filter(event => event.kind === 'presence')
    .map(({ at }) => at);
  return (
    shownAt.length + answeredAt.length > 0 && {
      checks: { shownAt, answeredAt },
    }
  );
}

function withFacts<Shift extends RosteredShift>(
  shift: Shift,
  events: LoadedEvent[],
  shownChecks: { at: number }[] = [],
) {
  const effective = events.filter(event => !event.mocked);
  const clockIn = effective.find(event => event.kind === 'clock_in');
  const clockOut = effective.find(event => event.kind === 'clock_out');
  const previousDeviceId = clockIn?.previousDeviceId ?? clockIn?.deviceId;
  const nextClockInAt = clockIn?.nextClockInAt ?? clockIn?.nextAttemptAt;
  const facts: ShiftFacts = {
    startAt: shift.startAt,
    endAt: shift.endAt,
    // Without a clock-in there is no trail for a grace time to apply to.
    graceSec: clockIn?.graceSec ?? 0,
    clockInAt: clockIn?.at ?? null,
    clockOutAt: clockOut?.at ?? null,
    endedAt: shift.endedAt,
    mockedEventsAt: events.filter(event => event.mocked).map(({ at }) => at),
    newDevice: clockIn?.deviceId !== previousDeviceId,
    cancelled: shift.status === 'cancelled',
    ...(shift.orderedAt !== null && { orderedAt: shift.orderedAt }),
    ...(nextClockInAt && { nextClockInAt }),
    ...(shift.movedByName !== null && { afterMove: true }),
    ...(clockIn?.sharedWithEventId && { sharedDevice: true }),
    ...(clockIn && factsOfChecks(clockIn.at, events, shownChecks)),
    ...factsOfChanges(shift, clockIn, clockOut),
  };
  return { shift, facts, events: events.filter(isClockEvent), clockIn };
}

/** Each shift with its clock events, and the facts that follow from them. */
export async function loadFacts<Shift extends RosteredShift>(
  db: Db,
  shifts: readonly Shift[],
) {
  const keys = shifts.map(shift => shift.key);
  const events = groupBy(await loadEvents(db, keys), row => row.shiftKey);
  const shown = groupBy(
    await loadShownChecks(db, [...events.keys()]),
    row => row.shiftKey,
  );
  return shifts.map(shift =>
    withFacts(shift, events.get(shift.key) ?? [], shown.get(shift.key)),
  );
}

/** The same, with every stored ping and the selfies that did not pass. */
export async function loadEvidence<Shift extends RosteredShift>(
  db: Db,
  shifts: readonly Shift[],
) {
  const keys = shifts.map(shift => shift.key);
  const pings = await loadPingMarks(db, keys);
  const mismatches = await loadFaceMismatches(db, keys);
  return (await loadFacts(db, shifts)).map(loaded => {
    const { shift, facts } = loaded;
    const faceMismatches = mismatches.get(shift.key) ?? [];
    if (faceMismatches.length > 0) {
      facts.faceMismatchesAt = [...new Set(faceMismatches.map(({ at }) => at))];
    }
    return { ...loaded, faceMismatches, pings: pings.get(shift.key) ?? [] };
  });
}
