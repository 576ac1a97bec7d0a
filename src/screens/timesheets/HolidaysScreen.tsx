import type { Holiday } from '@guard/core/schemas/holiday';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { RangeSwitcher } from '../../components/buttons/RangeSwitcher';
import { DayCard } from '../../components/cards/DayCard';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { Txt } from '../../components/text/Txt';
import { HolidayDialog } from '../../components/timesheets/holidays/HolidayDialog';
import { usePostNames } from '../../components/timesheets/usePostNames';
import { joined } from '../../components/timesheets/useWording';
import type { ScreenProps } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import { holidaysApi } from '../../redux/endpoints/holidays';
import { trustedNow } from '../../services/clock/trustedTime';

export function HolidaysScreen({ route, navigation }: ScreenProps<'Holidays'>) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const namesOf = usePostNames();
  const yearOf = (when: string | number) => format.dateOf(when).slice(0, 4);
  const year = Number(route.params?.year) || Number(yearOf(trustedNow()));
  const holidays = holidaysApi.useHolidaysQuery({ query: { year } });
  const missing =
    holidaysApi.useHolidayYearQuery({ params: { year } }).currentData
      ?.missing ?? [];
  const [editing, setEditing] = useState<Partial<Holiday>>();

  const stepTo = (other: number, spokenLabel: string) => ({
    label: String(other),
    spokenLabel,
    onPress: () => navigation.setParams({ year: String(other) }),
  });
  const add = { label: t('holiday.add'), onPress: () => setEditing({}) };

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          back
          title={t('holiday.title')}
          actions={<IconButton {...add} icon={Plus} tone="good" filled />}
        />
      }
    >
      <DataList
        items={holidays.currentData}
        keyOf={holiday => holiday.id}
        error={holidays.error}
        onRefresh={holidays.refetch}
        empty={{
          icon: CalendarDays,
          title: t('holiday.none', { year }),
          action: add,
        }}
        header={
          <>
            <RangeSwitcher
              current={String(year)}
              previous={stepTo(year - 1, t('holiday.previousYear'))}
              next={stepTo(year + 1, t('holiday.nextYear'))}
            />
            {missing.length > 0 && (
              <Notice
                tone="warn"
                title={t('holiday.incomplete', { year })}
                message={t('holiday.missing', { names: missing.join(', ') })}
                action={{
                  label: t('holiday.addNamed', { name: missing[0] }),
                  onPress: () =>
                    setEditing({ name: missing[0], kind: 'regular' }),
                }}
              />
            )}
          </>
        }
        renderItem={holiday => (
          <DayCard
            day={format.dayOfMonth(holiday.date)}
            weekday={format.month(holiday.date)}
            bar={holiday.kind === 'regular' ? 'good' : 'neutral'}
            onPress={() => setEditing(holiday)}
          >
            <Txt variant="heading">{holiday.name}</Txt>
            <Txt variant="caption" tone="muted">
              {joined(
                format.weekday(holiday.date),
                t(`holiday.${holiday.kind}`),
              )}
            </Txt>
            {holiday.postIds.length > 0 && (
              <Txt variant="caption">
                {t('holiday.onlyAt', { names: namesOf(holiday.postIds) })}
              </Txt>
            )}
          </DayCard>
        )}
      />
      {editing && (
        <HolidayDialog
          holiday={editing}
          onSaved={({ date }) => navigation.setParams({ year: yearOf(date) })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
