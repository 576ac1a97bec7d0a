import type { PayPeriod } from '@guard/core/schemas/period';
import type { ReviewItem } from '@guard/core/schemas/statement';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { useSearch } from '../../../hooks/useSearch';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';

export type ReviewShow = 'unreviewed' | 'reviewed' | 'after_lock';

/** Deducted lines are split by cause, because HR decides the two differently. */
const topicsOf = ({ reviewReasons, deductions }: ReviewItem) => [
  ...reviewReasons.filter(reason => reason !== 'deducted'),
  ...new Set(
    deductions.flatMap(({ kind }) =>
      kind === 'breach' || kind === 'stale' ? [kind] : [],
    ),
  ),
];
export type Topic = ReturnType<typeof topicsOf>[number];

const wordsOf = ({ fullName, employeeNo, postName, client }: ReviewItem) =>
  [fullName, employeeNo, postName, client].join(' ');

/** A decision amends its line in place, which takes it off the list, or after a lock down it. */
const listedOf = (items: ReviewItem[], show: ReviewShow) =>
  show === 'after_lock'
    ? [...items].sort(
        (a, b) => Math.sign(b.claimedMin) - Math.sign(a.claimedMin),
      )
    : items.filter(item => item.needsReview === (show === 'unreviewed'));

export function useReviewList(period: PayPeriod) {
  const [chosenShow, setShow] = useState<ReviewShow>();
  const [search, setSearch] = useState('');
  const [chosenTopic, setTopic] = useState<Topic | null>(null);
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>(new Set());
  const show =
    period.state === 'locked' ? 'after_lock' : (chosenShow ?? 'unreviewed');

  const input = { query: { period: period.id, show } };
  // A large agency's list takes seconds, so work can begin on its largest lines.
  const start = timesheetsApi.useReviewStartQuery(input).currentData;
  const { currentData, error, refetch } =
    timesheetsApi.useReviewListQuery(input);
  // The whole list comes while HR scrolls, so it is taken in between their moves.
  const isWhole = useDeferredValue(!!currentData) && !!currentData;
  const loaded = isWhole ? currentData : error ? undefined : start;
  useRefetchOnReturn(refetch);

  const listed = useMemo(
    () => loaded && listedOf(loaded, show),
    [loaded, show],
  );
  const found = useSearch(listed, wordsOf, search);
  const topics = useMemo(() => {
    const counts = new Map<Topic, number>();
    for (const each of (isWhole && found?.flatMap(topicsOf)) || []) {
      counts.set(each, (counts.get(each) ?? 0) + 1);
    }
    return [...counts].sort(([, a], [, b]) => b - a);
  }, [found, isWhole]);
  const topic = topics.some(([each]) => each === chosenTopic)
    ? chosenTopic
    : null;
  const items = useMemo(
    () => found?.filter(item => !topic || topicsOf(item).includes(topic)),
    [found, topic],
  );

  // Only what is on the list now can be acted on.
  const picked = items?.filter(item => pickedIds.has(item.id)) ?? [];
  const pickOnly = (lines: readonly { id: string }[] = []) =>
    setPickedIds(new Set(lines.map(line => line.id)));

  return {
    show,
    setShow(next: ReviewShow) {
      pickOnly([]);
      setShow(next);
    },
    search,
    setSearch,
    topics,
    topic,
    setTopic,
    listed,
    // Until the rest has come, an empty list proves nothing.
    items: isWhole || items?.length ? items : undefined,
    isWhole,
    error,
    refetch,
    picked,
    pickedIds,
    pickAll: (isOn: boolean) => pickOnly(isOn ? items : []),
    pick: (item: ReviewItem, isOn: boolean) =>
      pickOnly(isOn ? [...picked, item] : picked.filter(each => each !== item)),
  };
}

export type ReviewList = ReturnType<typeof useReviewList>;
