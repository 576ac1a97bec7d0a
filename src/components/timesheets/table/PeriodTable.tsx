import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { space } from '../../../themes/metrics';
import { EmptyState } from '../../feedback/EmptyState';
import { FailureNotice } from '../../feedback/FailureNotice';
import { Pending } from '../../feedback/Pending';
import { Stack } from '../../layout/Stack';
import { DataList } from '../../lists/DataList';
import { UnsettledPeriods } from '../differences/UnsettledPeriods';
import { DeskTable } from './DeskTable';
import { PeriodActions } from './PeriodActions';
import { SumsCard } from './SumsCard';
import { TableFilters } from './TableFilters';
import { useTimesheetTable } from './useTimesheetTable';

/** A row per guard: a table on a desk, cards on a phone. */
export function PeriodTable({ periodId }: { periodId: string }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const table = useTimesheetTable(periodId);
  const { rows, totals, check, error, refetch } = table;
  const open = useCallback(
    (memberId: string) =>
      navigation.navigate('GuardLines', { periodId, memberId }),
    [navigation, periodId],
  );

  const why = table.isFiltered ? 'noMatch' : 'noLines';
  const empty = {
    icon: table.isFiltered ? Search : CalendarDays,
    title: t(`${why}.title`),
    message: t(`${why}.message`),
  };
  const controls = (
    <>
      <UnsettledPeriods periods={table.unsettled} />
      {check && <PeriodActions check={check} place={table.place} />}
      <TableFilters periodId={periodId} table={table} />
    </>
  );

  if (isWide) {
    return (
      <Stack grow style={styles.desk}>
        {controls}
        <FailureNotice error={error} onRetry={refetch} />
        {!rows && !error && <Pending />}
        {rows?.length === 0 && <EmptyState {...empty} />}
        {!!rows?.length && <DeskTable table={table} onOpen={open} />}
      </Stack>
    );
  }
  return (
    <DataList
      items={rows}
      keyOf={row => row.memberId}
      empty={empty}
      error={error}
      onRefresh={refetch}
      onEndReached={table.loadMore}
      loadingMore={table.loadingMore}
      header={
        <>
          {controls}
          {totals && totals.guards > 1 && (
            <SumsCard
              title={t('guardCount', { count: totals.guards })}
              sums={totals}
            />
          )}
        </>
      }
      renderItem={row => (
        <SumsCard
          title={row.fullName}
          detail={row.employeeNo}
          sums={row}
          bar={row.unreviewedLines > 0 ? 'warn' : 'good'}
          onPress={() => open(row.memberId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  desk: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
