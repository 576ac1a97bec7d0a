import { dutyCalls } from '@guard/core/api/duty';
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
import { findClashes } from './clashes';
import { endDuty } from './endDuty';
import { changeShift, createShifts, timesOf } from './saveShifts';

export function registerShiftRoutes({ route, database, clock }: Api) {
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

  route(shiftCalls.create, ({ body, caller }) =>
    database.write(async tx => {
      const [id] = await createShifts(tx, caller, body, clock.now());
      return toShift(await findShift(tx, caller, id!));
    }),
  );

  route(shiftCalls.createRepeated, ({ body, caller }) =>
    database.write(async tx => {
      const ids = await createShifts(tx, caller, body, clock.now());
      const shifts = await shiftsOf(tx, caller.agencyId)
        // Without the guard, SQLite would look through all the agency's shifts.
        .where('shifts.memberId', '=', body.memberId)
        .where('shifts.id', 'in', ids)
        .orderBy('shifts.startAt')
        .execute();
      return wholePage(shifts.map(toShift));
    }),
  );

  route(shiftCalls.clashes, async ({ body, caller: { agencyId } }) => {
    const { id: memberId } = await findMember(read, agencyId, body.memberId);
    const clashes = await findClashes(read, {
      agencyId,
      memberId,
      times: await timesOf(read, agencyId, body),
      exceptShiftId: body.exceptShiftId,
    });
    return wholePage(clashes.map(toShift));
  });

  route(shiftCalls.update, ({ params, body, caller }) =>
    database.write(async tx => {
      const shift = await findShift(tx, caller, params.id);
      await changeShift(tx, caller, shift, body, clock.now());
      return toShift(await findShift(tx, caller, params.id));
    }),
  );

  route(shiftCalls.cancel, ({ params, body, caller }) =>
    database.write(async tx => {
      const shift = await findShift(tx, caller, params.id);
      await cancelShift(tx, caller, shift, body.reason, clock.now());
      return toShift(await findShift(tx, caller, params.id));
    }),
  );

  route(dutyCalls.end, ({ params, body, caller }) =>
    database.write(async tx => {
      const shift = await findShift(tx, caller, params.id);
      await endDuty(tx, caller, shift, body, clock.now());
      return toShift(await findShift(tx, caller, params.id));
    }),
  );
}
