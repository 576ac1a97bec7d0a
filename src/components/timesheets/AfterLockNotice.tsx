import { displayPesos } from '@guard/core/money/pesos';
import type { AfterLock } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../feedback/Notice';
import { isZeroPesos, unsigned } from './useWording';

interface Props {
  afterLock: AfterLock;
  /** What the locked line paid. */
  paidMin: number;
  onSettle?: () => void;
}

export function AfterLockNotice({ afterLock, paidMin, onSettle }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { differencePay, settledPay, unsettledPay } = afterLock;
  const isSettled = isZeroPesos(unsettledPay);
  const sentences = [
    t(Number(differencePay) < 0 ? 'afterLock.less' : 'afterLock.more', {
      would: format.minutes(afterLock.paidMin),
      paid: format.minutes(paidMin),
      amount: displayPesos(unsigned(differencePay)),
    }),
    !isZeroPesos(settledPay) &&
      t(isSettled ? 'afterLock.settled' : 'afterLock.partlySettled', {
        left: displayPesos(unsettledPay),
      }),
  ];
  return (
    <Notice
      tone={isSettled ? 'good' : 'warn'}
      title={t('afterLock.title')}
      message={sentences.filter(Boolean).join(' ')}
      action={
        onSettle && !isSettled
          ? { label: t('afterLock.settle'), onPress: onSettle }
          : undefined
      }
    />
  );
}
