import { repeatedTimes } from '@guard/core/roster/repeat';
import type { Shift } from '@guard/core/schemas/shift';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { usePostChoices } from '../../hooks/usePostChoices';
import { useStableCallback } from '../../hooks/useStableCallback';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { ScreenHeader } from '../headers/ScreenHeader';
import { FormField } from '../inputs/FormField';
import { PickerField } from '../inputs/PickerField';
import { WallClockField } from '../inputs/WallClockField';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { CancelShift } from './CancelShift';
import { ClashNotice } from './ClashNotice';
import { RepeatFields } from './RepeatFields';
import { shiftFormSchema, timesOf, type ShiftValues } from './shiftForm';
import { useClashes } from './useClashes';
import { useGuardChoices } from './useGuardChoices';
import { useSaveShift } from './useSaveShift';

interface Props {
  shift?: Shift;
  initial: ShiftValues;
  onDone: () => void;
}

export function ShiftEditor({ shift, initial, onDone }: Props) {
  const { t } = useTranslation(['roster', 'common']);
  const format = useFormat();
  const posts = usePostChoices(shift?.postId);
  const guards = useGuardChoices(shift?.memberId);
  // Edits are measured from the shift as the form first showed it.
  const [opened] = useState(shift);
  const schema = shiftFormSchema(format.zone, opened);
  const form = useApiForm({
    schema,
    defaultValues: initial,
    save: useSaveShift(opened),
    onSaved(count) {
      toast.success(t('saved', { count }));
      onDone();
    },
  });
  // Leaves only once the form is clean, or it would ask about edits that no longer matter.
  const [cancelledHere, setCancelledHere] = useState(false);
  const leave = useStableCallback(onDone);
  const isOver = cancelledHere && !form.formState.isDirty;
  useEffect(() => {
    if (isOver) {
      leave();
    }
  }, [isOver, leave]);

  const { control } = form;
  const values = form.watch();
  const times = timesOf(values, format.zone, opened);
  const isCancelled = shift?.status === 'cancelled';
  const plan = isCancelled ? undefined : schema.safeParse(values).data;
  const clashes = useClashes(plan, shift);
  const isFixed = isCancelled || !!shift?.clockInAt;

  const clockField = (
    name: 'date' | 'startTime' | 'endTime',
    disabled: boolean,
  ) => (
    <FormField
      control={control}
      name={name}
      render={field => (
        <WallClockField
          {...field}
          mode={name === 'date' ? 'date' : 'time'}
          label={t(name)}
          disabled={disabled}
        />
      )}
    />
  );

  const footer = !isCancelled && (
    <>
      {clashes.length > 0 ? (
        <ClashNotice clashes={clashes} />
      ) : (
        <FailureNotice error={form.failure} />
      )}
      <PillButton
        label={t('common:save')}
        busy={form.saving}
        disabled={clashes.length > 0}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          back
          title={t(shift ? 'edit' : 'assign')}
          subtitle={shift && t(`status.${shift.status}`)}
        />
      }
      footer={footer}
    >
      {isCancelled && (
        <Notice
          title={t('wasCancelled')}
          message={shift.cancelReason ?? t('noReason')}
        />
      )}
      {!!shift?.clockInAt && <Notice message={t('onlyEndMoves')} />}
      <FormField
        control={control}
        name="postId"
        render={field => (
          <PickerField
            {...field}
            {...posts}
            label={t('post')}
            icon={MapPin}
            disabled={isFixed}
          />
        )}
      />
      <FormField
        control={control}
        name="memberId"
        render={field => (
          <PickerField
            {...field}
            {...guards}
            label={t('guard')}
            icon={User}
            hint={guards.choices?.length === 0 ? t('noGuards') : undefined}
            disabled={isFixed}
          />
        )}
      />
      {clockField('date', isFixed)}
      <Stack gap="sm">
        <Row gap="md" style={styles.times}>
          <Stack grow>{clockField('startTime', isFixed)}</Stack>
          <Stack grow>{clockField('endTime', isCancelled)}</Stack>
        </Row>
        {times && (
          <Txt variant="caption" tone="muted">
            {t(
              format.dateOf(times.endAt) === values.date
                ? 'length'
                : 'overnightLength',
              {
                length: format.duration(times.endAt - times.startAt),
                day: format.day(times.endAt),
              },
            )}
          </Txt>
        )}
      </Stack>
      {!shift && (
        <RepeatFields
          control={control}
          count={
            times &&
            plan?.repeat &&
            repeatedTimes(times, plan.repeat, format.zone).length
          }
        />
      )}
      {shift && !isFixed && (
        <CancelShift
          shift={shift}
          onCancelled={() => {
            form.reset();
            setCancelledHere(true);
          }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
