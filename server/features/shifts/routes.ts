import { dutyCalls } from '@guard/core/api/duty';
import { patternCalls } from '@guard/core/api/patterns';
import { shiftCalls } from '@guard/core/api/shifts';
import { fetchPage, mapPage, wholePage } from '../../platform/http/paging';
import { findMember } from '../../records/members';
import {
  endingAfter,
  findShift,
  shiftsOf,
  toShift,
} from '../../records/shifts';
import type { Api } from '../api';
import { cancelShift } from './cancelShifts';
import { changeShift } from './changeShift';
import { clashesWith, findLongDuty, loadNeighbours } from './clashes';
import { copyWeeks } from './copyWeeks';
import { createShifts, timesOf } from './createShifts';
import { endDuty } from './endDuty';
import { fillWeek } from './fillWeek';
import { cancelFollowing, changeFollowing } from './following';
import { reassign, reliefTimes, relieve } from './relieve';
import { findRelievers } from './relievers';
import { swapShifts } from './swapShifts';

export function registerShiftRoutes(api: Api) {
  const { route, act, database, clock } = api;
  const { read } = database;

  route(shiftCalls.list, async ({ query, caller }) => {
    let shifts = shiftsOf(read, caller.agencyId);
    for (const field of ['postId', 'memberId', 'status'] as const) {
      if (query[field]) {
        shifts = shifts.where(`shifts.${field}`, '=', query[field]);
      }
    }
    if (query.from) {
      shifts = endingAfter(shifts, Date.parse(query.from));
    }
    if (query.to) {
      shifts = shifts.where('shifts.startAt', '<', Date.parse(query.to));
    }
    const page = await fetchPage(shifts, query, {
      by: { 'shifts.startAt': 'integer', 'shifts.key': 'integer' },
    });
    return mapPage(page, toShift);
  });

  route(shiftCalls.get, async ({ params, caller }) =>
    toShift(await findShift(read, caller, params.id)),
  );

  act(shiftCalls.create, async (tx, { body, caller, now }) => {
    const [id] = await createShifts(tx, caller, body, now);
    return toShift(await findShift(tx, caller, id!));
  });

  act(shiftCalls.createRepeated, async (tx, { body, caller, now }) => {
    const ids = await createShifts(tx, caller, body, now);
    const shifts = await shiftsOf(tx, caller.agencyId)
      // Without the guard, SQLite would look through all the agency's shifts.
      .where('shifts.memberId', '=', body.memberId)
      .where('shifts.id', 'in', ids)
      .orderBy('shifts.startAt')
      .execute();
    return wholePage(shifts.map(toShift));
  });

  route(shiftCalls.clashes, async ({ body, caller: { agencyId } }) => {
    const { id: memberId } = await findMember(read, agencyId, body.memberId);
    const times = await timesOf(read, agencyId, body);
    const neighbours = await loadNeighbours(read, {
      agencyId,
      memberId,
      times,
      exceptShiftId: body.exceptShiftId,
    });
    const clashes = neighbours.filter(shift =>
      times.some(time => clashesWith(shift, time)),
    );
    return {
      ...wholePage(clashes.map(toShift)),
      longDuty: findLongDuty(times, neighbours),
    };
  });

  act.inSteps(patternCalls.fillWeek, ({ caller, body }) =>
    fillWeek(api, caller, body),
  );

  act.inSteps(patternCalls.copyWeeks, ({ caller, body }) =>
    copyWeeks(api, caller, body),
  );

  act.inSteps(patternCalls.changeFollowing, ({ caller, body }) =>
    changeFollowing(api, caller, body),
  );

  act.inSteps(patternCalls.cancelFollowing, ({ caller, body }) =>
    cancelFollowing(api, caller, body),
  );

  act(shiftCalls.swap, async (tx, { params, body, caller, now }) => {
    const one = await findShift(tx, caller, params.id);
    const other = await findShift(tx, caller, body.withShiftId);
    const swapped = await swapShifts(tx, caller, [one, other], now);
    return wholePage(swapped.map(toShift));
  });

  act(shiftCalls.update, async (tx, { params, body, caller, now }) => {
    const shift = await findShift(tx, caller, params.id);
    const { memberId = shift.memberId } = body;
    if (memberId !== shift.memberId) {
      return toShift(
        await reassign(tx, caller, shift, { ...body, memberId }, now),
      );
    }
    await changeShift(tx, caller, shift, body, now);
    return toShift(await findShift(tx, caller, params.id));
  });

  route(shiftCalls.relievers, async ({ params, query, caller }) => {
    const shift = await findShift(read, caller, params.id);
    return wholePage(
      await findRelievers(
        read,
        shift,
        reliefTimes(shift, query, clock.now()),
        query.search,
      ),
    );
  });

  act(shiftCalls.relieve, async (tx, { params, body, caller, now }) => {
    const shift = await findShift(tx, caller, params.id);
    return toShift(await relieve(tx, caller, shift, body, now));
  });

  act(shiftCalls.cancel, async (tx, { params, body, caller, now }) => {
    const shift = await findShift(tx, caller, params.id);
    await cancelShift(tx, caller, shift, body.reason, now);
    return toShift(await findShift(tx, caller, params.id));
  });

  act(dutyCalls.end, async (tx, { params, body, caller, now }) => {
    const shift = await findShift(tx, caller, params.id);
    await endDuty(tx, caller, shift, body, now);
    return toShift(await findShift(tx, caller, params.id));
  });
}
