import type { ReviewItem } from '@guard/core/schemas/statement';
import type { ReviewQuery } from '@guard/core/schemas/timesheet';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useSearch } from '../../../hooks/useSearch';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { causeOn } from '../decisions/answering';

export type Listing = Omit<ReviewQuery, 'cursor' | 'limit'>;

const wordsOf = ({ fullName, employeeNo, postName, client }: ReviewItem) =>
  [fullName, employeeNo, postName, client].join(' ');

/** A decision amends its line in place, which takes it off the list, or after a lock down it. */
const listedOf = (
  items: ReviewItem[],
  show: Listing['show'],
  cause: Listing['cause'],
) =>
  show === 'after_lock'
    ? [...items].sort(
        (a, b) => Math.sign(b.claimedMin) - Math.sign(a.claimedMin),
      )
    : items.filter(item =>
        cause
          ? causeOn(item, cause)
          : item.needsReview === (show === 'unreviewed'),
      );

export function useReviewList(query: Listing) {
  const { show, cause } = query;
  const [search, setSearch] = useState('');
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>(new Set());

  // A large agency's list takes seconds, so work can begin on its largest lines.
  const start = timesheetsApi.useReviewStartQuery({ query }).currentData;
  const { currentData, error, refetch } = timesheetsApi.useReviewListQuery({
    query,
  });
  // The whole list comes while HR scrolls, so it is taken in between their moves.
  const isWhole = useDeferredValue(!!currentData) && !!currentData;
  const loaded = isWhole ? currentData : error ? undefined : start;
  useRefetchOnReturn(refetch);

  const listed = useMemo(
    () => loaded && listedOf(loaded, show, cause),
    [loaded, show, cause],
  );
  const items = useSearch(listed, wordsOf, search);
  const pickedOf = (all: readonly ReviewItem[] = []) =>
    all.filter(item => pickedIds.has(item.id));
  const picked = pickedOf(listed);

  return {
    search,
    setSearch,
    listed,
    // Until the rest has come, an empty list proves nothing.
    items: isWhole || items?.length ? items : undefined,
    isWhole,
    error,
    refetch,
    picked,
    pickedIds,
    /** How many of those the search hides. */
    pickedHidden: picked.length - pickedOf(items).length,
    pick(lines: readonly ReviewItem[], isOn: boolean) {
      const ids = new Set(picked.map(line => line.id));
      lines.forEach(({ id }) => (isOn ? ids.add(id) : ids.delete(id)));
      setPickedIds(ids);
    },
  };
}

export type ReviewList = ReturnType<typeof useReviewList>;
