import type { Shift } from '@guard/core/schemas/shift';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { PillButton } from '../buttons/PillButton';
import { toast } from '../feedback/toast';
import { NoteDialog } from '../inputs/NoteDialog';

export function CancelShift({
  shift,
  onCancelled,
}: {
  shift: Shift;
  onCancelled: () => void;
}) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const [cancel] = shiftsApi.useCancelShiftMutation();
  const [isAsking, setAsking] = useState(false);

  async function confirm(reason: string) {
    await cancel({ params: { id: shift.id }, body: { reason } }).unwrap();
    toast.success(t('cancel.done'));
    onCancelled();
  }

  return (
    <>
      <PillButton
        variant="danger"
        label={t('cancel.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <NoteDialog
          danger
          title={t('cancel.action')}
          message={`${shift.memberName} · ${format.day(shift.startAt)}, ${format.timeRange(shift.startAt, shift.endAt)}`}
          fieldLabel={t(
            shift.status === 'missed'
              ? 'cancel.reason'
              : 'cancel.optionalReason',
          )}
          optional={shift.status !== 'missed'}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
