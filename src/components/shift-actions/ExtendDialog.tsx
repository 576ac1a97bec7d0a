import { nextInstantAt } from '@guard/core/roster/nextInstantAt';
import { HOUR, toIso } from '@guard/core/time/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { toast } from '../feedback/toast';
import { ChoiceChips } from '../inputs/Chips';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import type { ActionDialogProps } from './actedShift';
import { EndTimeField } from './EndTimeField';
import { UntrackedNotice } from './ShiftNotices';

const USUAL_HOURS = [1, 2, 4];

export function ExtendDialog({ shift, onChanged, onClose }: ActionDialogProps) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const [update] = shiftsApi.useUpdateShiftMutation();
  const oldEnd = Date.parse(shift.endAt);
  const [time, setTime] = useState(format.time(oldEnd + HOUR));
  const endAt = time ? nextInstantAt(time, oldEnd, format.zone) : undefined;

  async function extendTo(end: number) {
    await update({
      params: { id: shift.id },
      body: { endAt: toIso(end) },
    }).unwrap();
    toast.success(t('extend.done', { time }));
    onChanged?.();
  }

  return (
    <ConfirmDialog
      title={t('extend.action')}
      message={t(shift.closedAt ? 'extend.wasRostered' : 'extend.message', {
        name: shift.memberName,
        time: format.time(oldEnd),
      })}
      confirmLabel={t('extend.confirm')}
      disabled={!endAt}
      onConfirm={() => endAt && extendTo(endAt)}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('extend.by')}
        hideLabel
        choices={USUAL_HOURS.map(hours => ({
          value: format.time(oldEnd + hours * HOUR),
          label: `+${format.duration(hours * HOUR)}`,
        }))}
        value={time}
        onChange={setTime}
      />
      <EndTimeField
        label={t('extend.newEnd')}
        value={time}
        onChange={setTime}
        startAt={Date.parse(shift.startAt)}
        endAt={endAt}
      />
      <UntrackedNotice shift={shift} endAt={endAt} />
    </ConfirmDialog>
  );
}
