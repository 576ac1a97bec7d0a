import { displayPesos } from '@guard/core/money/pesos';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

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
        <Txt variant="display" tone="good">
          {displayPesos(paid.totalPay)}
        </Txt>
      </Stack>
    </Row>
  );
}

type TimeFigure = 'scheduledMin' | 'verifiedMin' | 'deductedMin' | 'paidMin';

interface TimeFiguresProps {
  sums: Pick<TimesheetRow, TimeFigure>;
  show: readonly TimeFigure[];
}

export function TimeFigures({ sums, show }: TimeFiguresProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  return (
    <Row wrap style={styles.apart}>
      {show.map(figure => (
        <Stack key={figure} accessible style={styles.tight}>
          <Txt variant="caption" tone="muted">
            {t(`figure.${figure}`)}
          </Txt>
          <Txt
            variant="label"
            tone={figure === 'deductedMin' && sums[figure] ? 'bad' : 'plain'}
          >
            {format.minutes(sums[figure])}
          </Txt>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  tight: { gap: 0 },
});
