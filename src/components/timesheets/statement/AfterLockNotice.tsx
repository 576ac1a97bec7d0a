import { displayPesos } from '@guard/core/money/pesos';
import type { AfterLock } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../feedback/Notice';
import { directionOf } from '../differences/UnsettledSums';
import { isZeroPesos, unsigned, useWording } from '../useWording';

interface Props {
  afterLock: AfterLock;
  /** The lock came before this shift had a line. */
  isNew: boolean;
  onSettle?: () => void;
}

export function AfterLockNotice({ afterLock, isNew, onSettle }: Props) {
  const { t } = useTranslation('timesheets');
  const wording = useWording();
  const { paidMin, differenceMin, settledPay, unsettledPay } = afterLock;
  const isSettled = isZeroPesos(unsettledPay);
  const sentences = [
    isNew && t('afterLock.newLine'),
    wording.afterLock(paidMin, paidMin - differenceMin),
    !isSettled &&
      t(`afterLock.${directionOf(afterLock)}`, {
        amount: displayPesos(unsigned(unsettledPay)),
      }),
    isSettled && !isZeroPesos(settledPay) && t('afterLock.settled'),
  ].filter(Boolean);
  return sentences.length > 0 ? (
    <Notice
      tone={isSettled ? 'neutral' : 'warn'}
      title={t('afterLock.title')}
      message={sentences.join(' ')}
      action={
        onSettle && !isSettled
          ? { label: t('settle.action'), onPress: onSettle }
          : undefined
      }
    />
  ) : null;
}
