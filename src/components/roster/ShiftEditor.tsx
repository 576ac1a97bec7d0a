import { isUnderWay } from '@guard/core/roster/relief';
import { repeatedTimes } from '@guard/core/roster/repeat';
import type { Shift } from '@guard/core/schemas/shift';
import { MINUTE } from '@guard/core/time/units';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePostChoices } from '../../hooks/usePostChoices';
import { useStableCallback } from '../../hooks/useStableCallback';
import { PillButton } from '../buttons/PillButton';
import { ShiftClaims } from '../claims/ShiftClaims';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { ScreenHeader } from '../headers/ScreenHeader';
import { FormClockField } from '../inputs/FormClockField';
import { FormField } from '../inputs/FormField';
import { PickerField } from '../inputs/PickerField';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Row, Stack } from '../layout/Stack';
import { AskedDialog } from '../sheets/ConfirmHost';
import { instantsOf } from '../shift-actions/actedShift';
import { ShiftActions } from '../shift-actions/ShiftActions';
import { badgesOf } from '../shift-actions/shiftBadges';
import { ShiftNotices, UntrackedNotice } from '../shift-actions/ShiftNotices';
import { Txt } from '../text/Txt';
import { CancelShift } from './CancelShift';
import { ClashNotice } from './ClashNotice';
import { FollowingFields } from './FollowingFields';
import { announce } from './PatternPreview';
import { RepeatFields } from './RepeatFields';
import { seriesFrom } from './series';
import {
  shiftFormSchema,
  timesOf,
  type PlannedShift,
  type ShiftValues,
} from './shiftForm';
import { shiftQuestion } from './shiftQuestion';
import { SwapShift } from './SwapShift';
import { useClashes } from './useClashes';
import { useGuardChoices } from './useGuardChoices';
import { useSaveShift } from './useSaveShift';

interface Props {
  shift?: Shift;
  initial: ShiftValues;
  onSaved: (plan: PlannedShift) => void;
  onDone: () => void;
}

export function ShiftEditor({ shift, initial, onSaved, onDone }: Props) {
  const { t } = useTranslation(['roster', 'common']);
  const format = useFormat();
  const posts = usePostChoices(shift?.postId);
  const guards = useGuardChoices(shift?.memberId);
  // Edits are measured from the shift as the form first showed it.
  const [opened] = useState(shift);
  const schema = shiftFormSchema(format.zone, opened);
  const save = useSaveShift(opened);
  const form = useApiForm({
    schema,
    defaultValues: initial,
    question: plan =>
      shiftQuestion(plan, {
        shift: plan.following ? opened : shift,
        memberName:
          guards.choices?.find(each => each.value === plan.memberId)?.label ??
          '',
        zone: format.zone,
      }),
    save: async (plan, edited) => ({ plan, outcome: await save(plan, edited) }),
    onSaved({ plan, outcome }) {
      announce(outcome);
      onSaved(plan);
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
  const isFinal =
    !!shift &&
    (shift.status === 'cancelled' || shift.overridden || !!shift.endedAt);
  const plan = isFinal ? undefined : schema.safeParse(values).data;
  const clashes = useClashes(plan, shift);
  const isFixed = isFinal || !!shift?.clockInAt;
  const now = useNow(MINUTE);
  const needsRelief = !!shift && !isFixed && isUnderWay(instantsOf(shift), now);

  const clockField = (
    name: 'date' | 'startTime' | 'endTime',
    disabled: boolean,
  ) => (
    <FormClockField
      control={control}
      name={name}
      mode={name === 'date' ? 'date' : 'time'}
      label={t(name)}
      disabled={disabled}
    />
  );

  const footer = !isFinal && (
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
          title={t(isFinal ? 'shift' : shift ? 'edit' : 'assign')}
          subtitle={
            shift &&
            `${shift.memberName} · ${badgesOf(shift)[0]?.label ?? t('status.scheduled')}`
          }
        />
      }
      footer={footer}
    >
      {shift && (
        <>
          <ShiftNotices shift={shift} />
          <ShiftActions
            shift={shift}
            disabled={form.formState.isDirty}
            onChanged={onDone}
          />
          <ShiftClaims shiftId={shift.id} />
        </>
      )}
      {isFixed && !isFinal && <Notice message={t('onlyEndMoves')} />}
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
            hint={
              needsRelief
                ? t('keepsGuard')
                : guards.choices?.length === 0
                  ? t('noGuards')
                  : undefined
            }
            disabled={isFixed || needsRelief}
          />
        )}
      />
      {clockField('date', isFixed)}
      <Stack gap="sm">
        <Row gap="md" style={styles.times}>
          <Stack grow>{clockField('startTime', isFixed)}</Stack>
          <Stack grow>{clockField('endTime', isFinal)}</Stack>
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
            {values.startTime === '00:00' &&
              ` ${t('startsAtMidnight', { day: format.day(times.startAt) })}`}
          </Txt>
        )}
      </Stack>
      {shift && <UntrackedNotice shift={shift} endAt={times?.endAt} />}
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
        <>
          <FollowingFields control={control} shift={shift} />
          {Date.parse(shift.startAt) > now && (
            <SwapShift
              shift={shift}
              disabled={form.formState.isDirty}
              onSwapped={onDone}
            />
          )}
          <CancelShift
            shift={shift}
            series={
              values.following
                ? seriesFrom(shift, values.followingUntil)
                : undefined
            }
            onCancelled={() => {
              form.reset();
              setCancelledHere(true);
            }}
          />
        </>
      )}
      <AskedDialog asked={form.asked} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
