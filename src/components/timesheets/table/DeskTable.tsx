import type {
  TimesheetRow,
  TimesheetSort,
} from '@guard/core/schemas/timesheet';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useSteady } from '../../../hooks/useSteady';
import { radius, space } from '../../../themes/metrics';
import { themedStyles, useTheme } from '../../../themes/theme';
import { Tappable } from '../../buttons/Tappable';
import { RecycledList } from '../../lists/RecycledList';
import { Txt } from '../../text/Txt';
import { joined } from '../useWording';
import { columnsFor, type Column, type Sums } from './columns';
import { firstSortingBy, type TimesheetTable } from './useTimesheetTable';

interface Props {
  table: TimesheetTable;
  onOpen: (memberId: string) => void;
}

export function DeskTable({ table, onOpen }: Props) {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { rows, totals, sorting, place } = table;
  const columns = useSteady(columnsFor(width, totals), shallowEqual);

  return (
    <View
      role="table"
      aria-label={t('title')}
      // A covered screen is laid out at zero.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      style={styles.table}
    >
      <View role="row" style={[styles.row, styles.band]}>
        <Heading figure="fullName" table={table} />
        {columns.map(column => (
          <Heading key={column.figure} {...column} table={table} />
        ))}
      </View>
      <RecycledList
        // A new order starts from the top.
        key={`${sorting.sort} ${sorting.order} ${place?.label}`}
        role="rowgroup"
        // Until the columns are known, every row would be drawn twice.
        data={width > 0 ? rows : undefined}
        keyExtractor={row => row.memberId}
        renderItem={({ item }) => (
          <GuardRow row={item} columns={columns} onOpen={onOpen} />
        )}
        onEndReached={table.loadMore}
        onEndReachedThreshold={3}
      />
      {totals && (
        <View role="row" style={[styles.row, styles.band, styles.totals]}>
          <Txt role="rowheader" variant="label" style={styles.name}>
            {t('guardCount', { count: totals.guards })}
          </Txt>
          <Cells sums={totals} columns={columns} strong />
        </View>
      )}
    </View>
  );
}

interface HeadingProps {
  figure: TimesheetSort;
  width?: number;
  table: TimesheetTable;
}

function Heading({ figure, width, table }: HeadingProps) {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const { colors } = useTheme();
  const { sort, order } = table.sorting;
  const isSorted = sort === figure;
  const Arrow = order === 'asc' ? ArrowUp : ArrowDown;
  const direction = order === 'asc' ? 'ascending' : 'descending';
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? direction : undefined}
      style={width ? { width } : styles.fill}
    >
      <Tappable
        onPress={() =>
          table.setSorting(
            isSorted
              ? { sort, order: order === 'asc' ? 'desc' : 'asc' }
              : firstSortingBy(figure),
          )
        }
        style={[styles.heading, !!width && styles.headingRight]}
      >
        <Txt
          variant="caption"
          tone={isSorted ? 'good' : 'muted'}
          align={width ? 'right' : 'left'}
          style={styles.shrinks}
        >
          {t(`figure.${figure}`)}
        </Txt>
        {isSorted && <Arrow size={14} color={colors.good.text} aria-hidden />}
      </Tappable>
    </View>
  );
}

interface RowProps extends Pick<Props, 'onOpen'> {
  row: TimesheetRow;
  columns: Column[];
}

const GuardRow = memo(function Row({ row, columns, onOpen }: RowProps) {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  const count = row.overriddenLines;
  return (
    <Tappable
      role="row"
      onPress={() => onOpen(row.memberId)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.row, styles.guard, isHovered && styles.band]}
    >
      <View role="rowheader" style={styles.name}>
        <Txt variant="label">{row.fullName}</Txt>
        <Txt variant="caption" tone="muted">
          {joined(row.employeeNo, count > 0 && t('overrideCount', { count }))}
        </Txt>
      </View>
      <Cells sums={row} columns={columns} />
    </Tappable>
  );
});

function Cells(props: { sums: Sums; columns: Column[]; strong?: boolean }) {
  const styles = useStyles();
  return props.columns.map(({ figure, width, textOf, tone, strong }) => {
    const text = textOf(props.sums);
    return (
      <Txt
        key={figure}
        role="cell"
        variant={strong || props.strong ? 'label' : 'body'}
        tone={text ? tone : 'muted'}
        style={[styles.cell, { width }]}
      >
        {text ?? '–'}
      </Txt>
    );
  });
}

const useStyles = themedStyles(colors => ({
  table: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  band: { backgroundColor: colors.tabBar },
  guard: {
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    outlineOffset: -2,
  },
  totals: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
  name: { flex: 1, paddingLeft: space.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.md,
    outlineOffset: -2,
  },
  headingRight: {
    flexDirection: 'row-reverse',
    paddingLeft: 0,
    paddingRight: space.md,
  },
  cell: {
    paddingRight: space.md,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
}));
