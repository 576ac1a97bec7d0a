import type { ReviewItem } from '@guard/core/schemas/statement';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { EmptyStateProps } from '../../feedback/EmptyState';
import { DataList } from '../../lists/DataList';
import { useAnswers } from '../decisions/useAnswers';
import { useDecisions } from '../decisions/useDecisions';
import type { Offer } from './offers';
import { ReviewCard } from './ReviewCard';
import { ReviewFilters } from './ReviewFilters';
import { SelectionBar } from './SelectionBar';
import { useReviewList, type Listing } from './useReviewList';

interface Props {
  listing: Listing;
  controls: ReactNode;
  empty: EmptyStateProps;
}

export function ReviewBoard({ listing, controls, empty }: Props) {
  const { t } = useTranslation('timesheets');
  const list = useReviewList(listing);
  const context = {
    cause: listing.cause,
    isLocked: listing.show === 'after_lock',
  };
  const decisions = useDecisions(context.isLocked);
  const answers = useAnswers();

  const pick = useStableCallback(list.pick);
  const take = useStableCallback((offer: Offer, lines: ReviewItem[]) =>
    typeof offer === 'string'
      ? decisions.decide(offer, lines)
      : answers.answer(offer, lines),
  );

  return (
    <>
      <DataList
        items={list.items}
        keyOf={item => item.id}
        extraData={list.pickedIds}
        header={
          <>
            {controls}
            <ReviewFilters list={list} />
          </>
        }
        empty={
          list.listed?.length
            ? { icon: Search, title: t('noMatch.title') }
            : empty
        }
        loadingMore={!!list.items && !list.isWhole}
        error={list.error}
        onRefresh={list.refetch}
        renderItem={item => (
          <ReviewCard
            {...context}
            item={item}
            isPicked={list.pickedIds.has(item.id)}
            onPick={pick}
            onTake={take}
          />
        )}
      />
      {list.picked.length > 0 && (
        <SelectionBar
          {...context}
          picked={list.picked}
          hidden={list.pickedHidden}
          isTicking={decisions.isTicking}
          onTake={take}
        />
      )}
      {decisions.dialog}
      {answers.dialog}
    </>
  );
}
