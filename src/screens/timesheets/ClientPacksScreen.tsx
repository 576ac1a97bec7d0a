import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PackList } from '../../components/timesheets/PackList';
import { PeriodSwitcher } from '../../components/timesheets/PeriodSwitcher';
import type { ScreenProps } from '../../constants/routes';
import { timesheetsApi } from '../../redux/endpoints/timesheets';
import { space } from '../../themes/metrics';

/** Opens on the period that has just ended, which is the one to be signed. */
export function ClientPacksScreen({
  route,
  navigation,
}: ScreenProps<'ClientPacks'>) {
  const { t } = useTranslation('timesheets');
  const current = timesheetsApi.useRecentPeriodsQuery({ query: { limit: 1 } });
  const periodId = route.params?.periodId ?? current.data?.items[0]?.previousId;
  const chosen = timesheetsApi.usePeriodViewQuery(periodId ?? skipToken);
  const { error, refetch } = periodId ? chosen : current;
  const view = chosen.data;

  return (
    <ScreenFrame
      scroll={false}
      header={<ScreenHeader back title={t('packs.title')} />}
    >
      <View style={styles.above}>
        {view && (
          <PeriodSwitcher
            view={view}
            onChange={id => navigation.setParams({ periodId: id })}
          />
        )}
        <FailureNotice error={error} onRetry={refetch} />
        {!view && !error && <Pending />}
      </View>
      {view && <PackList key={view.period.id} period={view.period} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  above: { gap: space.sm, paddingHorizontal: space.lg, marginBottom: space.md },
});
