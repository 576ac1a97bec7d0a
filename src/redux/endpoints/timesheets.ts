import { claimCalls } from '@guard/core/api/claims';
import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import {
  keepShift,
  keepTimesheet,
} from '../../services/timesheets/offlineCopies';
import {
  fetchPeriodView,
  type PeriodView,
} from '../../services/timesheets/periodView';
import {
  fetchGuardTimesheet,
  fetchShiftRecord,
  type GuardTimesheet,
  type ShiftRecord,
} from '../../services/timesheets/records';
import {
  allPagesQuery,
  api,
  firstPageQuery,
  mutation,
  pagedQuery,
  query,
  toQueryResult,
  type Tag,
} from '../api';

const PAY: Tag[] = ['Timesheets', 'Periods', 'Holidays', 'Shifts', 'Members'];

export const timesheetsApi = api.injectEndpoints({
  endpoints: build => ({
    duePeriod: query(build, periodCalls.due),
    periodView: build.query<PeriodView, string>({
      queryFn: id => toQueryResult(fetchPeriodView(id)),
      providesTags: ['Periods', 'Agency'],
    }),
    recentPeriods: query(build, periodCalls.list, ['Periods']),
    lockCheck: query(build, periodCalls.lockCheck, PAY),
    unsettledPeriods: query(build, periodCalls.unsettled, PAY),
    differences: allPagesQuery(build, periodCalls.differences, PAY),
    timesheetRows: pagedQuery(build, timesheetCalls.table, PAY),
    timesheetTotals: query(build, timesheetCalls.totals, PAY),
    timesheetPlaces: query(build, timesheetCalls.places, ['Posts', 'Shifts']),
    guardTimesheet: build.query<
      GuardTimesheet,
      { memberId: string; periodId?: string }
    >({
      queryFn: ({ memberId, periodId }) =>
        toQueryResult<GuardTimesheet>(
          fetchGuardTimesheet(memberId, periodId).then(timesheet =>
            keepTimesheet(memberId, timesheet),
          ),
        ),
      providesTags: PAY,
    }),
    shiftRecord: build.query<ShiftRecord, string>({
      queryFn: shiftId =>
        toQueryResult<ShiftRecord>(fetchShiftRecord(shiftId).then(keepShift)),
      providesTags: PAY,
    }),
    shiftAttempts: allPagesQuery(build, evidenceCalls.attempts),
    reviewGroups: query(build, timesheetCalls.causes, PAY),
    groupLines: allPagesQuery(build, timesheetCalls.review),
    // Too long to fetch again after each decision, which amends it instead.
    reviewList: allPagesQuery(build, timesheetCalls.review, ['Review']),
    reviewStart: firstPageQuery(build, timesheetCalls.review),

    setReviewed: mutation(build, timesheetCalls.setReviewed, ['Timesheets']),
    answerCause: mutation(build, timesheetCalls.answerCause),
    decideClaims: mutation(build, claimCalls.decide, ['Timesheets']),
    giveBack: mutation(build, timesheetCalls.giveBack, ['Timesheets']),
    overrideMinutes: mutation(build, timesheetCalls.override, ['Timesheets']),
    overrideTimes: mutation(build, timesheetCalls.overrideTimes, [
      'Timesheets',
    ]),
    addAdjustment: mutation(build, timesheetCalls.adjust, ['Timesheets']),
    removeAdjustment: mutation(build, timesheetCalls.removeAdjustment, [
      'Timesheets',
    ]),
    lockPeriod: mutation(build, periodCalls.lock, ['Periods']),
    settle: mutation(build, periodCalls.settle, ['Timesheets']),
    explainFlag: mutation(build, flagCalls.explain, ['Timesheets', 'Flags']),
  }),
});
