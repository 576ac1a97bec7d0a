import type { Series } from '@guard/core/schemas/pattern';
import type { Shift } from '@guard/core/schemas/shift';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { patternsApi } from '../../redux/endpoints/patterns';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { PillButton } from '../buttons/PillButton';
import { Pending } from '../feedback/Pending';
import { toast } from '../feedback/toast';
import { NoteDialog } from '../inputs/NoteDialog';
import { announce, PatternPreview } from './PatternPreview';

interface Props {
  shift: Shift;
  /** Set when the following shifts go too. */
  series?: Series;
  onCancelled: () => void;
}

export function CancelShift({ shift, series, onCancelled }: Props) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const [cancel] = shiftsApi.useCancelShiftMutation();
  const [cancelFollowing] = patternsApi.useCancelFollowingMutation();
  const [isAsking, setAsking] = useState(false);
  const action = t(series ? 'cancel.following' : 'cancel.action');
  const isMissed = shift.status === 'missed';
  const { currentData: preview, ...asking } = patternsApi.useCancelPreviewQuery(
    // Missed shifts need a reason, which has yet to be typed.
    series && isAsking
      ? { body: { ...series, reason: action, dryRun: true } }
      : skipToken,
  );

  async function confirm(reason: string) {
    if (series) {
      const body = { ...series, reason };
      announce(await cancelFollowing({ body }).unwrap(), 'cancelled');
    } else {
      await cancel({ params: { id: shift.id }, body: { reason } }).unwrap();
      toast.success(t('cancel.done'));
    }
    onCancelled();
  }

  return (
    <>
      <PillButton
        variant="danger"
        label={action}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <NoteDialog
          danger
          title={action}
          message={`${shift.memberName} · ${format.day(shift.startAt)}, ${format.timeRange(shift.startAt, shift.endAt)}`}
          fieldLabel={t(isMissed ? 'cancel.reason' : 'cancel.optionalReason')}
          optional={!isMissed}
          autoFocus={!series}
          confirmLabel={
            preview
              ? t('cancel.confirmMany', { count: preview.saved })
              : t('cancel.confirm')
          }
          cancelLabel={t('cancel.keep')}
          disabled={series && (asking.isFetching || !preview?.saved)}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          {preview && <PatternPreview {...preview} past={0} />}
          {series && !preview && (
            <Pending error={asking.error} onRetry={asking.refetch} />
          )}
        </NoteDialog>
      )}
    </>
  );
}
