import { displayPesos } from '@guard/core/money/pesos';
import type { TimesheetLine } from '@guard/core/schemas/line';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Divider } from '../layout/Divider';
import { ValueRow } from '../text/ValueRow';
import { useWording } from './useWording';

type Pay = Pick<
  TimesheetLine,
  'buckets' | 'grossPay' | 'premiumPay' | 'totalPay'
>;

/** Paid time by what it is worth, and the pesos that it comes to. */
export function PayBreakdown({ pay }: { pay: Pay }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const wording = useWording();
  return (
    <>
      {pay.buckets.map(bucket => (
        <ValueRow
          key={wording.bucket(bucket)}
          label={`${wording.bucket(bucket)} (×${bucket.multiplier})`}
          value={format.minutes(bucket.minutes)}
        />
      ))}
      {pay.buckets.length > 0 && <Divider />}
      <ValueRow
        label={t('figure.grossPay')}
        value={displayPesos(pay.grossPay)}
      />
      <ValueRow
        label={t('figure.premiumPay')}
        value={displayPesos(pay.premiumPay)}
      />
      <ValueRow
        strong
        label={t('figure.totalPay')}
        value={displayPesos(pay.totalPay)}
      />
    </>
  );
}
