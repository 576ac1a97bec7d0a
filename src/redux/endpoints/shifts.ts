import { dutyCalls } from '@guard/core/api/duty';
import { memberCalls } from '@guard/core/api/members';
import { shiftCalls } from '@guard/core/api/shifts';
import { allPagesQuery, api, mutation, query, type Tag } from '../api';

export const FOLLOWING_SHIFTS: Tag[] = ['Shifts', 'Flags', 'Timesheets'];

export const shiftsApi = api.injectEndpoints({
  endpoints: build => ({
    shifts: allPagesQuery(build, shiftCalls.list, ['Shifts']),
    shift: query(build, shiftCalls.get, ['Shifts']),
    // Not tagged: a shift that has just been saved would clash with itself.
    shiftClashes: query(build, shiftCalls.clashes),
    relievers: query(build, shiftCalls.relievers),
    assignableMembers: allPagesQuery(build, memberCalls.list, ['Members']),
    createShift: mutation(build, shiftCalls.create, FOLLOWING_SHIFTS),
    createRepeatedShifts: mutation(
      build,
      shiftCalls.createRepeated,
      FOLLOWING_SHIFTS,
    ),
    updateShift: mutation(build, shiftCalls.update, FOLLOWING_SHIFTS),
    relieve: mutation(build, shiftCalls.relieve, FOLLOWING_SHIFTS),
    swapShifts: mutation(build, shiftCalls.swap, FOLLOWING_SHIFTS),
    cancelShift: mutation(build, shiftCalls.cancel, FOLLOWING_SHIFTS),
    endDuty: mutation(build, dutyCalls.end, FOLLOWING_SHIFTS),
  }),
});
