import type { Adjustment } from '@guard/core/schemas/adjustment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { ConfirmDialog } from '../../sheets/ConfirmDialog';
import { Txt } from '../../text/Txt';
import { joined, signedPesos } from '../useWording';

interface Props {
  adjustment: Adjustment;
  canRemove: boolean;
}

export function AdjustmentCard({ adjustment, canRemove }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [remove] = timesheetsApi.useRemoveAdjustmentMutation();
  const [isAsking, setAsking] = useState(false);
  const { id, reason, createdAt, createdByName } = adjustment;
  const amount = signedPesos(adjustment.amount);
  return (
    <>
      <Card
        bar="warn"
        footer={
          canRemove && (
            <PillButton
              variant="secondary"
              label={t('adjustment.remove')}
              onPress={() => setAsking(true)}
            />
          )
        }
      >
        <Txt variant="heading">{amount}</Txt>
        <Txt>{reason}</Txt>
        {adjustment.settlesPeriodId && (
          <Txt variant="caption" tone="muted">
            {t('adjustment.settles', {
              amount: signedPesos(adjustment.settledPay),
            })}
          </Txt>
        )}
        <Txt variant="caption" tone="muted">
          {joined(createdByName, format.dateTime(createdAt))}
        </Txt>
      </Card>
      {isAsking && (
        <ConfirmDialog
          danger
          title={t('adjustment.removeTitle', { amount })}
          message={t('adjustment.removeEffect')}
          confirmLabel={t('adjustment.remove')}
          onConfirm={() => remove({ params: { id } }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
