import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PayRuleLinks } from '../../components/timesheets/PayRuleLinks';
import { PeriodSwitcher } from '../../components/timesheets/PeriodSwitcher';
import { PeriodTable } from '../../components/timesheets/table/PeriodTable';
import type { TabParams } from '../../constants/routes';
import { useIsWide } from '../../hooks/useIsWide';
import { timesheetsApi } from '../../redux/endpoints/timesheets';
import { space } from '../../themes/metrics';

/** The period in the address, which starts as the one that HR has to close or settle. */
function useChosenPeriod() {
  const tab = useNavigation<NavigationProp<TabParams, 'Timesheets'>>();
  const periodId =
    useRoute<RouteProp<TabParams, 'Timesheets'>>().params?.periodId;
  const due = timesheetsApi.useDuePeriodQuery(periodId ? skipToken : undefined);
  const found = due.isFetching ? undefined : due.currentData?.id;
  useEffect(() => {
    if (found) {
      tab.setParams({ periodId: found });
    }
  }, [found, tab]);
  const view = timesheetsApi.usePeriodViewQuery(periodId ?? skipToken);
  const { error, refetch } = periodId ? view : due;
  return {
    view: view.data,
    error,
    refetch,
    choose: (id: string) => tab.setParams({ periodId: id }),
  };
}

export function TimesheetsScreen() {
  const { t } = useTranslation('timesheets');
  const isWide = useIsWide();
  const { view, error, refetch, choose } = useChosenPeriod();
  const switcher = view && <PeriodSwitcher view={view} onChange={choose} />;

  return (
    <ScreenFrame
      scroll={false}
      width={isWide ? 'wide' : 'form'}
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <>
              {isWide && <View style={styles.switcher}>{switcher}</View>}
              <PayRuleLinks />
            </>
          }
        />
      }
    >
      <View style={styles.above}>
        {!isWide && switcher}
        <FailureNotice error={error} onRetry={refetch} />
        {!view && !error && <Pending />}
      </View>
      {view && <PeriodTable key={view.period.id} periodId={view.period.id} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  switcher: { width: 380, marginRight: space.lg },
  above: { gap: space.sm, paddingHorizontal: space.lg, marginBottom: space.sm },
});
