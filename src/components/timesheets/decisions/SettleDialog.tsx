import type { TimesheetLine } from '@guard/core/schemas/line';
import type { PayPeriod } from '@guard/core/schemas/period';
import type { AfterLock } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { isZeroPesos } from '../useWording';
import { AdjustmentDialog } from './AdjustmentDialog';

interface Props {
  line: TimesheetLine;
  period: PayPeriod;
  afterLock: AfterLock | null;
  onClose: () => void;
}

/** An adjustment against one locked line, filled in with what is still owed. */
export function SettleDialog({ line, period, afterLock, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const date = useFormat().date(line.startAt);
  const amount = afterLock?.unsettledPay ?? '0.00';
  const reason = isZeroPesos(amount) ? '' : t('afterLock.reason', { date });
  return (
    <AdjustmentDialog
      onClose={onClose}
      guard={line}
      about={period}
      settles={{ lineId: line.id, amount, reason }}
    />
  );
}
