import type { PayPeriod } from '@guard/core/schemas/period';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { InPeriodZone } from '../../components/timesheets/InPeriodZone';
import { ReviewBoard } from '../../components/timesheets/review/ReviewBoard';
import { ReviewControls } from '../../components/timesheets/review/ReviewControls';
import { ReviewGroups } from '../../components/timesheets/review/ReviewGroups';
import { useWording } from '../../components/timesheets/useWording';
import type { ScreenProps } from '../../constants/routes';
import { timesheetsApi } from '../../redux/endpoints/timesheets';

/** A period's groups, or with `show` or `cause` a list of its lines. */
export function NeedsReviewScreen({
  route: { params },
  navigation,
}: ScreenProps<'NeedsReview'>) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const { periodId, client, postId } = params;
  const view = timesheetsApi.usePeriodViewQuery(periodId);
  const period = view.currentData?.period;
  const isLocked = period?.state === 'locked';
  const cause = isLocked ? undefined : params.cause;
  const show = isLocked ? 'after_lock' : cause ? 'unreviewed' : params.show;

  const filter = { period: periodId, client, postId };
  const toTable = () =>
    navigation.popTo('Tabs', { screen: 'Timesheets', params: { periodId } });
  const shared = {
    controls: !isLocked && (
      <ReviewControls params={params} onChange={navigation.setParams} />
    ),
    empty: {
      icon: CircleCheck,
      title: t(`review.empty.${cause ? 'group' : (show ?? 'unreviewed')}`),
      message: client || postId ? t('review.empty.filtered') : undefined,
      action: cause
        ? { label: t('review.backToGroups'), onPress: navigation.goBack }
        : { label: t('review.backToTable'), onPress: toTable },
    },
  };

  const contentOf = (shown: PayPeriod) => (
    <InPeriodZone period={shown}>
      {show ? (
        <ReviewBoard
          key={show}
          {...shared}
          listing={{ ...filter, show, cause }}
        />
      ) : (
        <ReviewGroups
          {...shared}
          filter={filter}
          onOpen={opened =>
            navigation.push('NeedsReview', { ...params, cause: opened })
          }
        />
      )}
    </InPeriodZone>
  );

  return (
    <ScreenFrame
      scroll={!period || !show}
      width="wide"
      header={
        <ScreenHeader
          back
          title={
            cause
              ? t(`group.${cause}`)
              : t(isLocked ? 'afterLock.title' : 'review.title')
          }
          subtitle={period && periodName(period)}
        />
      }
    >
      {period ? (
        contentOf(period)
      ) : (
        <Pending error={view.error} onRetry={view.refetch} />
      )}
    </ScreenFrame>
  );
}
