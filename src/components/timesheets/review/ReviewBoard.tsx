import type { PayPeriod } from '@guard/core/schemas/period';
import type { ReviewItem } from '@guard/core/schemas/statement';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { DataList } from '../../lists/DataList';
import type { Decision } from '../decisions/decision';
import { useDecisions } from '../decisions/useDecisions';
import { ReviewCard } from './ReviewCard';
import { ReviewFilters } from './ReviewFilters';
import { SelectionBar } from './SelectionBar';
import { useReviewList } from './useReviewList';

interface Props {
  period: PayPeriod;
  onFinished: () => void;
}

export function ReviewBoard({ period, onFinished }: Props) {
  const { t } = useTranslation('timesheets');
  const list = useReviewList(period);
  const { show, picked, refetch } = list;
  const isLocked = period.state === 'locked';
  const { decide, isTicking, dialog } = useDecisions(isLocked);

  const pickOne = useStableCallback(list.pick);
  const decideOne = useStableCallback((item: ReviewItem, chosen: Decision) =>
    decide(chosen, [item]),
  );

  const empty = list.listed?.length
    ? { icon: Search, title: t('noMatch.title') }
    : {
        icon: CircleCheck,
        title: t(`review.empty.${show}`),
        action: { label: t('review.backToTable'), onPress: onFinished },
      };

  return (
    <>
      <DataList
        items={list.items}
        keyOf={item => item.id}
        extraData={list.pickedIds}
        header={<ReviewFilters list={list} />}
        empty={empty}
        loadingMore={!!list.items && !list.isWhole}
        error={list.error}
        onRefresh={refetch}
        renderItem={item => (
          <ReviewCard
            item={item}
            isLocked={isLocked}
            isPicked={list.pickedIds.has(item.id)}
            onPick={pickOne}
            onDecide={decideOne}
          />
        )}
      />
      {picked.length > 0 && (
        <SelectionBar
          picked={picked}
          isLocked={isLocked}
          isTicking={isTicking}
          onDecide={decide}
        />
      )}
      {dialog}
    </>
  );
}
