import { displayPesos } from '@guard/core/money/pesos';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { hoursAndMinutes } from './useWording';

/** The two figures that everyone looks for first. */
export function PaidHeadline(paid: Pick<TimesheetRow, 'paidMin' | 'totalPay'>) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  return (
    <Row wrap style={styles.apart}>
      <Stack gap="xs" accessible>
        <Txt variant="caption" tone="muted">
          {t('figure.paidTime')}
        </Txt>
        <Txt variant="display">{format.minutes(paid.paidMin)}</Txt>
      </Stack>
      <Stack gap="xs" accessible>
        <Txt variant="caption" tone="muted">
          {t('figure.totalPay')}
        </Txt>
        <Txt variant="display" tone={paid.paidMin > 0 ? 'good' : 'muted'}>
          {displayPesos(paid.totalPay)}
        </Txt>
      </Stack>
    </Row>
  );
}

const TIMES = [
  'scheduledMin',
  'verifiedMin',
  'deductedMin',
  'paidMin',
] as const;

/** The desk table's four time columns, side by side. */
export function TimeFigures({
  sums,
}: {
  sums: Pick<TimesheetRow, (typeof TIMES)[number]>;
}) {
  const { t } = useTranslation('timesheets');
  return (
    <Row wrap gap="xs" style={styles.apart}>
      {TIMES.map(figure => (
        <View key={figure} accessible>
          <Txt variant="caption" tone="muted">
            {t(`figure.${figure}`)}
          </Txt>
          <Txt
            variant="label"
            tone={figure === 'deductedMin' && sums[figure] ? 'bad' : 'plain'}
          >
            {hoursAndMinutes(sums[figure])}
          </Txt>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
});
