import { hoursOf, isSameHours, timesOn } from '@guard/core/roster/hours';
import { isUnderWay } from '@guard/core/roster/relief';
import {
  type Series,
  SERIES_MAX_SHIFTS,
  type SeriesChange,
} from '@guard/core/schemas/pattern';
import { addDays, dateAt, instantAt } from '@guard/core/time/calendar';
import { toIso } from '@guard/core/time/units';
import type { Db, Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { loadAgency } from '../../records/agencies';
import { findMember } from '../../records/members';
import { findPost } from '../../records/posts';
import { findShift, type ShiftRow, shiftsOf } from '../../records/shifts';
import type { Api } from '../api';
import { cancelShift } from './cancelShifts';
import { changeShift } from './changeShift';
import { findLongDuty, loadNeighbours } from './clashes';
import { reassign } from './relieve';
import {
  assertNotBegun,
  nameOfActiveGuard,
  nameOfOpenPost,
} from './shiftChecks';
import { createTally, refusalOf } from './tally';

async function loadSeries(db: Db, agencyId: string, series: Series) {
  const { memberId, postId, from, until, hours } = series;
  const { timezone } = await loadAgency(db, agencyId);
  await findMember(db, agencyId, memberId);
  await findPost(db, agencyId, postId);
  const end = until && instantAt(addDays(until, 1), '00:00', timezone);
  const shifts = await shiftsOf(db, agencyId)
    .where('shifts.memberId', '=', memberId)
    .where('shifts.postId', '=', postId)
    .where('shifts.startAt', '>=', Date.parse(from))
    .where('shifts.startAt', '<', end || Number.MAX_SAFE_INTEGER)
    .where('shifts.status', '<>', 'cancelled')
    .orderBy('shifts.startAt')
    .limit(SERIES_MAX_SHIFTS + 1)
    .execute();
  if (shifts.length > SERIES_MAX_SHIFTS) {
    throw refusal(
      'too_many_shifts',
      `At most ${SERIES_MAX_SHIFTS.toLocaleString('en')} shifts can be changed at once. Choose an earlier last date.`,
    );
  }
  return {
    timezone,
    shifts: shifts.filter(
      shift => !hours || isSameHours(hours, hoursOf(shift, timezone)),
    ),
  };
}

const UNDO = new Error('A dry run is rolled back.');

/** Runs one shift's job, and gives its refusal, if any. */
const attempt = (
  { database }: Api,
  { agencyId }: Caller,
  { dryRun }: Series,
  job: (tx: Tx) => Promise<void>,
) =>
  refusalOf(() =>
    database
      .writeUnhurried(async tx => {
        await job(tx);
        if (dryRun) {
          throw UNDO;
        }
      }, agencyId)
      .catch(error => error === UNDO || Promise.reject(error)),
  );

export async function cancelFollowing(
  api: Api,
  caller: Caller,
  series: Series & { reason?: string | undefined },
) {
  const { database, clock } = api;
  const { shifts } = await loadSeries(database.read, caller.agencyId, series);
  const tally = createTally(clock.now());
  for (const listed of shifts) {
    const refused = await attempt(api, caller, series, async tx => {
      const shift = await findShift(tx, caller, listed.id);
      const now = clock.now();
      if (isUnderWay(shift, now)) {
        assertNotBegun(shift, now);
      }
      await cancelShift(tx, caller, shift, series.reason, now);
    });
    if (refused) {
      tally.skipped(listed, refused);
    } else {
      tally.saved(listed);
    }
  }
  return tally.outcome();
}

/** A dry run has undone the move of the shift before, whose old time this one may need. */
const redoMove = (tx: Tx, { id, startAt, endAt }: ShiftRow) =>
  tx
    .updateTable('shifts')
    .set({ startAt, endAt })
    .where('id', '=', id)
    .execute();

export async function changeFollowing(
  api: Api,
  caller: Caller,
  series: SeriesChange,
) {
  const { read } = api.database;
  const { agencyId } = caller;
  const { shifts, timezone } = await loadSeries(read, agencyId, series);
  const { change } = series;
  const { memberId = series.memberId, postId = series.postId, hours } = change;
  await nameOfActiveGuard(read, agencyId, memberId);
  if (postId !== series.postId) {
    await nameOfOpenPost(read, agencyId, postId);
  }
  const staysPut = memberId === series.memberId && postId === series.postId;
  const timesOf = (shift: ShiftRow) =>
    hours ? timesOn(dateAt(shift.startAt, timezone), hours, timezone) : shift;
  // Each shift leaves its time before its neighbour moves into it.
  if (shifts.some(shift => timesOf(shift).startAt > shift.startAt)) {
    shifts.reverse();
  }

  const tally = createTally(api.clock.now());
  let last: ShiftRow | undefined;

  async function changeOne(tx: Tx, id: string) {
    const shift = await findShift(tx, caller, id);
    const now = api.clock.now();
    assertNotBegun(shift, now);
    if (series.dryRun && last) {
      await redoMove(tx, last);
    }
    const { startAt, endAt } = timesOf(shift);
    const edit = { postId, startAt: toIso(startAt), endAt: toIso(endAt) };
    if (memberId === shift.memberId) {
      await changeShift(tx, caller, shift, edit, now);
      last = await findShift(tx, caller, id);
    } else {
      last = await reassign(tx, caller, shift, { ...edit, memberId }, now);
    }
    const times = [last];
    const around = await loadNeighbours(tx, { agencyId, memberId, times });
    tally.saved(last);
    tally.longDuty(last, findLongDuty(times, around));
  }

  for (const shift of shifts) {
    if (staysPut && (!hours || isSameHours(hours, hoursOf(shift, timezone)))) {
      tally.unchanged();
      continue;
    }
    const refused = await attempt(api, caller, series, tx =>
      changeOne(tx, shift.id),
    );
    if (refused) {
      tally.skipped(shift, refused);
    }
  }
  return tally.outcome();
}
