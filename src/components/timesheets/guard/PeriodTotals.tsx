import type { TimesheetLine } from '@guard/core/schemas/line';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { iconSize, space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { Tappable } from '../../buttons/Tappable';
import { Card } from '../../cards/Card';
import { Divider } from '../../layout/Divider';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { PaidHeadline } from '../Figures';
import { paidElsewhereOf, sumOf } from '../lineFacts';
import { PayBreakdown } from '../PayBreakdown';
import { isZeroPesos, signedPesos, useWording } from '../useWording';

interface Props {
  totals: TimesheetRow;
  lines: TimesheetLine[];
}

export function PeriodTotals({ totals, lines }: Props) {
  const { t } = useTranslation('timesheets');
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const format = useFormat();
  const { signedTime } = useWording();
  const { scheduledMin, verifiedMin, deductedMin, paidMin } = totals;
  const excusedMin = sumOf(lines, line => line.excusedMin);
  const elsewhereMin = sumOf(lines, paidElsewhereOf);
  // With the scheduled time, these add up to the paid time.
  const steps = [
    {
      label: t('figure.lateOrAbsent'),
      minutes: verifiedMin + deductedMin + excusedMin - scheduledMin,
    },
    { label: t('figure.excusedMin'), minutes: -excusedMin },
    { label: t('figure.deductedMin'), minutes: -deductedMin },
    {
      label: t('section.history'),
      minutes: paidMin + elsewhereMin - verifiedMin,
    },
    { label: t('figure.paidElsewhereMin'), minutes: -elsewhereMin },
  ];
  const Arrow = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card>
      <PaidHeadline {...totals} />
      {!isZeroPesos(totals.adjustments) && (
        <ValueRow
          label={t('adjustment.onTop')}
          value={signedPesos(totals.adjustments)}
        />
      )}
      <Divider />
      <ValueRow
        label={t('figure.scheduledMin')}
        value={format.minutes(scheduledMin)}
      />
      {steps
        .filter(({ minutes }) => minutes !== 0)
        .map(({ label, minutes }) => (
          <ValueRow key={label} label={label} value={signedTime(minutes)} />
        ))}
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[styles.toggle, !isOpen && styles.last]}
      >
        <Txt variant="label" tone="good" style={styles.label}>
          {t('howPayAddsUp')}
        </Txt>
        <Arrow size={iconSize.medium} color={colors.good.text} aria-hidden />
      </Tappable>
      {isOpen && (
        <>
          <PayBreakdown pay={totals} />
          <Txt variant="caption" tone="muted">
            {t('beforeContributions')}
          </Txt>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center' },
  last: { marginBottom: -space.md },
  label: { flex: 1 },
});
