import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useBacklogsSent } from '../../hooks/useBacklogsSent';
import { useRefetchOnChange } from '../../hooks/useRefetchOnChange';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { timesheetsApi } from '../../redux/endpoints/timesheets';
import { hasStatus } from '../../services/api/ApiError';
import {
  readShiftCopy,
  readTimesheetCopy,
} from '../../services/timesheets/offlineCopies';

interface Fetched<Data> {
  currentData?: Data;
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

/** A covered screen must not spend a guard's mobile data. */
function useFreshWhileShown() {
  const isShown = useIsFocused();
  return { refetchOnFocus: isShown, refetchOnReconnect: isShown };
}

/** The server's answer; until it comes, or with no signal, the phone's copy. */
function useWithCopy<Data>(
  query: Fetched<Data>,
  readCopy: () => { savedAt: number; data: Data } | undefined,
) {
  const { currentData, error, refetch } = query;
  useRefetchOnReturn(refetch);
  useRefetchOnChange(query, useBacklogsSent());
  const isUnreachable = hasStatus(error, 0);
  const needsCopy = isUnreachable || (!currentData && !error);
  const copy = useMemo(
    () => (needsCopy ? readCopy() : undefined),
    [needsCopy, readCopy],
  );
  const offlineSince = isUnreachable ? copy?.savedAt : undefined;
  return {
    data: currentData ?? copy?.data,
    error: offlineSince ? undefined : error,
    /** When the copy on show was saved, if the server cannot be reached. */
    offlineSince,
    refetch,
  };
}

export const useGuardTimesheet = (memberId: string, periodId?: string) =>
  useWithCopy(
    timesheetsApi.useGuardTimesheetQuery(
      { memberId, periodId },
      useFreshWhileShown(),
    ),
    useCallback(
      () => readTimesheetCopy(memberId, periodId),
      [memberId, periodId],
    ),
  );

export const useShiftRecord = (shiftId: string) =>
  useWithCopy(
    timesheetsApi.useShiftRecordQuery(shiftId, useFreshWhileShown()),
    useCallback(() => readShiftCopy(shiftId), [shiftId]),
  );
