import { nextInstantAt } from '@guard/core/roster/nextInstantAt';
import type { LiveGuard } from '@guard/core/schemas/live';
import { HOUR, toIso } from '@guard/core/time/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { toast } from '../feedback/toast';
import { ChoiceChips } from '../inputs/Chips';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { EndTimeField } from './EndTimeField';

const USUAL_HOURS = [1, 2, 4];

export function ExtendDialog({
  guard,
  onClose,
}: {
  guard: LiveGuard;
  onClose: () => void;
}) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const [update] = shiftsApi.useUpdateShiftMutation();
  const oldEnd = Date.parse(guard.endAt);
  const [time, setTime] = useState(format.time(oldEnd + HOUR));
  const endAt = time ? nextInstantAt(time, oldEnd, format.zone) : undefined;

  async function extendTo(end: number) {
    await update({
      params: { id: guard.shiftId },
      body: { endAt: toIso(end) },
    }).unwrap();
    toast.success(t('extend.done', { time }));
  }

  return (
    <ConfirmDialog
      title={t('extend.action')}
      message={t('extend.message', {
        name: guard.fullName,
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
        startAt={Date.parse(guard.startAt)}
        endAt={endAt}
      />
    </ConfirmDialog>
  );
}
