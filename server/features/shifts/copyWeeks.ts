import { hoursOf, timesOn } from '@guard/core/roster/hours';
import { swapDayAndNight } from '@guard/core/roster/rotation';
import { COPY_MAX_SHIFTS, type WeekCopy } from '@guard/core/schemas/pattern';
import { addDays, dateAt, instantAt } from '@guard/core/time/calendar';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { notFound, refusal } from '../../platform/http/errors';
import { giveWay } from '../../platform/scheduling/giveWay';
import { loadAgency } from '../../records/agencies';
import { formerTermsOf } from '../../records/formerTerms';
import { postsOf } from '../../records/posts';
import { endingAfter, type ShiftRow, shiftsOf } from '../../records/shifts';
import type { Api } from '../api';
import { placeShifts, type WantedShift } from './placeShifts';

async function postIdsOf(db: Db, agencyId: string, chosen?: string[]) {
  const posts = await postsOf(db, agencyId)
    .clearSelect()
    .select('id')
    .orderBy('sortName')
    .execute();
  const all = new Set(posts.map(post => post.id));
  if (chosen?.some(id => !all.has(id))) {
    throw notFound('post', 'postIds');
  }
  return chosen ? new Set(chosen) : all;
}

/** An extension on the day is no part of the plan. */
const plannedEnd = (shift: ShiftRow) =>
  formerTermsOf(shift).find(
    former => former.changedAt >= (shift.clockInAt ?? Infinity),
  )?.endAt ?? shift.endAt;

/** A post's weeks as they were planned, without the shifts that reliefs and moves added. */
async function loadPlan(
  db: Db,
  { agencyId, postId }: { agencyId: string; postId: string },
  { from, weeks }: WeekCopy,
  zone: string,
) {
  const start = instantAt(from, '00:00', zone);
  const end = instantAt(addDays(from, 7 * weeks), '00:00', zone);
  const shifts = await endingAfter(shiftsOf(db, agencyId), start)
    .where('shifts.postId', '=', postId)
    .where('shifts.startAt', '<', end)
    .where('shifts.status', '<>', 'cancelled')
    .execute();
  const reliefIds = new Set(shifts.map(shift => shift.reliefShiftId));
  return shifts
    .filter(shift => shift.startAt >= start)
    .filter(shift => shift.movedByName === null && !reliefIds.has(shift.id))
    .sort((a, b) => a.key - b.key)
    .map(shift => ({
      sourceKey: shift.key,
      postId,
      postName: shift.postName,
      memberId: shift.memberId,
      memberName: shift.memberName,
      date: dateAt(shift.startAt, zone),
      ...hoursOf({ startAt: shift.startAt, endAt: plannedEnd(shift) }, zone),
    }));
}
type Plan = Awaited<ReturnType<typeof loadPlan>>;

/** The plan on its later dates, a copy at a time. */
function* copiesOf(plan: Plan, copy: WeekCopy) {
  const { from, weeks, until, swapEveryWeeks = Infinity } = copy;
  for (let later = weeks; addDays(from, 7 * later) <= until; later += weeks) {
    const swaps = Math.floor(later / swapEveryWeeks);
    const turns = swaps % 2 ? swapDayAndNight(plan, (swaps - 1) / 2) : plan;
    yield turns
      .map(turn => ({ ...turn, date: addDays(turn.date, 7 * later) }))
      .filter(turn => turn.date <= until);
  }
}

export async function copyWeeks(api: Api, caller: Caller, copy: WeekCopy) {
  const { read } = api.database;
  const { agencyId } = caller;
  const { timezone } = await loadAgency(read, agencyId);
  const now = api.clock.now();
  const byGuard: Record<string, WantedShift[]> = {};
  let count = 0;

  for (const postId of await postIdsOf(read, agencyId, copy.postIds)) {
    const plan = await loadPlan(read, { agencyId, postId }, copy, timezone);
    for (const turns of copiesOf(plan, copy)) {
      const shifts = turns
        .map(turn => ({ ...turn, ...timesOn(turn.date, turn, timezone) }))
        .filter(shift => shift.endAt > now);
      shifts.forEach(shift => (byGuard[shift.memberId] ??= []).push(shift));
      count += shifts.length;
      if (count > COPY_MAX_SHIFTS) {
        throw refusal(
          'too_many_shifts',
          `A copy makes at most ${COPY_MAX_SHIFTS.toLocaleString('en')} shifts. Choose fewer posts or an earlier date.`,
          'until',
        );
      }
      await giveWay();
    }
  }
  return placeShifts(api, caller, Object.values(byGuard), copy.dryRun);
}
