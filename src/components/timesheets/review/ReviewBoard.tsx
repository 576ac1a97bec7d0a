import type { PayPeriod } from '@guard/core/schemas/period';
import type { ReviewItem } from '@guard/core/schemas/statement';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { DataList } from '../../lists/DataList';
import { GiveBackDialog } from '../decisions/GiveBackDialog';
import { OverrideDialog } from '../decisions/OverrideDialog';
import { SettleDialog } from '../decisions/SettleDialog';
import { returnableOf } from '../decisions/useDecisions';
import { useTickOff } from '../decisions/useTickOff';
import { ReviewCard, type Decision } from './ReviewCard';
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
  const { tickOff, isSaving } = useTickOff();
  const [asking, setAsking] = useState<[Decision, ReviewItem[]]>();
  const close = () => setAsking(undefined);
  const { show, picked, refetch } = list;

  function decide(decision: Decision, items: ReviewItem[]) {
    if (decision === 'tick') {
      void tickOff(items, show === 'unreviewed');
    } else {
      setAsking([decision, items]);
    }
  }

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
  const [decision, lines = []] = asking ?? [];
  const [line] = lines;
  const [onlyFlag, ...otherFlags] = lines.flatMap(returnableOf);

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
            isLocked={period.state === 'locked'}
            isPicked={list.pickedIds.has(item.id)}
            onPick={pickOne}
            onDecide={decideOne}
          />
        )}
      />
      {picked.length > 0 && (
        <SelectionBar
          picked={picked}
          isSaving={isSaving}
          onDecide={chosen => decide(chosen, picked)}
        />
      )}
      {decision === 'giveBack' && (
        <GiveBackDialog
          lines={lines}
          flagId={
            lines.length === 1 && otherFlags.length === 0
              ? onlyFlag?.flagId
              : undefined
          }
          onClose={close}
        />
      )}
      {decision === 'override' && line && (
        <OverrideDialog line={line} onSaved={refetch} onClose={close} />
      )}
      {decision === 'settle' && line && (
        <SettleDialog
          line={line}
          period={period}
          afterLock={line.afterLock}
          onClose={close}
        />
      )}
    </>
  );
}
