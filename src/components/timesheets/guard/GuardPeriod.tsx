import type { TimesheetLine } from '@guard/core/schemas/line';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { Section } from '../../layout/Section';
import { DataList } from '../../lists/DataList';
import { ShiftTrailMap } from '../../maps/ShiftTrailMap';
import { Sheet } from '../../sheets/Sheet';
import { InPeriodZone } from '../InPeriodZone';
import { OfflineNotice } from '../OfflineNotice';
import { PeriodSwitcher } from '../PeriodSwitcher';
import type { useGuardTimesheet } from '../useRecords';
import { AdjustmentCard } from './AdjustmentCard';
import { LineCard } from './LineCard';
import { PeriodTotals } from './PeriodTotals';
import { shiftsOf } from './shiftsOf';

interface Props {
  timesheet: ReturnType<typeof useGuardTimesheet>;
  forHr: boolean;
  onPeriodChange: (periodId: string) => void;
  /** Under the totals. */
  children?: ReactNode;
}

/** One guard's period: the same picture for the guard and for HR. */
export function GuardPeriod({
  timesheet: { data, error, offlineSince, refetch },
  forHr,
  onPeriodChange,
  children,
}: Props) {
  const { t } = useTranslation('timesheets');
  const [mapped, setMapped] = useState<TimesheetLine>();
  const shifts = useMemo(() => data && shiftsOf(data), [data]);
  const isOpen = data?.period.state === 'open';

  return (
    <InPeriodZone period={data?.period}>
      <DataList
        items={shifts}
        keyOf={({ line }) => line.id}
        error={error}
        onRefresh={refetch}
        empty={{
          icon: CalendarDays,
          title: t('noShifts.title'),
          message: t('noShifts.message'),
        }}
        header={
          <>
            {data && <PeriodSwitcher view={data} onChange={onPeriodChange} />}
            <OfflineNotice savedAt={offlineSince} />
            {data?.totals && (
              <PeriodTotals totals={data.totals} lines={data.lines} />
            )}
            {children}
          </>
        }
        renderItem={shift => (
          <LineCard
            {...shift}
            forReview={forHr && isOpen}
            onShowMap={() => setMapped(shift.line)}
          />
        )}
        footer={
          !!data?.adjustments.length && (
            <Section title={t('figure.adjustments')}>
              {data.adjustments.map(adjustment => (
                <AdjustmentCard
                  key={adjustment.id}
                  adjustment={adjustment}
                  canRemove={forHr && isOpen}
                />
              ))}
            </Section>
          )
        }
      />
      {mapped && <DayMap line={mapped} onClose={() => setMapped(undefined)} />}
    </InPeriodZone>
  );
}

function DayMap(props: { line: TimesheetLine; onClose: () => void }) {
  const { shiftId, startAt } = props.line;
  return (
    <Sheet holdsMap title={useFormat().day(startAt)} onClose={props.onClose}>
      <ShiftTrailMap shiftId={shiftId} style={styles.map} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { height: 380 },
});
