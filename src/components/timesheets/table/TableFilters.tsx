import { TIMESHEET_SORTS } from '@guard/core/schemas/timesheet';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { PickerField } from '../../inputs/PickerField';
import { SearchField } from '../../inputs/SearchField';
import { Row } from '../../layout/Stack';
import { PlacePicker } from '../PlacePicker';
import { firstSortingBy, type TimesheetTable } from './useTimesheetTable';

interface Props {
  periodId: string;
  table: TimesheetTable;
}

export function TableFilters({ periodId, table }: Props) {
  const { t } = useTranslation('timesheets');
  const isWide = useIsWide();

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
        <PlacePicker
          periodId={periodId}
          scope={table.place?.scope}
          onChange={table.setPlace}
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
