import { useTranslation } from 'react-i18next';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { InPeriodZone } from '../../components/timesheets/InPeriodZone';
import { ReviewBoard } from '../../components/timesheets/review/ReviewBoard';
import { useWording } from '../../components/timesheets/useWording';
import type { ScreenProps } from '../../constants/routes';
import { timesheetsApi } from '../../redux/endpoints/timesheets';

export function NeedsReviewScreen({
  route,
  navigation,
}: ScreenProps<'NeedsReview'>) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const { periodId } = route.params;
  const view = timesheetsApi.usePeriodViewQuery(periodId);
  const period = view.currentData?.period;
  const isLocked = period?.state === 'locked';

  return (
    <ScreenFrame
      scroll={!period}
      width="wide"
      header={
        <ScreenHeader
          back
          title={t(isLocked ? 'afterLock.title' : 'review.title')}
          subtitle={period && periodName(period)}
        />
      }
    >
      {period ? (
        <InPeriodZone period={period}>
          <ReviewBoard
            period={period}
            onFinished={() =>
              navigation.popTo('Tabs', {
                screen: 'Timesheets',
                params: { periodId },
              })
            }
          />
        </InPeriodZone>
      ) : (
        <Pending error={view.error} onRetry={view.refetch} />
      )}
    </ScreenFrame>
  );
}
