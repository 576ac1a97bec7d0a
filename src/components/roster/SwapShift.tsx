import type { Shift } from '@guard/core/schemas/shift';
import { addDays, instantAt } from '@guard/core/time/calendar';
import { toIso } from '@guard/core/time/units';
import User from 'lucide-react-native/icons/user';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { PillButton } from '../buttons/PillButton';
import { toast } from '../feedback/toast';
import { PickerField } from '../inputs/PickerField';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { Txt } from '../text/Txt';
import { ClashNotice } from './ClashNotice';
import { DateJump } from './DateJump';
import { useClashes } from './useClashes';

interface Props {
  shift: Shift;
  disabled?: boolean;
  onSwapped: () => void;
}

export function SwapShift({ disabled, ...props }: Props) {
  const { t } = useTranslation('roster');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PillButton
        variant="secondary"
        label={t('swap.action')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SwapDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function SwapDialog({
  shift,
  onSwapped,
  onClose,
}: Props & { onClose: () => void }) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const [swap] = shiftsApi.useSwapShiftsMutation();
  const [date, setDate] = useState(format.dateOf(shift.startAt));
  const [other, setOther] = useState<Shift>();
  const midnight = (days: number) =>
    toIso(instantAt(addDays(date, days), '00:00', format.zone));
  const {
    currentData: shifts,
    error,
    refetch,
  } = shiftsApi.useShiftsQuery({
    query: { status: 'scheduled', from: midnight(0), to: midnight(1) },
  });
  const choices = useMemo(
    () =>
      shifts
        ?.filter(
          each =>
            each.memberId !== shift.memberId &&
            format.dateOf(each.startAt) === date,
        )
        .map(each => ({
          value: each.id,
          label: each.memberName,
          detail: `${each.postName} · ${format.timeRange(each.startAt, each.endAt)}`,
        })),
    [shifts, shift.memberId, date, format],
  );
  const clashes = [
    ...useClashes(other && { ...other, memberId: shift.memberId }, shift),
    ...useClashes(other && { ...shift, memberId: other.memberId }, other),
  ];
  const takes = ({ memberName }: Shift, taken: Shift) =>
    t('swap.takes', {
      name: memberName,
      post: taken.postName,
      day: format.day(taken.startAt),
      times: format.timeRange(taken.startAt, taken.endAt),
    });

  async function confirm(withShiftId: string) {
    await swap({ params: { id: shift.id }, body: { withShiftId } }).unwrap();
    toast.success(t('swap.done'));
    onSwapped();
  }

  return (
    <ConfirmDialog
      title={t('swap.action')}
      confirmLabel={t('swap.confirm')}
      disabled={!other || clashes.length > 0}
      onConfirm={() => other && confirm(other.id)}
      onClose={onClose}
    >
      <DateJump
        label={t('swap.date')}
        date={date}
        onChange={picked => {
          setDate(picked);
          setOther(undefined);
        }}
      />
      <PickerField
        label={t('swap.with')}
        icon={User}
        choices={choices}
        loadError={error}
        onRetry={refetch}
        value={other?.id}
        onChange={id => setOther(shifts?.find(each => each.id === id))}
      />
      {other && <Txt>{`${takes(shift, other)}\n${takes(other, shift)}`}</Txt>}
      <ClashNotice clashes={clashes} />
    </ConfirmDialog>
  );
}
