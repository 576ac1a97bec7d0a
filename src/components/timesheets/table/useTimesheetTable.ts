import type { TimesheetSort } from '@guard/core/schemas/timesheet';
import { useState } from 'react';
import { useDebounced } from '../../../hooks/useDebounced';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import type { Place } from '../PlacePicker';

export interface Sorting {
  sort: TimesheetSort;
  order: 'asc' | 'desc';
}

/** Names start from A, and figures from the largest. */
export const firstSortingBy = (sort: TimesheetSort): Sorting => ({
  sort,
  order: sort === 'fullName' || sort === 'employeeNo' ? 'asc' : 'desc',
});

/** One period's rows and totals. The server searches, sorts and pages. */
export function useTimesheetTable(periodId: string) {
  const [search, setSearch] = useState('');
  const [place, setPlace] = useState<Place>();
  const [sorting, setSorting] = useState(firstSortingBy('fullName'));
  const filter = {
    period: periodId,
    search: useDebounced(search.trim()) || undefined,
    ...place?.scope,
  };
  const pages = timesheetsApi.useTimesheetRowsInfiniteQuery({
    query: { ...filter, ...sorting },
  });
  const totals = timesheetsApi.useTimesheetTotalsQuery({ query: filter });
  const check = timesheetsApi.useLockCheckQuery({ params: { id: periodId } });
  const unsettled = timesheetsApi.useUnsettledPeriodsQuery();
  const { items, loadMore } = usePagedItems(pages);
  const refetch = () =>
    [pages, totals, check, unsettled].forEach(each => each.refetch());
  useRefetchOnReturn(refetch);

  return {
    search,
    setSearch,
    place,
    setPlace,
    sorting,
    setSorting,
    isFiltered: !!filter.search || !!place,
    // The last rows stay while the next come, but never under a search that failed.
    rows: pages.error && !pages.currentData ? undefined : items,
    totals: totals.error ? totals.currentData : totals.data,
    check: check.currentData,
    unsettled: unsettled.data?.items ?? [],
    error: pages.error ?? totals.error ?? check.error ?? unsettled.error,
    loadingMore: pages.isFetchingNextPage,
    loadMore,
    refetch,
  };
}

export type TimesheetTable = ReturnType<typeof useTimesheetTable>;
