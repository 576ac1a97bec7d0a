import { TIMESHEET_SORTS } from '@guard/core/schemas/timesheet';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Building from 'lucide-react-native/icons/building-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { PickerField } from '../../inputs/PickerField';
import { SearchField } from '../../inputs/SearchField';
import { Row } from '../../layout/Stack';
import { firstSortingBy, type TimesheetTable } from './useTimesheetTable';

interface Props {
  periodId: string;
  table: TimesheetTable;
}

const EVERYWHERE = '{}';

export function TableFilters({ periodId, table }: Props) {
  const { t } = useTranslation('timesheets');
  const isWide = useIsWide();
  const { data, error, refetch } = timesheetsApi.useTimesheetPlacesQuery({
    query: { period: periodId },
  });
  const choices = useMemo(() => {
    const details = { client: t('filter.client'), post: t('filter.post') };
    return (
      data &&
      [
        { scope: {}, label: t('filter.everywhere') },
        ...data.clients.map(client => ({
          scope: { client },
          label: client,
          detail: details.client,
        })),
        ...data.posts.map(post => ({
          scope: { postId: post.id },
          label: post.name,
          detail: details.post,
        })),
      ].map(place => ({ ...place, value: JSON.stringify(place.scope) }))
    );
  }, [data, t]);

  return (
    <Row wrap>
      <View style={isWide ? styles.part : styles.whole}>
        <SearchField
          label={t('filter.search')}
          value={table.search}
          onChange={table.setSearch}
        />
      </View>
      <View style={styles.part}>
        <PickerField
          hideLabel
          label={t('filter.place')}
          placeholder={t('filter.everywhere')}
          icon={isWide ? Building : undefined}
          choices={choices}
          loadError={error}
          onRetry={refetch}
          value={JSON.stringify(table.place?.scope ?? {})}
          onChange={value =>
            table.setPlace(
              value === EVERYWHERE
                ? undefined
                : choices?.find(choice => choice.value === value),
            )
          }
        />
      </View>
      {!isWide && (
        <View style={styles.part}>
          <PickerField
            hideLabel
            label={t('filter.sort')}
            icon={ArrowDownWideNarrow}
            choices={TIMESHEET_SORTS.map(sort => ({
              value: sort,
              label: t(`figure.${sort}`),
            }))}
            value={table.sorting.sort}
            onChange={sort => table.setSorting(firstSortingBy(sort))}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  part: { flexGrow: 1, flexBasis: 160 },
});
