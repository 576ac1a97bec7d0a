import { type MyShift, UPCOMING_DAYS } from '@guard/core/schemas/duty';
import type { ShiftStatus } from '@guard/core/schemas/shift';
import { DAY, toIso } from '@guard/core/time/units';
import { selectIn } from '../../platform/db/selectIn';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { loadAgency } from '../../records/agencies';
import { postsOf, toPost } from '../../records/posts';
import { loadChecks } from '../../records/presenceChecks';
import { loadFacts } from '../../records/shiftEvidence';
import { endingAfter, shiftsOf, toShift } from '../../records/shifts';

const isToCome = (shift: { status: ShiftStatus; endedAt: unknown }) =>
  shift.status === 'scheduled' && shift.endedAt === null;

async function loadOwnShifts(db: Db, caller: Caller, now: number) {
  const own = endingAfter(shiftsOf(db, caller.agencyId), now - DAY)
    .where('shifts.memberId', '=', caller.memberId)
    .where('shifts.status', '<>', 'cancelled')
    .orderBy('shifts.startAt');
  const horizon = now + UPCOMING_DAYS * DAY;
  const near = await own.where('shifts.startAt', '<=', horizon).execute();
  // With nothing in the coming week, the guard is still told of the next shift.
  const beyond = near.some(isToCome)
    ? []
    : await own.where('shifts.startAt', '>', horizon).limit(1).execute();

  const shifts = [];
  for (const loaded of await loadFacts(db, [...near, ...beyond])) {
    const { shift, clockIn } = loaded;
    const checks =
      shift.status === 'active' ? await loadChecks(db, loaded, now) : [];
    shifts.push({
      ...toShift(shift),
      breachGraceSec: clockIn?.graceSec ?? null,
      checkAskedAt:
        checks.find(({ state }) => state === 'asked')?.askedAt ?? null,
    });
  }
  return shifts;
}

export async function loadMyShift(
  db: Db,
  caller: Caller,
  now: number,
): Promise<MyShift> {
  const shifts = await loadOwnShifts(db, caller, now);
  const shift =
    shifts.findLast(each => each.status === 'active') ??
    shifts.find(isToCome) ??
    null;
  const others = shifts.filter(each => each !== shift);
  const postRows = await selectIn(
    shifts.map(each => each.postId),
    ids => postsOf(db, caller.agencyId).where('id', 'in', ids),
  );
  const posts = postRows.map(toPost);
  return {
    shift,
    post: posts.find(post => post.id === shift?.postId) ?? null,
    upcoming: others.filter(isToCome),
    recent: others.filter(each => !isToCome(each)),
    posts,
    agency: await loadAgency(db, caller.agencyId),
    serverTime: toIso(now),
    // Read before the shifts, so an edit in between makes the phone ask again.
    rosterVersion: caller.rosterVersion,
  };
}
