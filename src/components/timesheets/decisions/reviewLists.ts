import type { TimesheetLine } from '@guard/core/schemas/line';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { store } from '../../../redux/store';

const { dispatch, getState } = store;

/** Puts these lines into the review lists that hold them, which are too long to fetch after each decision. */
export function amendReviewLists(lines: TimesheetLine[]) {
  const { selectCachedArgsForQuery, updateQueryData, getRunningQueryThunk } =
    timesheetsApi.util;
  const changed = new Map(lines.map(line => [line.id, line]));
  for (const list of ['reviewStart', 'reviewList'] as const) {
    for (const arg of selectCachedArgsForQuery(getState(), list)) {
      const amend = () =>
        dispatch(
          updateQueryData(list, arg, items => {
            for (const item of items) {
              Object.assign(item, changed.get(item.id));
            }
          }),
        );
      amend();
      // A list that is on its way may have been read before the decision.
      void dispatch(getRunningQueryThunk(list, arg))?.then(amend);
    }
  }
}

/** For a line that has gone, or that a list may no longer hold. */
export const refetchReviewLists = () =>
  dispatch(timesheetsApi.util.invalidateTags(['Review']));
